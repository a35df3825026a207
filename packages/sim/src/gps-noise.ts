import { createHash } from 'node:crypto';
import { type LatLon, travel } from '@convoy/core';

/** A receiver's error drifts rather than jumps: this much of it is left a second later. */
const MEMORY = 0.9;

/** Repeatable GPS error, for one reading a second. */
export class GpsNoise {
  private northM = 0;
  private eastM = 0;
  private draws = 0;

  constructor(
    private readonly seed: number,
    /** The standard deviation on each axis. */
    readonly spreadM: number,
  ) {}

  blur(point: LatLon): LatLon {
    const stepM = this.spreadM * Math.sqrt(1 - MEMORY ** 2);
    this.northM = this.northM * MEMORY + this.normal() * stepM;
    this.eastM = this.eastM * MEMORY + this.normal() * stepM;
    return travel(travel(point, 0, this.northM), 90, this.eastM);
  }

  /** The Box-Muller transform. */
  private normal(): number {
    const bytes = createHash('sha256').update(`${this.seed}:${this.draws++}`).digest();
    const [radius, turn] = [(bytes.readUInt32BE(0) + 1) / 2 ** 32, bytes.readUInt32BE(4) / 2 ** 32];
    return Math.sqrt(-2 * Math.log(radius)) * Math.cos(2 * Math.PI * turn);
  }
}
