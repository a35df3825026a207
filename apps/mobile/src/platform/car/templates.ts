import { type CarPresenter, type CarState, describeError, type Unsubscribe } from '@convoy/client';
import { ALERT_KINDS, ALERT_WORDS } from '@convoy/contract';
import { formatCoordinates } from '@convoy/core';
import type * as AutoPlay from '@iternio/react-native-auto-play';
import { CARD_COLOR, toEstimates, toManeuver } from './maneuvers';

export type CarMapComponent = AutoPlay.MapTemplateConfig['component'];
export type CarLibrary = Pick<typeof AutoPlay, 'ManeuverType' | 'TurnType' | 'TrafficSide'> & {
  HybridAutoPlay: Pick<typeof AutoPlay.HybridAutoPlay, 'addListener' | 'popTemplate'>;
  MapTemplate: new (
    config: AutoPlay.MapTemplateConfig,
  ) => Pick<
    AutoPlay.MapTemplate,
    | 'setRootTemplate'
    | 'startNavigation'
    | 'stopNavigation'
    | 'updateManeuvers'
    | 'updateTravelEstimates'
    | 'showAlert'
  >;
  SearchTemplate: new (
    config: AutoPlay.SearchTemplateConfig,
  ) => Pick<AutoPlay.SearchTemplate, 'push' | 'updateSearchResults'>;
  ListTemplate: new (config: AutoPlay.ListTemplateConfig) => Pick<AutoPlay.ListTemplate, 'push'>;
};

const ALERT_SHOWN_MS = 8000;
const MAX_RESULTS = 6;

/** One connection to a car's screen. It runs on location and socket events alone, since a locked iPhone stops timers. */
class CarSession {
  private readonly map;
  private readonly stops: Unsubscribe[] = [];
  private tripId: string | null = null;
  private alertCount = 0;

  constructor(
    private readonly library: CarLibrary,
    private readonly presenter: CarPresenter,
    component: CarMapComponent,
  ) {
    const search = { type: 'text', title: 'Search', onPress: () => this.run(this.openSearch()) } as const;
    const alert = { type: 'text', title: 'Alert', onPress: () => this.run(this.openAlerts()) } as const;
    this.map = new library.MapTemplate({
      component,
      headerActions: {
        android: [search, alert],
        ios: { leadingNavigationBarButtons: [search], trailingNavigationBarButtons: [alert] },
      },
      onStopNavigation: () => this.run(presenter.stop()),
      onAutoDriveEnabled: () => this.stops.push(presenter.rehearse()),
    });
    this.stops.push(presenter.connect());
    this.run(this.start());
  }

  close(): void {
    for (const stop of this.stops.splice(0)) stop();
  }

  private async start(): Promise<void> {
    await this.map.setRootTemplate();
    if (this.stops.length === 0) return;
    this.show(this.presenter.state.getState());
    this.stops.push(
      this.presenter.state.subscribe((state, before) => {
        this.show(state);
        if (state.bulletin && state.bulletin !== before.bulletin) this.tell(state.bulletin.text);
      }),
    );
  }

  private show({ course, turns, remainingM, etaS, units, formation }: CarState): void {
    const tripId = course && remainingM !== null ? formatCoordinates(course.destination) : null;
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

  private openSearch(): Promise<void> {
    let latest = '';
    let isSearching = false;
    // One search at a time, and then the latest text, stands in for a debounce timer.
    const search = async (): Promise<void> => {
      const text = latest;
      if (isSearching || text.length < 2) return;
      isSearching = true;
      const places = await this.presenter.search(text).finally(() => (isSearching = false));
      if (text !== latest) return search();
      const items = places
        .slice(0, MAX_RESULTS)
        .map((place) => this.row(place.name, place.area, () => this.presenter.choose(place)));
      await template.updateSearchResults({ type: 'default', items });
    };
    const onText = (text: string): void => {
      latest = text.trim();
      this.run(search());
    };
    const template = new this.library.SearchTemplate({
      title: { text: 'Where to?' },
      headerActions: this.back(),
      onSearchTextChanged: onText,
      onSearchTextSubmitted: onText,
    });
    return template.push();
  }

  private openAlerts(): Promise<void> {
    const items = ALERT_KINDS.map((kind) =>
      this.row(ALERT_WORDS[kind], '', () => this.presenter.sendAlert(kind)),
    );
    return new this.library.ListTemplate({
      title: { text: 'Alert the convoy' },
      headerActions: this.back(),
      sections: { type: 'default', items },
    }).push();
  }

  private row(title: string, detail: string, act: () => Promise<void>): AutoPlay.DefaultRow<unknown> {
    const onPress = (): void => this.run(this.library.HybridAutoPlay.popTemplate().then(act));
    return {
      type: 'default',
      title: { text: title },
      ...(detail && { detailedText: { text: detail } }),
      onPress,
    };
  }

  private back(): AutoPlay.HeaderActions<unknown> {
    return {
      android: {
        startHeaderAction: {
          type: 'back',
          onPress: () => this.run(this.library.HybridAutoPlay.popTemplate()),
        },
      },
    };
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
