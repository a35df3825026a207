import { StoredPlace, StoredValue } from '@convoy/client';
import type { NamedPoint } from '@convoy/contract';
import { distanceM } from '@convoy/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { log } from '@/platform/log';

const MAX_RECENTS = 6;

const storedFor = (userId: string): StoredValue<NamedPoint[]> =>
  new StoredValue(driver.ports.storage, `recent-places:${userId}`, z.array(StoredPlace));

driver.session.onSignOut(({ id }) => storedFor(id).remove());

export function useRecentPlaces(): { recents: NamedPoint[]; remember: (place: NamedPoint) => void } {
  const { id } = useUser();
  const [recents, setRecents] = useState<NamedPoint[]>([]);
  useEffect(
    () =>
      void storedFor(id)
        .read()
        .then((stored) => setRecents(stored ?? []), log.failure('read the recent places')),
    [id],
  );
  const remember = (place: NamedPoint): void => {
    const next = [place, ...recents.filter((other) => distanceM(other, place) > 1)].slice(0, MAX_RECENTS);
    setRecents(next);
    storedFor(id).write(next).catch(log.failure('store the recent places'));
  };
  return { recents, remember };
}
