import type { Driver } from '../driver';
import type { Unsubscribe } from '../ports';

/**
 * Keeps this car on a car display's map while no drive is under way, if location is already allowed. Only guidance is
 * fed, so nothing is shared or recorded.
 */
export function followFreely({ tracking, guidance, solo, convoy, session }: Driver): Unsubscribe {
  const source = tracking.source('foreground');
  let isFollowing = true;
  const isFree = (): boolean => !solo.isActive && !convoy.isDriving && !guidance.state.getState().course;
  const settle = async (): Promise<void> => {
    const isAllowed = ['foreground', 'background'].includes(await source.access());
    if (isFollowing && isAllowed && session.user)
      return source.start(async (fixes) => void (isFree() && guidance.takeFixes(fixes)));
    await source.stop();
    if (isFree()) guidance.state.setState({ position: null });
  };
  const review = (): void => void settle().catch(() => {});
  const stops = [session.state.subscribe(review), solo.state.subscribe(review)];
  review();
  return () => {
    isFollowing = false;
    for (const stop of stops) stop();
    review();
  };
}
