import type { Media, NewReport, Page, PageQuery, Report, ReportKind, Verdict } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { MediaAccess } from '../../access/media';
import { isModerator, maySeeReport, requireMayRule, requireModerator } from '../../access/moderation';
import { readersOfPerson } from '../../access/readers';
import { pageByTime } from '../../database/paging';
import { notFound } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { AccessVersions } from '../account/access-versions';
import { personColumns } from '../account/people';
import type { Sessions } from '../account/sessions';
import { users } from '../../tables/account';
import type { MediaLibrary } from '../media/media-library';
import type { Notifications } from '../notifications/notifications';
import { type Reportable, type ReportableServices, reportablesOf } from './reportables';
import { reports } from '../../tables/moderation';

const REPORTS_PER_ACCOUNT: Limit = { name: 'reports-per-account', max: 60, windowMs: HOUR_MS };

interface Dependencies extends ReportableServices, Pick<Infrastructure, 'throttle'> {
  accessVersions: AccessVersions;
  media: MediaLibrary;
  mediaAccess: MediaAccess;
  notifications: Notifications;
  sessions: Sessions;
}

export class Moderation {
  private readonly reportables: Record<ReportKind, Reportable>;

  constructor(private readonly deps: Dependencies) {
    this.reportables = reportablesOf(deps);
    // A moderator sees private media only while a report about it is open.
    deps.mediaAccess.addException(async (viewerId, { ownerKind, ownerId }) => {
      if (!ownerId || !(await isModerator(deps.database, viewerId))) return false;
      const open = await deps.database.db.select().from(reports).where(eq(reports.targetId, ownerId));
      return open.some(({ kind }) => this.reportables[kind].mediaOwner === ownerKind);
    });
  }

  async report(reporterId: string, { kind, targetId, reason }: NewReport): Promise<void> {
    const { database, clock, throttle } = this.deps;
    await throttle.spend([REPORTS_PER_ACCOUNT, reporterId]);
    await this.reportables[kind].requireVisible(reporterId, targetId);
    const [target] = await this.targets(kind, [targetId]);
    if (!target) throw notFound(t('That no longer exists'));
    await database.db
      .insert(reports)
      .values({ reporterId, authorId: target.author_id, kind, targetId, reason, createdAt: clock.now() })
      .onConflictDoNothing();
  }

  async list(moderatorId: string, query: PageQuery): Promise<Page<z.input<typeof Report>>> {
    const { database, media } = this.deps;
    await requireModerator(database, moderatorId);
    const pager = pageByTime(query, [reports.createdAt, reports.id], 'oldest first');
    const rows = await database.db
      .select({ ...getTableColumns(reports), author: personColumns })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.authorId))
      .where(and(maySeeReport(moderatorId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    const contents = new Map<string, { text: string; media: Media[] }>();
    for (const kind of new Set(rows.map((row) => row.kind))) {
      const ids = rows.filter((row) => row.kind === kind).map(({ targetId }) => targetId);
      const { mediaOwner } = this.reportables[kind];
      const mediaOf = mediaOwner && (await media.heldBy(mediaOwner, ids));
      for (const { id, text } of await this.targets(kind, ids))
        contents.set(kind + id, { text, media: mediaOf?.(id) ?? [] });
    }
    const items = rows.map((row) => ({
      ...row,
      text: t('(deleted since)'),
      media: [],
      ...contents.get(row.kind + row.targetId),
    }));
    return pager.toPage(items, (row) => [row.createdAt, row.id]);
  }

  /** Closes every report about the same thing. */
  async resolve(moderatorId: string, id: string, verdict: Verdict): Promise<void> {
    const { database } = this.deps;
    await requireModerator(database, moderatorId);
    await database.transaction(async () => {
      const [report] = await database.db.select().from(reports).where(eq(reports.id, id));
      if (!report) throw notFound(t('Another moderator has dealt with this report'));
      const [target] = await this.targets(report.kind, [report.targetId]);
      requireMayRule(moderatorId, [report.authorId, target?.author_id]);
      // Clients choose ids, so a comment can have the id of a post.
      await database.db
        .delete(reports)
        .where(and(eq(reports.kind, report.kind), eq(reports.targetId, report.targetId)));
      if (verdict !== 'dismiss') await this.takeDown(report.kind, report.targetId);
      if (verdict === 'suspend') await this.setSuspended(report.authorId, true);
    });
  }

  setSuspended(userId: string, isSuspended: boolean): Promise<void> {
    const { database, clock, accessVersions, accounts, convoys, sessions } = this.deps;
    return database.transaction(async () => {
      await accounts.write(userId, { suspendedAt: isSuspended ? clock.now() : null });
      if (!isSuspended) return;
      // A leader who cannot sign in could neither start nor end their convoy.
      for (const id of await convoys.rosters.openConvoyIdsOf([userId]))
        await convoys.membership.leave(userId, id);
      await sessions.endAllOf(userId);
      await accessVersions.raiseFor(readersOfPerson(userId));
    });
  }

  /** Tells its author, unless they had deleted it themselves. */
  private async takeDown(kind: ReportKind, id: string): Promise<void> {
    const authorIds = (await this.targets(kind, [id])).map((target) => target.author_id);
    await this.reportables[kind].remove(id);
    await this.deps.notifications.send(authorIds, {
      kind: 'content-removed',
      subjectId: id,
      facts: { target: kind },
    });
  }

  private async targets(
    kind: ReportKind,
    ids: string[],
  ): Promise<{ id: string; author_id: string; text: string }[]> {
    const query = sql`select * from (${this.reportables[kind].source}) target where id = any(${sql.param(ids)}::uuid[])`;
    return (await this.deps.database.db.execute<{ id: string; author_id: string; text: string }>(query)).rows;
  }
}
