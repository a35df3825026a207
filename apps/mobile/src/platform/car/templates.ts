import { type CarPresenter, type CarState, describeError, type Unsubscribe } from '@convoy/client';
import { formatCoordinates } from '@convoy/core';
import type * as AutoPlay from '@iternio/react-native-auto-play';
import { setInCar } from '../location';
import type { CarLibrary } from './library';
import { CARD_COLOR, toEstimates, toManeuver } from './maneuvers';
import { CarMenus } from './menus';

export type CarMapComponent = AutoPlay.MapTemplateConfig['component'];

const ALERT_SHOWN_MS = 8000;

/** One connection to a car's screen. It runs on location and socket events alone, since a locked iPhone stops timers. */
class CarSession {
  private readonly map;
  private readonly menus: CarMenus;
  private readonly stops: Unsubscribe[] = [];
  private tripId: string | null = null;
  private alertCount = 0;

  constructor(
    private readonly library: CarLibrary,
    private readonly presenter: CarPresenter,
    component: CarMapComponent,
  ) {
    this.menus = new CarMenus(library, presenter, (action) => this.run(action));
    const action = (title: string, open: () => Promise<void>): AutoPlay.TextButton<AutoPlay.MapTemplate> => ({
      type: 'text',
      title,
      onPress: () => this.run(open()),
    });
    const search = action('Search', () => this.menus.openSearch());
    const drive = action('Drive', () => this.openDrive());
    const alert = action('Alert', () => this.menus.openAlerts());
    this.map = new library.MapTemplate({
      component,
      headerActions: {
        android: [search, drive, alert],
        ios: { leadingNavigationBarButtons: [search, drive], trailingNavigationBarButtons: [alert] },
      },
      onStopNavigation: () => this.onStopNavigation(),
      onAutoDriveEnabled: () => this.stops.push(presenter.rehearse()),
    });
    setInCar(true);
    this.stops.push(
      () => setInCar(false),
      presenter.connect(),
      library.HybridAutoPlay.addListenerVoiceInput((point, query) =>
        this.run(this.menus.openSearch(point ? formatCoordinates(point) : query)),
      ),
    );
    this.run(this.start());
  }

  close(): void {
    for (const stop of this.stops.splice(0).reverse()) stop();
  }

  private async start(): Promise<void> {
    await this.map.setRootTemplate();
    if (this.stops.length === 0) return;
    const first = this.presenter.state.getState();
    this.show(first);
    if (first.problem) this.tell(first.problem);
    this.stops.push(
      this.presenter.state.subscribe((state, before) => {
        this.show(state);
        if (state.farewell && !before.farewell) this.tell(state.farewell);
        if (state.problem && state.problem !== before.problem) this.tell(state.problem);
        if (state.bulletin && state.bulletin !== before.bulletin) this.tell(state.bulletin.text);
      }),
    );
  }

  private show({ course, turns, remainingM, etaS, units, formation, isGuiding }: CarState): void {
    const tripId = isGuiding && course && remainingM !== null ? formatCoordinates(course.destination) : null;
    if (this.tripId && tripId !== this.tripId) this.map.stopNavigation();
    const isNew = tripId !== this.tripId;
    this.tripId = tripId;
    if (!tripId || !course || remainingM === null) return;
    const { name, lat: latitude, lon: longitude } = course.destination;
    const travelEstimates = {
      ...toEstimates(remainingM, etaS ?? 0, units),
      ...(formation && { tripText: { text: formation } }),
    };
    const end = { name, latitude, longitude, travelEstimates };
    // The library takes a trip's first point as its origin.
    const routeChoice = {
      id: tripId,
      summaryVariants: [name],
      additionalInformationVariants: [name],
      selectionSummaryVariants: [name],
      steps: [end, end],
    };
    if (isNew) this.map.startNavigation({ id: tripId, routeChoice });
    this.map.updateTravelEstimates([end]);
    const [next, after] = turns.map((turn) =>
      toManeuver(this.library, turn, remainingM / (etaS || 1) || 1, units),
    );
    this.map.updateManeuvers(
      next
        ? after
          ? [next, after]
          : [next]
        : { type: 'message', title: name, cardBackgroundColor: CARD_COLOR },
    );
  }

  /** The car ended guidance, or another app took it over. A convoy goes on, silently, until it is asked for again. */
  private onStopNavigation(): void {
    this.map.stopNavigation();
    this.tripId = null;
    this.run(this.presenter.stop());
  }

  private openDrive(): Promise<void> {
    const { presenter, menus } = this;
    const { convoy, course, isGuiding } = presenter.state.getState();
    if (!convoy && !course) return menus.openSearch();
    const stop = (): Promise<void> => presenter.stop();
    return menus.openList(convoy?.name ?? 'This drive', [
      !convoy
        ? menus.choice('End this drive', '', stop)
        : isGuiding
          ? menus.choice('Stop guidance', 'You stay in the convoy', stop)
          : menus.choice('Resume guidance', '', () => presenter.setGuiding(true)),
    ]);
  }

  private tell(text: string): void {
    this.map.showAlert({
      id: ++this.alertCount,
      title: { text },
      primaryAction: { title: 'OK', onPress: () => {} },
      durationMs: ALERT_SHOWN_MS,
      priority: 'high',
    });
  }

  private run(action: Promise<unknown>): void {
    action.catch((error: unknown) => this.tell(describeError(error)));
  }
}

export function connectCarTemplates(
  library: CarLibrary,
  presenter: CarPresenter,
  component: CarMapComponent,
): void {
  let session: CarSession | null = null;
  library.HybridAutoPlay.addListener('didConnect', () => {
    session?.close();
    session = new CarSession(library, presenter, component);
  });
  library.HybridAutoPlay.addListener('didDisconnect', () => session?.close());
}
