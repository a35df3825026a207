import { t } from '@convoy/words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { queries, useFresh } from '@/data';
import { driver } from '@/driver';
import { goBack, QueryView, Row, Screen, Section, Text } from '@/ui';
import { DriveMenu, SavedReport, UnsentReport } from './DriveReport';
import { SummaryActions } from './SummaryActions';
import { nameOf, startOf } from './words';

export function DriveScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const finished = useStore(
    driver.recorder.state,
    (state) => state.finished.find((part) => part.id === id) ?? null,
  );
  const isQueued = useStore(driver.outbox.state, ({ items }) => items.some((item) => item.id === id));
  const query = useFresh(
    queries.drives.get.queryOptions({ input: { id }, enabled: !isQueued && finished?.isKept !== false }),
  );
  const drive = query.data;
  return (
    <Screen
      title={t('Summary')}
      actions={drive && <DriveMenu drive={drive} onDeleted={goBack} />}
      query={query}
      footer={(finished ?? drive) && <SummaryActions driveId={drive?.id} isJustOver={finished !== null} />}
    >
      {drive && (
        <View>
          <Text variant="headlineLarge">{nameOf(drive)}</Text>
          <Text muted>{startOf(drive)}</Text>
        </View>
      )}
      {finished && !drive ? (
        <UnsentReport finished={finished} />
      ) : (
        <QueryView query={query}>{(data) => <SavedReport drive={data} />}</QueryView>
      )}
      {drive?.convoyId && (
        <Section>
          <Row
            icon="account-group-outline"
            title={t('Members and chat')}
            onPress={() => router.push(`/convoys/${drive.convoyId}`)}
          />
        </Section>
      )}
    </Screen>
  );
}
