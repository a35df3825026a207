import {
  type Alert,
  ALERT_WORDS,
  type AlertKind,
  type Convoy,
  type ConvoyMember,
  isAboard,
} from '@convoy/contract';
import {
  distanceM,
  hazardWarningM,
  type LatLon,
  MINUTE_MS,
  type RollCall,
  SECOND_MS,
  speakDistance,
} from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Announcer } from '../announcer';
import type { LiveSocket } from '../live/live-socket';
import type { Course } from '../navigation/course';
import type { Guidance } from '../navigation/guidance';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import type { ConvoyChannel } from './convoy-channel';
import { Lookout, type News } from './lookout';
import { rosterNews } from './roster-news';

const LATE_ALERT_MS = 2 * MINUTE_MS;
const HAZARD_LASTS_MS = 30 * MINUTE_MS;
/** A broken-down car that is later heard this far away is no longer in the road. */
const DRIVEN_OFF_M = 1000;
const OBSERVE_EVERY_MS = SECOND_MS;
const HAZARD_KINDS: AlertKind[] = ['hazard', 'police', 'breakdown'];
const MAX_REMEMBERED_ALERTS = 50;

export interface Bulletin extends News {
  at: number;
}

export interface RunDayState {
  /** The latest thing that this driver was told. */
  bulletin: Bulletin | null;
  hazards: (Alert & { place: LatLon })[];
  /** This driver's latest alert, and who has heard it. */
  receipt: { alert: Alert; heardByIds: string[] } | null;
  /** Of the stop or finish where this driver is. */
  rollCall: RollCall | null;
}

const QUIET: RunDayState = { bulletin: null, hazards: [], receipt: null, rollCall: null };

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage'>;
  session: Session;
  live: LiveSocket;
  courseOf: (convoy: Convoy) => Course | null;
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
    const { live, guidance, ports, session } = this.deps;
    const ownId = session.user?.id ?? '';
    const lookout = new Lookout(this.deps, ownId);
    let observedAt = -Infinity;
    let cancelTimer: Unsubscribe | null = null;
    // Timers stall in the background, so each new position also prompts a look.
    const observe = (): void => {
      cancelTimer?.();
      cancelTimer = ports.clock.after(2 * OBSERVE_EVERY_MS, observe);
      observedAt = ports.clock.now();
      this.observe(channel, lookout);
    };
    const stops = [
      () => cancelTimer?.(),
      channel.state.subscribe(({ alerts, convoy }, before) => {
        for (const alert of alerts)
          if (!before.alerts.includes(alert)) this.takeAlert(channel, lookout, alert);
        if (convoy && before.convoy)
          for (const news of rosterNews(before.convoy, convoy, ownId)) this.tell(news);
      }),
      live.on('heard', ({ alertId, userId }) => {
        const { receipt } = this.state.getState();
        if (receipt?.alert.id === alertId)
          this.state.setState({
            receipt: { ...receipt, heardByIds: [...new Set([...receipt.heardByIds, userId])] },
          });
      }),
      guidance.state.subscribe(() => this.warnOfHazards()),
      channel.markers.subscribe(
        () => Math.abs(ports.clock.now() - observedAt) >= OBSERVE_EVERY_MS && observe(),
      ),
    ];
    for (const alert of channel.state.getState().alerts) this.takeAlert(channel, lookout, alert);
    return () => {
      for (const stop of stops) stop();
      this.state.setState(QUIET);
    };
  }

  private takeAlert(channel: ConvoyChannel, lookout: Lookout, alert: Alert): void {
    const { session } = this.deps;
    const { id, kind, sender, place, stop } = alert;
    const isOwn = sender.id === session.user?.id;
    const isCallToStop = stop !== null && sender.id === channel.convoy?.leaderId;
    if (isCallToStop) lookout.addStop(stop);
    if (place && HAZARD_KINDS.includes(kind))
      this.state.setState(({ hazards }) => ({ hazards: [...hazards, { ...alert, place }] }));
    if (isOwn) this.warnedIds.add(id);
    const isLate = this.ageOf(alert) > LATE_ALERT_MS;
    // Set at once, since the first receipts follow within milliseconds.
    if (isOwn && !isLate) this.state.setState({ receipt: { alert, heardByIds: [] } });
    this.heardIds = this.heardIds.then((ids) => {
      if (ids.includes(id)) return ids;
      if (!isOwn && !isLate) {
        const text = `${ALERT_WORDS[kind]}${stop ? ` at ${stop.name}` : ''} · @${sender.handle}`;
        this.tell({ kind: 'alert', text });
        session.api.convoys.confirmAlert({ id: channel.id, alertId: id }).catch(() => {});
      }
      const remembered = [...ids, id].slice(-MAX_REMEMBERED_ALERTS);
      this.storedHeardIds.write(remembered).catch(() => {});
      return remembered;
    });
  }

  private warnOfHazards(): void {
    const { line, alongM, position, isOffRoute } = this.deps.guidance.state.getState();
    const road = line && !isOffRoute ? { line, alongM } : null;
    for (const { id, kind, place } of this.state.getState().hazards) {
      const aheadM = position && !this.warnedIds.has(id) ? hazardWarningM(place, position, road) : null;
      if (aheadM === null) continue;
      this.warnedIds.add(id);
      const what = kind === 'breakdown' ? 'Broken-down car' : ALERT_WORDS[kind].replace(' ahead', '');
      this.tell({
        kind: 'alert',
        text: `${what} in ${speakDistance(aheadM, this.deps.session.user?.units ?? 'km')}`,
      });
    }
  }

  private observe(channel: ConvoyChannel, lookout: Lookout): void {
    const { convoy, isLive } = channel.state.getState();
    const markers = channel.markers.getState();
    const now = this.deps.ports.clock.now();
    const before = this.state.getState();
    const hazards = before.hazards.filter((hazard) => {
      const car = hazard.kind === 'breakdown' && markers[hazard.sender.id]?.position;
      const hasDrivenOff =
        car && now - car.ts < this.ageOf(hazard) && distanceM(car, hazard.place) > DRIVEN_OFF_M;
      return this.ageOf(hazard) < HAZARD_LASTS_MS && !hasDrivenOff;
    });
    if (hazards.length < before.hazards.length) this.state.setState({ hazards });
    // With no signal everyone else looks silent, and a count would be out of date.
    const { rollCall = null, news = [] } =
      convoy?.state === 'active' && isLive ? lookout.observe(convoy, markers, now) : {};
    if (rollCall !== before.rollCall) this.state.setState({ rollCall });
    for (const item of news) this.tell(item);
  }

  private ageOf({ sentAt }: Alert): number {
    return this.deps.ports.clock.now() + this.deps.live.clockOffsetMs - Date.parse(sentAt);
  }

  private tell(news: News): void {
    this.state.setState({ bulletin: { ...news, at: this.deps.ports.clock.now() } });
    this.deps.announcer.say(news.text.replace(' · ', ', from '));
  }
}
