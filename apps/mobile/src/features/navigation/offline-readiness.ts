import { type Course, courseKeyOf } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { formatNumber, t } from '@convoy/words';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { useOpensOffline } from '@/platform/offline-app';
import { type Action, attempt } from '@/ui';
import { askForMap, mappedRouteOf, useMapProgress, useOfflineMap } from './offline-maps';

export interface OfflineReadiness {
  status: 'ready' | 'downloading' | 'missing';
  message: string;
  action?: Action;
}

/** Fetches a route from where the phone is, and again when it is allowed to say where that is. */
export function useSpareRoute<Result>(
  key: unknown,
  fetch: (() => Promise<Result>) | null,
): UseQueryResult<Result> {
  const access = useStore(driver.drive.state, (state) => state.access);
  return useQuery({
    queryKey: ['spare-route', key, access],
    queryFn: fetch ?? skipToken,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isSaved: false },
  });
}

/** Downloads the map along a course, and says when the drive can do without a signal. */
export function useOfflineReadiness(
  owner: string,
  course: Course | null,
  spare: UseQueryResult<unknown>,
): OfflineReadiness {
  const map = useOfflineMap(owner, course);
  const fraction = useMapProgress((all) => all[owner] ?? 0);
  const isOffline = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  const opensOffline = useOpensOffline();
  const route = course?.plan?.route ?? course?.spare;
  const step = route ? map : spare;
  const download = (): void => {
    askForMap(owner);
    void step.refetch();
  };
  if (route && (map.data ?? !mappedRouteOf(course))) {
    const kept =
      route.kind === 'road'
        ? t('Route, turns and map are on this phone.')
        : t('The line is on this phone. There is no road data here, so it has no turns.');
    return {
      status: 'ready',
      message: opensOffline ? kept : `${kept} ${t('With no signal, do not reload this page.')}`,
    };
  }
  if (step.error && !step.isFetching)
    return {
      status: 'missing',
      message: route ? t('The map could not be downloaded.') : t('The route could not be downloaded.'),
      action: { label: t('Try again'), onPress: download },
    };
  if (map.data === false && !map.isFetching)
    return {
      status: 'missing',
      message:
        fraction > 0 ? t('The map is large, so it comes in parts.') : t('The map is not on this phone yet.'),
      action: { label: fraction > 0 ? t('Next part') : t('Download'), onPress: download },
    };
  if (isOffline && !step.isFetching)
    return { status: 'missing', message: t('It downloads when there is a signal.') };
  if (!route && spare.isSuccess && !spare.isFetching)
    return {
      status: 'missing',
      message: t('Your route starts where you are.'),
      action: {
        label: t('Locate me'),
        onPress: () => attempt(driver.drive.requestLocation('foreground').then(() => spare.refetch())),
      },
    };
  return {
    status: 'downloading',
    message: formatNumber(Math.floor(100 * fraction) / 100, { style: 'percent' }),
  };
}

export function useConvoyReadiness(convoy: Convoy): OfflineReadiness {
  const key = courseKeyOf(convoy);
  const course = useStore(driver.convoy.kept, ({ courses }) => courses[key] ?? null);
  const isUnstored = useStore(driver.convoy.kept, (state) => state.isUnstored);
  const spare = useSpareRoute(key, course && (() => driver.convoy.fetchSpare(convoy).then(() => true)));
  const readiness = useOfflineReadiness(convoy.id, course, spare);
  return isUnstored ? { status: 'missing', message: t('This phone’s storage is full.') } : readiness;
}
