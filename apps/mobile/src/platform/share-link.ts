import { Share } from 'react-native';
import { openSystemSheet } from '@/ui/system-sheet';

export async function shareLink(message: string, url: string): Promise<'shared' | 'copied'> {
  await openSystemSheet(() => Share.share({ message: `${message} ${url}` }));
  return 'shared';
}
