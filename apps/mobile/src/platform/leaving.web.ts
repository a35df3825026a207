export function holdPage(onBack?: () => void): () => void {
  const listening = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), listening);
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      const isBack =
        event.navigationType === 'traverse' &&
        event.destination.index < (window.navigation.currentEntry?.index ?? 0);
      if (!onBack || !isBack || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    listening,
  );
  return () => listening.abort();
}
