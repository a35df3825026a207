import { useEffect, useEffectEvent } from 'react';

export function useKeys(actions: Record<string, () => void>): void {
  const act = useEffectEvent(({ key, repeat }: KeyboardEvent) => repeat || actions[key]?.());
  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener('keydown', (event) => act(event), listening);
    return () => listening.abort();
  }, []);
}
