import { type CarPresenter, type CarQuestion, describeError } from '@convoy/client';
import { ALERT_KINDS, alertName } from '@convoy/contract';
import { t } from '@convoy/words';
import type * as AutoPlay from '@iternio/react-native-auto-play';
import type { CarLibrary } from './library';

type Row = AutoPlay.DefaultRow<unknown>;
type Finder = () => ReturnType<CarPresenter['search']>;

const rowOf = (title: string, detail: string, onPress: () => void): Row => ({
  type: 'default',
  title: { text: title },
  ...(detail && { detailedText: { text: detail } }),
  onPress,
});

/** The lists that open over a car's map. */
export class CarMenus {
  constructor(
    private readonly library: CarLibrary,
    private readonly presenter: CarPresenter,
    private readonly run: (action: Promise<unknown>) => void,
  ) {}

  /** `spoken` is what the driver asked the car's assistant for. */
  async openSearch(spoken = ''): Promise<void> {
    const { presenter } = this;
    let wanted: Finder | null = null;
    let isFinding = false;
    // A moving car locks its keyboard, so these need none.
    const shortcuts = [
      rowOf(t('Fuel'), '', () => show(() => presenter.findStops('fuel'))),
      rowOf(t('Coffee'), '', () => show(() => presenter.findStops('cafe'))),
    ];
    const rowsFrom = (find: Finder): Promise<Row[]> =>
      find().then(
        (places) =>
          places.length > 0
            ? places.map(({ name, detail, choose }) =>
                this.choice(name, detail, () => choose().then((question) => question && this.ask(question))),
              )
            : [rowOf(t('Nothing found'), '', () => show(null))],
        (error: unknown) => [rowOf(describeError(error), t('Tap to try again'), () => show(find))],
      );
    // One search at a time, and then the latest, stands in for a debounce timer.
    const refresh = async (): Promise<void> => {
      const find = wanted;
      isFinding = true;
      const items = find ? await rowsFrom(find) : shortcuts;
      isFinding = false;
      await (find === wanted ? template.updateSearchResults({ type: 'default', items }) : refresh());
    };
    const show = (find: Finder | null): void => {
      wanted = find;
      if (!isFinding) this.run(refresh());
    };
    const onText = (text: string): void => show(text.trim().length < 2 ? null : () => presenter.search(text));
    const template = new this.library.SearchTemplate({
      title: { text: t('Where to?') },
      searchHint: t('Where to?'),
      initialSearchText: spoken,
      headerActions: this.back(),
      results: { type: 'default', items: shortcuts },
      onSearchTextChanged: onText,
      onSearchTextSubmitted: onText,
    });
    await template.push();
    if (spoken) onText(spoken);
  }

  openAlerts(): Promise<void> {
    return this.openList(
      t('Alert the convoy'),
      ALERT_KINDS.map((kind) => this.choice(alertName(kind), '', () => this.presenter.sendAlert(kind))),
    );
  }

  ask({ title, choices }: CarQuestion): Promise<void> {
    return this.openList(
      title,
      choices.map(({ label, detail, choose }) => this.choice(label, detail, choose)),
    );
  }

  private openList(title: string, items: Row[]): Promise<void> {
    return new this.library.ListTemplate({
      title: { text: title },
      headerActions: this.back(),
      sections: { type: 'default', items },
    }).push();
  }

  /** It goes back to the map first, and all the way: CarPlay puts a submitted search's results on a screen of their own. */
  private choice(title: string, detail: string, act: () => unknown): Row {
    return rowOf(title, detail, () => this.run(this.library.HybridAutoPlay.popToRootTemplate().then(act)));
  }

  private back(): AutoPlay.HeaderActions<unknown> {
    const onPress = (): void => this.run(this.library.HybridAutoPlay.popToRootTemplate());
    return { android: { startHeaderAction: { type: 'back', onPress } } };
  }
}
