import { createStore } from 'zustand/vanilla';

/** How the web app can be put on the home screen. Null where it cannot, or is there already, as the phone app is. */
export interface Installing {
  way: 'prompt' | 'iphone-steps' | null;
}

export const installing = createStore<Installing>(() => ({ way: null }));

export async function promptToInstall(): Promise<void> {}
