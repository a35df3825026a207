import type { Convoy } from '@convoy/contract';
import type { LiveSocket } from '../live/live-socket';
import type { LocationSource, Ports } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import type { Companions, DriveEnding } from './companions';
import { ConvoyChannel } from './convoy-channel';
import { ConvoyDrive, SavedDrive } from './convoy-drive';
import { NOT_SHARING, type SharingState } from './sharing';
import { UnsentActions } from './unsent-actions';

export interface AccountDependencies {
  ports: Pick<Ports, 'clock' | 'storage'>;
  location: LocationSource;
  session: Session;
  socket: LiveSocket;
  companions: Companions;
  onStatus: (sharing: SharingState) => void;
}

/** All that one signed-in account holds of convoys on this phone, so that none of it reaches the next. */
export class ConvoyAccount {
  readonly unsent: UnsentActions;
  drive: ConvoyDrive | null = null;
  private readonly channels = new Map<string, ConvoyChannel>();
  private readonly stored: StoredValue<SavedDrive>;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private isDisposed = false;

  constructor(
    private readonly deps: AccountDependencies,
    readonly userId: string,
  ) {
    this.unsent = new UnsentActions(deps.ports, deps.session, userId, (convoy) =>
      this.channel(convoy.id).apply(convoy),
    );
    this.stored = new StoredValue(deps.ports.storage, `convoy-drive:${userId}`, SavedDrive);
  }

  channel(convoyId: string): ConvoyChannel {
    const channel =
      this.channels.get(convoyId) ?? new ConvoyChannel(convoyId, this.deps.socket, this.deps.ports.clock);
    this.channels.set(convoyId, channel);
    return channel;
  }

  restore(): Promise<void> {
    return this.inTurn(async () => {
      await this.unsent.restore();
      for (const { type, convoyId } of this.unsent.actions) {
        if (type === 'leave') this.channel(convoyId).close('left');
      }
      void this.unsent.send();
      const saved = await this.stored.read();
      if (saved) await this.startDrive(saved);
    });
  }

  /** Makes it the convoy that this phone drives in. Only `force` displaces a drive that is under way. */
  enter(convoyId: string, { force = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      const { convoy, closed } = this.channel(convoyId).state.getState();
      if (!convoy || closed || !isOpenToDrive(convoy) || this.drive?.convoy.id === convoyId) return;
      if (this.drive?.isUnderWay && !force) return;
      await this.endDrive('taken-over');
      await this.startDrive({ convoy, stopAt: null, readyUntil: 0, hasBegun: false });
    });
  }

  /** Sharing stops before this returns. */
  async endDrive(ending: DriveEnding): Promise<void> {
    const { drive } = this;
    if (!drive) return;
    this.drive = null;
    const finished = drive.finish(ending);
    this.deps.onStatus(NOT_SHARING);
    await Promise.all([finished, this.stored.remove()]);
  }

  dispose(): void {
    this.isDisposed = true;
    this.drive?.dispose();
    this.unsent.dispose();
    for (const channel of this.channels.values()) channel.suspend();
  }

  private async startDrive(saved: SavedDrive): Promise<void> {
    const { ports, location, session, socket, companions, onStatus } = this.deps;
    const access = await location.access();
    if (this.isDisposed) return;
    this.drive = new ConvoyDrive(
      {
        ...{ clock: ports.clock, location, socket, api: session.api, companions, onStatus },
        userId: this.userId,
        channel: this.channel(saved.convoy.id),
        unsent: this.unsent,
        // A failed write costs only the resuming after a kill.
        save: (drive) => void this.stored.write(drive).catch(() => {}),
        onOver: (ending) => void this.inTurnAfter(this.endDrive(ending)),
      },
      saved,
      access,
    );
    await this.drive.start();
  }

  /** Makes the next drive wait for this one's GPS to stop. */
  private inTurnAfter(work: Promise<void>): Promise<void> {
    const settled = work.catch(() => {});
    return this.inTurn(() => settled);
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const result = this.lastTurn.then(step, step);
    this.lastTurn = result;
    return result;
  }
}

function isOpenToDrive({ state, role }: Convoy): boolean {
  return state !== 'ended' && role !== 'watcher' && role !== 'left';
}
