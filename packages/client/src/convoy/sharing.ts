import type { Convoy } from '@convoy/contract';
import type { LocationAccess } from '../ports';

/** Whether this phone's position goes to its convoy, and if not, why. */
export type SharingStatus =
  | 'no-convoy'
  | 'lobby'
  /** For the leader to let this driver in. */
  | 'waiting'
  | 'passenger'
  | 'paused'
  | 'other-device'
  | 'needs-permission'
  | 'denied'
  | 'off'
  | 'approximate'
  /** The phone would not start its GPS, as Android does for an app in the background. */
  | 'location-failed'
  | 'sharing';

export interface SharingState {
  /** The convoy that this phone drives in, or waits to. */
  convoyId: string | null;
  status: SharingStatus;
  /** `foreground` shares only while the app is on screen. */
  access: LocationAccess;
}

export const NOT_SHARING: SharingState = { convoyId: null, status: 'no-convoy', access: 'undetermined' };

export interface Circumstances {
  access: LocationAccess;
  isPaused: boolean;
  isPassenger: boolean;
  isHeldElsewhere: boolean;
  hasCoarseFixes: boolean;
  hasLocationFailed: boolean;
}

export function sharingStatusOf(convoy: Convoy, circumstances: Circumstances): SharingStatus {
  const { access, isPaused, isHeldElsewhere, hasCoarseFixes, hasLocationFailed } = circumstances;
  if (convoy.role === 'waiting') return 'waiting';
  if (convoy.state === 'lobby') return 'lobby';
  if (circumstances.isPassenger) return 'passenger';
  if (isHeldElsewhere) return 'other-device';
  if (isPaused) return 'paused';
  if (access === 'undetermined') return 'needs-permission';
  if (access === 'denied' || access === 'off') return access;
  if (access === 'approximate' || hasCoarseFixes) return 'approximate';
  return hasLocationFailed ? 'location-failed' : 'sharing';
}
