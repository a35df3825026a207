import type * as AutoPlay from '@iternio/react-native-auto-play';
import { ManeuverType, TrafficSide, TurnType } from '@iternio/react-native-auto-play/lib/types/Maneuver';
import type { CarLibrary } from '@/platform/car/library';

/** A car's screen, as far as the library's types describe it. */
export class FakeCar {
  map?: AutoPlay.MapTemplateConfig;
  search?: AutoPlay.SearchTemplateConfig;
  /** Of the list or the search results on top. */
  rows: { title: AutoPlay.AutoText }[] = [];
  trip: AutoPlay.TripConfig | null = null;
  maneuvers?: AutoPlay.AutoManeuver;
  estimates?: AutoPlay.TravelEstimates;
  /** The car's voice assistant. */
  ask?: Parameters<CarLibrary['HybridAutoPlay']['addListenerVoiceInput']>[0];
  readonly alerts: string[] = [];
  readonly listeners = new Map<string, () => void>();
  readonly library: CarLibrary = libraryOf(this);
}

function libraryOf(car: FakeCar): CarLibrary {
  const requireTrip = (): void => {
    if (!car.trip) throw new Error('There is no navigation session');
  };
  return {
    ...{ ManeuverType, TrafficSide, TurnType },
    HybridAutoPlay: {
      addListener: (event, listener) => (
        car.listeners.set(event, listener),
        () => car.listeners.delete(event)
      ),
      addListenerVoiceInput: (listener) => ((car.ask = listener), () => (car.ask = undefined)),
      popToRootTemplate: async () => void (car.rows = []),
    },
    MapTemplate: class {
      constructor(private readonly config: AutoPlay.MapTemplateConfig) {}
      setRootTemplate = async (): Promise<void> => void (car.map = this.config);
      setHeaderActions: AutoPlay.MapTemplate['setHeaderActions'] = async (headerActions) =>
        void (car.map = { ...this.config, headerActions });
      startNavigation = (trip: AutoPlay.TripConfig): void => void (car.trip = trip);
      stopNavigation = (): void => void (car.trip = null);
      updateManeuvers = (maneuvers: AutoPlay.AutoManeuver): void => (
        requireTrip(),
        void (car.maneuvers = maneuvers)
      );
      updateTravelEstimates = ([end]: AutoPlay.TripPoint[]): void => (
        requireTrip(),
        void (car.estimates = end?.travelEstimates)
      );
      showAlert = ({ title }: Parameters<AutoPlay.MapTemplate['showAlert']>[0]): void =>
        void car.alerts.push(title.text);
    },
    SearchTemplate: class {
      constructor(private readonly config: AutoPlay.SearchTemplateConfig) {}
      push = async (): Promise<void> => {
        car.search = this.config;
        car.rows = this.config.results?.items ?? [];
      };
      updateSearchResults: AutoPlay.SearchTemplate['updateSearchResults'] = async (results) =>
        void (car.rows = results?.items ?? []);
    },
    ListTemplate: class {
      constructor(private readonly config: AutoPlay.ListTemplateConfig) {}
      push = async (): Promise<void> =>
        void (car.rows = [this.config.sections ?? []].flat().flatMap(({ items }): FakeCar['rows'] => items));
    },
  };
}
