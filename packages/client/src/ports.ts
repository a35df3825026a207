import type { Fix, LocationAccess, LocationScope } from '@convoy/core';
import type { OpenSocket } from './live/socket-port';
import type { PhoneLog } from './phone-log';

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

export type { LocationAccess, LocationScope };

export interface LocationSource {
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt for a level. `background` needs a disclosure first. */
  requestAccess(level: 'foreground' | 'background'): Promise<LocationAccess>;
  /** Delivers fixes in batches, which may be late, unordered or repeated, until `stop`. */
  start(onFixes: (fixes: Fix[]) => Promise<void>, scope?: LocationScope): Promise<void>;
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

export interface AudioDevice {
  /** Without it, hands-free speech waits for others to finish. */
  cancelsEcho: boolean;
  /** Buffers may come at any rate and length. It needs closing also after it failed, or was stopped by the system. */
  openMicrophone(
    onSamples: (samples: Float32Array, rateHz: number) => void,
    options: { isHandsFree: boolean; onStopped: (reason: 'muted' | 'failed') => void },
  ): Promise<void>;
  closeMicrophone(): Promise<void>;
  /** The output's own clock, opening it if need be. Null while it cannot play. */
  outputTimeS(): number | null;
  /** Plays samples at the voice rate, mixed with whatever else is due then. */
  play(samples: Float32Array<ArrayBuffer>, atS: number): void;
  closeOutput(): void;
}

/** Everything that a driver needs from the device that it runs on. */
export interface Ports {
  clock: Clock;
  log: PhoneLog;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: Files;
  network: Network;
  location: LocationSource;
  audio: AudioDevice;
  /** Resolves when it has been said. An alert also buzzes. */
  speak: (text: string, kind: 'turn' | 'alert') => Promise<void>;
  fetch: (request: Request) => Promise<Response>;
  openSocket: OpenSocket;
  randomUuid: () => string;
}
