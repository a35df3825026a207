import type { AlertKind, Convoy, ConvoyMember, NamedPoint, Person, StopKind } from '@convoy/contract';
import { isAboard } from '@convoy/contract';
import type { Trouble } from '@convoy/core';

export const HAZARD_KINDS = ['hazard', 'police', 'breakdown'] as const satisfies AlertKind[];
export type HazardKind = (typeof HAZARD_KINDS)[number];

/** Something that a driver is told during a run. `news-words.ts` puts it into words. */
export type News =
  | { kind: 'alert'; alertKind: AlertKind; sender: Person; stop: NamedPoint | null; ageS: number }
  | { kind: 'sent-late'; alertKind: AlertKind }
  | { kind: 'hazard-near'; hazardKind: HazardKind; inM: number }
  | { kind: 'stop-called' | 'stop-moved'; stopKind: StopKind; name: string }
  | { kind: 'stop-off'; name: string }
  | { kind: 'all-here'; count: number; unheard: Person[] }
  /** `ahead` is null when it is the listener. */
  | { kind: 'split'; ahead: Person | null; behindCount: number; gapS: number; isListenerBehind: boolean }
  | { kind: 'regrouped'; apart: Person[] }
  | { kind: Trouble | 'back' | 'left'; people: Person[] }
  | { kind: 'new-leader' | 'request'; person: Person }
  | { kind: 'you-lead' | 'you-sweep' }
  | { kind: 'new-route'; destName: string };

export function carsOf(convoy: Convoy): ConvoyMember[] {
  return convoy.members.filter(({ status, isPassenger }) => isAboard(status) && !isPassenger);
}

export function peopleIn({ members }: Convoy, userIds: readonly (string | null)[]): Person[] {
  return userIds.flatMap((id) => members.find(({ userId }) => userId === id)?.person ?? []);
}
