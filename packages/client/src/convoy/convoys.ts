import type {
  AlertKind,
  Convoy,
  CourseChange,
  JoinConvoy,
  MemberChanges,
  NamedPoint,
  NewConvoyInput,
} from '@convoy/contract';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { UnreachableError } from '../errors';
import type { LiveSocket } from '../live/live-socket';
import type { LocationAccess, LocationSource, Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { Companions } from './companions';
import { ConvoyAccount } from './convoy-account';
import type { ConvoyChannel } from './convoy-channel';
import { NOT_SHARING, type SharingState } from './sharing';

/** Everything that a driver does with convoys. Leave, pause and alerts work with no signal; the rest need one. */
export class Convoys {
  readonly sharing = createStore<SharingState>(() => NOT_SHARING);
  readonly companions = new Companions();
  private signedIn: ConvoyAccount | null = null;
  private stops: Unsubscribe[] = [];

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'storage' | 'randomUuid'>,
    private readonly session: Session,
    private readonly socket: LiveSocket,
    private readonly location: LocationSource,
  ) {}

  get isDriving(): boolean {
    return this.signedIn?.drive?.isUnderWay ?? false;
  }

  /** The same object each time. It is kept current only while it is held or open. */
  channel(convoyId: string): ConvoyChannel {
    return this.account.channel(convoyId);
  }

  /** What Leave, pause and alerts are still waiting for a signal. */
  get unsent(): ConvoyAccount['unsent']['state'] {
    return this.account.unsent.state;
  }

  /** For a screen that shows a convoy. If the viewer is in it and is not driving in another, this phone drives in it. */
  open(convoyId: string): Unsubscribe {
    const { account } = this;
    const channel = account.channel(convoyId);
    if (!account.unsent.hasLeave(convoyId)) channel.reopen();
    const release = channel.hold();
    // Only a fresh snapshot may start the GPS.
    const enter = (): void => void (channel.state.getState().isLive && account.enter(convoyId));
    const stop = channel.state.subscribe((now, before) => {
      if (now.isLive !== before.isLive || now.convoy?.state !== before.convoy?.state) enter();
    });
    enter();
    return () => {
      stop();
      release();
    };
  }

  async create(convoy: NewConvoyInput): Promise<Convoy> {
    return this.enter(await this.api.create(convoy));
  }

  /** Call it only once the driver has agreed to share their location. */
  async join(code: string, visibility?: JoinConvoy['visibility']): Promise<Convoy> {
    const { account } = this;
    // A Leave that went after this would undo it.
    await account.unsent.send();
    if (account.unsent.actions.some(({ type }) => type === 'leave')) throw new UnreachableError(null);
    const convoy = await this.api.join({ code, visibility, consent: true });
    account.channel(convoy.id).reopen();
    return this.enter(convoy);
  }

  async setReady(id: string, isReady: boolean): Promise<void> {
    await this.enter(await this.api.updateMe({ id, isReady }));
    const { drive } = this.account;
    if (drive?.convoy.id === id) await drive.setReady(isReady);
  }

  async update(
    id: string,
    changes: Pick<MemberChanges, 'visibility' | 'carId' | 'isPassenger'>,
  ): Promise<Convoy> {
    return this.show(await this.api.updateMe({ id, ...changes }));
  }

  async start(id: string): Promise<Convoy> {
    return this.enter(await this.api.start({ id }));
  }

  async end(id: string): Promise<Convoy> {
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
    const { account } = this;
    this.show(await this.api.takeOver({ id }));
    await account.enter(id, { force: true });
  }

  /** Stops this phone at once, and tells the server when it can. */
  async leave(id: string): Promise<void> {
    const { account } = this;
    const stored = account.unsent.add({ type: 'leave', convoyId: id });
    const stopped = account.drive?.convoy.id === id ? account.endDrive('left') : null;
    account.channel(id).close('left');
    await Promise.all([stored, stopped]);
  }

  setPaused(id: string, isPaused: boolean): Promise<void> {
    return this.account.unsent.add({ type: 'pause', convoyId: id, isPaused });
  }

  sendAlert(id: string, kind: AlertKind, stop?: NamedPoint): Promise<void> {
    const { clock, randomUuid } = this.ports;
    const own = this.channel(id).markers.getState()[this.account.userId]?.position;
    return this.account.unsent.add({
      type: 'alert',
      convoyId: id,
      alertId: randomUuid(),
      kind,
      stop,
      place: own ? { lat: own.lat, lon: own.lon } : undefined,
      tappedAt: clock.now(),
    });
  }

  async requestLocation(level: 'foreground' | 'background'): Promise<LocationAccess> {
    const access = await this.location.requestAccess(level);
    await this.signedIn?.drive?.setAccess(access);
    return access;
  }

  /** For when the app returns to the screen: permission may have changed, and the GPS may start now. */
  async recheckLocation(): Promise<void> {
    const access = await this.location.access();
    await this.signedIn?.drive?.setAccess(access);
  }

  /** Sends a waiting Leave. Other queues wait for it when the signal returns. */
  async sendUnsent(): Promise<void> {
    await this.signedIn?.unsent.send();
  }

  async restore(): Promise<void> {
    const { session, socket } = this;
    this.dispose();
    this.stops = [
      session.state.subscribe((now, before) => {
        if (now.signedIn && !before.signedIn) void this.takeUpAccount().catch(() => {});
      }),
      session.onSignOut(async () => {
        const account = this.signedIn;
        this.signedIn = null;
        const stopped = account?.endDrive('signed-out');
        account?.dispose();
        await stopped;
      }),
      socket.on('welcome', () => void this.sendUnsent()),
    ];
    await this.takeUpAccount();
  }

  dispose(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.signedIn?.dispose();
  }

  private get api(): Session['api']['convoys'] {
    return this.session.api.convoys;
  }

  /** A screen can draw once more after sign-out, and then gets an account that holds nothing. */
  private get account(): ConvoyAccount {
    return (this.signedIn ??= this.newAccount(''));
  }

  private async takeUpAccount(): Promise<void> {
    const { user } = this.session;
    if (!user) return;
    this.signedIn?.dispose();
    this.signedIn = this.newAccount(user.id);
    await this.signedIn.restore();
  }

  private newAccount(userId: string): ConvoyAccount {
    const { ports, session, socket, location, companions, sharing } = this;
    const onStatus = (next: SharingState): void =>
      void (shallow(sharing.getState(), next) || sharing.setState(next));
    return new ConvoyAccount({ ports, session, socket, location, companions, onStatus }, userId);
  }

  private show(convoy: Convoy): Convoy {
    this.channel(convoy.id).apply(convoy);
    return convoy;
  }

  private async enter(convoy: Convoy): Promise<Convoy> {
    await this.account.enter(this.show(convoy).id);
    return convoy;
  }
}
