import type { Driver, Marker } from '@convoy/client';
import type { Car } from '../car';
import { metresBetween } from '../road';
import type { Truth } from './truth';

/** The leader's and the sweep's screens say the most, and are read more often. */
const READ_EVERY_S = { watcher: 2, member: 10 };
const GPS_ERROR_M = 25;
/** Two cars' positions are of different moments, which a gap in kilometres may be out by. */
const GAP_ERROR_M = 400;

/** One driver's screen at one moment. */
interface Screen {
  truth: Truth;
  viewer: Car;
  driver: Driver;
  second: number;
  /** Checks that something shown about a car has been true lately. */
  claim(what: string, car: Car, holds: (second: number) => boolean): void;
}

/** Whether a car is that far behind the leader or, when the leader is unheard, behind some other car. */
function isBehindBy({ truth, viewer, second }: Screen, car: Car, behindM: number, then: number): boolean {
  const leader = truth.leaderAt(then);
  const isLeaderHeard = !truth.lately(second, (each) => !truth.reaches(leader, viewer, each));
  const own = truth.at(car, then);
  return (isLeaderHeard ? [leader] : truth.world.cars).some((pacer) => {
    const pace = truth.at(pacer, then);
    // Off the route, the way back is the router's to choose, and only neighbours are known not to be far apart.
    if (own.sideM + pace.sideM > 0) return behindM < 2000 || metresBetween(own, pace) > 150;
    return Math.abs(pace.roadM - own.roadM - behindM) <= GAP_ERROR_M;
  });
}

function checkMarker(screen: Screen, car: Car, { position, state, isOld, behindM }: Marker): void {
  const { truth, viewer, claim } = screen;
  const { world } = truth;
  if (position) {
    const takenS = truth.secondOf(position.ts);
    const wasThere = (then: number): boolean => metresBetween(truth.at(car, then), position) <= GPS_ERROR_M;
    claim('its place', car, isOld ? () => truth.lately(takenS, wasThere) : wasThere);
  }
  if (state === 'signal-lost') return claim(state, car, (then) => !truth.reaches(car, viewer, then));
  if (isOld) return;
  const holds = {
    'not-sharing': (then: number) => !truth.reaches(car, viewer, then) || !truth.at(viewer, then).isAboard,
    arrived: (then: number) => truth.at(car, then).roadM >= world.outing.road.lengthM - 550,
    lagging: (then: number) => isBehindBy(screen, car, behindM ?? 0, then),
    stopped: (then: number) => truth.at(car, then).speedMps === 0,
    // A car reads as stopped only after standing for 15 s within hearing.
    driving: (then: number) =>
      truth.ever(then - 15, then, (each) => truth.at(car, each).speedMps > 0 || !truth.isHeard(car, each)),
  };
  claim(state === 'lagging' ? `lagging by ${behindM} m` : state, car, holds[state]);
}

function checkRollCall({ truth, viewer, driver, claim }: Screen): void {
  const { rollCall } = driver.runDay.state.getState();
  const stop = rollCall && truth.stop(rollCall.checkpoint.name);
  if (!rollCall) return;
  if (!stop)
    return truth.world.fail(
      `${viewer.name} shows a roll call at ${rollCall.checkpoint.name}, which is no stop`,
    );
  const { missing, unheardIds, hereCount } = rollCall;
  const wasEverAt = (car: Car, then: number): boolean =>
    truth.ever(0, then, (each) => truth.isAt(stop, car, each));
  for (const { userId, reason } of missing) {
    const car = truth.car(userId);
    if (reason === 'gone-on')
      claim(
        `gone on from ${stop.name}`,
        car,
        (then) =>
          !truth.isParkedAt(stop, car, then) &&
          (truth.at(car, then).roadM >= stop.roadM || wasEverAt(car, then)),
      );
    else
      claim(
        `missing at ${stop.name}`,
        car,
        (then) => !truth.isParkedAt(stop, car, then) || !truth.reaches(car, viewer, then),
      );
  }
  const markers = driver.convoy.channel(truth.world.convoyId).markers.getState();
  const hereIds = Object.keys(markers).filter(
    (userId) => !missing.some((absence) => absence.userId === userId),
  );
  claim(`one of ${hereCount} cars counted`, viewer, () => hereIds.length === hereCount);
  for (const userId of hereIds) {
    const car = truth.car(userId);
    claim(`here at ${stop.name}`, car, (then) =>
      unheardIds.includes(userId) ? wasEverAt(car, then) : truth.isAt(stop, car, then),
    );
  }
}

function checkOutlook(screen: Screen): void {
  const { truth, viewer, driver, claim } = screen;
  const { outlook } = driver.runDay.state.getState();
  if (!outlook) return;
  const { concerns, gap, sweep } = outlook;
  for (const { kind, userId, behindM } of concerns) {
    const car = truth.car(userId);
    const isUnheard = (then: number): boolean => !truth.reaches(car, viewer, then);
    const holds = {
      'off-route': (then: number) => truth.at(car, then).sideM > 50,
      stopped: (then: number) => truth.at(car, then).speedMps === 0,
      lagging: (then: number) => isBehindBy(screen, car, behindM ?? 0, then),
      silent: isUnheard,
      'not-sharing': isUnheard,
    };
    claim(`a concern: ${kind}`, car, holds[kind]);
  }
  const sharingAt = (then: number): Car[] => truth.world.cars.filter((car) => truth.isSharing(car, then));
  const isAnyAside = (then: number): boolean => sharingAt(then).some((car) => truth.at(car, then).sideM > 0);
  if (gap) {
    const ahead = truth.car(gap.ahead.id);
    claim(
      `${Math.round(gap.gapS)} s ahead of the next car`,
      ahead,
      (then) =>
        isAnyAside(then) ||
        truth.world.cars.some((car) => Math.abs(truth.gapS(ahead, car, then) - gap.gapS) <= 25),
    );
  } else if (concerns.length === 0)
    claim('all is well', viewer, (then) => isAnyAside(then) || truth.widestGapS(sharingAt(then), then) <= 75);
  if (sweep && !sweep.marker.isOld && sweep.marker.behindM !== null) {
    const [car, behindM] = [truth.car(sweep.person.id), sweep.marker.behindM];
    claim(`the sweep, ${behindM} m back`, car, (then) => isBehindBy(screen, car, behindM, then));
  }
}

/** While a car follows the plan, its card has the router's next step, at its real distance. */
function checkTurnCard({ truth, viewer, driver, claim }: Screen): void {
  const { road, plan } = truth.world.outing;
  const { line, planLine, turns, isOffRoute, hasArrived } = driver.guidance.state.getState();
  if (hasArrived)
    claim('arrived, on the turn card', viewer, (then) => truth.at(viewer, then).roadM >= road.lengthM - 100);
  const [turn] = turns;
  if (!turn || line !== planLine || isOffRoute) return;
  const turnM = road.metresTo(plan.route.steps[turn.index]?.pointIndex ?? 0);
  claim(`${Math.round(turn.inM)} m from step ${turn.index}`, viewer, (then) => {
    const { roadM, sideM, hasFix } = truth.at(viewer, then);
    return !hasFix || sideM > 0 || Math.abs(turnM - roadM - turn.inM) <= 2 * GPS_ERROR_M;
  });
}

/** Reads the screens that are due this second. What a screen greys out for want of a connection is marked as old. */
export function checkScreens(truth: Truth): void {
  const { world } = truth;
  const { second } = world;
  for (const [index, viewer] of world.cars.entries()) {
    const { driver } = viewer;
    const everyS = READ_EVERY_S[viewer === world.leader || viewer === world.sweep ? 'watcher' : 'member'];
    if (!driver || (second + index) % everyS !== 0 || viewer.membership !== 'aboard' || !world.isUnderWay)
      continue;
    const claim: Screen['claim'] = (what, car, holds) =>
      world.check(
        truth.lately(second, holds),
        () =>
          `${truth.describe(viewer, second)} shows ${truth.describe(car, second)} as ${what}; the leader is ${truth.describe(world.leader, second)}`,
      );
    const screen = { truth, viewer, driver, second, claim };
    const { state, markers } = driver.convoy.channel(world.convoyId);
    if (state.getState().isLive)
      for (const [userId, marker] of Object.entries(markers.getState()))
        checkMarker(screen, truth.car(userId), marker);
    checkRollCall(screen);
    checkOutlook(screen);
    checkTurnCard(screen);
  }
}
