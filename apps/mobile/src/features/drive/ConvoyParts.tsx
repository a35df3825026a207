import type { FinishedDrive } from '@convoy/client';
import type { Drive } from '@convoy/contract';
import { formatDistance, t } from '@convoy/words';
import { useQueries, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { queries, useUnits } from '@/data';
import { driver } from '@/driver';
import { Notice, Row, Section, Text } from '@/ui';
import { SavedReport, UnsentReport } from './DriveReport';
import { startOf } from './words';

/** What one person drove in a convoy. Leaving and coming back, or a spell as a passenger, makes several parts. */
interface Parts {
  /** Earliest first. */
  saved: Drive[];
  unsent: FinishedDrive[];
  isEmpty: boolean;
}

export function useConvoyParts(convoyId: string): Parts {
  const finished = useStore(driver.recorder.state, (state) => state.finished).filter(
    (part) => part.convoyId === convoyId,
  );
  const queued = useStore(driver.outbox.state, ({ items }) => items);
  const listed = useQuery(queries.drives.list.queryOptions({ input: { convoyId } })).data?.items;
  const kept = finished.filter(({ isKept }) => isKept);
  const waiting = kept.filter(
    ({ id, isHandedOver }) => !isHandedOver || queued.some((item) => item.id === id),
  );
  // A drive whose dates fall outside the convoy's, by a wrong clock, is saved as a solo one.
  const known = listed?.length ? [...listed].reverse() : kept.filter((part) => !waiting.includes(part));
  const saved = useQueries({
    queries: known.map(({ id }) => queries.drives.get.queryOptions({ input: { id } })),
  }).flatMap(({ data }) => data ?? []);
  const unsent = saved.length > 0 ? waiting : kept.length > 0 ? kept : finished.slice(-1);
  const isQueued = queued.some((item) => item.kind === 'drive' && item.convoyId === convoyId);
  return { saved, unsent, isEmpty: listed?.length === 0 && finished.length === 0 && !isQueued };
}

export function ConvoyParts({ saved, unsent, isEmpty }: Parts): ReactNode {
  const units = useUnits();
  const count = saved.length + unsent.length;
  const totalM = [...saved, ...unsent].reduce((sum, { distanceM }) => sum + distanceM, 0);
  if (isEmpty) return <Notice message={t('No drive of yours was recorded in this convoy.')} />;
  return (
    <>
      {count > 1 && (
        <Text variant="titleMedium">
          {t('You drove {distance}, in {count, plural, one {# part} other {# parts}}.', {
            distance: formatDistance(totalM, units),
            count,
          })}
        </Text>
      )}
      {saved.map((drive, index) => (
        <Fragment key={drive.id}>
          {count > 1 && (
            <Section>
              <Row
                icon="steering"
                title={t('Part {number}', { number: index + 1 })}
                subtitle={startOf(drive)}
                onPress={() => router.push(`/drives/${drive.id}`)}
              />
            </Section>
          )}
          <SavedReport drive={drive} />
        </Fragment>
      ))}
      {unsent.map((part) => (
        <UnsentReport key={part.id} finished={part} />
      ))}
    </>
  );
}
