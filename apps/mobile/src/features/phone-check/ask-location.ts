import { t } from '@convoy/words';
import { driver } from '@/driver';
import { CAN_TRACK_IN_BACKGROUND } from '@/platform/location';
import { confirm } from '@/ui';

/** The app's own question, in the words that the stores require. The system asks nothing more. */
export async function askForBackground(): Promise<void> {
  const isWanted = await confirm({
    title:
      driver.drive.state.getState().phase === 'solo'
        ? t('Keep recording with the screen locked?')
        : t('Keep sharing with the screen locked?'),
    message: t(
      'Car Convoy Social uses your location in the background to guide you, record your drive and show you to your convoy, even when the app is closed or not in use. It stops when you leave or the drive ends.',
    ),
    action: t('Continue'),
    cancel: t('Only while open'),
  });
  if (isWanted) await driver.drive.requestLocation('background');
}

export async function askForLocation(): Promise<void> {
  if ((await driver.drive.requestLocation('foreground')) === 'foreground' && CAN_TRACK_IN_BACKGROUND)
    await askForBackground();
}
