import type { Course } from '@convoy/client';
import type { MapCoverage } from '@convoy/contract';
import { type Route, RouteLine } from '@convoy/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { create, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { driver } from '@/driver';
import { useMapStyleUrl } from '@/features/map/MapView';
import { log } from '@/platform/log';
import { Allowance } from '@/platform/map/allowance';
import { dropMapsExcept, keepMapAlong } from '@/platform/map/offline-map';

/** A map belongs to a convoy, by its id, or to the latest solo route. */
export const SOLO_MAP = 'solo';

/** Maps share tiles, so none is dropped while another is being fetched. */
const inTurn = pLimit(1);
const askedFor = new Set<string>();

/** From 0 to 1, by owner. */
export const useMapProgress = create<Record<string, number | undefined>>(() => ({}));

function keepOnly(owners: readonly string[]): void {
  inTurn(() => dropMapsExcept(owners)).catch(log.failure('drop an offline map'));
}

// A kept map shows where its owner drives.
driver.session.onSignOut(async () => keepOnly([]));

/** A direct line can cross a continent, and says nothing of where the road goes. */
export function mappedRouteOf(course: Course | null): Route | null {
  const route = course?.plan?.route ?? course?.spare;
  return route && (route.kind === 'road' || course?.plan?.isTrack) ? route : null;
}

/** Lets the owner's next download go ahead, where the tiles' terms want a person to start it. */
export function askForMap(owner: string): void {
  askedFor.add(owner);
}

/**
 * Downloads the map along a course, and again when the signal returns if that failed. It gives false where the map is
 * not whole, and waits for `askForMap`.
 */
export function useOfflineMap(owner: string, course: Course | null): UseQueryResult<boolean> {
  const styleUrl = useMapStyleUrl();
  const route = mappedRouteOf(course);
  const download = async (line: RouteLine): Promise<boolean> => {
    const isAskedFor = askedFor.delete(owner);
    const onProgress = (fraction: number): void => useMapProgress.setState({ [owner]: fraction });
    const keepWithin = (limit: MapCoverage['downloadLimit']): Promise<boolean> =>
      inTurn(() => keepMapAlong(owner, line, styleUrl, new Allowance(limit), onProgress));
    onProgress(0);
    // A map that is already whole needs no signal to say so.
    if (await keepWithin({ tiles: 0, bytes: 0 })) return true;
    const { downloadLimit } = await driver.api.geo.coverage();
    return (isAskedFor || !downloadLimit) && keepWithin(downloadLimit);
  };
  return useQuery({
    queryKey: ['offline-map', owner, route?.polyline],
    queryFn: route ? () => download(new RouteLine(route)) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isSaved: false },
  });
}

/** Keeps the map of the drive under way, whatever screen is open, and drops those of convoys that are over. */
export function useOfflineMaps(): void {
  const owner = useStore(driver.drive.state, ({ phase, convoyId }) =>
    phase === 'convoy' ? convoyId : phase === 'solo' ? SOLO_MAP : null,
  );
  const course = useStore(driver.guidance.state, (state) => state.course);
  const { error } = useOfflineMap(owner ?? '', owner ? course : null);
  useEffect(() => void (error && log.note('download the map', error)), [error]);
  const convoyIds = useStore(
    driver.convoy.kept,
    useShallow((state) => state.convoyIds),
  );
  // Guidance that goes on after End still needs its convoy's map.
  const isAlone = useStore(driver.drive.state, ({ phase }) => phase === 'alone');
  useEffect(() => void (convoyIds && !isAlone && keepOnly([...convoyIds, SOLO_MAP])), [convoyIds, isAlone]);
}
