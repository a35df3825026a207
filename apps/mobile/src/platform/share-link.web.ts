export async function shareLink(message: string, url: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ text: message, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
