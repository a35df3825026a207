import { Share } from 'react-native';

export async function shareLink(message: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: `${message} ${url}` });
  return 'shared';
}
