import { SECOND_MS } from '@convoy/core';

const PING_EVERY_MS = SECOND_MS;
const DOUBTFUL_AT_PINGS = 3;
const DEAD_AT_PINGS = 6;

/** Whether speech reaches the server. A socket accepts frames long after its signal has gone, so the server is asked. */
export class AirCheck {
  private pingedAt = -Infinity;
  private unansweredCount = 0;
  private wasAnswered = false;

  get verdict(): 'unknown' | 'on-air' | 'doubtful' | 'dead' {
    if (this.unansweredCount >= DEAD_AT_PINGS) return 'dead';
    if (this.unansweredCount >= DOUBTFUL_AT_PINGS) return 'doubtful';
    return this.wasAnswered ? 'on-air' : 'unknown';
  }

  /** True when a ping must be sent now. */
  takePing(now: number): boolean {
    if (Math.abs(now - this.pingedAt) < PING_EVERY_MS) return false;
    this.pingedAt = now;
    this.unansweredCount++;
    return true;
  }

  takePong(): void {
    this.unansweredCount = 0;
    this.wasAnswered = true;
  }
}
