import { type Course, courseKeyOf } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { attempt, Row } from '@/ui';
import { mappedRouteOf, useMapProgress, useOfflineMap } from './offline-maps';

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
export function OfflineRow({
  owner,
  course,
  spare,
}: {
  owner: string;
  course: Course | null;
  spare: UseQueryResult<unknown>;
}): ReactNode {
  const map = useOfflineMap(owner, course);
  const fraction = useMapProgress((all) => all[owner] ?? 0);
  const isOffline = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  const route = course?.plan?.route ?? course?.spare;
  const step = route ? map : spare;
  const notReady = (subtitle: string, onPress?: () => void): ReactNode => (
    <Row icon="cloud-alert" title={t('Not ready offline')} {...{ subtitle, onPress }} />
  );
  if (route && (map.data ?? !mappedRouteOf(course))) {
    const subtitle =
      route.kind === 'road'
        ? t('Route, turns and map are on this phone.')
        : t('The line is on this phone. There is no road data here, so it has no turns.');
    return (
      <Row icon="cloud-check-outline" color="secondary" title={t('Ready offline')} subtitle={subtitle} />
    );
  }
  if (step.error && !step.isFetching)
    return notReady(
      route
        ? t('The map could not be downloaded. Tap to try again.')
        : t('The route could not be downloaded. Tap to try again.'),
      () => void step.refetch(),
    );
  if (isOffline && !step.isFetching) return notReady(t('It downloads when there is a signal.'));
  if (!route && spare.isSuccess && !spare.isFetching)
    return notReady(t('Your route starts where you are. Tap to use your location.'), () =>
      attempt(driver.drive.requestLocation('foreground').then(() => spare.refetch())),
    );
  return (
    <Row
      icon="cloud-download-outline"
      title={t('Downloading the route')}
      subtitle={`${Math.floor(100 * fraction)}%`}
    />
  );
}

export function OfflineStatus({ convoy }: { convoy: Convoy }): ReactNode {
  const key = courseKeyOf(convoy);
  const course = useStore(driver.convoy.kept, ({ courses }) => courses[key] ?? null);
  const isUnstored = useStore(driver.convoy.kept, (state) => state.isUnstored);
  const spare = useSpareRoute(key, course && (() => driver.convoy.fetchSpare(convoy).then(() => true)));
  return isUnstored ? (
    <Row icon="cloud-alert" title={t('Not ready offline')} subtitle={t('This phone’s storage is full.')} />
  ) : (
    <OfflineRow owner={convoy.id} {...{ course, spare }} />
  );
}
