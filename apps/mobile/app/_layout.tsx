export { RootLayout as default } from '@/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

export const unstable_settings = { anchor: '(app)' };
