import { type Fix, type LatLon, SECOND_MS } from '@convoy/core';
import type { LocationScope, LocationSource, Ports, Unsubscribe } from './ports';

type OnFixes = (fixes: Fix[]) => Promise<void>;

const LOCATE_TIMEOUT_MS = 8 * SECOND_MS;

/** Shares the device's one location service among a convoy, a solo drive and a search. It runs while any needs it. */
export class Tracking {
  private readonly holders = new Map<OnFixes, LocationScope>();
  private running: LocationScope | null = null;
  private lastCall: Promise<unknown> = Promise.resolve();

  constructor(private readonly ports: Pick<Ports, 'location' | 'clock'>) {}

  /** A view of the device's location that starts and stops without disturbing the others. */
  source(scope: LocationScope): LocationSource {
    const { location } = this.ports;
    let listener: OnFixes | null = null;
    const release = (): boolean => listener !== null && this.holders.delete(listener);
    return {
      access: () => location.access(),
      requestAccess: async (level) => {
        const access = await location.requestAccess(level);
        // New permission may let a running service move to the background.
        if (this.running) await this.settle({ mustRestart: true });
        return access;
      },
      start: (onFixes) => {
        release();
        this.holders.set((listener = (fixes) => onFixes(fixes)), scope);
        return this.settle().catch((error: unknown) => {
          release();
          throw error;
        });
      },
      stop: () => (release(), this.settle()),
    };
  }

  /** Where the phone is, if it may already say. It never prompts. */
  async locate(): Promise<LatLon | null> {
    if (!['foreground', 'background'].includes(await this.ports.location.access())) return null;
    const source = this.source('foreground');
    let cancel: Unsubscribe = () => {};
    const fix = await new Promise<Fix | null>((resolve) => {
      cancel = this.ports.clock.after(LOCATE_TIMEOUT_MS, () => resolve(null));
      source.start(async ([first]) => resolve(first ?? null)).catch(() => resolve(null));
    });
    cancel();
    await source.stop();
    return fix && { lat: fix.lat, lon: fix.lon };
  }

  private settle({ mustRestart = false } = {}): Promise<void> {
    const step = async (): Promise<void> => {
      const scopes = [...this.holders.values()];
      const wanted = scopes.includes('background') ? 'background' : (scopes[0] ?? null);
      if (wanted && wanted === this.running && !mustRestart) return;
      // Stopping is never skipped: a service from before this launch may still be running.
      await (wanted ? this.ports.location.start(this.deliver, wanted) : this.ports.location.stop());
      this.running = wanted;
    };
    const result = this.lastCall.then(step, step);
    this.lastCall = result;
    return result;
  }

  private readonly deliver: OnFixes = async (fixes) => {
    await Promise.allSettled([...this.holders.keys()].map((listener) => listener(fixes)));
  };
}
