import { createStore } from 'zustand/vanilla';
import type { Installing } from './install';

interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

// An iPad calls itself a Mac, and only its touch screen gives it away.
const { userAgent, maxTouchPoints } = navigator;
const isIos = /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);
const isInstalled = matchMedia('(display-mode: standalone)').matches;

export const installing = createStore<Installing>(() => ({
  way: isIos && !isInstalled ? 'iphone-steps' : null,
}));

let heldPrompt: InstallPrompt | null = null;

function hold(prompt: InstallPrompt | null): void {
  heldPrompt = prompt;
  installing.setState({ way: prompt && 'prompt' });
}

addEventListener('beforeinstallprompt', (event) => {
  // Left alone, the browser shows its own bar at once, perhaps over the turn card.
  event.preventDefault();
  hold(event as InstallPrompt);
});
addEventListener('appinstalled', () => hold(null));

/** A browser's prompt works once. */
export async function promptToInstall(): Promise<void> {
  const prompt = heldPrompt;
  hold(null);
  await prompt?.prompt();
}
