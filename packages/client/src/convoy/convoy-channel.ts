import {
  type Alert,
  type ClosedReason,
  type Convoy,
  convoyChannel,
  convoyTag,
  decodePositions,
  type ServerFrameOf,
  withChanges,
} from '@convoy/contract';
import { type CarPosition, isOverdue, type RouteLine, SECOND_MS } from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { LiveSocket } from '../live/live-socket';
import type { Clock, Unsubscribe } from '../ports';
import { Markers } from './markers';

const MAX_ALERTS = 20;
/** Markers age into "signal lost" with no frame to prompt them. */
const AGEING_INTERVAL_MS = 2 * SECOND_MS;

export interface ChannelState {
  /** Null until the first snapshot. */
  convoy: Convoy | null;
  /** False while the connection is down, when positions are the last known and are drawn greyed. */
  isLive: boolean;
  closed: ClosedReason | null;
  onlineUserIds: string[];
  /** Newest last. */
  alerts: Alert[];
}

/** One convoy as this phone sees it, kept current through the socket while anything holds it. */
export class ConvoyChannel {
  readonly state = createStore<ChannelState>(() => ({
    convoy: null,
    isLive: false,
    closed: null,
    onlineUserIds: [],
    alerts: [],
  }));
  private readonly cars = new Markers();
  /** By user id, one for each member aboard. Select one, and only that car's changes redraw it. */
  readonly markers = this.cars.byUser;
  readonly group = this.cars.group;
  /** On the server's clock. */
  slotPhaseMs = 0;

  private readonly name: string;
  /** The socket's own copy, which its changes build on. The reply to an action may be newer. */
  private streamed: Convoy | null = null;
  /** The cars in the last `pos` frame, dated when it came. */
  private lastHeard: CarPosition[] = [];
  private holds = 0;
  private stops: Unsubscribe[] = [];
  private stopAgeing: Unsubscribe | null = null;
  /** This phone's own car, which it draws from its GPS rather than from the server's echo. */
  private ownUserId: string | null = null;

  constructor(
    readonly id: string,
    private readonly socket: LiveSocket,
    private readonly clock: Clock,
  ) {
    this.name = convoyChannel(id);
  }

  get convoy(): Convoy | null {
    return this.state.getState().convoy;
  }

  /** What gaps between cars are measured along. */
  get road(): RouteLine | null {
    return this.cars.road.line;
  }

  useRoad(line: RouteLine | null): void {
    this.cars.road.use(line);
    this.updateMarkers();
  }

  /** Subscribes until every hold is released: `useEffect(() => channel.hold(), [channel])`. */
  hold(): Unsubscribe {
    if (this.holds++ === 0) this.open();
    let isHeld = true;
    return () => {
      if (isHeld && --this.holds === 0) this.suspend();
      isHeld = false;
    };
  }

  /** Takes a snapshot from the socket, from the reply to an action or from storage. */
  apply(convoy: Convoy): void {
    if (this.state.getState().closed || convoy.revision < (this.convoy?.revision ?? 0)) return;
    const visibleIds = new Set(
      convoy.members.filter((member) => member.isVisible).map((member) => member.userId),
    );
    for (const userId of this.cars.positions.keys()) {
      if (userId !== this.ownUserId && !visibleIds.has(userId)) this.cars.positions.delete(userId);
    }
    this.state.setState({ convoy });
    this.updateMarkers();
  }

  /** Null stops drawing this phone's own position. */
  setOwnPosition(own: { userId: string; position: CarPosition } | null): void {
    if (!own && this.ownUserId === null) return;
    if (own) this.cars.positions.set(own.userId, own.position);
    else this.cars.positions.delete(this.ownUserId ?? '');
    this.ownUserId = own?.userId ?? null;
    this.updateMarkers();
  }

  /** Tells an alert's sender that this phone has spoken it. */
  confirmHeard(alertId: string): void {
    this.socket.send({ type: 'heard', channel: this.name, alertId });
  }

  close(reason: ClosedReason): void {
    this.socket.send({ type: 'unsubscribe', channel: this.name });
    this.cars.positions.clear();
    this.state.setState({ closed: reason, isLive: false, onlineUserIds: [] });
    this.updateMarkers();
  }

  /** Asks again for a convoy that had shut this phone out. */
  reopen(): void {
    if (!this.state.getState().closed) return;
    this.state.setState({ closed: null, convoy: null });
    if (this.holds > 0) this.subscribe();
  }

  /** Stops listening, and forgets positions, which would otherwise outlast a member's leaving. */
  suspend(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.stopAgeing?.();
    this.socket.send({ type: 'unsubscribe', channel: this.name });
    this.cars.positions.clear();
    this.state.setState({ isLive: false, alerts: [] });
    this.updateMarkers();
  }

  private open(): void {
    const { socket, state } = this;
    const on = <
      Type extends 'state' | 'state-changed' | 'presence' | 'presence-changed' | 'alert' | 'closed',
    >(
      type: Type,
      listener: (frame: ServerFrameOf<Type>) => void,
    ): Unsubscribe =>
      socket.on(type, (frame) => {
        if ((frame as { channel: string }).channel === this.name && !state.getState().closed) listener(frame);
      });
    this.stops = [
      socket.on('welcome', () => this.subscribe()),
      socket.state.subscribe(({ status }) => status !== 'live' && state.setState({ isLive: false })),
      socket.onBinary((frame) => this.receivePositions(frame)),
      on('state', ({ convoy, slotPhaseMs }) => {
        this.slotPhaseMs = slotPhaseMs;
        this.apply((this.streamed = convoy));
        state.setState({ isLive: true });
      }),
      on('state-changed', ({ changes }) => {
        if (this.streamed) this.apply((this.streamed = withChanges(this.streamed, changes)));
      }),
      on('presence', ({ userIds }) => state.setState({ onlineUserIds: userIds })),
      on('presence-changed', ({ came, went }) =>
        state.setState(({ onlineUserIds }) => ({
          onlineUserIds: [...onlineUserIds.filter((userId) => !went.includes(userId)), ...came],
        })),
      ),
      on('alert', ({ alert }) =>
        state.setState(({ alerts }) =>
          alerts.some(({ id }) => id === alert.id) ? {} : { alerts: [...alerts, alert].slice(-MAX_ALERTS) },
        ),
      ),
      on('closed', ({ reason }) => this.close(reason)),
    ];
    this.subscribe();
    this.keepAgeing();
  }

  private subscribe(): void {
    this.lastHeard = [];
    if (!this.state.getState().closed) this.socket.send({ type: 'subscribe', channel: this.name });
  }

  private keepAgeing(): void {
    this.stopAgeing = this.clock.after(AGEING_INTERVAL_MS, () => {
      this.keepAgeing();
      this.updateMarkers();
    });
  }

  private receivePositions(data: Uint8Array): void {
    const { convoy, closed } = this.state.getState();
    const frame = decodePositions(data, this.clock.now());
    if (!convoy || closed || frame?.tag !== convoyTag(this.id)) return;
    // A frame that sat in a stalled socket is older than it says, so after a silence the true ages are asked for.
    const now = this.clock.now();
    if (this.lastHeard.some((position) => isOverdue(position, now))) this.subscribe();
    this.lastHeard = frame.entries.map(({ position }) => ({ ...position, ts: now }));
    for (const { seat, position } of frame.entries) {
      const member = convoy.members.find((each) => each.seat === seat);
      if (member?.isVisible && member.userId !== this.ownUserId)
        this.cars.positions.set(member.userId, position);
    }
    this.updateMarkers();
  }

  private updateMarkers(): void {
    this.cars.update(this.convoy, this.clock.now());
  }
}
