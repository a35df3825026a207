import type { Standing } from './markers';
import type { CarPosition } from '../navigation/position';
import { type PlacedCar, roadOrder } from './road-order';
import { SPLIT_S } from './splits';
import { QUEUE_M } from './troubles';

/** The gravest first. */
export const CONCERNS = ['off-route', 'stopped', 'silent', 'lagging', 'not-sharing'] as const;

export interface WatchedCar extends Standing {
  position: CarPosition | null;
}

export interface Concern extends Pick<Standing, 'behindM' | 'behindS'> {
  kind: (typeof CONCERNS)[number];
  userId: string;
  /** When its last position was taken. */
  heardAt: number | null;
}

/** What a leader or sweep should know of the others at a glance. All is well when it has no concern and no gap. */
export interface Outlook {
  concerns: Concern[];
  /** The widest gap of a minute or more that is not just a car of concern having fallen behind. */
  gap: { aheadId: string; behindCount: number; gapS: number } | null;
}

interface Scene {
  cars: Readonly<Record<string, WatchedCar>>;
  order: readonly PlacedCar[];
  viewerId: string;
  /** False until this phone's first fix, when it knows its own car only from the server. */
  isLocated: boolean;
  isAtStop: (userId: string) => boolean;
  isOffRoute: (userId: string) => boolean;
}

export function outlookOf({ cars, order, viewerId, isLocated, isAtStop, isOffRoute }: Scene): Outlook {
  // Cars that stand in line with the foremost are at a red light, or waiting with it.
  const queueEnd = order.findIndex(({ gapM }) => gapM > QUEUE_M);
  const apartIds = new Set(queueEnd < 0 ? [] : order.slice(queueEnd).map(({ userId }) => userId));
  const kindOf = (userId: string, { state, isOld, position }: WatchedCar): Concern['kind'] | null => {
    if (isAtStop(userId)) return null;
    if (userId === viewerId) return isOld && !isLocated ? 'silent' : null;
    if (!position) return 'not-sharing';
    if (isOld) return 'silent';
    if (state === 'arrived') return null;
    if (isOffRoute(userId)) return 'off-route';
    if (position.isStopped && apartIds.has(userId)) return 'stopped';
    return state === 'lagging' ? 'lagging' : null;
  };
  const concerns = Object.entries(cars)
    .flatMap(([userId, car]): Concern[] => {
      const kind = kindOf(userId, car);
      return kind
        ? [{ kind, userId, behindM: car.behindM, behindS: car.behindS, heardAt: car.position?.ts ?? null }]
        : [];
    })
    .sort(
      (a, b) => CONCERNS.indexOf(a.kind) - CONCERNS.indexOf(b.kind) || (b.behindM ?? 0) - (a.behindM ?? 0),
    );

  const namedIds = new Set(concerns.map(({ userId }) => userId));
  // An old position that is no concern, as of a phone indoors at a stop, must not hide the gap behind it.
  const placed = roadOrder(order.filter(({ userId }) => namedIds.has(userId) || !cars[userId]?.isOld));
  let gap: Outlook['gap'] = null;
  for (const [index, { userId, gapS }] of placed.entries()) {
    const aheadId = placed[index - 1]?.userId ?? '';
    const isKnown = !namedIds.has(userId) && !cars[userId]?.isOld && !cars[aheadId]?.isOld;
    if (isKnown && gapS >= (gap?.gapS ?? SPLIT_S))
      gap = { aheadId, behindCount: placed.length - index, gapS };
  }
  return { concerns, gap };
}
