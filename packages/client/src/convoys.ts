import type {
  AlertKind,
  Convoy,
  CourseChange,
  JoinConvoy,
  MemberChanges,
  NamedPoint,
  NewConvoyInput,
} from '@convoy/contract';
import { type ConvoyEvent, placeOfReport } from '@convoy/core';
import { ConvoyAccount } from './convoy/convoy-account';
import type { ConvoyChannel } from './convoy/convoy-channel';
import type { UnsentAction } from './convoy/unsent-actions';
import type { ActiveDrive } from './drive/active-drive';
import type { Tracking } from './drive/tracking';
import { UnreachableError } from './errors';
import type { LiveSocket } from './live/live-socket';
import type { Course } from './navigation/course';
import type { Ports, Unsubscribe } from './ports';
import type { Session } from './session';

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage' | 'randomUuid' | 'log'>;
  session: Session;
  live: LiveSocket;
  tracking: Tracking;
  drive: ActiveDrive;
  /** Resolves once the signed-in account has been loaded. */
  whenLoaded: () => Promise<void>;
}

/** Everything that a driver does with convoys. Ready, Start, setting off, Leave, pause and alerts need no signal. */
export class Convoys {
  /** A screen can draw once more after sign-out, and then gets an account that holds nothing. */
  account: ConvoyAccount;

  constructor(private readonly deps: Dependencies) {
    this.account = new ConvoyAccount(deps, '');
  }

  /** The same object each time. It is kept current only while it is held or open. */
  channel(convoyId: string): ConvoyChannel {
    return this.account.channel(convoyId);
  }

  /** The actions that are still waiting for a signal. */
  get unsent(): ConvoyAccount['unsent']['state'] {
    return this.account.unsent.state;
  }

  /** The coming convoys that are on this phone, and their courses. */
  get kept(): ConvoyAccount['kept']['state'] {
    return this.account.kept.state;
  }

  /** Null while this phone has yet to fetch the convoy's present plan. */
  courseOf(convoy: Convoy): Course | null {
    return this.account.kept.courseOf(convoy);
  }

  /** Keeps a convoy current for a screen. It has no effect on the drive. */
  open(convoyId: string): Unsubscribe {
    const channel = this.channel(convoyId);
    if (!this.account.unsent.hasLeave(convoyId)) channel.reopen();
    return channel.hold();
  }

  async create(convoy: NewConvoyInput): Promise<Convoy> {
    const created = this.show(await this.api.create(convoy));
    await this.tap('joined', created.id);
    return created;
  }

  /** Call it only once the driver has agreed to share their location. */
  async join(code: string, visibility?: JoinConvoy['visibility']): Promise<Convoy> {
    // A Leave that went after this would undo it.
    await this.sendUnsent();
    if (this.account.unsent.actions.some(({ type }) => type === 'leave')) throw new UnreachableError(null);
    const convoy = await this.api.join({ code, visibility, consent: true, willShareFromHere: true });
    this.channel(convoy.id).reopen();
    await this.tap('joined', this.show(convoy).id);
    return convoy;
  }

  /** False also takes back a setting off. */
  async setReady(id: string, isReady: boolean): Promise<void> {
    await Promise.all([
      this.tap(isReady ? 'ready' : 'not-ready', id),
      this.queue({ type: 'ready', convoyId: id, isReady }),
    ]);
  }

  /** Begins guidance and recording on this phone. Sharing waits until the server has the leader's Start. */
  async setOff(id: string): Promise<void> {
    // Ready also tells the account's other devices that the drive is not theirs.
    await Promise.all([this.tap('set-off', id), this.queue({ type: 'ready', convoyId: id, isReady: true })]);
  }

  async start(id: string): Promise<void> {
    const tappedAt = this.deps.ports.clock.now();
    await Promise.all([this.setOff(id), this.queue({ type: 'start', convoyId: id, tappedAt })]);
  }

  /** For a convoy with no plan: fetches this car's route while there is a signal, if the phone may say where it is. */
  async fetchSpare(convoy: Convoy): Promise<void> {
    const course = this.courseOf(convoy);
    const from = course && !course.plan && !course.spare && (await this.deps.tracking.locate());
    if (from) await this.account.kept.fetchSpare(convoy.id, from);
  }

  async update(
    id: string,
    changes: Pick<MemberChanges, 'visibility' | 'carId' | 'isPassenger' | 'failedChecks'>,
  ): Promise<Convoy> {
    return this.show(await this.api.updateMe({ id, ...changes }));
  }

  async end(id: string): Promise<Convoy> {
    // An End that overtook a waiting Start would call the convoy off.
    await this.sendUnsent();
    return this.show(await this.api.end({ id }));
  }

  async admit(id: string, userId: string): Promise<Convoy> {
    return this.show(await this.api.admit({ id, userId }));
  }

  async remove(id: string, userId: string): Promise<Convoy> {
    return this.show(await this.api.remove({ id, userId }));
  }

  async changeCourse(id: string, change: CourseChange): Promise<Convoy> {
    return this.show(await this.api.changeCourse({ id, ...change }));
  }

  /** For everyone. To call or move a stop, the leader sends an alert that has one. */
  async cancelStop(id: string, stopId: string): Promise<Convoy> {
    return this.show(await this.api.cancelStop({ id, stopId }));
  }

  async nameSweep(id: string, userId: string | null): Promise<Convoy> {
    return this.show(await this.api.nameSweep({ id, userId }));
  }

  async changeCode(id: string): Promise<Convoy> {
    return this.show(await this.api.changeCode({ id }));
  }

  /** Moves the account's drive to this phone and this convoy. */
  async takeOver(id: string): Promise<void> {
    await this.tap('took-over', this.show(await this.api.takeOver({ id })).id);
  }

  /** Stops this phone at once, and tells the server when it can. A leader may name who leads next. */
  async leave(id: string, heirId?: string): Promise<void> {
    await this.deps.whenLoaded();
    const stored = this.account.unsent.add({ type: 'leave', convoyId: id, heirId });
    this.channel(id).close('left');
    await Promise.all([stored, this.deps.drive.settle()]);
  }

  setPaused(id: string, isPaused: boolean): Promise<void> {
    return this.queue({ type: 'pause', convoyId: id, isPaused });
  }

  sendAlert(id: string, kind: AlertKind, stop?: NamedPoint): Promise<void> {
    const { clock, randomUuid } = this.deps.ports;
    const own = this.channel(id).markers.getState()[this.account.userId]?.position;
    return this.queue({
      type: 'alert',
      convoyId: id,
      alertId: randomUuid(),
      kind,
      stop,
      place: placeOfReport(own, clock.now()) ?? undefined,
      tappedAt: clock.now(),
    });
  }

  /** Sends what is waiting, a Leave first. Other queues wait for it when the signal returns. */
  async sendUnsent(): Promise<void> {
    await this.deps.whenLoaded();
    await this.account.unsent.send();
  }

  /** Changes to an account, or to none. Gives the one before, for the caller to put away. */
  useAccount(userId: string | null): ConvoyAccount {
    const before = this.account;
    this.account = new ConvoyAccount(this.deps, userId ?? '');
    return before;
  }

  private get api(): Session['api']['convoys'] {
    return this.deps.session.api.convoys;
  }

  private show(convoy: Convoy): Convoy {
    this.channel(convoy.id).apply(convoy);
    return convoy;
  }

  private async tap(type: ConvoyEvent['type'], convoyId: string): Promise<void> {
    await this.deps.whenLoaded();
    await this.deps.drive.hear(this.channel(convoyId), type);
  }

  private async queue(action: UnsentAction): Promise<void> {
    await this.deps.whenLoaded();
    await this.account.unsent.add(action);
  }
}
