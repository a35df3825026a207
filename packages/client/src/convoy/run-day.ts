import {
  type Alert,
  ALERT_WORDS,
  type AlertKind,
  type Convoy,
  type ConvoyMember,
  isAboard,
} from '@convoy/contract';
import {
  type Advice,
  cheapest,
  describeAdvice,
  FormationWatch,
  type LatLon,
  MINUTE_MS,
  OFF_ROUTE_M,
  SECOND_MS,
  speakDistance,
} from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Announcer } from '../announcer';
import type { LiveSocket } from '../live/live-socket';
import { destinationOf } from '../navigation/convoy-course';
import type { Guidance } from '../navigation/guidance';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import type { ConvoyChannel } from './convoy-channel';
import { runningCarsOf } from './markers';

const LATE_ALERT_MS = 2 * MINUTE_MS;
const HAZARD_LASTS_MS = 30 * MINUTE_MS;
/** A hazard is spoken this long before a car reaches it, or at this distance for a slow car. */
const HAZARD_WARNING = { leadS: 25, leastM: 250 };
const OBSERVE_EVERY_MS = SECOND_MS;
const HAZARD_KINDS: AlertKind[] = ['hazard', 'police', 'breakdown'];
const MAX_REMEMBERED_ALERTS = 50;

export interface Bulletin {
  kind: 'alert' | Advice['kind'];
  text: string;
  at: number;
}

export interface RunDayState {
  /** The latest thing that this driver was told. */
  bulletin: Bulletin | null;
  hazards: (Alert & { place: LatLon })[];
  /** This driver's latest alert, and who has heard it. */
  receipt: { alert: Alert; heardByIds: string[] } | null;
}

const QUIET: RunDayState = { bulletin: null, hazards: [], receipt: null };

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage'>;
  session: Session;
  live: LiveSocket;
  guidance: Guidance;
  announcer: Announcer;
}

export function carsOf(convoy: Convoy): ConvoyMember[] {
  return convoy.members.filter(({ status, isPassenger }) => isAboard(status) && !isPassenger);
}

/** What a driver is told during a run: alerts, hazards as they come up, and for the leader and sweep, splits. */
export class RunDay {
  readonly state = createStore<RunDayState>(() => QUIET);
  private readonly warnedIds = new Set<string>();
  /** The server repeats recent alerts on each connect, and one heard before a kill must not be spoken again. */
  private readonly storedHeardIds;
  private heardIds: Promise<string[]>;

  constructor(private readonly deps: Dependencies) {
    this.storedHeardIds = new StoredValue(deps.ports.storage, 'heard-alerts', z.array(z.string()));
    this.heardIds = this.storedHeardIds.read().then(
      (ids) => ids ?? [],
      () => [],
    );
  }

  attach(channel: ConvoyChannel): Unsubscribe {
    const { live, guidance, ports } = this.deps;
    const watch = new FormationWatch();
    let observedAt = -Infinity;
    const stops = [
      channel.state.subscribe(({ alerts }, before) => {
        for (const alert of alerts) if (!before.alerts.includes(alert)) this.takeAlert(channel, alert);
      }),
      live.on('heard', ({ alertId, userId }) => {
        const { receipt } = this.state.getState();
        if (receipt?.alert.id === alertId)
          this.state.setState({
            receipt: { ...receipt, heardByIds: [...new Set([...receipt.heardByIds, userId])] },
          });
      }),
      guidance.state.subscribe(
        ({ position }, before) => position !== before.position && this.warnOfHazards(),
      ),
      channel.markers.subscribe(() => {
        if (Math.abs(ports.clock.now() - observedAt) < OBSERVE_EVERY_MS) return;
        observedAt = ports.clock.now();
        this.advise(channel, watch);
      }),
    ];
    return () => {
      for (const stop of stops) stop();
      this.state.setState(QUIET);
    };
  }

  private takeAlert(channel: ConvoyChannel, alert: Alert): void {
    const { session, guidance } = this.deps;
    const { id, kind, sender, place, stop } = alert;
    const isOwn = sender.id === session.user?.id;
    if (place && HAZARD_KINDS.includes(kind))
      this.state.setState(({ hazards }) => ({ hazards: [...hazards, { ...alert, place }] }));
    if (isOwn) this.warnedIds.add(id);
    const isLate = this.ageOf(alert) > LATE_ALERT_MS;
    // Set at once, since the first receipts follow within milliseconds.
    if (isOwn && !isLate) this.state.setState({ receipt: { alert, heardByIds: [] } });
    this.heardIds = this.heardIds.then((ids) => {
      if (ids.includes(id)) return ids;
      if (stop && sender.id === channel.convoy?.leaderId) guidance.addStop(stop);
      if (!isOwn && !isLate) {
        this.tell('alert', `${ALERT_WORDS[kind]}${stop ? ` at ${stop.name}` : ''} · @${sender.handle}`);
        session.api.convoys.confirmAlert({ id: channel.id, alertId: id }).catch(() => {});
      }
      const remembered = [...ids, id].slice(-MAX_REMEMBERED_ALERTS);
      this.storedHeardIds.write(remembered).catch(() => {});
      return remembered;
    });
  }

  private warnOfHazards(): void {
    const { line, alongM, position } = this.deps.guidance.state.getState();
    const all = this.state.getState().hazards;
    const hazards = all.filter((hazard) => this.ageOf(hazard) < HAZARD_LASTS_MS);
    if (hazards.length < all.length) this.state.setState({ hazards });
    const warnAtM = Math.max(HAZARD_WARNING.leastM, HAZARD_WARNING.leadS * (position?.speedMps ?? 0));
    for (const { id, kind, place } of hazards) {
      // Measured along the road, so that a hazard on the next hairpin up is not taken for a near one.
      const match =
        line &&
        !this.warnedIds.has(id) &&
        cheapest(line.matchesBetween(place, alongM, alongM + warnAtM + OFF_ROUTE_M), ({ offM }) => offM);
      if (!match || match.offM > OFF_ROUTE_M / 3 || match.alongM <= alongM) continue;
      this.warnedIds.add(id);
      const what = kind === 'breakdown' ? 'Broken-down car' : ALERT_WORDS[kind].replace(' ahead', '');
      this.tell(
        'alert',
        `${what} in ${speakDistance(match.alongM - alongM, this.deps.session.user?.units ?? 'km')}`,
      );
    }
  }

  private advise(channel: ConvoyChannel, watch: FormationWatch): void {
    const { session, guidance, ports } = this.deps;
    const { convoy, isLive } = channel.state.getState();
    // With no signal everyone else looks silent.
    if (
      !convoy ||
      !isLive ||
      convoy.state !== 'active' ||
      ![convoy.leaderId, convoy.sweepId].includes(session.user?.id ?? '')
    )
      return;
    const cars = runningCarsOf(channel.markers.getState());
    const { planLine, line } = guidance.state.getState();
    // An unplanned stop takes everyone off the plan, the leader's own route with them.
    const isOnDetour = channel.state.getState().alerts.some(({ stop }) => stop);
    const nameOf = (userId: string): string =>
      `@${convoy.members.find((member) => member.userId === userId)?.person.handle}`;
    for (const advice of watch.observe(
      cars,
      isOnDetour ? line : (planLine ?? line),
      destinationOf(convoy),
      ports.clock.now(),
    )) {
      if (!('userId' in advice && advice.userId === session.user?.id))
        this.tell(advice.kind, describeAdvice(advice, nameOf));
    }
  }

  private ageOf({ sentAt }: Alert): number {
    return this.deps.ports.clock.now() + this.deps.live.clockOffsetMs - Date.parse(sentAt);
  }

  private tell(kind: Bulletin['kind'], text: string): void {
    this.state.setState({ bulletin: { kind, text, at: this.deps.ports.clock.now() } });
    this.deps.announcer.say(text.replace(' · ', ', from '));
  }
}
