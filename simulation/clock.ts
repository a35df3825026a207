import type { Clock, Unsubscribe } from '@convoy/client';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Time that passes only when it is told to. The phones and the server share one. */
export class SimulatedClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private nowMs: number) {}

  now(): number {
    return this.nowMs;
  }

  after(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueAt: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advance(byMs: number): void {
    const untilMs = this.nowMs + byMs;
    const dueTimers = (): Timer[] => [...this.timers].filter(({ dueAt }) => dueAt <= untilMs);
    for (let due = dueTimers(); due.length > 0; due = dueTimers()) {
      for (const timer of due.sort((a, b) => a.dueAt - b.dueAt)) {
        this.nowMs = Math.max(this.nowMs, Math.ceil(timer.dueAt));
        if (this.timers.delete(timer)) timer.callback();
      }
    }
    this.nowMs = untilMs;
  }
}
