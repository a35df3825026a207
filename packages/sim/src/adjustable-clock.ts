import { type Clock, systemClock, type Unsubscribe } from '@convoy/client';

interface Timer {
  dueAt: number;
  fire: () => void;
  cancelWait: Unsubscribe;
}

/** Real time that can be set wrong or jumped forward, so that it still suits real sockets. */
export class AdjustableClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private offsetMs = 0) {}

  now(): number {
    return systemClock.now() + this.offsetMs;
  }

  after(delayMs: number, callback: () => void): Unsubscribe {
    const cancel = (): void => {
      timer.cancelWait();
      this.timers.delete(timer);
    };
    const fire = (): void => {
      cancel();
      callback();
    };
    const timer: Timer = { dueAt: this.now() + delayMs, fire, cancelWait: systemClock.after(delayMs, fire) };
    this.timers.add(timer);
    return cancel;
  }

  /** Timers that fall due fire before it returns, earliest first. */
  advance(byMs: number): void {
    this.offsetMs += byMs;
    for (const timer of [...this.timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (!this.timers.has(timer)) continue;
      timer.cancelWait();
      if (timer.dueAt <= this.now()) timer.fire();
      else timer.cancelWait = systemClock.after(timer.dueAt - this.now(), timer.fire);
    }
  }
}
