import nitro from 'react-native-nitro-modules/package.json';
import { Emitter, inert } from './stub';

/** The native half of react-native-auto-play: what a car's screen was last told. */
export class Car extends Emitter {
  hasMap = false;
  trip: unknown = null;
  maneuvers: unknown = null;
  readonly alerts: unknown[] = [];

  private readonly objects: Record<string, object> = {
    AutoPlay: {
      addListener: (event: string, listener: () => void) => this.addListener(event, listener).remove,
      addListenerVoiceInput: () => () => {},
      addSafeAreaInsetsListener: () => () => {},
      addWindowInformationListener: () => () => {},
      setRootTemplate: async () => void (this.hasMap = true),
    },
    MapTemplate: {
      startNavigation: (_id: string, trip: unknown) => void (this.trip = trip),
      stopNavigation: () => void (this.trip = null),
      updateManeuvers: (_id: string, maneuvers: unknown) => {
        if (!this.trip) throw new Error('There is no navigation session');
        this.maneuvers = maneuvers;
      },
      showNavigationAlert: (_id: string, alert: unknown) => void this.alerts.push(alert),
    },
  };

  readonly nitroProxy = inert({
    version: nitro.version,
    box: (object: object) => ({ unbox: () => object }),
    createHybridObject: (name: string) => inert(this.objects[name]),
  });
}
