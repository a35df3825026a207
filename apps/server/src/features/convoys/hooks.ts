import type { Alert, ConvoyDetails } from '@convoy/contract';
import { Hook } from '../../runtime/hook';

interface AboutConvoy {
  convoy: ConvoyDetails;
}

/** Where other features attach to convoys. Each runs inside the change's transaction. */
export class ConvoyHooks {
  /** Followed by `joined` for the leader. */
  readonly created = new Hook<AboutConvoy>();
  /** Before a code shows or opens its convoy. A listener that throws turns its holder away. */
  readonly codeUsed = new Hook<AboutConvoy & { userId: string }>();
  /** Someone who joins after Start counts from when they are let in. */
  readonly joined = new Hook<AboutConvoy & { userId: string }>();
  /** Someone who was waiting is let in or turned away. */
  readonly answered = new Hook<AboutConvoy & { userId: string; isAdmitted: boolean }>();
  readonly sweepNamed = new Hook<AboutConvoy>();
  readonly left = new Hook<AboutConvoy & { userId: string; wasRemoved: boolean }>();
  readonly started = new Hook<AboutConvoy & { memberIds: string[] }>();
  /** `startedAt` is null for a lobby that was called off or expired. */
  readonly ended = new Hook<AboutConvoy & { memberIds: string[]; endedById?: string }>();
  readonly invited = new Hook<AboutConvoy & { inviterId: string; userIds: string[] }>();
  /** Declined, or taken back. */
  readonly uninvited = new Hook<{ convoyId: string; userId: string }>();
  /** Runs once for each alert. A late one is history only, and was not sent to the channel. */
  readonly alerted = new Hook<AboutConvoy & { alert: Omit<Alert, 'place' | 'stop'>; isLate: boolean }>();
}
