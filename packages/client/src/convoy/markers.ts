import type { Convoy } from '@convoy/contract';
import {
  type AlignedPosition,
  arrivalTimeOf,
  type CarPosition,
  hasArrived,
  lastCarOf,
  type LatLon,
  paceCarOf,
  type PlacedCar,
  roadOrder,
  type RunningCar,
  SharedRoad,
  type Standing,
  standingOf,
} from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import { carsOf } from './news';

/** Gaps are rounded, so that the leader's every move does not redraw everyone else. */
const GAP_STEP_M = 100;
const GAP_STEP_S = 30;

export interface Marker extends Standing {
  /** Its `ts` is on this phone's clock. Null while not sharing. */
  position: CarPosition | null;
  /** The same with the distance and time left along the shared road, which is what cars are compared by. */
  aligned: AlignedPosition | null;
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

const isSameMarker = (a: Marker, b: Marker): boolean =>
  a.position === b.position &&
  a.aligned?.remainingM === b.aligned?.remainingM &&
  a.state === b.state &&
  a.isOld === b.isOld &&
  a.behindM === b.behindM &&
  a.behindS === b.behindS;

/** Everyone's last position and what follows from them. A marker keeps its identity until it changes. */
export class Markers {
  readonly byUser = createStore<Record<string, Marker>>(() => ({}));
  readonly group = createStore<Group>(() => ({ arrivalAt: null, lastUserId: null, outUserIds: [] }));
  readonly positions = new Map<string, CarPosition>();
  readonly road = new SharedRoad();
  private count = 0;

  /** It runs for every fix and every frame, over every car, so it compares field by field. */
  update(convoy: Convoy | null, now: number): void {
    const destination = { lat: convoy?.destLat ?? 0, lon: convoy?.destLon ?? 0 };
    const alignedById = this.road.align(this.positions);
    const paceCar = paceCarOf(
      alignedById.get(convoy?.leaderId ?? '') ?? null,
      [...alignedById.values()],
      now,
    );

    const previous = this.byUser.getState();
    const markers: Record<string, Marker> = {};
    const members = convoy && convoy.role !== 'waiting' ? carsOf(convoy) : [];
    let hasChanged = members.length !== this.count;
    this.count = members.length;
    for (const { userId, isVisible } of members) {
      const position = this.positions.get(userId) ?? null;
      const aligned = alignedById.get(userId) ?? null;
      const { state, isOld, behindM, behindS } = standingOf(aligned, paceCar, destination, now);
      const marker: Marker = {
        position,
        aligned,
        // A restart of the server forgets the last position of a car that has no signal.
        state: isVisible && !position ? 'signal-lost' : state,
        isOld,
        behindM: roundTo(GAP_STEP_M, behindM),
        behindS: roundTo(GAP_STEP_S, behindS),
      };
      const old = previous[userId];
      const isSame = old !== undefined && isSameMarker(old, marker);
      markers[userId] = isSame ? old : marker;
      hasChanged ||= !isSame;
    }
    if (hasChanged) this.byUser.setState(markers, true);
    this.updateGroup(destination);
  }

  private updateGroup(destination: LatLon): void {
    const lastCar = lastCarOf([...this.positions.values()], destination);
    const arrivalAt = lastCar && arrivalTimeOf(lastCar);
    const outUserIds: string[] = [];
    let lastUserId: string | null = null;
    this.positions.forEach((car, userId) => {
      if (car === lastCar) lastUserId = userId;
      if (!hasArrived(car, destination)) outUserIds.push(userId);
    });
    const old = this.group.getState();
    const areSameOut =
      outUserIds.length === old.outUserIds.length &&
      outUserIds.every((userId, index) => userId === old.outUserIds[index]);
    if (!areSameOut || arrivalAt !== old.arrivalAt || lastUserId !== old.lastUserId)
      this.group.setState(
        { arrivalAt, lastUserId, outUserIds: areSameOut ? old.outUserIds : outUserIds },
        true,
      );
  }
}

export function runningCarsOf(markers: Record<string, Marker>): RunningCar[] {
  return Object.entries(markers).flatMap(([userId, { aligned }]) =>
    aligned ? [{ userId, position: aligned }] : [],
  );
}

export function orderOf(markers: Record<string, Marker>): PlacedCar[] {
  return roadOrder(runningCarsOf(markers));
}
