import { Share } from 'react-native';
import { openSystemSheet } from './system-sheet';

export async function shareLink(message: string, url: string): Promise<'shared' | 'copied'> {
  await openSystemSheet(() => Share.share({ message: `${message} ${url}` }));
  return 'shared';
}
