import type { Post } from '@convoy/contract';
import { create } from 'zustand';
import { driver } from '@/driver';
import { toastError } from '@/ui';

/** What this driver has tapped, laid over every list that holds the post. Only that post's card redraws. */
const useWanted = create<Record<string, boolean | undefined>>(() => ({}));
let lastSend: Promise<unknown> = Promise.resolve();

driver.session.onSignOut(async () => useWanted.setState({}, true));

export function useReaction({ id, hasReacted, reactionCount }: Post): {
  isOn: boolean;
  count: number;
  toggle: () => void;
} {
  const isOn = useWanted((wanted) => wanted[id]) ?? hasReacted;
  const toggle = (): void => {
    useWanted.setState({ [id]: !isOn });
    // In turn, so that quick taps reach the server in order.
    lastSend = lastSend
      .then(() => driver.api.posts.setReaction({ id, isOn: !isOn }))
      .catch((error: unknown) => {
        useWanted.setState({ [id]: undefined });
        toastError(error);
      });
  };
  return { isOn, count: reactionCount + Number(isOn) - Number(hasReacted), toggle };
}
