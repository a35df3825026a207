import { courseKeyOf } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { RouteLine } from '@convoy/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { useMapStyleUrl } from '@/features/map/MapView';
import { keepMapAlong } from '@/platform/map/offline-map';
import { attempt, Row } from '@/ui';

/** Downloads the route, its turns and the map along it, and says when the drive can do without a signal. */
export function OfflineStatus({ convoy }: { convoy: Convoy }): ReactNode {
  const styleUrl = useMapStyleUrl();
  const key = courseKeyOf(convoy);
  const hasCourse = useStore(driver.course.state, ({ saved }) => saved?.key === key);
  const access = useStore(driver.convoy.sharing, (sharing) => sharing.access);
  const download = useQuery({
    queryKey: ['offline-course', key, styleUrl, access],
    enabled: hasCourse,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isSaved: false },
    async queryFn() {
      await driver.course.fetchSpare();
      const { plan, spare } = driver.course.state.getState().saved?.course ?? {};
      const route = plan?.route ?? spare;
      // A direct line can cross a continent, and says nothing of where the road goes.
      if (route && (route.kind === 'road' || plan)) await keepMapAlong(new RouteLine(route), styleUrl);
      return Boolean(route);
    },
  });
  if (download.error)
    return (
      <Row
        icon="cloud-alert"
        title="Not ready offline"
        subtitle="The map could not be downloaded. Tap to try again."
        onPress={() => void download.refetch()}
      />
    );
  if (download.data === false)
    return (
      <Row
        icon="cloud-outline"
        title="Not ready offline"
        subtitle="Allow location to download your own route."
        onPress={() => attempt(driver.convoy.requestLocation('foreground'))}
      />
    );
  return download.data ? (
    <Row
      icon="cloud-check-outline"
      color="secondary"
      title="Ready offline"
      subtitle="Route, turns and map are on this phone."
    />
  ) : (
    <Row icon="cloud-download-outline" title="Downloading the route" />
  );
}
