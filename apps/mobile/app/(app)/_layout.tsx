export { SignedInLayout as default } from '@/shell/SignedInLayout';

// A screen opened by a link has the tabs behind it, so Back always leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };
