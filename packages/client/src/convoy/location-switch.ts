import type { Fix } from '@convoy/core';
import type { LocationSource } from '../ports';

/** Starts and stops a location source, whose calls are slow and must not overtake each other. */
export class LocationSwitch {
  hasFailed = false;
  private isWanted = false;
  private isOn = false;
  private lastCall: Promise<void> = Promise.resolve();

  constructor(
    private readonly source: LocationSource,
    private readonly onFixes: (fixes: Fix[]) => Promise<void>,
    private readonly onFailed: () => void,
    /** True at launch if it was running: a location service outlives the app that started it. */
    private mustStop: boolean,
  ) {}

  set(isWanted: boolean): Promise<void> {
    this.isWanted = isWanted;
    this.lastCall = this.lastCall.then(() => this.settle());
    return this.lastCall;
  }

  private async settle(): Promise<void> {
    try {
      if (this.isWanted && !this.isOn && !this.hasFailed) {
        await this.source.start(this.onFixes);
        this.isOn = this.mustStop = true;
      } else if (!this.isWanted && this.mustStop) {
        await this.source.stop();
        this.isOn = this.mustStop = false;
      }
    } catch {
      if (this.hasFailed) return;
      this.hasFailed = true;
      this.onFailed();
    }
  }
}
