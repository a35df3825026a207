import type { CarPresenter } from '@convoy/client';
import type * as AutoPlay from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { HAS_CARPLAY } from './launch-link';
import { type CarMapComponent, connectCarTemplates } from './templates';

/** CarPlay needs an entitlement from Apple, so an iOS build has it only when it was built with `CARPLAY=1`. */
export function serveCarDisplay(presenter: CarPresenter, map: CarMapComponent): void {
  if (Platform.OS === 'ios' && !HAS_CARPLAY) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it creates native objects
  connectCarTemplates(require('@iternio/react-native-auto-play') as typeof AutoPlay, presenter, map);
}
