import type { Convoy } from '@convoy/contract';
import type { ConvoyFacts, StopCall } from '@convoy/core';
import type { UnsentAction } from '../convoy/unsent-actions';
import type { LiveSocket } from '../live/live-socket';

/** Ready and Pause as their owner last set them, whether or not the server has heard. */
export function ownWishesIn(
  { id, members }: Convoy,
  userId: string,
  unsent: readonly UnsentAction[],
): { isReady: boolean; isPaused: boolean } {
  let { isReady = false, isPaused = false } = members.find((member) => member.userId === userId) ?? {};
  for (const action of unsent.filter(({ convoyId }) => convoyId === id)) {
    if (action.type === 'ready') ({ isReady } = action);
    if (action.type === 'pause') ({ isPaused } = action);
  }
  return { isReady, isPaused };
}

export function factsOf(
  convoy: Convoy,
  userId: string,
  unsent: readonly UnsentAction[],
  live: LiveSocket,
): ConvoyFacts {
  const { id, name, role, state, drive: holder } = convoy;
  const own = convoy.members.find((member) => member.userId === userId);
  // A Resume whose reply was lost leaves this copy saying "paused" while the server shows the car.
  const isPauseSettled = !unsent.some(({ type, convoyId }) => type === 'pause' && convoyId === id);
  const isHidden = (own?.isPaused && isPauseSettled) || own?.isPassenger || holder === 'other-device';
  return {
    ...{ id, name, holder, ...ownWishesIn(convoy, userId, unsent) },
    stage: role === 'waiting' ? role : state === 'lobby' ? state : 'active',
    expiresAt: Date.parse(convoy.expiresAt) - live.clockOffsetMs,
    isClockKnown: live.isLive,
    isPassenger: own?.isPassenger ?? false,
    isShown: isHidden ? false : own?.isVisible || null,
  };
}

/** The convoy's called stop, unless this car has already answered its roll call. */
export function stopCallOf(
  { calledStop, members }: Convoy,
  userId: string,
  live: LiveSocket,
): StopCall | null {
  if (!calledStop || members.find((member) => member.userId === userId)?.visits[calledStop.id]) return null;
  return { ...calledStop, calledAt: Date.parse(calledStop.calledAt) - live.clockOffsetMs };
}
