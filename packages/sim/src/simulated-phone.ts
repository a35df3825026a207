import { randomUUID } from 'node:crypto';
import {
  type Clock,
  Driver,
  type KeyValueStorage,
  type LocationAccess,
  type LocationScope,
  type LocationSource,
  type Network,
  type OpenSocket,
  PhoneLog,
  type Ports,
  systemClock,
  type Unsubscribe,
} from '@convoy/client';
import type { Fix } from '@convoy/core';
import { SimulatedAudio } from './simulated-audio';
import { SimulatedFiles } from './simulated-files';
import { openSimulatedSocket } from './simulated-socket';

/** What Android's AsyncStorage accepts in one entry. */
const MAX_VALUE_LENGTH = 2_000_000;

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Set it to stand for a full disk. */
  refusesWrite: (key: string) => boolean = () => false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.refusesWrite(key)) throw new Error('The disk is full');
    if (value.length > MAX_VALUE_LENGTH) throw new Error(`The value for ${key} is too big to store`);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}

export class SimulatedNetwork implements Network {
  isOnline = true;
  /** Like a proxy that passes HTTP alone. */
  blocksSockets = false;
  /** As in a tunnel: sockets stay open, and carry nothing. */
  losesFrames = false;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  watch(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}

export class SimulatedLocation implements LocationSource {
  granted: LocationAccess = 'background';
  /** Null while it is not running. */
  scope: LocationScope | null = null;
  private onFixes: ((fixes: Fix[]) => Promise<void>) | null = null;

  get isTracking(): boolean {
    return this.onFixes !== null;
  }

  async access(): Promise<LocationAccess> {
    return this.granted;
  }

  requestAccess(): Promise<LocationAccess> {
    return this.access();
  }

  async start(onFixes: (fixes: Fix[]) => Promise<void>, scope: LocationScope = 'foreground'): Promise<void> {
    this.onFixes = onFixes;
    this.scope = scope;
  }

  async stop(): Promise<void> {
    this.onFixes = this.scope = null;
  }

  /** Hands fixes to the driver, if it is tracking. */
  async deliver(...fixes: Fix[]): Promise<void> {
    await this.onFixes?.(fixes);
  }
}

/** The device under a real `Driver`: storage that outlives the app, a signal that can drop, and a GPS to feed. */
export class SimulatedPhone implements Ports {
  readonly storage = new MemoryStorage();
  readonly secureStorage = new MemoryStorage();
  readonly files = new SimulatedFiles((request) => this.fetch(request));
  readonly network = new SimulatedNetwork();
  readonly location = new SimulatedLocation();
  readonly randomUuid = randomUUID;
  readonly audio = new SimulatedAudio();
  /** All that it has said aloud. */
  readonly spoken: string[] = [];
  readonly speak = async (text: string): Promise<void> => void this.spoken.push(text);
  readonly log: PhoneLog;
  private running: Driver | null = null;

  constructor(
    readonly serverUrl: string,
    readonly clock: Clock = systemClock,
  ) {
    this.log = new PhoneLog(this.storage, clock);
  }

  readonly fetch = (request: Request): Promise<Response> =>
    this.network.isOnline ? fetch(request) : Promise.reject(new TypeError('Network request failed'));

  readonly openSocket: OpenSocket = (url, events) => openSimulatedSocket(this.network, url, events);

  /** Opens the app, killing it first if it is running. */
  async launch(): Promise<Driver> {
    this.kill();
    const driver = new Driver(this, this.serverUrl);
    this.running = driver;
    await driver.start();
    return driver;
  }

  kill(): void {
    this.running?.dispose();
    this.running = null;
  }
}
