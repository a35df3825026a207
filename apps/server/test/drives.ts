import { randomUUID } from 'node:crypto';
import type { Drive } from '@convoy/contract';
import { DAY_MS, type Fix, SECOND_MS, travel } from '@convoy/core';
import type { TestUser } from './accounts';

/** A straight drive north at 20 m/s, one fix every `everyS` seconds. */
export function fixesOf(
  lengthM: number,
  { startTs = Date.now() - DAY_MS, from = { lat: 46, lon: 8 }, everyS = 1 } = {},
): Fix[] {
  return Array.from({ length: lengthM / 20 / everyS + 1 }, (_, index) => ({
    ...travel(from, 0, index * 20 * everyS),
    ts: startTs + index * everyS * SECOND_MS,
    accuracyM: 5,
    speedMps: 20,
    heading: 0,
  }));
}

export async function uploadDrive(user: TestUser, fixes: Fix[], convoyId?: string): Promise<Drive | null> {
  return (await user.api.drives.upload({ id: randomUUID(), fixes, convoyId })).drive;
}
