import type { AlertKind, Convoy, NamedPoint, Place } from '@convoy/contract';
import {
  encodePolyline,
  isUnderWay,
  type PlacedCar,
  SECOND_MS,
  type SharingStatus,
  type Turn,
  type Units,
} from '@convoy/core';
import { formatDistance, formatDuration, t } from '@convoy/words';
import { createStore } from 'zustand/vanilla';
import {
  type CarChoice,
  type CarQuestion,
  choicesAt,
  convoyChoices,
  stopAt,
  stopChoices,
} from './car-choices';
import { orderOf } from './convoy/markers';
import type { Notice } from './convoy/notice-queue';
import { describeEnding } from './drive/drive-words';
import type { Driver } from './driver';
import type { Course } from './navigation/course';
import { measuredFrom, roughly } from './navigation/search-origin';
import type { Unsubscribe } from './ports';

const REHEARSAL_MPS = 15;
/** What a moving car lets a list show. */
const MAX_PLACES = 6;

const UNSEEN: SharingStatus[] = ['needs-permission', 'denied', 'off', 'approximate', 'location-failed'];

/** A search result, and what picking it does. */
export interface CarPlace extends NamedPoint {
  detail: string;
  /** Gives a question instead of acting, where a route could be lost. */
  choose: () => Promise<CarQuestion | null>;
}

export interface CarState {
  /** The convoy under way that this account is in. */
  convoy: Convoy | null;
  course: Course | null;
  /** The next turn and the one after; none on a direct line. */
  turns: Turn[];
  remainingM: number | null;
  etaS: number | null;
  units: Units;
  /** Who is ahead and behind, in a few words. */
  formation: string;
  bulletin: Notice | null;
  isSolo: boolean;
  /** False while the driver has put the guidance aside. */
  isGuiding: boolean;
  /** What only the phone's own screen can put right. */
  problem: string | null;
  /** Why the convoy is no longer on the screen. */
  farewell: string | null;
}

/** What a car's screen shows and can do, whether it is CarPlay, Android Auto or the app's own car screen. */
export class CarPresenter {
  readonly state = createStore<CarState>(() => ({
    convoy: null,
    course: null,
    turns: [],
    remainingM: null,
    etaS: null,
    units: 'km',
    formation: '',
    bulletin: null,
    isSolo: false,
    isGuiding: true,
    problem: null,
    farewell: null,
  }));

  constructor(private readonly driver: Driver) {}

  /** Keeps the state current until the result is called. It needs no screen to have been opened. */
  connect(): Unsubscribe {
    const { driver } = this;
    const update = (): void => this.update();
    let channelStops: Unsubscribe[] = [];
    const follow = (convoyId: string | null): void => {
      for (const stop of channelStops) stop();
      const channel = convoyId === null ? null : driver.convoy.channel(convoyId);
      channelStops = channel ? [channel.state.subscribe(update), channel.markers.subscribe(update)] : [];
    };
    const stops = [
      driver.drive.state.subscribe(({ convoyId }) => follow(convoyId)),
      driver.drive.state.subscribe(update),
      driver.guidance.state.subscribe(update),
      driver.runDay.state.subscribe(update),
      driver.session.state.subscribe(update),
      driver.drive.connectDisplay(),
    ];
    driver
      .start()
      // A car lets location start on a phone that is in a pocket.
      .then(() => driver.drive.recheckLocation())
      .catch(driver.ports.log.failure('start for the car display'));
    return () => {
      for (const stop of stops) stop();
      follow(null);
      this.setGuiding(true);
      // The phone's own search also asks here, and must not find a convoy that has since ended.
      if (driver.drive.state.getState().displayCount === 0) this.state.setState({ convoy: null });
    };
  }

  async search(q: string): Promise<CarPlace[]> {
    return this.offer(await this.findNearby(q), 'away', (place) => this.goTo(place));
  }

  /** On a route, these lie along it and become a stop, so that a tap on Fuel never replaces a planned run. */
  async findStops(kind: 'fuel' | 'cafe'): Promise<CarPlace[]> {
    const { api, guidance } = this.driver;
    const { course, line, alongM } = guidance.state.getState();
    const stopThere = (place: NamedPoint): Promise<null> =>
      stopAt(this.driver, this.state.getState().convoy, place, kind === 'fuel' ? 'fuel' : 'regroup').then(
        () => null,
      );
    if (line) {
      const polyline = encodePolyline(line.pathBetween(alongM, line.lengthM));
      const { items } = await api.geo.placesAlong({ polyline, kind });
      if (items.length > 0) return this.offer(items, 'ahead', stopThere);
    }
    const q = kind === 'fuel' ? 'fuel' : 'coffee';
    return course || this.state.getState().convoy
      ? this.offer(await this.findNearby(q), 'away', stopThere)
      : this.search(q);
  }

  /** With nowhere to go yet, it starts guidance. Otherwise it changes nothing, and asks. */
  async goTo(destination: NamedPoint): Promise<CarQuestion | null> {
    const { convoy } = this.state.getState();
    if (convoy || this.driver.guidance.state.getState().course)
      return { title: destination.name, choices: choicesAt(this.driver, convoy, destination) };
    await this.driver.drive.startSolo({ destination, plan: null });
    return null;
  }

  /** What can be done about the drive under way, short of stopping it. */
  driveChoices(): CarChoice[] {
    const { convoy } = this.state.getState();
    return [...(convoy ? convoyChoices(this.driver, convoy) : []), ...stopChoices(this.driver, convoy)];
  }

  async admit(userId: string): Promise<void> {
    const { convoy } = this.state.getState();
    if (convoy) await this.driver.convoy.admit(convoy.id, userId);
  }

  async sendAlert(kind: AlertKind): Promise<void> {
    const { convoy } = this.state.getState();
    if (!convoy) throw new Error(t('Alerts need a convoy that is under way.'));
    await this.driver.convoy.sendAlert(convoy.id, kind);
  }

  /** Ends a solo drive, or the guidance that went on after End. A convoy is left on the phone. */
  stop(): Promise<void> {
    return this.driver.drive.stop();
  }

  setGuiding(isGuiding: boolean): void {
    if (isGuiding === this.state.getState().isGuiding) return;
    this.driver.announcer.state.setState({ areTurnsMuted: !isGuiding });
    this.state.setState({ isGuiding });
  }

  /** Android Auto's reviewers ask an app to drive its route by itself. Only guidance is fed: nothing is shared or recorded. */
  rehearse(): Unsubscribe {
    const { guidance, ports } = this.driver;
    let alongM = guidance.state.getState().alongM;
    let cancel: Unsubscribe;
    const step = (): void => {
      const { line } = guidance.state.getState();
      if (line)
        guidance.takeFixes([
          {
            ...line.at((alongM += REHEARSAL_MPS)),
            ts: ports.clock.now(),
            accuracyM: 5,
            speedMps: REHEARSAL_MPS,
          },
        ]);
      cancel = ports.clock.after(SECOND_MS, step);
    };
    step();
    return () => cancel();
  }

  private async findNearby(q: string): Promise<Place[]> {
    const { api, guidance, session } = this.driver;
    const { homeLat: lat, homeLon: lon } = session.user ?? {};
    const near = guidance.state.getState().position ?? (lat == null || lon == null ? null : { lat, lon });
    return measuredFrom(near, (await api.geo.searchPlaces({ q, ...roughly(near) })).items);
  }

  private offer(
    places: Place[],
    where: 'ahead' | 'away',
    choose: (place: NamedPoint) => Promise<CarQuestion | null>,
  ): CarPlace[] {
    const describe = (distance: string): string =>
      where === 'ahead' ? t('{distance} ahead', { distance }) : t('{distance} away', { distance });
    const units = this.driver.session.user?.units ?? 'km';
    return places.slice(0, MAX_PLACES).map(({ name, lat, lon, area, distanceM }) => ({
      ...{ name, lat, lon },
      detail: [distanceM !== null && describe(formatDistance(distanceM, units)), area]
        .filter(Boolean)
        .join(' · '),
      choose: () => {
        this.setGuiding(true);
        return choose({ name, lat, lon });
      },
    }));
  }

  private update(): void {
    const { driver } = this;
    const { membership, status, phase, lastConvoy } = driver.drive.state.getState();
    const isShown = membership && (isUnderWay(membership) || membership.stage === 'waiting');
    const channel = isShown ? driver.convoy.channel(membership.convoyId) : null;
    const convoy = channel?.convoy ?? null;
    const { course, line, turns, remainingM, etaS, isOffRoute } = driver.guidance.state.getState();
    if (!convoy && !course) this.setGuiding(true);
    const markers = channel?.markers.getState() ?? {};
    const order = orderOf(markers);
    const index = convoy ? order.findIndex(({ userId }) => userId === driver.session.user?.id) : -1;
    const describe = (
      car: PlacedCar | undefined,
      gap: PlacedCar | undefined,
      side: 'ahead' | 'behind',
    ): string | null => {
      const handle = convoy?.members.find(({ userId }) => userId === car?.userId)?.person.handle;
      // A car's screen cannot grey an old gap.
      if (!car || !handle || !gap || markers[car.userId]?.isOld) return null;
      const values = { handle, time: formatDuration(gap.gapS) };
      return side === 'ahead' ? t('@{handle} {time} ahead', values) : t('@{handle} {time} behind', values);
    };
    const parts =
      index < 0
        ? []
        : [
            t('{place} of {count}', { place: index + 1, count: order.length }),
            describe(order[index - 1], order[index], 'ahead'),
            describe(order[index + 1], order[index + 1], 'behind'),
          ];
    const isCutOff = index >= 0 && !channel?.state.getState().isLive;
    this.state.setState({
      ...{ convoy, course, remainingM, etaS },
      turns: line?.route.kind === 'road' && !isOffRoute ? turns : [],
      isSolo: phase === 'solo',
      units: driver.session.user?.units ?? 'km',
      formation: isCutOff ? t('No news of the others') : parts.filter(Boolean).join(' · '),
      bulletin: driver.runDay.state.getState().notices[0] ?? null,
      farewell: lastConvoy && describeEnding(lastConvoy.ending, phase === 'alone'),
      problem:
        driver.session.state.getState().isRestored && !driver.session.user
          ? t('When you have parked, sign in on your phone.')
          : convoy && UNSEEN.includes(status)
            ? t('The convoy cannot see you. When you have parked, open the app.')
            : null,
    });
  }
}
