import { useStore } from 'zustand';
import { driver } from '@/driver';

const WALKING_MPS = 2.5;

/** True while this person is at the wheel of a moving car, when a screen offers no keyboard. */
export function useIsAtTheWheel(): boolean {
  return useStore(driver.guidance.state, ({ position }) => (position?.speedMps ?? 0) > WALKING_MPS);
}
