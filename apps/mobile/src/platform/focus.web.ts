export function onFocusLost(listener: () => void): () => void {
  const listening = new AbortController();
  window.addEventListener('blur', listener, listening);
  document.addEventListener('visibilitychange', listener, listening);
  return () => listening.abort();
}

export function onFocusGained(listener: () => void): () => void {
  const listening = new AbortController();
  window.addEventListener('focus', () => listener(), listening);
  document.addEventListener('visibilitychange', () => document.hidden || listener(), listening);
  return () => listening.abort();
}
