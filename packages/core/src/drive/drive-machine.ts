import { isShareable } from '../navigation/position';
import type { Fix } from '../fix';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import {
  COARSE_FIXES_TO_REPORT,
  type ConvoyEnding,
  type ConvoyStage,
  type DriveState,
  type DriveStep,
  isDrivenHere,
  isUnderWay,
  type LastingDrive,
  type LocationAccess,
  type Membership,
} from './drive-state';

/** From Start, or from setting off without it. */
export const CONVOY_LASTS_MS = 12 * HOUR_MS;
export const READY_LASTS_MS = HOUR_MS;
/** A recording that someone forgot stops by itself. */
export const SOLO_LASTS_MS = DAY_MS;
/** Guidance after End lasts this much longer than the rest of the way should take. */
const ALONE_SLACK_MS = HOUR_MS;
/** What "approximate location" gives, where the system does not say that it is on. */
const COARSE_BEYOND_M = 500;
const MAX_READIED_IDS = 20;

/** What the machine needs to know of a convoy. `isPaused` counts a tap that the server has yet to hear. */
export interface ConvoyFacts {
  id: string;
  name: string;
  stage: ConvoyStage;
  /** On this phone's clock. */
  expiresAt: number;
  /** False until the socket has connected, when how far this phone's clock is out is unknown. */
  isClockKnown: boolean;
  isReady: boolean;
  isPassenger: boolean;
  isPaused: boolean;
  holder: 'free' | 'this-device' | 'other-device';
  /** Whether the server shows this phone's position. Null when one that was sent since could have changed that. */
  isShown: boolean | null;
}

export type DriveEvent =
  | { type: 'loaded'; drive: LastingDrive }
  /** `heard` is the server's word. The rest are taps on this phone. */
  | { type: 'heard' | 'joined' | 'ready' | 'not-ready' | 'set-off' | 'took-over'; convoy: ConvoyFacts }
  /** `etaS` is for a car that is still on the road. */
  | { type: 'convoy-over'; convoyId: string; ending: ConvoyEnding; hadStarted: boolean; etaS: number | null }
  /** `carried-on` makes a solo drive of the guidance that went on after End. */
  | { type: 'solo-started' | 'carried-on' | 'stopped' }
  /** The server refused a position, or has dropped the last one. */
  | { type: 'held-elsewhere' | 'withdrawn'; convoyId: string }
  | { type: 'published' | 'dismissed' | 'time-passed' }
  | { type: 'fixes'; fixes: readonly Fix[] }
  | { type: 'access'; access: LocationAccess }
  | { type: 'display'; isConnected: boolean }
  | { type: 'step'; step: DriveStep; hasFailed: boolean };

export type ConvoyEvent = Extract<DriveEvent, { convoy: ConvoyFacts }>;

/** The phone's one drive after an event. `now` is on the phone's clock. */
export function nextDriveState(before: DriveState, event: DriveEvent, now: number): DriveState {
  const state = expire(apply(before, event, now), now);
  const { membership } = state;
  if (event.type === 'loaded' || !membership) return state;
  const wasDriven = isDrivenHere(before.membership) && before.membership?.convoyId === membership.convoyId;
  if (isDrivenHere(membership) && !wasDriven)
    return { ...state, number: state.number + 1, own: null, lastConvoy: null };
  return state.own && !mayDriveSolo(state) ? { ...state, own: null } : state;
}

/** A convoy records its own drive, and distance ridden as its passenger is not driven. */
export function mayDriveSolo({ membership }: LastingDrive): boolean {
  return !membership || !isUnderWay(membership) || (membership.isHeldElsewhere && !membership.isPassenger);
}

function apply(state: DriveState, event: DriveEvent, now: number): DriveState {
  switch (event.type) {
    case 'loaded':
      return { ...state, ...event.drive };
    case 'heard':
    case 'joined':
    case 'ready':
    case 'not-ready':
    case 'set-off':
    case 'took-over':
      return takeConvoy(state, event, now);
    case 'convoy-over':
      return event.convoyId === state.membership?.convoyId ? endConvoy(state, event, now) : state;
    case 'solo-started':
    case 'carried-on': {
      if (state.own?.kind === 'solo' || !mayDriveSolo(state)) return state;
      const number = state.number + Number(event.type === 'solo-started' || !state.own);
      return { ...state, number, own: { kind: 'solo', stopAt: now + SOLO_LASTS_MS }, lastConvoy: null };
    }
    case 'stopped':
      return { ...state, own: null };
    case 'published':
      return withMembership(state, { mayBeSeen: true });
    case 'held-elsewhere':
    case 'withdrawn':
      if (event.convoyId !== state.membership?.convoyId) return state;
      return withMembership(state, {
        mayBeSeen: false,
        isHeldElsewhere: state.membership.isHeldElsewhere || event.type === 'held-elsewhere',
      });
    case 'dismissed':
      return { ...state, lastConvoy: null, own: state.own?.kind === 'alone' ? null : state.own };
    case 'time-passed':
      return state;
    case 'fixes': {
      const coarse = event.fixes.filter(({ accuracyM }) => (accuracyM ?? 0) > COARSE_BEYOND_M);
      const count = event.fixes.some(isShareable) ? 0 : state.coarseFixCount + coarse.length;
      return { ...state, coarseFixCount: Math.min(count, COARSE_FIXES_TO_REPORT) };
    }
    case 'access':
      return { ...state, access: event.access };
    case 'display':
      return { ...state, displayCount: state.displayCount + (event.isConnected ? 1 : -1) };
    case 'step': {
      if (state.failing.includes(event.step) === event.hasFailed) return state;
      const others = state.failing.filter((step) => step !== event.step);
      return { ...state, failing: event.hasFailed ? [...others, event.step] : others };
    }
  }
}

/** A membership that does not change keeps its identity, so that nothing is redrawn or stored for it. */
function withMembership(state: DriveState, changes: Partial<Membership>): DriveState {
  const { membership } = state;
  const isChanged = Object.entries(changes).some(
    ([key, value]) => membership?.[key as keyof Membership] !== value,
  );
  return membership && isChanged ? { ...state, membership: { ...membership, ...changes } } : state;
}

/** Whether another convoy takes the place of the one that this phone is in. */
function displaces(
  { membership, readiedIds }: DriveState,
  { type, convoy }: ConvoyEvent,
  now: number,
): boolean {
  const isActive = convoy.stage === 'active';
  if (type === 'took-over') return true;
  if (type === 'not-ready' || isDrivenHere(membership)) return false;
  if (type === 'ready' || type === 'set-off') return true;
  if (type === 'heard' && (convoy.stage === 'lobby' || convoy.expiresAt <= now)) return false;
  if (!membership || (type === 'joined' && isActive)) return true;
  if (isUnderWay(membership)) return false;
  if (membership.readyUntil !== null) return isActive && readiedIds.includes(convoy.id);
  return type === 'joined' || isActive || membership.stage === 'lobby';
}

function takeConvoy(before: DriveState, event: ConvoyEvent, now: number): DriveState {
  const { type, convoy } = event;
  // Someone who joins after Start has no Ready to tap.
  const isLateJoin = type === 'joined' && convoy.stage !== 'lobby';
  const isTap = isLateJoin || type === 'ready' || type === 'set-off' || type === 'took-over';
  const readiedIds =
    isTap && !before.readiedIds.includes(convoy.id)
      ? [...before.readiedIds, convoy.id].slice(-MAX_READIED_IDS)
      : before.readiedIds;
  const isOurs = before.membership?.convoyId === convoy.id;
  if (!isOurs && !displaces(before, event, now)) return { ...before, readiedIds };
  const old: Membership = (isOurs && before.membership) || {
    ...{ convoyId: convoy.id, name: convoy.name, stage: convoy.stage },
    ...{ readyUntil: null, setOffAt: null, stopAt: null },
    ...{ isPassenger: false, isPaused: false, isHeldElsewhere: false, mayBeSeen: false },
  };
  const isActive = convoy.stage === 'active';
  const setOffAt = type === 'not-ready' ? null : (old.setOffAt ?? (type === 'set-off' ? now : null));
  const isWaitOver = isActive || setOffAt !== null || type === 'not-ready';
  // Both last until a takeover: a laptop left at home must not share because the phone has no signal, or signs out.
  const isReadyElsewhere = isActive && convoy.isReady && !readiedIds.includes(convoy.id) && !old.mayBeSeen;
  const wasHeldElsewhere = old.isHeldElsewhere && !isTap;
  const own = isTap && before.own?.kind === 'alone' ? null : before.own;
  const lastConvoy = before.lastConvoy?.id === convoy.id ? null : before.lastConvoy;
  return withMembership(
    { ...before, own, readiedIds, lastConvoy, membership: old },
    {
      name: convoy.name,
      stage: convoy.stage,
      readyUntil: isWaitOver ? null : type === 'ready' ? now + READY_LASTS_MS : old.readyUntil,
      setOffAt,
      stopAt: isActive ? deadlineOf(old, convoy) : setOffAt === null ? null : setOffAt + CONVOY_LASTS_MS,
      isPassenger: convoy.isPassenger,
      isPaused: convoy.isPaused,
      isHeldElsewhere:
        convoy.holder === 'free' ? wasHeldElsewhere || isReadyElsewhere : convoy.holder === 'other-device',
      mayBeSeen: convoy.isShown ?? old.mayBeSeen,
    },
  );
}

function deadlineOf({ stage, stopAt }: Membership, { expiresAt, isClockKnown }: ConvoyFacts): number {
  if (stage !== 'active' || stopAt === null) return expiresAt;
  return isClockKnown && Math.abs(expiresAt - stopAt) > MINUTE_MS ? expiresAt : stopAt;
}

function endConvoy(
  state: DriveState,
  { ending, hadStarted, etaS }: { ending: ConvoyEnding; hadStarted: boolean; etaS: number | null },
  now: number,
): DriveState {
  const { membership } = state;
  if (!membership) return state;
  const goesOn = ending === 'ended' && etaS !== null && isDrivenHere(membership);
  const tookPart = goesOn || (hadStarted && membership.stage !== 'waiting');
  return {
    ...state,
    membership: null,
    own: goesOn ? { kind: 'alone', stopAt: now + etaS * SECOND_MS + ALONE_SLACK_MS } : state.own,
    lastConvoy: tookPart ? { id: membership.convoyId, name: membership.name, ending } : state.lastConvoy,
  };
}

function expire(before: DriveState, now: number): DriveState {
  const { own, membership } = before;
  const state = own && now >= own.stopAt ? { ...before, own: null } : before;
  if (now >= (membership?.stopAt ?? Infinity))
    return endConvoy(
      state,
      { ending: 'expired', hadStarted: membership?.stage === 'active', etaS: null },
      now,
    );
  return now >= (membership?.readyUntil ?? Infinity) ? withMembership(state, { readyUntil: null }) : state;
}
