import { cheapest } from '../navigation/route-line';
import { SECOND_MS } from '../time';
import type { Advice } from './advice';
import { isOverdue } from './position';
import { type PlacedCar, roadOrder, type RunningCar, secondsBetween } from './road-order';

/** A gap of a minute is a split; one of half that has closed. Cars four seconds apart never come near either. */
export const SPLIT_S = 60;
const CLOSED_S = 30;
const HELD_MS = 30 * SECOND_MS;
const LAST_BACK_AFTER_MS = 10 * SECOND_MS;

interface Split {
  behindIds: string[];
  since: number;
  isTold: boolean;
}

/** Keeps track of who is driving with the group, and finds the gaps that break it. */
export class SplitWatch {
  /** True while a car is with the group. A late joiner, or a car already reported, makes no split until it is. */
  private readonly isWithGroup = new Map<string, boolean>();
  private orderIds: string[] = [];
  private splits: Split[] = [];
  private readonly returned = { userIds: [] as string[], at: 0 };

  includes(userId: string): boolean {
    return this.isWithGroup.get(userId) === true;
  }

  hasIncluded(userId: string): boolean {
    return this.isWithGroup.has(userId);
  }

  exclude(userId: string): void {
    this.isWithGroup.set(userId, false);
  }

  forgetSuspicions(): void {
    this.splits = this.splits.filter(({ isTold }) => isTold);
  }

  observe(cars: readonly RunningCar[], now: number): Advice[] {
    const heard = roadOrder(cars.filter(({ position }) => !isOverdue(position, now)));
    const backIds = this.gather(this.admit(heard), now);
    const members = heard.filter(({ userId }) => this.includes(userId));
    this.arrange(members, cars);
    const advice = this.observeGaps(members, now);
    return backIds.length > 0 ? [{ kind: 'back', userIds: backIds }, ...advice] : advice;
  }

  /** Takes in the cars that have come up to the group, and gives those that had been in it before. */
  private admit(order: PlacedCar[]): string[] {
    const groups: string[][] = [];
    for (const { userId, gapS } of order) {
      if (gapS >= CLOSED_S || !groups[groups.length - 1]?.push(userId)) groups.push([userId]);
    }
    const admittedIds =
      this.orderIds.length === 0
        ? (cheapest(groups, (group) => -group.length) ?? [])
        : groups.filter((group) => group.some((userId) => this.includes(userId))).flat();
    const backIds = admittedIds.filter((userId) => this.isWithGroup.get(userId) === false);
    for (const userId of admittedIds) this.isWithGroup.set(userId, true);
    return backIds.length < admittedIds.length ? backIds : [];
  }

  /** Cars come back one behind another, and are named together once the last is in. */
  private gather(backIds: string[], now: number): string[] {
    const { returned } = this;
    returned.userIds.push(...backIds);
    if (backIds.length > 0) returned.at = now;
    return now - returned.at >= LAST_BACK_AFTER_MS ? returned.userIds.splice(0) : [];
  }

  /** A car that is not being heard, as in a tunnel, keeps the place that it had. */
  private arrange(heard: PlacedCar[], cars: readonly RunningCar[]): void {
    const before = this.orderIds.filter((userId) => cars.some((car) => car.userId === userId));
    this.orderIds = heard.map(({ userId }) => userId);
    before.forEach((userId, index) => {
      if (!this.orderIds.includes(userId)) this.orderIds.splice(index, 0, userId);
    });
  }

  private observeGaps(heard: PlacedCar[], now: number): Advice[] {
    const { orderIds, splits: before } = this;
    const advice: Advice[] = [];
    const countLeftOf = (split: Split): number =>
      orderIds.filter((id) => split.behindIds.includes(id)).length;
    this.splits = [];
    orderIds.slice(0, -1).forEach((aheadId, index) => {
      const behindIds = orderIds.slice(index + 1);
      const [firstId = ''] = behindIds;
      // Overtaking changes who leads the group behind, so a split is known by any of its first few cars. But once most
      // of that group has caught up, a gap to the rest is another matter.
      const known = before.find(
        (split) =>
          !this.splits.includes(split) &&
          split.behindIds.slice(0, 3).includes(firstId) &&
          2 * behindIds.length > countLeftOf(split),
      );
      const [ahead, first] = [aheadId, firstId].map((id) => heard.find(({ userId }) => userId === id));
      // With a car on either side unheard, the gap neither opens nor closes.
      if (!ahead || !first) return void (known && this.splits.push(known));
      const gapS = secondsBetween(ahead, first);
      if (gapS < (known?.isTold ? CLOSED_S : SPLIT_S)) return;
      const split = Object.assign(known ?? { since: now, isTold: false }, { behindIds });
      this.splits.push(split);
      if (split.isTold || now - split.since < HELD_MS) return;
      split.isTold = true;
      advice.push({ kind: 'split', aheadId, behindIds, gapS });
    });
    // A gap also vanishes when the cars on one side of it arrive, leave or break down, and that is no regrouping.
    const hasBothSides = (split: Split): boolean =>
      countLeftOf(split) > 0 && countLeftOf(split) < orderIds.length;
    const hasClosed =
      before.some((split) => split.isTold && hasBothSides(split)) &&
      !this.splits.some(({ isTold }) => isTold);
    return hasClosed ? [...advice, { kind: 'regrouped' }] : advice;
  }
}
