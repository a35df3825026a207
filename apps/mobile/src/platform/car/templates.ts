import {
  type CarChoice,
  type CarPresenter,
  type CarState,
  describeError,
  type RunNotice,
  type Unsubscribe,
} from '@convoy/client';
import { formatCoordinates } from '@convoy/core';
import type * as AutoPlay from '@iternio/react-native-auto-play';
import { currentReader, t } from '@convoy/words';
import { setInCar } from '../location';
import type { CarLibrary } from './library';
import { CARD_COLOR, toEstimates, toManeuver } from './maneuvers';
import { CarMenus } from './menus';

export type CarMapComponent = AutoPlay.MapTemplateConfig['component'];

const ALERT_SHOWN_MS = 8000;
const DANGER_SHOWN_MS = 20_000;

/** One connection to a car's screen. It runs on location and socket events alone, since a locked iPhone stops timers. */
class CarSession {
  private readonly map;
  private readonly menus: CarMenus;
  private readonly stops: Unsubscribe[] = [];
  private tripId: string | null = null;
  private alertCount = 0;
  private language = currentReader().language;

  constructor(
    private readonly library: CarLibrary,
    private readonly presenter: CarPresenter,
    component: CarMapComponent,
  ) {
    this.menus = new CarMenus(library, presenter, (action) => this.run(action));
    this.map = new library.MapTemplate({
      component,
      headerActions: this.headerActions(),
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

  private headerActions(): AutoPlay.MapTemplateConfig['headerActions'] {
    const action = (title: string, open: () => Promise<void>): AutoPlay.TextButton<AutoPlay.MapTemplate> => ({
      type: 'text',
      title,
      onPress: () => this.run(open()),
    });
    const search = action(t('Search'), () => this.menus.openSearch());
    const drive = action(t('Drive'), () => this.openDrive());
    const alert = action(t('Alert'), () => this.menus.openAlerts());
    return {
      android: [search, drive, alert],
      ios: { leadingNavigationBarButtons: [search, drive], trailingNavigationBarButtons: [alert] },
    };
  }

  /** A car can start the app, and be shown its buttons before the account's language is known. */
  private followLanguage(): void {
    if (this.language === currentReader().language) return;
    this.language = currentReader().language;
    this.run(this.map.setHeaderActions(this.headerActions()));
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
        if (state.bulletin && state.bulletin.id !== before.bulletin?.id) this.tellNews(state.bulletin);
      }),
    );
  }

  private show({ course, turns, remainingM, etaS, units, formation, isGuiding }: CarState): void {
    this.followLanguage();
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

  /** The car ended guidance, or another app took it over. A convoy or a recording goes on, since neither can be had back. */
  private onStopNavigation(): void {
    const { presenter } = this;
    this.map.stopNavigation();
    this.tripId = null;
    presenter.setGuiding(false);
    if (presenter.state.getState().isSolo)
      this.tell(t('This drive is still being recorded.'), {
        label: t('Stop drive'),
        choose: () => presenter.stop(),
      });
  }

  private openDrive(): Promise<void> {
    const { presenter, menus } = this;
    const { convoy, course, isGuiding, isSolo } = presenter.state.getState();
    if (!convoy && !course && !isSolo) return menus.openSearch();
    const guidance = {
      label: isGuiding ? t('Stop guidance') : t('Resume guidance'),
      detail: convoy && isGuiding ? t('You stay in the convoy') : '',
      choose: () => presenter.setGuiding(!isGuiding),
    };
    const ending = { label: t('End this drive'), detail: '', choose: () => this.askToStop() };
    return menus.ask({
      title: convoy?.name ?? t('This drive'),
      choices: [
        ...presenter.driveChoices(),
        ...(convoy || course ? [guidance] : []),
        ...(convoy ? [] : [ending]),
      ],
    });
  }

  private askToStop(): Promise<void> {
    return this.menus.ask({
      title: t('Stop this drive?'),
      choices: [
        { label: t('Keep driving'), detail: '', choose: () => {} },
        { label: t('Stop drive'), detail: '', choose: () => this.presenter.stop() },
      ],
    });
  }

  private tellNews({ text, news, urgency }: RunNotice): void {
    const admit =
      news.kind === 'request'
        ? { label: t('Let in'), choose: () => this.presenter.admit(news.person.id) }
        : null;
    this.tell(text, admit, urgency === 'danger' ? DANGER_SHOWN_MS : ALERT_SHOWN_MS);
  }

  private tell(
    text: string,
    offer: Omit<CarChoice, 'detail'> | null = null,
    durationMs = ALERT_SHOWN_MS,
  ): void {
    const dismiss = { title: offer ? t('Not now') : t('OK'), onPress: () => {} };
    const accept = offer && { title: offer.label, onPress: () => this.run(Promise.resolve(offer.choose())) };
    this.map.showAlert({
      id: ++this.alertCount,
      title: { text },
      ...(accept ? { primaryAction: accept, secondaryAction: dismiss } : { primaryAction: dismiss }),
      durationMs,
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
