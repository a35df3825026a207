import { courseKeyOf } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { RouteLine } from '@convoy/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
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
  const [fraction, setFraction] = useState(0);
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
      if (route && (route.kind === 'road' || plan?.isTrack))
        await keepMapAlong(new RouteLine(route), styleUrl, setFraction);
      return route?.kind ?? null;
    },
  });
  if (download.error && !download.isFetching)
    return (
      <Row
        icon="cloud-alert"
        title="Not ready offline"
        subtitle="The map could not be downloaded. Tap to try again."
        onPress={() => void download.refetch()}
      />
    );
  if (download.data === null)
    return (
      <Row
        icon="cloud-outline"
        title="Not ready offline"
        subtitle="Your route starts where you are. Tap to use your location."
        onPress={() => attempt(driver.convoy.requestLocation('foreground').then(() => download.refetch()))}
      />
    );
  return download.data ? (
    <Row
      icon="cloud-check-outline"
      color="secondary"
      title="Ready offline"
      subtitle={
        download.data === 'road'
          ? 'Route, turns and map are on this phone.'
          : 'The line is on this phone. There is no road data here, so it has no turns.'
      }
    />
  ) : (
    <Row
      icon="cloud-download-outline"
      title="Downloading the route"
      subtitle={`${Math.floor(100 * fraction)}%`}
    />
  );
}
