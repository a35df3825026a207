import { distanceM } from '../geometry';
import { cheapest } from '../navigation/route-line';
import { SECOND_MS } from '../time';
import type { Advice } from './advice';
import { isOverdue } from '../navigation/position';
import { type PlacedCar, roadOrder, type RunningCar } from './road-order';

/** A gap of a minute is a split; one of half that has closed. Cars four seconds apart never come near either. */
export const SPLIT_S = 60;
const CLOSED_S = 30;
/** Positions are of different moments, and can be this much further apart than their cars. */
const GLIDED_M = 250;
const HELD_MS = 30 * SECOND_MS;
const LAST_BACK_AFTER_MS = 10 * SECOND_MS;

/** Cars that follow one another closely, front first. */
type Pack = [PlacedCar, ...PlacedCar[]];

function packsOf(
  order: readonly PlacedCar[],
  isApart: (car: PlacedCar, ahead: PlacedCar) => boolean,
): Pack[] {
  const packs: Pack[] = [];
  order.forEach((car, index) => {
    const ahead = order[index - 1];
    if (!ahead || isApart(car, ahead)) packs.push([car]);
    else packs[packs.length - 1]?.push(car);
  });
  return packs;
}

/** Such cars can have as far to go as each other, and be nowhere near. */
function areOnDifferentRoads({ position, gapM }: PlacedCar, ahead: PlacedCar): boolean {
  return position.isAside !== ahead.position.isAside || distanceM(position, ahead.position) > gapM + GLIDED_M;
}

/** Keeps track of who is driving with the group, and finds the gaps that break it. */
export class SplitWatch {
  /**
   * The part of the convoy that the listener has been told each car is in. A late joiner, or a car already reported,
   * is in none, and makes no split until it has come up to one.
   */
  private readonly parts = new Map<string, number>();
  private partsMade = 0;
  private readonly everIncludedIds = new Set<string>();
  private orderIds: string[] = [];
  /** When each gap that has yet to be told opened, by the car behind it. */
  private openedAt = new Map<string, number>();
  /** Cars from both sides of a told split have met, and none is known to be still apart. */
  private haveSidesMet = false;
  private readonly returned = { userIds: [] as string[], at: 0 };

  includes(userId: string): boolean {
    return this.parts.has(userId);
  }

  hasIncluded(userId: string): boolean {
    return this.everIncludedIds.has(userId);
  }

  exclude(userId: string): void {
    this.parts.delete(userId);
  }

  forgetSuspicions(): void {
    this.openedAt.clear();
    this.returned.userIds = [];
  }

  observe(cars: readonly RunningCar[], now: number): Advice[] {
    const heard = cars.filter(({ position }) => !isOverdue(position, now));
    if (heard.some(({ userId }) => !this.includes(userId))) this.admit(roadOrder(heard), now);
    const members = roadOrder(heard.filter(({ userId }) => this.includes(userId)));
    this.arrange(members, cars);
    for (const pack of packsOf(members, ({ gapS }) => gapS >= CLOSED_S)) this.unite(pack, members);
    const packs = packsOf(members, (car, ahead) => this.isApart(car, ahead));
    return [...this.returns(now), ...this.newSplits(packs, now), ...this.closing(packs)];
  }

  private partOf({ userId }: RunningCar): number | undefined {
    return this.parts.get(userId);
  }

  private isApart(car: PlacedCar, ahead: PlacedCar): boolean {
    return car.gapS >= SPLIT_S || this.partOf(car) !== this.partOf(ahead);
  }

  /** Takes in the cars that have come up to the group. With no group yet, it is the largest pack. */
  private admit(order: PlacedCar[], now: number): void {
    const packs = packsOf(order, (car, ahead) => car.gapS >= CLOSED_S || areOnDifferentRoads(car, ahead));
    const founders = this.orderIds.length === 0 ? cheapest(packs, (pack) => -pack.length) : null;
    for (const pack of packs) {
      const joinedPart = pack.map((car) => this.partOf(car)).find((part) => part !== undefined);
      if (joinedPart === undefined && pack !== founders) continue;
      for (const { userId } of pack.filter((car) => !this.includes(car.userId))) {
        if (joinedPart !== undefined && this.hasIncluded(userId)) {
          this.returned.userIds.push(userId);
          this.returned.at = now;
        }
        this.parts.set(userId, joinedPart ?? this.partsMade);
        this.everIncludedIds.add(userId);
      }
    }
  }

  /** Cars come back one behind another, and are named together once the last is in. */
  private returns(now: number): Advice[] {
    const { userIds, at } = this.returned;
    return userIds.length > 0 && now - at >= LAST_BACK_AFTER_MS
      ? [{ kind: 'back', userIds: userIds.splice(0) }]
      : [];
  }

  /** A car that is not being heard, as in a tunnel, keeps the place that it had. */
  private arrange(heard: PlacedCar[], cars: readonly RunningCar[]): void {
    const presentIds = new Set(cars.map(({ userId }) => userId));
    const before = this.orderIds.filter((userId) => presentIds.has(userId));
    this.orderIds = heard.map(({ userId }) => userId);
    const heardIds = new Set(this.orderIds);
    before.forEach((userId, index) => {
      if (!heardIds.has(userId)) this.orderIds.splice(index, 0, userId);
    });
  }

  /** Where two parts meet, the pack belongs to the one that it holds most of. So a car that crosses a gap closes nothing. */
  private unite(pack: Pack, order: PlacedCar[]): void {
    const met = new Set(pack.map((car) => this.partOf(car)));
    if (met.size === 1) return;
    const holdsMostOf = (part?: number): boolean =>
      2 * pack.filter((car) => this.partOf(car) === part).length >
      this.orderIds.filter((userId) => this.parts.get(userId) === part).length;
    const part = [...met].find(holdsMostOf) ?? ++this.partsMade;
    // Those who were following the last of them, if not closely, come along.
    const [, ...followers] =
      packsOf(order.slice(order.indexOf(pack[0]) + pack.length - 1), (car, ahead) =>
        this.isApart(car, ahead),
      )[0] ?? [];
    for (const { userId } of [...pack, ...followers]) this.parts.set(userId, part);
    this.haveSidesMet = true;
  }

  private newSplits(packs: Pack[], now: number): Advice[] {
    const { orderIds, openedAt: before } = this;
    this.openedAt = new Map();
    return packs.flatMap((pack, index): Advice[] => {
      const [[first], ahead] = [pack, packs[index - 1]?.slice(-1)[0]];
      if (!ahead || !packs.slice(0, index).some(([car]) => this.partOf(car) === this.partOf(first)))
        return [];
      // A car that is unheard between them may be filling the gap.
      const firstIndex = orderIds.indexOf(first.userId);
      if (orderIds[firstIndex - 1] !== ahead.userId) return [];
      // Overtaking changes who leads the pack behind.
      const since = Math.min(...pack.map(({ userId }) => before.get(userId) ?? now));
      if (now - since < HELD_MS) return (this.openedAt.set(first.userId, since), []);
      const [oldPart, newPart] = [this.partOf(first), ++this.partsMade];
      const behindIds = orderIds.slice(firstIndex);
      for (const userId of behindIds) if (this.parts.get(userId) === oldPart) this.parts.set(userId, newPart);
      return [{ kind: 'split', aheadId: ahead.userId, behindIds, gapS: first.gapS }];
    });
  }

  /**
   * A gap also vanishes when the cars on one side of it leave, break down or go unheard. So a split has closed only
   * when its sides have met, and every car of the group is heard in one line.
   */
  private closing(packs: Pack[]): Advice[] {
    if (new Set(packs.map(([first]) => this.partOf(first))).size > 1) this.haveSidesMet = false;
    if (!this.haveSidesMet || packs[0]?.length !== this.orderIds.length) return [];
    this.haveSidesMet = false;
    for (const userId of this.parts.keys()) this.parts.set(userId, this.partsMade);
    return [{ kind: 'regrouped', togetherIds: [...this.orderIds] }];
  }
}
