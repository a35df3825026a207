import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries, serverUrlOf, useFresh, useUnits } from '@/data';
import { driver } from '@/driver';
import { QueryView, Screen } from '@/ui';
import { PrintablePage } from './PrintablePage';
import { routeSheetHtml } from './route-sheet';

function RouteSheet({ convoy }: { convoy: Convoy }): ReactNode {
  const units = useUnits();
  const joinUrl = convoy.code && serverUrlOf(`/join/${convoy.code}`);
  const html = useFresh({
    queryKey: ['route-sheet', convoy.id, convoy.revision, units],
    async queryFn() {
      const { id, destName: name, destLat: lat, destLon: lon } = convoy;
      const [{ plan }, { svg }] = await Promise.all([
        driver.api.convoys.plan({ id }),
        driver.api.convoys.sheetMap({ id }),
      ]);
      return routeSheetHtml({
        convoy,
        course: { destination: { name, lat, lon }, plan },
        units,
        joinUrl,
        mapSvg: svg,
      });
    },
    meta: { isSaved: false },
  });
  return (
    <QueryView query={html}>{(page) => <PrintablePage title={t('Route sheet')} html={page} />}</QueryView>
  );
}

export function RouteSheetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const convoy = useFresh(queries.convoys.get.queryOptions({ input: { id } }));
  return (
    <Screen title={t('Route sheet')} body="full" query={convoy}>
      <QueryView query={convoy}>{(data) => <RouteSheet convoy={data} />}</QueryView>
    </Screen>
  );
}
