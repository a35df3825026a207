import { WATCH_INTERVAL_MS } from '@convoy/contract';
import type { CarPosition } from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { isTemporary } from '../errors';
import type { Guidance } from '../navigation/guidance';
import type { Outbox } from '../outbox/outbox';
import type { Ports } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';

const Link = z.object({ id: z.string(), token: z.string(), convoyId: z.string().nullable() });
type Link = z.output<typeof Link>;

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'secureStorage' | 'log'>;
  session: Session;
  guidance: Guidance;
  outbox: Outbox;
}

/** The link by which someone with no account watches this drive. */
export class WatchLink {
  /** `isRevoking` lasts until the server has heard, and meanwhile the old link still shows what the server has. */
  readonly state = createStore<{ link: Link | null; isRevoking: boolean }>(() => ({
    link: null,
    isRevoking: false,
  }));
  private sentAt = -Infinity;
  /** A link that has ended gets nothing more, even while storage refuses to queue its revoking. */
  private ended: Link | null = null;
  private readonly stored;

  constructor(private readonly deps: Dependencies) {
    this.stored = new StoredValue(deps.ports.secureStorage, 'watch-link', Link);
    deps.outbox.state.subscribe(({ items }) => {
      const isRevoking = items.some(({ kind }) => kind === 'revoke-watch-link');
      if (isRevoking !== this.state.getState().isRevoking) this.state.setState({ isRevoking });
    });
  }

  async restore(): Promise<void> {
    this.state.setState({
      link: await this.stored.readOrSetAside(this.deps.ports.log.failure('read the watch link')),
    });
  }

  /** Gives the path to share. */
  async create(convoyId: string | null): Promise<string> {
    const { session, guidance } = this.deps;
    if (this.ended === this.state.getState().link) await this.revoke();
    let { link } = this.state.getState();
    if (link?.convoyId !== convoyId) {
      link = {
        ...(await session.api.watch.create({
          convoyId,
          destName: guidance.state.getState().course?.destination.name,
        })),
        convoyId,
      };
      this.state.setState({ link });
      await this.stored.write(link);
    }
    return `/watch/${link.token}`;
  }

  /** With no signal, a solo link stops getting positions at once, and the server hears when it can. */
  async revoke(): Promise<void> {
    const { link } = this.state.getState();
    if (!link) return;
    this.ended = link;
    const { user } = this.deps.session;
    if (user) await this.deps.outbox.addFor(user.id, { id: link.id, kind: 'revoke-watch-link', files: [] });
    if (link !== this.state.getState().link) return;
    this.state.setState({ link: null });
    await this.stored.remove();
  }

  /** A link dies with its drive. */
  match(convoyId: string | null, isSolo: boolean): void {
    const { link } = this.state.getState();
    const isCurrent = link !== this.ended && (link?.convoyId ? link.convoyId === convoyId : isSolo);
    if (link && !isCurrent) this.revoke().catch(this.deps.ports.log.failure('revoke the watch link'));
  }

  /** For a solo drive. In a convoy, the link shows the position that the convoy has. */
  async report(position: CarPosition): Promise<void> {
    const { ports, session } = this.deps;
    const { link } = this.state.getState();
    if (link?.convoyId !== null || link === this.ended) return;
    if (Math.abs(ports.clock.now() - this.sentAt) < WATCH_INTERVAL_MS) return;
    this.sentAt = ports.clock.now();
    await session.api.watch
      .report({ ...position, id: link.id }, { context: { timeoutMs: WATCH_INTERVAL_MS } })
      .catch((error: unknown) =>
        isTemporary(error) ? ports.log.note('update the watch link', error) : this.revoke(),
      );
  }
}
