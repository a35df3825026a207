import type { Fix } from '@convoy/core';
import type { OpenSocket } from './live/socket-port';

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Runs `callback` once after a delay; the result cancels it. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Shaped like AsyncStorage, which on Android refuses values over about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Reports the present state, then each change. */
  watch(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `approximate` fixes are kilometres off; `foreground` ones stop when the app leaves the screen. */
export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'foreground' | 'background';

export interface LocationSource {
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt for a level. `background` needs a disclosure first. */
  requestAccess(level: 'foreground' | 'background'): Promise<LocationAccess>;
  /** Delivers fixes in batches, which may be late, unordered or repeated, until `stop`. */
  start(onFixes: (fixes: Fix[]) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Picked photos and clips, kept by name where they survive a restart. */
export interface Files {
  exists(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
  /** Posts the file as the multipart field `file`. Rejects only when no answer came. */
  upload(name: string, request: FileUpload): Promise<{ status: number; body: string }>;
}

/** Everything that a driver needs from the device that it runs on. */
export interface Ports {
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: Files;
  network: Network;
  location: LocationSource;
  fetch: (request: Request) => Promise<Response>;
  openSocket: OpenSocket;
  randomUuid: () => string;
}
