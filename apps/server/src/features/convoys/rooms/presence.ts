import { HEARTBEAT_MS } from '@convoy/contract';

/** Rooms repeat themselves at each heartbeat, so one that has missed three was on a node that died. */
const FORGET_AFTER_MS = 3 * HEARTBEAT_MS;

/** Who is connected to a convoy, gathered from its room on each node. */
export class Presence {
  userIds: string[] = [];
  private readonly rooms = new Map<string, { userIds: string[]; heardAt: number }>();

  /** True when the whole has changed. */
  hear(roomId: string, userIds: string[], now: number): boolean {
    this.rooms.set(roomId, { userIds, heardAt: now });
    for (const [id, { heardAt }] of this.rooms) {
      if (now - heardAt > FORGET_AFTER_MS) this.rooms.delete(id);
    }
    const whole = [...new Set([...this.rooms.values()].flatMap((room) => room.userIds))].sort();
    const hasChanged = whole.join() !== this.userIds.join();
    if (hasChanged) this.userIds = whole;
    return hasChanged;
  }
}
