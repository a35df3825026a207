import type { Unsubscribe } from '@convoy/client';
import { clamp, type Fix, type LatLon, SECOND_MS } from '@convoy/core';
import { GpsNoise } from './gps-noise';
import type { SimulatedPhone } from './simulated-phone';
import { BRAKING_MPS2, Track } from './track';

const ACCELERATION_MPS2 = 1.8;
const STEPS_PER_SECOND = 10;

export interface CarOptions {
  seed?: number;
  cruiseMps?: number;
  noiseM?: number;
  startAtM?: number;
}

/** Drives a phone along a path and feeds its GPS. The phone's real `Driver` does the rest. */
export class SimulatedCar {
  /** Lower it to fall behind, or set 0 to pull over. */
  cruiseMps: number;
  /** False in a tunnel. For a loss of signal, take the phone's network offline. */
  hasGps = true;
  speedMps = 0;
  alongM: number;
  private track: Track;
  private readonly noise: GpsNoise;

  constructor(
    private readonly phone: Pick<SimulatedPhone, 'clock' | 'location'>,
    path: readonly LatLon[],
    { seed = 1, cruiseMps = 22, noiseM = 3, startAtM = 0 }: CarOptions = {},
  ) {
    this.track = new Track(path);
    this.noise = new GpsNoise(seed, noiseM);
    this.cruiseMps = cruiseMps;
    this.alongM = startAtM;
  }

  get truePosition(): LatLon {
    const { lat, lon } = this.track.at(this.alongM);
    return { lat, lon };
  }

  get hasArrived(): boolean {
    return this.alongM >= this.track.lengthM;
  }

  /** Leaves its path for another, as for a wrong turn or a new route. */
  turnOnto(path: readonly LatLon[]): void {
    this.track = new Track([this.truePosition, ...path]);
    this.alongM = 0;
  }

  /** Drives for one second, and gives the phone the fix that follows. */
  async tick(): Promise<Fix | null> {
    for (let step = 0; step < STEPS_PER_SECOND; step++) this.move(1 / STEPS_PER_SECOND);
    if (!this.hasGps) return null;
    const fix = {
      ...this.noise.blur(this.truePosition),
      ts: this.phone.clock.now(),
      accuracyM: Math.max(3, 2 * this.noise.spreadM),
      speedMps: this.speedMps,
      heading: this.speedMps > 0 ? this.track.at(this.alongM).heading : null,
    };
    await this.phone.location.deliver(fix);
    return fix;
  }

  /** Ticks once a second by the phone's clock; the result parks the car. */
  drive(): Unsubscribe {
    let cancel: Unsubscribe;
    const waitASecond = (): void => {
      cancel = this.phone.clock.after(SECOND_MS, () => {
        waitASecond();
        void this.tick();
      });
    };
    waitASecond();
    return () => cancel();
  }

  private move(durationS: number): void {
    const wantedMps = Math.min(this.cruiseMps, this.track.at(this.alongM).limitMps);
    this.speedMps += clamp(
      wantedMps - this.speedMps,
      -BRAKING_MPS2 * durationS,
      ACCELERATION_MPS2 * durationS,
    );
    this.alongM = Math.min(this.track.lengthM, this.alongM + this.speedMps * durationS);
    if (this.hasArrived) this.speedMps = 0;
  }
}
