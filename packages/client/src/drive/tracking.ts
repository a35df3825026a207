import { type Fix, isPrecise, type LatLon, type LocationScope, SECOND_MS } from '@convoy/core';
import pLimit from 'p-limit';
import type { Ports } from '../ports';

type OnFixes = (fixes: Fix[]) => Promise<void>;

const LOCATE_TIMEOUT_MS = 8 * SECOND_MS;

/** The device's one location service. It runs for the drive, and for a moment when a screen asks where the phone is. */
export class Tracking {
  private drive: { scope: LocationScope; onFixes: OnFixes } | null = null;
  private readonly askers = new Set<(place: LatLon | null) => void>();
  /** It is unknown at launch, since a location service outlives the app that started it. */
  private running: LocationScope | null | 'unknown' = 'unknown';
  private readonly inTurn = pLimit(1);

  constructor(private readonly ports: Pick<Ports, 'location' | 'clock' | 'log'>) {}

  /** Null stops it. */
  follow(scope: LocationScope | null, onFixes: OnFixes): Promise<void> {
    this.drive = scope && { scope, onFixes };
    return this.settle();
  }

  /** Makes the next `follow` start it afresh, as it must after a change of permission. */
  distrust(): void {
    void this.inTurn(() => (this.running &&= 'unknown'));
  }

  /** Where the phone is, if it may already say. It never prompts. */
  async locate(): Promise<LatLon | null> {
    const { location, clock, log } = this.ports;
    if (!isPrecise(await location.access())) return null;
    const place = await new Promise<LatLon | null>((resolve) => {
      const cancel = clock.after(LOCATE_TIMEOUT_MS, () => answer(null));
      const answer = (found: LatLon | null): void => {
        cancel();
        this.askers.delete(answer);
        resolve(found);
      };
      this.askers.add(answer);
      this.settle().catch((error: unknown) => {
        log.note('start the GPS', error);
        answer(null);
      });
    });
    await this.settle().catch(log.failure('stop the GPS'));
    return place;
  }

  private settle(): Promise<void> {
    return this.inTurn(async () => {
      const wanted = this.drive?.scope ?? (this.askers.size > 0 ? 'foreground' : null);
      if (wanted === this.running) return;
      this.running = 'unknown';
      await (wanted ? this.ports.location.start(this.deliver, wanted) : this.ports.location.stop());
      this.running = wanted;
    });
  }

  private readonly deliver: OnFixes = async (fixes) => {
    const [fix] = fixes;
    if (fix) for (const answer of this.askers) answer({ lat: fix.lat, lon: fix.lon });
    await this.drive?.onFixes(fixes);
  };
}
