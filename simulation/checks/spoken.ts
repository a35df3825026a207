import type { News } from '@convoy/client';
import type { Car } from '../car';
import { metresBetween } from '../road';
import type { Deed, Told } from '../world';
import type { Truth } from './truth';

/** A split is a gap of 60 s. These allow for the age of the positions that it is measured by. */
const SPLIT_S = { least: 45, most: 75 };

type Judge<Kind extends News['kind']> = (news: News & { kind: Kind }, told: Told, truth: Truth) => boolean;

/** A judge of news about several cars, which must be true of each. */
const ofEach =
  (
    holds: (car: Car, second: number, truth: Truth, listener: Car) => boolean,
  ): Judge<'stopped' | 'off-route' | 'silent' | 'back' | 'left'> =>
  ({ people }, { second, listener }, truth) =>
    people.every(({ id }) => truth.lately(second, (then) => holds(truth.car(id), then, truth, listener)));

const deedsBy = (truth: Truth, second: number): Deed[] =>
  truth.world.deeds.filter((deed) => deed.second <= second);

function isCalled(name: string, second: number, truth: Truth): boolean {
  const last = deedsBy(truth, second).findLast((deed) => 'stop' in deed);
  return last?.kind === 'call' && last.stop.name === name;
}

const judgeCall: Judge<'stop-called' | 'stop-moved'> = ({ name }, { second }, truth) =>
  truth.lately(second, (then) => isCalled(name, then, truth));

const JUDGES: { [Kind in News['kind']]: Judge<Kind> } = {
  split: ({ ahead, behindCount, gapS }, { listener, second }, truth) =>
    truth.lately(second, (then) => {
      const front = ahead ? truth.car(ahead.id) : listener;
      const others = truth.world.cars.filter((car) => car !== front && truth.at(car, then).isAboard);
      // A car on a side road is behind by however long its way back takes.
      const isAside = (car: Car): boolean => truth.at(car, then).sideM > 0 || truth.at(front, then).sideM > 0;
      const behind = others.filter((car) => truth.gapS(front, car, then) >= SPLIT_S.least || isAside(car));
      return (
        behind.length >= behindCount &&
        behind.some((car) => isAside(car) || Math.abs(truth.gapS(front, car, then) - gapS) <= 20)
      );
    }),

  regrouped: ({ apart }, { second }, truth) =>
    truth.lately(second, (then) => {
      const cars = truth.world.cars.filter(
        (car) =>
          truth.at(car, then).isAboard &&
          car.moments.slice(0, then).some(({ speedMps }) => speedMps > 0) &&
          !apart.some(({ id }) => id === car.account.id),
      );
      return truth.widestGapS(cars, then) <= SPLIT_S.most;
    }),

  stopped: ofEach((car, then, truth) => truth.at(car, then).speedMps === 0),
  'off-route': ofEach((car, then, truth) => truth.at(car, then).sideM > 50),
  silent: ofEach((car, then, truth, listener) =>
    truth.always(then - 58, then, (each) => !truth.reaches(car, listener, each)),
  ),
  back: ofEach((car, then, truth) =>
    truth.world.cars.some(
      (other) =>
        other !== car &&
        truth.at(other, then).isAboard &&
        Math.abs(truth.gapS(other, car, then)) < SPLIT_S.least,
    ),
  ),
  left: ofEach((car, then, truth) => !truth.at(car, then).isAboard),

  'all-here': ({ count, unheard }, { second }, truth) =>
    truth.world.stops.some((stop) =>
      truth.lately(second, (then) => {
        const cars = truth.world.cars.filter((car) => truth.at(car, then).isAboard);
        const isUnheard = (car: Car): boolean => unheard.some(({ id }) => id === car.account.id);
        return (
          cars.length === count &&
          cars.every((car) =>
            truth.ever(isUnheard(car) ? 0 : then, then, (each) => truth.isAt(stop, car, each)),
          )
        );
      }),
    ),

  'stop-called': judgeCall,
  'stop-moved': judgeCall,
  'stop-off': ({ name }, { second }, truth) =>
    truth.lately(second, (then) => {
      const stop = truth.stop(name);
      const leader = truth.at(truth.leaderAt(then), then);
      return (
        stop !== undefined &&
        (!isCalled(name, then, truth) || (leader.roadM >= stop.roadM && metresBetween(leader, stop) > 300))
      );
    }),

  alert: ({ sender, ageS }, { second }, truth) =>
    deedsBy(truth, second).some(
      (deed) =>
        deed.kind === 'hazard' &&
        deed.car.account.id === sender.id &&
        Math.abs(second - ageS - deed.second) <= 20,
    ),
  'hazard-near': ({ inM }, { listener, second }, truth) =>
    deedsBy(truth, second).some(
      (deed) =>
        deed.kind === 'hazard' &&
        truth.lately(second, (then) => {
          const [hazard, car] = [truth.at(deed.car, deed.second), truth.at(listener, then)];
          return hazard.sideM + car.sideM > 0
            ? metresBetween(hazard, car) <= inM + 60
            : Math.abs(hazard.roadM - car.roadM - inM) <= 60;
        }),
    ),

  'sent-late': (_news, { listener, second }, truth) =>
    truth.ever(second - 120, second, (then) => !truth.at(listener, then).isLinked),
  request: ({ person }, { second }, truth) =>
    truth.lately(second, (then) => !truth.at(truth.car(person.id), then).isAboard),
  'new-leader': ({ person }, { second }, truth) =>
    truth.lately(second, (then) => truth.leaderAt(then) === truth.car(person.id)),
  'you-lead': (_news, { listener, second }, truth) =>
    truth.lately(second, (then) => truth.leaderAt(then) === listener),
  'you-sweep': (_news, { listener, second }, truth) =>
    truth.lately(second, (then) => truth.sweepAt(then) === listener),
  // No mishap changes the route.
  'new-route': () => false,
};

/** Every piece of news, which is both spoken and shown, was true. */
export function checkNews(truth: Truth): void {
  const { world } = truth;
  for (const told of world.told) {
    const { news, listener, second } = told;
    world.check((JUDGES[news.kind] as Judge<News['kind']>)(news, told, truth), () => {
      const claim = JSON.stringify(news, (_key, value) => value?.handle ?? value);
      return `at ${second} s ${listener.name} was told ${claim}, with ${world.cars.map((car) => truth.describe(car, second)).join(', ')}`;
    });
  }
}
