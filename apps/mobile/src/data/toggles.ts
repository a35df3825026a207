import { notifyManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { driver } from '@/driver';
import { toastError } from './toasts';

/** Taps that the server has not answered yet, laid over every list that holds the thing. */
const useTaps = create<Record<string, { isOn: boolean } | undefined>>(() => ({}));
/** Quick taps must reach the server in order. */
const inTurn = pLimit(1);

/**
 * A switch that shows at once on every screen, and goes back if the server does not take it.
 * `send` writes what the server took into the cache, where the next answer replaces it.
 */
export function useToggle(
  key: string,
  wasOn: boolean,
  send: (isOn: boolean) => Promise<unknown>,
): [isOn: boolean, toggle: () => void] {
  const isOn = useTaps((taps) => taps[key]?.isOn) ?? wasOn;
  const toggle = (): void => {
    const { token } = driver.session;
    const tap = { isOn: !isOn };
    const lift = (): void => void (useTaps.getState()[key] === tap && useTaps.setState({ [key]: undefined }));
    useTaps.setState({ [key]: tap });
    void inTurn(async () => token === driver.session.token && send(tap.isOn))
      .catch(toastError)
      // Screens hear of the cache's change a moment late.
      .then(() => notifyManager.schedule(lift));
  };
  return [isOn, toggle];
}
