import type { Alert } from '@convoy/contract';
import type { Roster } from '../../../access/roster';
import type { Bus } from '../../../runtime/bus';

/** What the nodes tell each other about a convoy, besides phones' binary reports, which pass as they came. */
export type RoomMessage =
  | { type: 'roster'; roster: Roster }
  | { type: 'alert'; alert: Alert; isCall: boolean }
  | { type: 'heard'; alertId: string; userId: string }
  | { type: 'presence'; roomId: string; userIds: string[] }
  /** A node has opened the convoy, and asks the others for what they know. */
  | { type: 'opened'; roomId: string };

export function convoyTopic(convoyId: string): string {
  return `convoy:${convoyId}`;
}

export function publishToRooms(bus: Bus, convoyId: string, message: RoomMessage): void {
  bus.publish(convoyTopic(convoyId), Buffer.from(JSON.stringify(message)));
}
