import {
  type Alert,
  type AlertKind,
  type CalledStop,
  type Convoy,
  LATE_ALERT_MS,
  STOP_KINDS,
  type Visits,
} from '@convoy/contract';
import {
  distanceM,
  hazardWarningM,
  type LatLon,
  MINUTE_MS,
  type RollCall,
  RouteLine,
  SECOND_MS,
} from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { Announcer } from '../announcer';
import type { LiveSocket } from '../live/live-socket';
import { type Course, courseKeyOf } from '../navigation/course';
import type { Guidance } from '../navigation/guidance';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import type { ConvoyChannel } from './convoy-channel';
import { HeardAlerts } from './heard-alerts';
import { Lookout, type RunOutlook } from './lookout';
import { orderOf } from './markers';
import { HAZARD_KINDS, type HazardKind, type News } from './news';
import { describeNews } from './news-words';
import { advanceQueue, enqueue, type Notice, urgencyOf } from './notice-queue';
import { type HeldPlan, RollKeeper } from './roll-keeper';
import { rosterNews } from './roster-news';

const HAZARD_LASTS_MS = 30 * MINUTE_MS;
/** A broken-down car that is later heard this far away is no longer in the road. */
const DRIVEN_OFF_M = 1000;
const OBSERVE_EVERY_MS = SECOND_MS;
/** Time for an answer to a roll call to come back in the convoy's state, before it is sent again. */
const ANSWER_AGAIN_AFTER_MS = 5 * SECOND_MS;

export type Hazard = Alert & { kind: HazardKind; place: LatLon };

export interface RunDayState {
  /** What this driver has lately been told. The first is the one to show, and the rest wait their turn. */
  notices: Notice[];
  hazards: Hazard[];
  /** This driver's latest alert, and who has heard it. */
  receipt: { alert: Alert; heardByIds: string[] } | null;
  /** Of the stop or finish where this driver is, or else of the called stop. Null with no signal. */
  rollCall: RollCall | null;
  /** For the leader and the sweep. Null with no signal, when nothing is known of the others. */
  outlook: RunOutlook | null;
}

const QUIET: RunDayState = { notices: [], hazards: [], receipt: null, rollCall: null, outlook: null };

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage' | 'log'>;
  session: Session;
  live: LiveSocket;
  courseOf: (convoy: Convoy) => Course | null;
  guidance: Guidance;
  announcer: Announcer;
}

/** What is kept for as long as this phone is in one convoy. */
interface Run {
  channel: ConvoyChannel;
  userId: string;
  rolls: RollKeeper;
  lookout: Lookout;
  heard: HeardAlerts;
  held: (HeldPlan & { key: string }) | null;
  warnedIds: Set<string>;
  answeredAt: number;
}

/** What a driver is told during a run: alerts, stops, hazards as they come up, and for the leader and sweep, splits. */
export class RunDay {
  readonly state = createStore<RunDayState>(() => QUIET);
  private toldCount = 0;

  constructor(private readonly deps: Dependencies) {}

  attach(channel: ConvoyChannel): Unsubscribe {
    const { live, guidance, ports, session } = this.deps;
    const userId = session.user?.id ?? '';
    const run: Run = {
      ...{ channel, userId, rolls: new RollKeeper(userId), lookout: new Lookout(userId) },
      ...{ heard: new HeardAlerts(ports), held: null, warnedIds: new Set(), answeredAt: -Infinity },
    };
    let observedAt = -Infinity;
    let cancelTimer: Unsubscribe | null = null;
    // Timers stall in the background, so each new position also prompts a look.
    const observe = (): void => {
      cancelTimer?.();
      cancelTimer = ports.clock.after(2 * OBSERVE_EVERY_MS, observe);
      observedAt = ports.clock.now();
      this.observe(run);
    };
    const stops = [
      () => cancelTimer?.(),
      () => run.heard.dispose(),
      channel.state.subscribe(({ alerts, convoy, isLive }, before) => {
        for (const alert of alerts) if (!before.alerts.includes(alert)) this.takeAlert(run, alert);
        if (convoy && convoy !== before.convoy) this.takeConvoy(run, before.convoy, convoy);
        if (convoy !== before.convoy || (before.isLive && !isLive)) observe();
      }),
      live.on('heard', (frame) => this.takeReceipt(frame.alertId, frame.userId)),
      guidance.state.subscribe(() => this.warnOfHazards(run)),
      channel.markers.subscribe(
        () => Math.abs(ports.clock.now() - observedAt) >= OBSERVE_EVERY_MS && observe(),
      ),
    ];
    const { alerts, convoy } = channel.state.getState();
    for (const alert of alerts) this.takeAlert(run, alert);
    if (convoy) this.takeConvoy(run, null, convoy);
    observe();
    return () => {
      for (const stop of stops) stop();
      this.state.setState(QUIET);
    };
  }

  /** This driver's alert has at last been sent. If that was too late, they must not take it for heard. */
  noteSent(channel: ConvoyChannel, alert: { alertId: string; kind: AlertKind; tappedAt: number }): void {
    const { alerts, convoy } = channel.state.getState();
    // An earlier try may have arrived, and only its reply been lost.
    const hasGoneOut = [...alerts, convoy?.calledStop].some((each) => each?.id === alert.alertId);
    if (!hasGoneOut && this.deps.ports.clock.now() - alert.tappedAt > LATE_ALERT_MS)
      this.tell({ kind: 'sent-late', alertKind: alert.kind });
  }

  dismiss(noticeId: number): void {
    const others = this.state.getState().notices.filter(({ id }) => id !== noticeId);
    this.state.setState({ notices: advanceQueue(others, this.deps.ports.clock.now()) });
  }

  private takeConvoy(run: Run, before: Convoy | null, convoy: Convoy): void {
    if (before) for (const news of rosterNews(before, convoy, run.userId)) this.tell(news);
    const { calledStop } = convoy;
    if (calledStop && calledStop.id !== before?.calledStop?.id && calledStop.calledById !== run.userId)
      this.takeCall(run, calledStop, before?.calledStop ?? null);
  }

  /** A call comes twice, as an alert and in the convoy's state, and is told by whichever is first. */
  private takeCall(
    run: Run,
    { id, kind, name }: Pick<CalledStop, 'id' | 'kind' | 'name'>,
    earlier: CalledStop | null,
  ): void {
    const isMove = earlier?.kind === kind && earlier.id !== id;
    void this.tellOnce(run, id, { kind: isMove ? 'stop-moved' : 'stop-called', stopKind: kind, name });
  }

  private takeAlert(run: Run, alert: Alert): void {
    const { id, kind, sender, place, stop } = alert;
    const isOwn = sender.id === run.userId;
    const hazardKind = HAZARD_KINDS.find((each) => each === kind);
    if (place && hazardKind)
      this.state.setState(({ hazards }) => ({
        hazards: [...hazards, { ...alert, kind: hazardKind, place }],
      }));
    if (isOwn) run.warnedIds.add(id);
    const ageMs = this.ageOf(alert);
    if (ageMs > LATE_ALERT_MS) return;
    if (isOwn) return this.state.setState({ receipt: { alert, heardByIds: [] } });

    const { convoy } = run.channel;
    const stopKind = STOP_KINDS.find((each) => each === kind);
    if (stop && stopKind && sender.id === convoy?.leaderId)
      return this.takeCall(run, { id, kind: stopKind, name: stop.name }, convoy.calledStop);
    void this.tellOnce(run, id, { kind: 'alert', alertKind: kind, sender, stop, ageS: ageMs / SECOND_MS });
  }

  private takeReceipt(alertId: string, userId: string): void {
    const { receipt } = this.state.getState();
    if (receipt?.alert.id === alertId && !receipt.heardByIds.includes(userId))
      this.state.setState({ receipt: { ...receipt, heardByIds: [...receipt.heardByIds, userId] } });
  }

  private warnOfHazards({ warnedIds }: Run): void {
    const { line, alongM, position, isOffRoute } = this.deps.guidance.state.getState();
    const road = line && !isOffRoute ? { line, alongM } : null;
    for (const { id, kind, place } of this.state.getState().hazards) {
      const inM = position && !warnedIds.has(id) ? hazardWarningM(place, position, road) : null;
      if (inM === null) continue;
      warnedIds.add(id);
      this.tell({ kind: 'hazard-near', hazardKind: kind, inM });
    }
  }

  private observe(run: Run): void {
    const { convoy, isLive } = run.channel.state.getState();
    const now = this.deps.ports.clock.now();
    const isActive = convoy?.state === 'active' && convoy.role !== 'waiting';
    if (isActive) this.findOwnPlace(run, convoy, now);
    // With no signal everyone else looks silent, and a count would be out of date.
    const {
      rollCall = null,
      outlook = null,
      news = [],
    } = isActive && isLive ? this.lookAround(run, convoy, now) : {};
    for (const item of news) this.tell(item);

    const before = this.state.getState();
    const lasting = before.hazards.filter((hazard) => this.isStillThere(run, hazard, now));
    const hazards = lasting.length < before.hazards.length ? lasting : before.hazards;
    const notices = advanceQueue(before.notices, now);
    const isSame =
      notices === before.notices &&
      hazards === before.hazards &&
      rollCall === before.rollCall &&
      outlook === before.outlook;
    if (!isSame) this.state.setState({ notices, hazards, rollCall, outlook });
  }

  /** Also with no signal, so that a stop made in a dead zone is answered for afterwards. */
  private findOwnPlace(run: Run, convoy: Convoy, now: number): void {
    const { channel, rolls, userId } = run;
    const guidance = this.deps.guidance.state.getState();
    const held = this.heldPlan(run, convoy);
    rolls.locate(convoy, held, guidance);
    // With no plan, the first route that this car had stands in for it.
    const road = held?.plan?.route ?? guidance.course?.spare ?? undefined;
    if (road !== channel.road?.route) channel.useRoad(held?.line ?? (road ? new RouteLine(road) : null));
    const own = channel.markers.getState()[userId];
    const visits = own && guidance.position && rolls.answer(convoy, own, guidance.remainingM, channel.road);
    if (visits && channel.state.getState().isLive) this.answerRollCall(run, visits, now);
  }

  private answerRollCall(run: Run, visits: Visits, now: number): void {
    const { session, ports } = this.deps;
    if (Math.abs(now - run.answeredAt) < ANSWER_AGAIN_AFTER_MS) return;
    run.answeredAt = now;
    session.api.convoys
      .answerRollCall({ id: run.channel.id, visits })
      .catch(ports.log.failure('answer a roll call'));
  }

  private lookAround(
    { channel, rolls, lookout, userId }: Run,
    convoy: Convoy,
    now: number,
  ): Partial<Pick<RunDayState, 'rollCall' | 'outlook'> & { news: News[] }> {
    const markers = channel.markers.getState();
    const { line: ownLine, position } = this.deps.guidance.state.getState();
    // A passenger has no place of their own, and goes by the leader's car or the foremost.
    const viewer =
      markers[userId]?.position ??
      position ??
      markers[convoy.leaderId ?? '']?.position ??
      orderOf(markers)[0]?.position;
    const rollCall = rolls.call(convoy, markers, viewer ?? null, now);
    if (userId !== convoy.leaderId && userId !== convoy.sweepId) return { rollCall };
    const { checkpoints } = rolls;
    const own = { sharedLine: channel.road, ownLine, isLocated: position !== null };
    return { rollCall, ...lookout.observe({ convoy, markers, checkpoints, rollCall, ...own }, now) };
  }

  /** Null while this phone has yet to fetch the convoy's present plan. */
  private heldPlan(run: Run, convoy: Convoy): HeldPlan | null {
    const [key, course] = [courseKeyOf(convoy), this.deps.courseOf(convoy)];
    if (!course) return (run.held = null);
    const { plan } = course;
    if (run.held?.key !== key) run.held = { key, plan, line: plan && new RouteLine(plan.route) };
    return run.held;
  }

  private isStillThere({ channel }: Run, hazard: Hazard, now: number): boolean {
    const car = hazard.kind === 'breakdown' && channel.markers.getState()[hazard.sender.id]?.position;
    const hasDrivenOff =
      car && now - car.ts < this.ageOf(hazard) && distanceM(car, hazard.place) > DRIVEN_OFF_M;
    return this.ageOf(hazard) < HAZARD_LASTS_MS && !hasDrivenOff;
  }

  private ageOf({ sentAt }: Alert): number {
    return this.deps.ports.clock.now() + this.deps.live.clockOffsetMs - Date.parse(sentAt);
  }

  private async tellOnce({ channel, heard }: Run, alertId: string, news: News): Promise<void> {
    if (!(await heard.isNew(alertId))) return;
    this.tell(news);
    channel.confirmHeard(alertId);
  }

  private tell(news: News): void {
    const { announcer, ports, session } = this.deps;
    const { text, speech } = describeNews(news, session.user?.units ?? 'km');
    const now = ports.clock.now();
    const at = news.kind === 'alert' ? now - news.ageS * SECOND_MS : now;
    const notice = {
      id: ++this.toldCount,
      news,
      text,
      urgency: urgencyOf(news),
      at,
      toldAt: now,
      shownAt: null,
    };
    this.state.setState(({ notices }) => ({ notices: enqueue(notices, notice, now) }));
    announcer.say(speech);
  }
}
