import { type Convoy, isAboard } from '@convoy/contract';
import {
  arrivalTimeOf,
  type CarPosition,
  hasArrived,
  lastCarOf,
  paceCarOf,
  type PlacedCar,
  roadOrder,
  type RunningCar,
  type Standing,
  standingOf,
} from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** Gaps are rounded, so that the leader's every move does not redraw everyone else. */
const GAP_STEP_M = 100;
const GAP_STEP_S = 30;

export interface Marker extends Standing {
  /** Its `ts` is on this phone's clock. Null while not sharing. */
  position: CarPosition | null;
}

export interface Group {
  /** When the last car arrives, on this phone's clock. */
  arrivalAt: number | null;
  lastUserId: string | null;
  /** Those on the road who have not arrived. */
  outUserIds: string[];
}

const roundTo = (step: number, value: number | null): number | null =>
  value === null ? null : Math.round(value / step) * step;

/** Everyone's last position and what follows from them. A marker keeps its identity until it changes. */
export class Markers {
  readonly byUser = createStore<Record<string, Marker>>(() => ({}));
  readonly group = createStore<Group>(() => ({ arrivalAt: null, lastUserId: null, outUserIds: [] }));
  readonly positions = new Map<string, CarPosition>();

  update(convoy: Convoy | null, now: number): void {
    const members = convoy?.members.filter((member) => isAboard(member.status) && !member.isPassenger) ?? [];
    const destination = { lat: convoy?.destLat ?? 0, lon: convoy?.destLon ?? 0 };
    const cars = [...this.positions.values()];
    const paceCar = paceCarOf(this.positions.get(convoy?.leaderId ?? '') ?? null, cars, now);

    const previous = this.byUser.getState();
    const markers: Record<string, Marker> = {};
    for (const { userId } of members) {
      const position = this.positions.get(userId) ?? null;
      const { state, behindM, behindS } = standingOf(position, paceCar, destination, now);
      const marker = {
        position,
        state,
        behindM: roundTo(GAP_STEP_M, behindM),
        behindS: roundTo(GAP_STEP_S, behindS),
      };
      const old = previous[userId];
      markers[userId] = old && shallow(old, marker) ? old : marker;
    }
    if (!shallow(previous, markers)) this.byUser.setState(markers, true);

    const lastCar = lastCarOf(cars, destination);
    const out = [...this.positions].filter(([, car]) => !hasArrived(car, destination));
    const outUserIds = out.map(([userId]) => userId);
    const oldGroup = this.group.getState();
    const group = {
      arrivalAt: lastCar && arrivalTimeOf(lastCar),
      lastUserId: out.find(([, car]) => car === lastCar)?.[0] ?? null,
      outUserIds: shallow(oldGroup.outUserIds, outUserIds) ? oldGroup.outUserIds : outUserIds,
    };
    if (!shallow(oldGroup, group)) this.group.setState(group);
  }
}

export function runningCarsOf(markers: Record<string, Marker>): RunningCar[] {
  return Object.entries(markers).flatMap(([userId, { position }]) =>
    position ? [{ userId, position }] : [],
  );
}

export function orderOf(markers: Record<string, Marker>): PlacedCar[] {
  return roadOrder(runningCarsOf(markers));
}
