import type { Driver } from '@convoy/client';
import type { Fix } from '@convoy/core';
import { GpsNoise } from '@convoy/sim';
import type { SideRoad } from './outing';
import type { Signal, StagePhone } from './phone';
import type { Random } from './random';
import type { Road, Spot } from './road';
import type { Account } from './stage';

const ACCELERATION_MPS2 = 2;
const BRAKING_MPS2 = 2.5;
const GPS_SPREAD_M = 3;
const SLOWEST_CRUISE_MPS = 5;
export const PACE = { least: 0.7, most: 1.4 };
export const PARKED_APART_M = 5;

/** What was really so of a car in one second. */
export interface Moment extends Spot {
  /** Along the route, and by the router's time. On a side road, both are the fork's. */
  roadM: number;
  roadS: number;
  /** How far down a side road it is. */
  sideM: number;
  speedMps: number;
  /** Let in, and not yet gone. */
  isAboard: boolean;
  isPaused: boolean;
  /** Its app is running, and can reach the server. */
  isLinked: boolean;
  hasFix: boolean;
  isPulledOver: boolean;
}

/** A way down a side road and back. The car turns round at `turnM`, once `mustWait` lets it. */
interface Excursion {
  side: SideRoad;
  turnM: number;
  mustWait: () => boolean;
}

/** A car, its driver and their phone. Mishaps change its fields, and it does the rest. */
export class Car {
  readonly moments: Moment[] = [];
  /** The seconds at which its app was opened. */
  readonly launchedAt: number[] = [];
  /** Seconds whose fixes the phone could neither store nor keep. */
  readonly lostSeconds = new Set<number>();
  /** Each is a reason for it, so that mishaps can overlap. */
  readonly holds = new Set<object>();
  readonly outages = new Map<object, Signal>();
  readonly roofs = new Set<object>();
  readonly excursions: Excursion[] = [];
  driver: Driver | null = null;
  /** `absent` has yet to ask to join. */
  membership: 'absent' | 'waiting' | 'aboard' | 'left' = 'absent';
  isLate = false;
  isPaused = false;
  /** Drivers set off when their own phone says that the convoy has. */
  hasSetOff = false;
  speedMps = 0;
  sideM = 0;
  /** Of the router's. */
  pace: number;
  private readonly headwayS: number;
  /** A phone whose screen is off hands its fixes over a few at a time. */
  private readonly batchSize: number;
  private readonly batch: Fix[] = [];
  private readonly noise: GpsNoise;
  private excursion: (Excursion & { isReturning: boolean }) | null = null;

  constructor(
    readonly account: Account,
    readonly phone: StagePhone,
    private readonly road: Road,
    public roadM: number,
    random: Random,
  ) {
    this.pace = random.between(PACE.least, PACE.most);
    this.headwayS = random.between(2, 4);
    this.noise = new GpsNoise(random.whole(0, 2 ** 31), GPS_SPREAD_M);
    this.batchSize = random.chance(0.2) ? 1 : 3;
  }

  get name(): string {
    return this.account.handle;
  }

  /** Others pass a car that has pulled over, and queue behind any other. */
  get isInTraffic(): boolean {
    return this.hasSetOff && this.holds.size === 0 && this.sideM === 0;
  }

  /** Drives for one second, keeping its distance from `aheadM` and stopping by `haltM`. */
  move(aheadM: number, haltM: number): void {
    if (this.excursion) return this.moveAside(this.excursion);
    const next = this.excursions
      .filter(({ side }) => side.forkM >= this.roadM)
      .sort((a, b) => a.side.forkM - b.side.forkM)[0];
    const toForkM = (next?.side.forkM ?? Infinity) - this.roadM;
    const followingMps = (aheadM - this.roadM - PARKED_APART_M) / this.headwayS;
    const turningMps = SLOWEST_CRUISE_MPS + Math.sqrt(2 * BRAKING_MPS2 * toForkM);
    this.steer(this.road.routerSpeedAt(this.roadM), haltM - this.roadM, Math.min(followingMps, turningMps));
    this.roadM += Math.min(this.speedMps, toForkM);
    if (!next || this.speedMps <= toForkM) return;
    this.excursions.splice(this.excursions.indexOf(next), 1);
    this.excursion = { ...next, isReturning: false };
    this.sideM = this.speedMps - toForkM;
  }

  /** Notes this second's truth, and gives the phone its fix. */
  async sense(isServerUp: boolean): Promise<void> {
    const { phone, excursion, roadM, sideM, speedMps, isPaused } = this;
    const signals = [...this.outages.values()];
    phone.setSignal(signals.includes('none') ? 'none' : (signals[0] ?? 'good'));
    const onRoad = this.road.at(roadM);
    const { lat, lon, heading } = excursion ? excursion.side.road.at(excursion.side.fromM + sideM) : onRoad;
    const isLinked = this.driver !== null && phone.signal === 'good' && isServerUp;
    const hasFix = this.driver !== null && this.roofs.size === 0;
    const isAboard = this.membership === 'aboard';
    this.moments.push({
      lat,
      lon,
      roadM,
      roadS: onRoad.atS,
      sideM,
      speedMps,
      isAboard,
      isPaused,
      isLinked,
      hasFix,
      isPulledOver: this.holds.size > 0,
    });
    // Fixes that a killed app had yet to be handed are ones that it never had.
    if (!this.driver)
      for (const moment of this.moments.slice(-1 - this.batch.splice(0).length)) moment.hasFix = false;
    if (!hasFix) return this.handOver(1);
    const blurred = this.noise.blur({ lat, lon });
    this.batch.push({
      lat: blurred.lat,
      lon: blurred.lon,
      ts: phone.clock.now(),
      accuracyM: 2 * GPS_SPREAD_M,
      speedMps,
      heading: speedMps === 0 ? null : (heading + (excursion?.isReturning ? 180 : 0)) % 360,
    });
    await this.handOver(this.batchSize);
  }

  private async handOver(leastCount: number): Promise<void> {
    if (this.batch.length >= leastCount) await this.phone.location.deliver(...this.batch.splice(0));
  }

  private moveAside(excursion: Excursion & { isReturning: boolean }): void {
    const { side, turnM, mustWait } = excursion;
    if (this.speedMps === 0 && this.sideM >= turnM - 2 && !mustWait()) excursion.isReturning = true;
    const routerMps = side.road.routerSpeedAt(side.fromM + this.sideM);
    this.steer(routerMps, excursion.isReturning ? this.sideM + 10 : turnM - this.sideM, Infinity);
    this.sideM += excursion.isReturning ? -this.speedMps : this.speedMps;
    if (this.sideM > 0) return;
    this.roadM -= this.sideM;
    this.sideM = 0;
    this.excursion = null;
  }

  private steer(routerMps: number, toHaltM: number, limitMps: number): void {
    const isHeld = !this.hasSetOff || this.holds.size > 0;
    const cruiseMps = isHeld ? 0 : Math.max(SLOWEST_CRUISE_MPS, this.pace * routerMps);
    const freeMps = Math.min(
      Math.max(cruiseMps, this.speedMps - BRAKING_MPS2),
      this.speedMps + ACCELERATION_MPS2,
    );
    const haltingMps = Math.min(toHaltM, Math.sqrt(2 * BRAKING_MPS2 * Math.max(0, toHaltM)));
    const speedMps = Math.min(freeMps, haltingMps, limitMps);
    this.speedMps = speedMps < 1.5 ? 0 : speedMps;
  }
}
