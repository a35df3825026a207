import { randomUUID } from 'node:crypto';
import { type Based, type Car, type CarDetails, FREE_CAR_LIMIT } from '@convoy/contract';
import { t } from '@convoy/words';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { requireMaySeePerson } from '../../access/people';
import type { Database } from '../../database/database';
import { requireLatest, versionOf, withChanges } from '../../edits/versions';
import { notAllowed, notFound } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { DataExport } from '../account/data-export';
import { lockUser } from '../account/people';
import type { MediaLibrary } from '../media/media-library';
import { cars } from '../../tables/garage';

/** With premium. */
const MAX_CARS = 200;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  dataExport: DataExport;
  media: MediaLibrary;
}

type CarView = z.input<typeof Car>;
type CarColumns = Omit<CarDetails, 'mediaIds'>;

export const carLabelColumns = {
  id: cars.id,
  make: cars.make,
  model: cars.model,
  year: cars.year,
  nickname: cars.nickname,
};

export async function requireOwnCar({ db }: Database, userId: string, carId: string): Promise<void> {
  if ((await db.$count(cars, and(eq(cars.id, carId), eq(cars.ownerId, userId)))) === 0)
    throw notAllowed(t('that car is not in your garage'));
}

function columnsOf({ make, model, year, nickname, role, tags }: CarColumns): CarColumns {
  const distinctTags = tags.filter(
    (tag, index) => tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
  return { make, model, year, nickname: nickname || null, role, tags: distinctTags };
}

export class Garage {
  constructor(private readonly deps: Dependencies) {
    deps.dataExport.add('cars', (userId) => this.find(eq(cars.ownerId, userId)));
  }

  async list(viewerId: string, ownerId: string): Promise<CarView[]> {
    await requireMaySeePerson(this.deps.database, viewerId, ownerId);
    return this.find(eq(cars.ownerId, ownerId));
  }

  async get(viewerId: string, id: string): Promise<CarView> {
    const [car] = await this.find(eq(cars.id, id));
    if (!car) throw notFound(t('That car is no longer in a garage'));
    await requireMaySeePerson(this.deps.database, viewerId, car.ownerId);
    return car;
  }

  create(ownerId: string, details: CarDetails, id: string = randomUUID()): Promise<CarView> {
    const { database, clock } = this.deps;
    return database.transaction(async () => {
      const { isPremium } = await lockUser(database, ownerId);
      if (
        (await database.db.$count(cars, and(eq(cars.ownerId, ownerId), ne(cars.id, id)))) >=
        (isPremium ? MAX_CARS : FREE_CAR_LIMIT)
      )
        throw notAllowed(
          isPremium
            ? t('a garage holds {limit} cars', { limit: MAX_CARS })
            : t('a free garage holds {limit} cars. Premium makes room for more', { limit: FREE_CAR_LIMIT }),
        );
      await database.db
        .insert(cars)
        .values({ ...columnsOf(details), id, ownerId, createdAt: clock.now() })
        .onConflictDoNothing();
      return this.update(ownerId, id, details);
    });
  }

  update(userId: string, id: string, changes: Partial<CarDetails> & Based): Promise<CarView> {
    const { database, media } = this.deps;
    const { mediaIds } = changes;
    return database.transaction(async () => {
      await lockUser(database, userId);
      await requireOwnCar(database, userId, id);
      const before = await this.get(userId, id);
      requireLatest(changes, before);
      await database.db
        .update(cars)
        .set(columnsOf(withChanges(before, changes)))
        .where(eq(cars.id, id));
      if (mediaIds) await media.claim({ userId, owner: { kind: 'car', id }, mediaIds, audience: null });
      return this.get(userId, id);
    });
  }

  async delete(userId: string, id: string): Promise<void> {
    await requireOwnCar(this.deps.database, userId, id);
    await this.remove(id);
  }

  /** With no checks. */
  remove(id: string): Promise<void> {
    const { database, media } = this.deps;
    return database.transaction(async () => {
      await media.release('car', [id]);
      await database.db.delete(cars).where(eq(cars.id, id));
    });
  }

  private async find(condition: SQL): Promise<CarView[]> {
    const { database, media } = this.deps;
    const rows = await database.db.select().from(cars).where(condition).orderBy(cars.createdAt, cars.id);
    const photosOf = await media.heldBy(
      'car',
      rows.map(({ id }) => id),
    );
    return rows.map((car) => ({
      ...car,
      photos: photosOf(car.id),
      photoUrls: photosOf(car.id).map(({ url }) => url),
      version: versionOf([car, photosOf(car.id)]),
    }));
  }
}
