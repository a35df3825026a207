import { t } from '@convoy/words';
import { shareLink } from '@/platform/share-link';
import { driver } from '@/driver';
import { toast, toastError } from './toasts';

/** The server gives paths, since it cannot know by which address a phone reaches it. */
export function serverUrlOf(path: string): string {
  return path.startsWith('/') ? driver.session.serverUrl + path : path;
}

/** Shares a link to one of the app's screens. */
export function shareScreen(message: string, path: string): void {
  shareLink(message, serverUrlOf(path)).then(
    (outcome) => outcome === 'copied' && toast(t('Link copied')),
    toastError,
  );
}
