import { API_PREFIX } from '@convoy/contract';
import { router } from 'expo-router';

const MEDIA_URL = new RegExp(`^${API_PREFIX}/media/[\\da-f-]+/(full\\.jpg|clip\\.mp4)$`);

/** Shows photos, or one clip, on the whole screen. */
export function openViewer(urls: string[], index = 0): void {
  router.push({ pathname: '/photos', params: { urls: urls.join(), at: index } });
}

/** A link can name anything, and a phone sends its token with each picture, so only this server's media pass. */
export function viewableUrls(param: string): string[] {
  return param.split(',').filter((url) => MEDIA_URL.test(url));
}
