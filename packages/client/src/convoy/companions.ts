import type { Convoy } from '@convoy/contract';
import { type Fix, NO_ROUTE_PROGRESS, type RouteProgress } from '@convoy/core';

export type DriveEnding = 'ended' | 'expired' | 'left' | 'removed' | 'taken-over' | 'signed-out';

/** Something that runs for the length of a convoy drive on this phone, such as guidance or the recorder. */
export interface DriveCompanion {
  /** Called again after a kill, for the same convoy. */
  begin(convoy: Convoy): Promise<void>;
  /** Each batch as the device gave it, before the position is published. Pausing does not stop them. */
  takeFixes(fixes: Fix[]): Promise<void>;
  /** Can come with no `begin` since launch, for a drive that ended while the app was dead. */
  end(convoy: Convoy, ending: DriveEnding): Promise<void>;
  /** Given by the one that navigates; of several, the last added. */
  progress?(): RouteProgress;
}

/** Calls companions one step after another. One that fails never holds up sharing, or its stopping. */
export class Companions {
  private readonly companions: DriveCompanion[] = [];
  private lastStep: Promise<unknown> = Promise.resolve();

  add(companion: DriveCompanion): void {
    this.companions.push(companion);
  }

  progress(): RouteProgress {
    return (
      this.companions
        .filter((companion) => companion.progress)
        .pop()
        ?.progress?.() ?? NO_ROUTE_PROGRESS
    );
  }

  async each(step: (companion: DriveCompanion) => Promise<void>): Promise<void> {
    this.lastStep = this.lastStep.then(() =>
      Promise.allSettled(this.companions.map(async (each) => step(each))),
    );
    await this.lastStep;
  }
}
