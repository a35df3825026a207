import { randomBytes } from 'node:crypto';
import { type AccountChanges, Handle, type User } from '@convoy/contract';
import { levelForXp } from '@convoy/core';
import { currentReader, t } from '@convoy/words';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { onlyRow, violates } from '../../database/queries';
import { requireLatest, versionOf } from '../../edits/versions';
import type { PostalTables } from '../../geo/postal/postal-tables';
import { conflict, invalid, notFound } from '../../runtime/errors';
import { Hook } from '../../runtime/hook';
import type { Infrastructure } from '../../infrastructure';
import { lockUser } from './people';
import type { Sessions } from './sessions';
import { oneTimeCodes, UNIQUE_EMAIL, UNIQUE_HANDLE, type UserRow, users } from '../../tables/account';

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  postal: PostalTables;
  sessions: Sessions;
}

const NO_HOME = { homePostal: null, homePlace: null, homeLat: null, homeLon: null };

/** The contract's `User` drops the columns that it does not name. */
export function toUser(row: UserRow): z.input<typeof User> {
  const home = [row.homeCountry, row.homePostal, row.homePlace, row.homeLat, row.homeLon];
  return {
    ...row,
    level: levelForXp(row.xp),
    isEmailVerified: row.emailVerifiedAt !== null,
    version: versionOf([row.handle, row.avatarUrl, home, row.timeZone, row.units, row.defaultVisibility]),
  };
}

/** Stands in until the owner chooses one. */
export function placeholderHandle(): string {
  return `driver_${randomBytes(6).toString('hex')}`;
}

export class Accounts {
  /** Runs before an account's row goes, for whatever a cascading delete cannot do: files, successions, sockets. */
  readonly deleting = new Hook<{ userId: string }>();

  constructor(private readonly deps: Dependencies) {}

  /** Both ways of signing up show the terms beside their button, so creating an account accepts them. */
  async create(email: string, passwordHash: string | null): Promise<UserRow> {
    const { database, clock } = this.deps;
    const handle = placeholderHandle();
    try {
      const row = {
        email,
        passwordHash,
        handle,
        deviceLocale: currentReader().locale,
        termsAcceptedAt: clock.now(),
        createdAt: clock.now(),
      };
      return onlyRow(await database.db.insert(users).values(row).returning());
    } catch (error) {
      throw violates(error, UNIQUE_EMAIL)
        ? conflict(t('This email already has an account. Sign in instead.'), 'email')
        : error;
    }
  }

  async get(userId: string): Promise<UserRow> {
    const [user] = await this.deps.database.db.select().from(users).where(eq(users.id, userId));
    if (!user) throw notFound(t('That driver does not exist'));
    return user;
  }

  async getByHandle(handle: string): Promise<UserRow> {
    const wanted = Handle.safeParse(handle).data ?? '';
    const [user] = await this.deps.database.db
      .select()
      .from(users)
      .where(sql`lower(${users.handle}) = lower(${wanted})`);
    if (!user) throw notFound(t('Nobody has the handle {handle}', { handle }));
    return user;
  }

  async findByEmail(email: string): Promise<UserRow | undefined> {
    const [user] = await this.deps.database.db.select().from(users).where(eq(users.email, email));
    return user;
  }

  /** Sets columns with no checks; what owners may change goes through `update`. */
  async write(userId: string, columns: Partial<UserRow>): Promise<UserRow> {
    return onlyRow(
      await this.deps.database.db.update(users).set(columns).where(eq(users.id, userId)).returning(),
    );
  }

  async update(userId: string, changes: AccountChanges): Promise<UserRow> {
    const { database } = this.deps;
    const home = await this.resolveHome(await this.get(userId), changes);
    try {
      return await database.transaction(async () => {
        const user = await lockUser(database, userId);
        requireLatest(changes, toUser(user));
        const {
          handle,
          timeZone = user.timeZone,
          units,
          defaultVisibility,
          language,
          deviceLocale,
        } = changes;
        const chosenHandle = handle ? { handle, hasChosenHandle: true, isOnboarded: true } : {};
        return this.write(userId, {
          timeZone,
          units,
          defaultVisibility,
          language,
          deviceLocale,
          ...chosenHandle,
          ...home,
        });
      });
    } catch (error) {
      throw violates(error, UNIQUE_HANDLE) ? conflict(t('That handle is taken'), 'handle') : error;
    }
  }

  async setModerator(handle: string, isModerator: boolean): Promise<void> {
    await this.write((await this.getByHandle(handle)).id, { isModerator });
  }

  delete(userId: string): Promise<void> {
    const { database, sessions } = this.deps;
    return database.transaction(async () => {
      const { email } = await this.get(userId);
      await this.deleting.run({ userId });
      await sessions.endAllOf(userId);
      await database.db.delete(oneTimeCodes).where(eq(oneTimeCodes.email, email));
      await database.db.delete(users).where(eq(users.id, userId));
    });
  }

  private async resolveHome(user: UserRow, changes: AccountChanges): Promise<Partial<UserRow>> {
    const { homeCountry = user.homeCountry, homePostal, homeTown } = changes;
    if (homeTown) {
      return {
        ...NO_HOME,
        homeCountry,
        homePlace: homeTown.name,
        homeLat: homeTown.lat,
        homeLon: homeTown.lon,
      };
    }
    if (homePostal === undefined && homeCountry === user.homeCountry) return {};
    if (!homePostal) return { ...NO_HOME, homeCountry };
    if (!homeCountry) throw invalid(t('Choose the country of this postal code'), 'homeCountry');
    const area = await this.deps.postal.find(homeCountry, homePostal);
    if (!area) throw invalid(await this.deps.postal.explainMiss(homeCountry), 'homePostal');
    const [place] = area.places;
    return {
      homeCountry,
      homePostal: area.code,
      homePlace: place.name,
      homeLat: place.lat,
      homeLon: place.lon,
    };
  }
}
