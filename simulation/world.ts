import type { Driver, News } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import type { Car } from './car';
import type { Outing } from './outing';
import type { Spot } from './road';
import type { Stage } from './stage';

/** Something that unfolds over time. It yields the seconds to wait, a condition to wait for, or work that stops the clock. */
export type Script = Generator<number | (() => boolean) | Promise<unknown>, void, void>;

/** A place where the convoy stops: the finish, a planned stop or a called one. */
export interface Stop extends Spot {
  name: string;
  roadM: number;
  kind: 'finish' | 'planned' | 'called';
  /** Whether a car on the route halts here now. */
  halts: (car: Car) => boolean;
}

/** What a driver did in the app. */
export type Deed = { car: Car; second: number } & (
  { kind: 'call' | 'cancel'; stop: Stop } | { kind: 'hazard' | 'leave' | 'ask-to-join' }
);

export interface Told {
  listener: Car;
  second: number;
  news: News;
}

/** One run as it really is. Mishaps act on it, and the checks read it. */
export class World {
  /** The cars meet in the second before the first. */
  second = -1;
  readonly startedAtMs: number;
  readonly stops: Stop[] = [];
  readonly deeds: Deed[] = [];
  readonly told: Told[] = [];
  /** Who led, and who swept, in each second. */
  readonly leaders: Car[] = [];
  readonly sweeps: (Car | null)[] = [];
  readonly timeline: string[] = [];
  readonly failures: string[] = [];
  statementCount = 0;
  sweep: Car | null = null;
  /** The seconds of the leader's Start and End. */
  startS = Infinity;
  endS = Infinity;
  private scripts: { script: Script; isDue: () => boolean }[] = [];

  constructor(
    readonly stage: Stage,
    readonly convoyId: string,
    readonly outing: Outing,
    readonly hasPlan: boolean,
    readonly cars: Car[],
    public leader: Car,
  ) {
    this.startedAtMs = stage.clock.now() + 1000;
  }

  get isUnderWay(): boolean {
    return this.second >= this.startS && this.second < this.endS;
  }

  get aboard(): Car[] {
    return this.cars.filter(({ membership }) => membership === 'aboard');
  }

  /** The convoy as a driver's own screen has it. */
  viewOf({ driver }: Car): Convoy | null {
    return driver?.convoy.channel(this.convoyId).convoy ?? null;
  }

  /** The app of a driver who can see that it is connected, and is right. */
  connected({ driver, phone }: Car): Driver | null {
    return phone.signal === 'good' && driver?.live.isLive && this.stage.isUp ? driver : null;
  }

  note(text: string): void {
    this.timeline.push(`${String(this.second).padStart(5)} s  ${text}`);
  }

  /** Counts one statement, and fails the run if it is false. */
  check(isTrue: boolean, describe: () => string): void {
    this.statementCount++;
    if (!isTrue) this.fail(describe());
  }

  fail(text: string): void {
    if (this.failures.push(text) <= 8) this.note(`FALSE: ${text}`);
  }

  /** Something that a driver taps, which goes on while time passes. The app must not refuse it. */
  act(text: string, work: Promise<unknown>): void {
    this.note(text);
    work.catch((error: unknown) => this.fail(`“${text}” was refused: ${String(error)}`));
  }

  play(script: Script): void {
    this.scripts.push({ script, isDue: () => true });
  }

  async launch(car: Car): Promise<Driver> {
    const driver = (car.driver = await car.phone.launch());
    car.launchedAt.push(this.second);
    let lastId = 0;
    driver.runDay.state.subscribe(({ notices }) => {
      for (const { id, news, text } of notices.filter((notice) => notice.id > lastId)) {
        lastId = id;
        this.told.push({ listener: car, second: this.second, news });
        if (car === this.leader || car === this.sweep) this.note(`${car.name} hears “${text}”`);
      }
    });
    return driver;
  }

  /** Lets one second pass. */
  async tick(): Promise<void> {
    const { stage } = this;
    await this.playScripts();
    this.second++;
    stage.clock.advance(1000);
    await stage.settle();
    this.moveCars();
    for (const car of this.cars) {
      car
        .sense(stage.isUp)
        .catch((error: unknown) => this.fail(`${car.name}’s app threw on a fix: ${String(error)}`));
    }
    this.leaders.push(this.leader);
    this.sweeps.push(this.sweep);
    await stage.settle();
  }

  private async playScripts(): Promise<void> {
    for (const playing of [...this.scripts]) {
      while (playing.isDue()) {
        const { done, value } = playing.script.next();
        const untilS = this.second + (typeof value === 'number' ? value : 0);
        playing.isDue = done
          ? () => false
          : typeof value === 'function'
            ? value
            : () => this.second >= untilS;
        if (value instanceof Promise) await value;
        await this.stage.settle();
      }
    }
  }

  private moveCars(): void {
    let ahead: Car | null = null;
    for (const car of [...this.cars].sort((a, b) => b.roadM - a.roadM)) {
      const view = car.hasSetOff ? null : this.viewOf(car);
      if (view?.state === 'active' && view.role !== 'waiting') car.hasSetOff = true;
      const coming = this.stops.filter(({ roadM }) => roadM >= car.roadM - 1);
      const haltM = Math.min(...coming.filter((stop) => stop.halts(car)).map(({ roadM }) => roadM));
      // A driver who misses a stop goes past the cars that are parked there.
      const isPassing = coming.some(
        (stop) => ahead && stop.roadM - car.roadM < 500 && stop.halts(ahead) && !stop.halts(car),
      );
      car.move(ahead && !isPassing ? ahead.roadM : Infinity, haltM);
      if (car.isInTraffic) ahead = car;
    }
  }
}
