import { SECOND_MS } from '@convoy/core';
import pLimit from 'p-limit';
import type { Clock, Unsubscribe } from './ports';

const RETRY_MS = 5 * SECOND_MS;

/** Work that brings something into line with the present state. It runs one at a time, and again until it succeeds. */
export class Chore {
  private readonly inTurn = pLimit(1);
  private waiting: Promise<void> | null = null;
  private cancelRetry: Unsubscribe | null = null;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly work: () => Promise<unknown>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Resolves once the work has been tried from now on, whatever came of it. */
  run(): Promise<void> {
    return (this.waiting ??= this.inTurn(async () => {
      this.waiting = null;
      this.cancelRetry?.();
      try {
        if (!this.isStopped) await this.work();
      } catch (error) {
        if (!this.isStopped) this.cancelRetry = this.clock.after(RETRY_MS, () => void this.run());
        this.onFailure(error);
      }
    }));
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }
}
