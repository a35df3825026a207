import { HEARTBEAT_MS } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import type { Roster } from '../../../access/roster';
import type { Rosters } from '../rosters';
import type { Infrastructure } from '../../../infrastructure';
import { every } from '../../../runtime/clock';
import { notAllowed } from '../../../runtime/errors';
import { convoyTopic } from './bus-messages';
import { Room } from './room';

const IDLE_MS = MINUTE_MS;

interface Dependencies extends Pick<Infrastructure, 'bus' | 'clock' | 'onClose'> {
  rosters: Rosters;
}

/** The convoys that this node has in memory. */
export class Rooms {
  private readonly opening = new Map<string, Promise<Room | null>>();
  /** Each with the way to stop listening to its topic. */
  private readonly opened = new Map<Room, () => void>();

  constructor(private readonly deps: Dependencies) {
    const stopSweeping = every(deps.clock, HEARTBEAT_MS, () => this.sweep());
    deps.onClose(() => {
      stopSweeping();
      for (const room of this.opened.keys()) this.close(room);
    });
  }

  /** Null when there is no such convoy. Call it outside a transaction. */
  async open(convoyId: string): Promise<Room | null> {
    const opening = this.opening.get(convoyId) ?? this.load(convoyId);
    this.opening.set(convoyId, opening);
    const room = await opening;
    if (room) room.usedAt = this.deps.clock.now().getTime();
    return room;
  }

  /** A convoy that does not exist is refused like any other that the caller is not in. */
  async require(convoyId: string): Promise<Room> {
    const room = await this.open(convoyId);
    if (!room) throw notAllowed(t('you are not in this convoy'));
    return room;
  }

  rosters(): Roster[] {
    return [...this.opened.keys()].map((room) => room.roster);
  }

  private async load(convoyId: string): Promise<Room | null> {
    let room: Room | null = null;
    // Listening starts before the read, so that no change falls between the two.
    const missed: Buffer[] = [];
    const unsubscribe = this.deps.bus.subscribe(convoyTopic(convoyId), (message) =>
      room ? room.hear(message) : missed.push(message),
    );
    try {
      await this.deps.bus.settled();
      const roster = await this.deps.rosters.find(convoyId);
      if (!roster) return null;
      room = new Room(this.deps, roster);
      this.opened.set(room, unsubscribe);
      for (const message of missed.splice(0)) room.hear(message);
      room.askOtherNodes();
      return room;
    } finally {
      if (!room) {
        unsubscribe();
        this.opening.delete(convoyId);
      }
    }
  }

  private sweep(): void {
    const idleSince = this.deps.clock.now().getTime() - IDLE_MS;
    for (const room of this.opened.keys()) {
      // Last positions are kept with nobody connected: the whole convoy may be in one dead zone.
      if (!room.isEmpty) room.announcePresence();
      else if (room.usedAt < idleSince && room.seats.located().length === 0) this.close(room);
    }
  }

  private close(room: Room): void {
    this.opened.get(room)?.();
    this.opened.delete(room);
    this.opening.delete(room.convoyId);
    room.close();
  }
}
