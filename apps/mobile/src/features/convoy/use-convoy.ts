import { type Course, courseKeyOf } from '@convoy/client';
import type { Convoy, ConvoyMember } from '@convoy/contract';
import { RouteLine } from '@convoy/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useUser } from '@/data';
import { driver } from '@/driver';

/** The convoy's destination and plan: from the phone if it is in the convoy, and otherwise from the server. */
export function useCourse(convoy: Convoy): Course | null {
  const key = courseKeyOf(convoy);
  const saved = useStore(driver.convoy.kept, ({ courses }) => courses[key]);
  const mayFetch = !saved && convoy.hasPlan && convoy.role !== 'waiting';
  const plan = useQuery({
    queryKey: ['convoy-plan', key],
    queryFn: () => driver.api.convoys.plan({ id: convoy.id }),
    enabled: mayFetch,
    meta: { isSaved: false },
  }).data?.plan;
  const { destName: name, destLat: lat, destLon: lon } = convoy;
  return useMemo(
    () => saved ?? { destination: { name, lat, lon }, plan: plan ?? null },
    [saved, plan, name, lat, lon],
  );
}

export function useOwnMember(convoy: Convoy): ConvoyMember | undefined {
  const { id } = useUser();
  return convoy.members.find(({ userId }) => userId === id);
}

export function usePlanLine(course: Course | null): RouteLine | null {
  const route = course?.plan?.route;
  return useMemo(() => (route ? new RouteLine(route) : null), [route]);
}

/** False for a convoy that is only being looked at, to which this phone's news and voice do not belong. */
export function useIsOwnDrive(convoy: Convoy): boolean {
  return useStore(driver.drive.state, ({ convoyId }) => convoyId === convoy.id);
}
