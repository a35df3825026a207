import { useStore } from 'zustand';
import { driver } from '@/driver';
import { useScreenAwake } from '@/platform/keep-awake';
import { useUnlockOnTap } from '@/platform/unlock';

/** What a drive needs of the screen from Ready on, whichever one is open. */
export function useDriveServices(): void {
  useUnlockOnTap(
    useStore(driver.drive.state, ({ phase, status }) => phase !== 'idle' || status === 'passenger'),
  );
  // Where location ends with the screen, so would sharing and directions.
  useScreenAwake(
    useStore(driver.drive.state, ({ phase, access }) => phase !== 'idle' && access === 'foreground'),
  );
}
