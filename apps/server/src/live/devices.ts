import { CLOSE_CODES, type UserEvent } from '@convoy/contract';
import type { Caller } from '../access/caller';
import type { Infrastructure } from '../infrastructure';
import type { Hook } from '../runtime/hook';
import type { Connection } from './connection';

const MAX_SOCKETS_PER_ACCOUNT = 16;
export const ENDED_SESSIONS_TOPIC = 'ended-sessions';

const topicOf = (userId: string): string => `user:${userId}`;

interface Dependencies extends Pick<Infrastructure, 'bus' | 'database'> {
  sessions: { ended: Hook<Caller>; identify(token: string): Promise<Caller | null> };
}

/** The signed-in sockets on this node, by account. */
export class Devices {
  private readonly connectionsByTopic = new Map<string, readonly Connection[]>();
  /** One set for each token being looked up, of the sessions that ended meanwhile. */
  private readonly lookups = new Set<Set<string>>();

  constructor(private readonly deps: Dependencies) {
    const { bus, database, sessions } = deps;
    sessions.ended.add((caller) =>
      database.afterCommit(() => bus.publish(ENDED_SESSIONS_TOPIC, Buffer.from(JSON.stringify(caller)))),
    );
    bus.subscribe(ENDED_SESSIONS_TOPIC, (message) => this.cut(JSON.parse(message.toString()) as Caller));
  }

  /** Reaches the account's devices on every node once the surrounding transaction commits. Offline ones miss it. */
  sendToUser(userId: string, event: UserEvent): void {
    const { bus, database } = this.deps;
    database.afterCommit(() => bus.publish(topicOf(userId), Buffer.from(JSON.stringify(event))));
  }

  /** Sets `connection.caller`, or closes the connection. */
  async signIn(connection: Connection, token: string): Promise<void> {
    const endedMeanwhile = new Set<string>();
    this.lookups.add(endedMeanwhile);
    try {
      const caller = await this.deps.sessions.identify(token);
      if (!caller || endedMeanwhile.has(caller.sessionId)) {
        connection.close(CLOSE_CODES.unauthenticated, 'Sign in to continue');
      } else if (connection.isOpen) this.add(connection, caller);
      await this.deps.bus.settled();
    } finally {
      this.lookups.delete(endedMeanwhile);
    }
  }

  remove(connection: Connection): void {
    if (!connection.caller) return;
    const topic = topicOf(connection.caller.userId);
    const others = this.connectionsOf(topic).filter((each) => each !== connection);
    if (others.length > 0) this.connectionsByTopic.set(topic, others);
    else if (this.connectionsByTopic.delete(topic)) this.deps.bus.unsubscribe(topic, this.deliver);
  }

  private connectionsOf(topic: string): readonly Connection[] {
    return this.connectionsByTopic.get(topic) ?? [];
  }

  private readonly deliver = (json: Buffer, topic: string): void => {
    for (const connection of this.connectionsOf(topic)) connection.sendJson(json);
  };

  private add(connection: Connection, caller: Caller): void {
    const topic = topicOf(caller.userId);
    const connections = this.connectionsOf(topic).concat(connection);
    if (connections.length === 1) this.deps.bus.subscribe(topic, this.deliver);
    this.connectionsByTopic.set(topic, connections);
    connection.caller = caller;
    // The oldest gives way: on a patchy signal it is most likely a dead socket of the same phone.
    const [oldest] = connections;
    if (oldest && connections.length > MAX_SOCKETS_PER_ACCOUNT) {
      oldest.close(CLOSE_CODES.tooMany, 'Too many connections');
      this.remove(oldest);
    }
  }

  private cut({ userId, sessionId }: Caller): void {
    for (const endedMeanwhile of this.lookups) endedMeanwhile.add(sessionId);
    for (const connection of this.connectionsOf(topicOf(userId))) {
      if (connection.caller?.sessionId === sessionId)
        connection.close(CLOSE_CODES.unauthenticated, 'Signed out');
    }
  }
}
