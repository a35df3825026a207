/**
 * `off` is the phone's own Location switch. `approximate` fixes are kilometres off, and `foreground` ones stop when
 * the app leaves the screen.
 */
export type LocationAccess = 'undetermined' | 'denied' | 'off' | 'approximate' | 'foreground' | 'background';

/** `background` goes on with the screen off, where the driver has allowed that. */
export type LocationScope = 'foreground' | 'background';

export const CONVOY_ENDINGS = ['ended', 'expired', 'left', 'removed'] as const;
export type ConvoyEnding = (typeof CONVOY_ENDINGS)[number];

/** `waiting` is for the leader to let this driver in. */
export const CONVOY_STAGES = ['waiting', 'lobby', 'active'] as const;
export type ConvoyStage = (typeof CONVOY_STAGES)[number];

/** A step of the drive that can fail, and is then tried again. */
export type DriveStep = 'gps' | 'storage' | 'recording';

export const COARSE_FIXES_TO_REPORT = 3;

/** This phone's part in the one convoy that it drives in, or waits to. Times are on the phone's clock. */
export interface Membership {
  convoyId: string;
  name: string;
  stage: ConvoyStage;
  /** Android cannot start its GPS from a pocket, so Ready runs it until then. */
  readyUntil: number | null;
  /** When the driver set off without the server's word of Start. */
  setOffAt: number | null;
  /** When this phone stops by itself, should it never hear End. */
  stopAt: number | null;
  isPassenger: boolean;
  isPaused: boolean;
  isHeldElsewhere: boolean;
  /** The server may hold a position from this phone. Only its own word makes this false again. */
  mayBeSeen: boolean;
}

/** What outlasts the app. It holds no position. */
export interface LastingDrive {
  /** Counts this phone's drives. The recording and the trip carry on for as long as it stays the same. */
  number: number;
  /** A drive with no convoy. `alone` is guidance for a car that End found on the road, and is not recorded. */
  own: { kind: 'solo' | 'alone'; stopAt: number } | null;
  membership: Membership | null;
  /** The latest convoys for which Ready or Start was tapped on this phone, and not on another of the account's. */
  readiedIds: string[];
  /** The convoy that is over, until its Summary has been seen. */
  lastConvoy: { id: string; name: string; ending: ConvoyEnding } | null;
}

export interface DriveState extends LastingDrive {
  access: LocationAccess;
  coarseFixCount: number;
  /** Car displays that are connected. One shows the car on its map with no drive under way. */
  displayCount: number;
  failing: DriveStep[];
}

export const NO_DRIVE: LastingDrive = {
  number: 0,
  own: null,
  membership: null,
  readiedIds: [],
  lastConvoy: null,
};

export const IDLE_DRIVE: DriveState = {
  ...NO_DRIVE,
  access: 'undetermined',
  coarseFixCount: 0,
  displayCount: 0,
  failing: [],
};

export type DrivePhase = 'idle' | 'ready' | 'solo' | 'convoy' | 'alone';

/** Whether this phone's position goes to its convoy, and if not, why. */
export type SharingStatus =
  | 'no-convoy'
  | 'lobby'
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
  /** On the road, and to be shared once the server has the leader's Start. */
  | 'set-off'
  | 'sharing';

export function isPrecise(access: LocationAccess): boolean {
  return access === 'foreground' || access === 'background';
}

export function isUnderWay({ stage, setOffAt }: Membership): boolean {
  return stage === 'active' || (stage === 'lobby' && setOffAt !== null);
}

export function isDrivenHere(membership: Membership | null): boolean {
  return (
    membership !== null && isUnderWay(membership) && !membership.isPassenger && !membership.isHeldElsewhere
  );
}

export function phaseOf({ own, membership }: LastingDrive): DrivePhase {
  if (isDrivenHere(membership)) return 'convoy';
  return own?.kind ?? (membership?.readyUntil && !membership.isPassenger ? 'ready' : 'idle');
}

export function sharingStatusOf({ membership, access, coarseFixCount, failing }: DriveState): SharingStatus {
  if (!membership) return 'no-convoy';
  if (membership.stage === 'waiting') return 'waiting';
  if (!isUnderWay(membership)) return 'lobby';
  if (membership.isPassenger) return 'passenger';
  if (membership.isHeldElsewhere) return 'other-device';
  if (membership.isPaused) return 'paused';
  if (access === 'undetermined') return 'needs-permission';
  if (access === 'denied' || access === 'off') return access;
  if (access === 'approximate' || coarseFixCount >= COARSE_FIXES_TO_REPORT) return 'approximate';
  if (failing.includes('gps')) return 'location-failed';
  return membership.stage === 'lobby' ? 'set-off' : 'sharing';
}

/** What must be running in a state. Every effect follows from this, so a restart has only to match it. */
export interface DriveNeeds {
  gps: LocationScope | null;
  /** False drops the fixes, as those of Ready are. */
  isLocated: boolean;
  isGuided: boolean;
  recording: { number: number; convoyId: string | null } | null;
  isShared: boolean;
  hasVoice: boolean;
  /** Location was taken away, so the server must drop the last position. */
  mustWithdraw: boolean;
  /** When the state next changes by time alone. */
  wakeAt: number | null;
}

export function needsOf(state: DriveState): DriveNeeds {
  const { number, own, membership, access, displayCount } = state;
  const phase = phaseOf(state);
  const isRecorded = phase === 'solo' || phase === 'convoy';
  const isGuided = isRecorded || phase === 'alone';
  const isLocated = isGuided || displayCount > 0;
  const scope = isRecorded || phase === 'ready' ? 'background' : isLocated ? 'foreground' : null;
  const convoyId = phase === 'convoy' && membership ? membership.convoyId : null;
  const deadlines = [own?.stopAt, membership?.stopAt, membership?.readyUntil].flatMap((at) => at ?? []);
  return {
    gps: isPrecise(access) ? scope : null,
    isLocated,
    isGuided,
    recording: isRecorded ? { number, convoyId } : null,
    isShared: sharingStatusOf(state) === 'sharing',
    hasVoice: membership?.stage === 'active',
    mustWithdraw: Boolean(membership?.mayBeSeen) && !isPrecise(access),
    wakeAt: deadlines.length > 0 ? Math.min(...deadlines) : null,
  };
}
