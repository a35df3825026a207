import type { Alert } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';

const REPEATED_FOR_MS = 30 * MINUTE_MS;
const MAX_REPEATED = 20;

export interface KeptAlert {
  alert: Alert;
  /** It made its stop the convoy's called one. */
  isCall: boolean;
  arrivedAt: number;
  heardByIds: Set<string>;
}

/** A convoy's latest alerts, for a phone that comes out of a dead zone. Every node's room holds the same ones. */
export class RecentAlerts {
  private kept: KeptAlert[] = [];

  constructor(private readonly now: () => number) {}

  find(alertId: string): KeptAlert | undefined {
    return this.kept.find(({ alert }) => alert.id === alertId);
  }

  /** In the last minute. */
  countFrom(senderId: string): number {
    return this.kept.filter((each) => each.alert.sender.id === senderId && this.isNew(each)).length;
  }

  add(alert: Alert, isCall: boolean): void {
    const firstRepeated = this.kept.length - MAX_REPEATED;
    this.kept = this.kept.filter((each, index) => index > firstRepeated || this.isNew(each));
    this.kept.push({ alert, isCall, arrivedAt: this.now(), heardByIds: new Set() });
  }

  /** A call to a stop that has since been moved or cancelled is no longer news. */
  toRepeat(calledStopId: string | undefined): KeptAlert[] {
    return this.kept
      .slice(-MAX_REPEATED)
      .filter(({ alert }) => this.now() - Date.parse(alert.sentAt) < REPEATED_FOR_MS)
      .filter(({ alert, isCall }) => !isCall || alert.id === calledStopId);
  }

  clear(): void {
    this.kept = [];
  }

  private isNew({ arrivedAt }: KeptAlert): boolean {
    return this.now() - arrivedAt < MINUTE_MS;
  }
}
