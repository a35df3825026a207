import type { Convoy } from '@convoy/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries, serverUrlOf, useUnits } from '@/data';
import { PrintablePage } from '@/platform/PrintablePage';
import { QueryView, Screen } from '@/ui';
import { routeSheetHtml } from './route-sheet';
import { useCourse } from './use-convoy';

function RouteSheet({ convoy }: { convoy: Convoy }): ReactNode {
  const units = useUnits();
  const course = useCourse(convoy);
  const joinUrl = convoy.code && serverUrlOf(`/join/${convoy.code}`);
  const html = useQuery({
    queryKey: ['route-sheet', convoy.id, convoy.revision, units, Boolean(course?.plan)],
    queryFn: course
      ? () => routeSheetHtml({ convoy, course, route: course.plan?.route ?? null, units, joinUrl })
      : skipToken,
    meta: { isSaved: false },
  });
  return <QueryView query={html}>{(page) => <PrintablePage title="Route sheet" html={page} />}</QueryView>;
}

export function RouteSheetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const convoy = useQuery(queries.convoys.get.queryOptions({ input: { id } }));
  return (
    <Screen title="Route sheet" body="full">
      <QueryView query={convoy}>{(data) => <RouteSheet convoy={data} />}</QueryView>
    </Screen>
  );
}
