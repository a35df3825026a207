import { create } from 'zustand';
import { driver } from '@/driver';
import { toastError } from '@/ui/toast';

/** What this driver has tapped, laid over every list that holds the thing. Only that thing's row redraws. */
const useWanted = create<Record<string, boolean | undefined>>(() => ({}));
const confirmed = new Map<string, boolean>();
let lastSend: Promise<unknown> = Promise.resolve();

/** For when the server has changed them by itself, as a block ends follows. */
export function forgetToggles(): void {
  confirmed.clear();
  useWanted.setState({}, true);
}

driver.session.onSignOut(async () => forgetToggles());

/** A switch that shows at once on every screen, and goes back if the server does not take it. */
export function useToggle(
  key: string,
  wasOn: boolean,
  send: (isOn: boolean) => Promise<unknown>,
): [isOn: boolean, toggle: () => void] {
  const isOn = useWanted((wanted) => wanted[key]) ?? wasOn;
  const toggle = (): void => {
    const { token } = driver.session;
    useWanted.setState({ [key]: !isOn });
    // In turn, so that quick taps reach the server in order.
    lastSend = lastSend
      .then(async () => {
        if (token !== driver.session.token) return;
        await send(!isOn);
        confirmed.set(key, !isOn);
      })
      .catch(toastError);
    const sent = lastSend;
    void sent.then(() => sent === lastSend && useWanted.setState(Object.fromEntries(confirmed), true));
  };
  return [isOn, toggle];
}
