import { LocationService } from '../../fakes/location-service';
import type { PlatformName } from './hermes';

/** What a phone holds, which outlives each run of the app. */
export class System {
  readonly location: LocationService;
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  readonly spoken: string[] = [];
  /** Each exception, logged error and malformed request. */
  readonly faults: string[] = [];

  constructor(readonly platform: PlatformName) {
    this.location = new LocationService(platform);
  }

  readonly noteFault = (fault: unknown): void =>
    void this.faults.push(String((fault as Error | undefined)?.stack ?? fault));
}
