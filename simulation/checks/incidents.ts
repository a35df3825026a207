import type { News } from '@convoy/client';
import type { Car } from '../car';
import { metresBetween } from '../road';
import type { Told } from '../world';
import { type Truth, WINDOW_S } from './truth';

/** Trouble with one car, which the leader and the sweep must each hear of once. */
interface Incident {
  kind: 'stopped' | 'off-route' | 'silent';
  /** While this holds it is the same incident. */
  goesOn(truth: Truth, car: Car, listener: Car, second: number): boolean;
  /** Once this has also held for `toldWithinS`, no leader would excuse not having been told. */
  isPlain(truth: Truth, car: Car, second: number, beganS: number): boolean;
  toldWithinS: number;
}

const othersOf = ({ world }: Truth, car: Car): Car[] => world.cars.filter((other) => other !== car);
const isClearOfStops = (truth: Truth, car: Car, second: number): boolean =>
  truth.world.stops.every((stop) => metresBetween(stop, truth.at(car, second)) > 600);

const INCIDENTS: Incident[] = [
  {
    kind: 'stopped',
    toldWithinS: 60,
    goesOn: (truth, car, _listener, second) => truth.at(car, second).speedMps === 0,
    isPlain(truth, car, second) {
      const own = truth.at(car, second);
      const others = othersOf(truth, car);
      const isAlone = others.every(
        (other) =>
          !truth.ever(
            second - 60,
            second,
            (then) => truth.at(other, then).speedMps < 4 && metresBetween(truth.at(other, then), own) < 200,
          ),
      );
      const isLeftBehind = others.some(
        (other) =>
          truth.isHeard(other, second) &&
          truth.at(other, second).sideM === 0 &&
          truth.at(other, second).roadM > own.roadM + 1200,
      );
      return (
        truth.isHeard(car, second) &&
        own.sideM === 0 &&
        isLeftBehind &&
        isClearOfStops(truth, car, second) &&
        isAlone
      );
    },
  },
  {
    kind: 'off-route',
    toldWithinS: 50,
    goesOn: (truth, car, _listener, second) => truth.at(car, second).sideM > 0,
    isPlain(truth, car, second) {
      const { sideM, roadM } = truth.at(car, second);
      // The way to a called stop is right too, and so is wherever the leader or the sweep goes.
      const isLed = truth.ever(0, second, (then) =>
        [truth.leaderAt(then), truth.sweepAt(then)].some(
          (guide) => guide && truth.at(guide, then).sideM > 0 && truth.at(guide, then).roadM === roadM,
        ),
      );
      const isCalled = truth.world.deeds.some((deed) => deed.kind === 'call' && deed.second <= second);
      return (
        truth.isHeard(car, second) && sideM > 200 && !isCalled && isClearOfStops(truth, car, second) && !isLed
      );
    },
  },
  {
    kind: 'silent',
    toldWithinS: 120,
    goesOn: (truth, car, listener, second) => !truth.reaches(car, listener, second),
    isPlain(truth, car, second, beganS) {
      const last = truth.at(car, beganS);
      // Where others fall silent too it is a dead zone, and no news.
      const isAlone = (): boolean =>
        othersOf(truth, car).every(
          (other) =>
            !truth.ever(
              0,
              second,
              (then) =>
                truth.isSharing(other, then) &&
                !truth.isHeard(other, then) &&
                metresBetween(truth.at(other, then), last) < 700,
            ),
        );
      const wasDriving = truth.always(beganS - 5, beganS, (then) => truth.at(car, then).speedMps > 4);
      return truth.isSharing(car, second) && wasDriving && isClearOfStops(truth, car, beganS) && isAlone();
    },
  },
];

/** Leading or sweeping, and connected. */
function isWatching(truth: Truth, listener: Car, second: number): boolean {
  const { startS, endS } = truth.world;
  const hasRole = truth.leaderAt(second) === listener || truth.sweepAt(second) === listener;
  return hasRole && truth.at(listener, second).isLinked && second > startS && second < endS;
}

/** Whether this listener's app, since it was last opened, has seen these cars set off in one line with all the others. */
function hasSeenTogether(truth: Truth, listener: Car, cars: Car[], second: number): boolean {
  const launchedS = listener.launchedAt.findLast((each) => each <= second) ?? 0;
  const isTogether = (then: number): boolean => {
    const heard = truth.world.cars.filter((car) => truth.isHeard(car, then));
    return (
      isWatching(truth, listener, then) &&
      cars.every((car) => heard.includes(car)) &&
      heard.every((car) => truth.at(car, then).sideM === 0) &&
      truth.widestGapS(heard, then) < 20
    );
  };
  for (let fromS = launchedS; fromS + WINDOW_S <= second; fromS += 5)
    if (truth.always(fromS, fromS + WINDOW_S, isTogether)) return true;
  return false;
}

function spellsOf(
  fromS: number,
  toS: number,
  holds: (second: number) => boolean,
): { fromS: number; toS: number }[] {
  const spells: { fromS: number; toS: number }[] = [];
  for (let second = fromS; second <= toS; second++) {
    if (!holds(second)) continue;
    const last = spells.at(-1);
    if (last?.toS === second - 1) last.toS = second;
    else spells.push({ fromS: second, toS: second });
  }
  return spells;
}

const names = (news: News, car: Car): boolean =>
  'people' in news && news.people.some(({ id }) => id === car.account.id);
const isTrouble = ({ kind }: News): boolean => INCIDENTS.some((incident) => incident.kind === kind);

function checkCar(truth: Truth, listener: Car, car: Car, heard: Told[]): void {
  const { world } = truth;
  const about = heard.filter(({ news }) => names(news, car));
  for (const { kind, goesOn, isPlain, toldWithinS } of INCIDENTS) {
    for (const { fromS, toS } of spellsOf(world.startS, world.endS, (then) =>
      goesOn(truth, car, listener, then),
    )) {
      const times = about.filter(
        ({ news, second }) => news.kind === kind && second >= fromS && second <= toS,
      ).length;
      if (times > 0)
        world.check(
          times === 1,
          () => `${listener.name} was told ${times} times that ${car.name} was ${kind}, from ${fromS} s`,
        );
      if (toS - fromS < toldWithinS || !hasSeenTogether(truth, listener, [car], fromS)) continue;
      const isDue = (then: number): boolean =>
        !truth.lately(then, (each) => !isWatching(truth, listener, each)) && isPlain(truth, car, then, fromS);
      const due = spellsOf(fromS, toS, isDue).find((spell) => spell.toS - spell.fromS >= toldWithinS);
      if (!due || listener.launchedAt.some((second) => second > fromS && second <= due.fromS)) continue;
      // What befalls a car before it is back with the others is all one incident.
      const latest = about.findLast(({ second }) => second <= due.fromS + toldWithinS);
      world.check(
        latest !== undefined && isTrouble(latest.news),
        () => `${listener.name} was not told that ${car.name} was ${kind}, from ${fromS} s`,
      );
    }
  }
}

function checkSplits(truth: Truth, listener: Car, heard: Told[]): void {
  const { world } = truth;
  const carsAt = (second: number): Car[] => world.cars.filter((car) => truth.at(car, second).isAboard);
  const isClear = (second: number): boolean =>
    isWatching(truth, listener, second) &&
    carsAt(second).every(
      (car) =>
        truth.isHeard(car, second) &&
        truth.at(car, second).sideM === 0 &&
        truth.at(car, second).roadM < world.outing.road.lengthM - 550,
    );
  const news = heard.filter(({ news }) => news.kind === 'split' || news.kind === 'regrouped');
  const latestBy = (second: number): Told | undefined => news.findLast((told) => told.second <= second);
  // A gap that comes of trouble with one car is told as that, and nobody is told of their own.
  const isSimple = (second: number): boolean =>
    !listener.moments
      .slice(0, second)
      .some(({ isPulledOver, sideM, hasFix }) => isPulledOver || sideM > 0 || !hasFix) &&
    !heard.some((told) => isTrouble(told.news) && told.second <= second) &&
    listener.launchedAt.every((each) => each < world.startS || each > second);

  for (const { fromS, toS } of spellsOf(
    world.startS,
    world.endS,
    (then) => isClear(then) && truth.widestGapS(carsAt(then), then) > 75,
  )) {
    const dueS = fromS + 60;
    if (toS >= dueS && isSimple(dueS) && hasSeenTogether(truth, listener, carsAt(dueS), fromS))
      world.check(
        latestBy(dueS)?.news.kind === 'split',
        () => `${listener.name} was not told of the split from ${fromS} s`,
      );
  }
  for (const { fromS, toS } of spellsOf(
    world.startS,
    world.endS,
    (then) => isClear(then) && truth.widestGapS(carsAt(then), then) < 20,
  )) {
    const dueS = fromS + 30;
    const hasAnyoneLeft = world.deeds.some(({ kind, second }) => kind === 'leave' && second <= dueS);
    if (toS >= dueS && isSimple(dueS) && !hasAnyoneLeft)
      world.check(
        latestBy(dueS)?.news.kind !== 'split',
        () => `${listener.name} was not told that the split closed at ${fromS} s`,
      );
  }
  news.forEach(({ news: later, second }, index) => {
    const earlier = news[index - 1];
    if (!earlier) return;
    const isSameGap = (front: Car): boolean =>
      truth.always(earlier.second, second, (then) =>
        carsAt(then).every((car) => truth.gapS(front, car, then) <= 0 || truth.gapS(front, car, then) > 45),
      );
    const isRepeat =
      later.kind === 'split'
        ? earlier.news.kind === 'split' &&
          earlier.news.ahead?.id === later.ahead?.id &&
          isSameGap(later.ahead ? truth.car(later.ahead.id) : listener)
        : earlier.news.kind === 'regrouped';
    world.check(!isRepeat, () => `at ${second} s ${listener.name} was told “${later.kind}” again`);
  });
}

/** What one driver did reaches each other driver once, as soon as both have been connected for a while. */
function checkDeeds(truth: Truth, listener: Car, heard: Told[]): void {
  const { world } = truth;
  for (const [index, deed] of world.deeds.entries()) {
    const { car, second } = deed;
    const tells = {
      call: (news: News) =>
        (news.kind === 'stop-called' || news.kind === 'stop-moved') &&
        'stop' in deed &&
        news.name === deed.stop.name,
      cancel: (news: News) => news.kind === 'stop-off',
      hazard: (news: News) => news.kind === 'alert',
      leave: (news: News) =>
        truth.leaderAt(second) === car
          ? news.kind === 'new-leader' || news.kind === 'you-lead'
          : news.kind === 'left',
      'ask-to-join': (news: News) => news.kind === 'request',
    }[deed.kind];
    const times = heard.filter(({ news }) => tells(news)).length;
    const isForLeader =
      deed.kind === 'ask-to-join' || (deed.kind === 'leave' && truth.leaderAt(second) !== car);
    const isInTouch = (then: number): boolean =>
      truth.at(listener, then).isLinked &&
      truth.at(listener, then).isAboard &&
      truth.at(car, then).isLinked &&
      then < world.endS &&
      (!isForLeader || truth.leaderAt(then) === listener);
    const isAhead = (then: number): boolean =>
      !('stop' in deed) ||
      (truth.at(listener, then).roadM < deed.stop.roadM - 400 &&
        metresBetween(truth.at(listener, then), deed.stop) > 400);
    // A call is owed to a phone that was away when it was made, for as long as the leader has yet to get there.
    const replacedS = world.deeds.slice(index + 1).find((later) => 'stop' in later)?.second ?? world.endS;
    const standsAt = (then: number): boolean =>
      'stop' in deed && truth.at(truth.leaderAt(then), then).roadM < deed.stop.roadM;
    const isOwed =
      (truth.always(second - WINDOW_S, second + 5, isInTouch) &&
        (deed.kind !== 'cancel' || isAhead(second))) ||
      (deed.kind === 'call' &&
        spellsOf(second, replacedS, (then) => isInTouch(then) && standsAt(then)).some(
          ({ fromS, toS }) => toS - fromS > WINDOW_S,
        ));
    if (listener !== car && (isOwed || times > 0))
      world.check(
        times === 1,
        () => `${listener.name} was told ${times} times of ${car.name}’s “${deed.kind}” at ${second} s`,
      );
  }
}

/** Every lasting incident was told, and told once. */
export function checkIncidents(truth: Truth): void {
  const { world } = truth;
  if (world.endS === Infinity) return;
  for (const listener of world.cars) {
    const heard = world.told.filter((told) => told.listener === listener);
    checkDeeds(truth, listener, heard);
    if (!world.leaders.includes(listener) && !world.sweeps.includes(listener)) continue;
    checkSplits(truth, listener, heard);
    for (const car of othersOf(truth, listener)) checkCar(truth, listener, car, heard);
  }
}
