import { t } from '@convoy/words';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type RefreshControlProps, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { refreshInView } from '@/data/in-view';
import { driver } from '@/driver';
import { log } from '@/platform/log';
import { PullToRefresh } from '@/platform/PullToRefresh';
import { layout, SPACE } from './layout';
import { Notice } from './Notice';
import { useColors } from './theme';

export type ShownQuery = Pick<UseQueryResult<unknown, unknown>, 'data' | 'isRefetchError'>;

/** A scroller's `refreshControl`. It asks again for all that the screen has from `useFresh` and `useFreshPages`. */
export function Pull(props: Partial<RefreshControlProps>): ReactNode {
  const { primary } = useColors();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void refreshInView()
      // `LastSeen` tells of a lost signal.
      .catch(log.failure('refresh the screen'))
      .finally(() => setRefreshing(false));
  };
  return (
    <PullToRefresh
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}

/** Says so when what is shown could not be checked with the server. */
export function LastSeen({ query: { data, isRefetchError } }: { query: ShownQuery }): ReactNode {
  const isOnline = useStore(driver.connectivity, (state) => state.isOnline);
  if (data === undefined || (isOnline && !isRefetchError)) return null;
  const message = isOnline
    ? t('Can’t reach the server. This is what you last saw.')
    : t('No signal. This is what you last saw.');
  return (
    <View style={[layout.column, styles.lastSeen]}>
      <Notice tone="warning" icon="wifi-off" message={message} />
    </View>
  );
}

/** For a page with no list in `<Screen body="list">`. */
export function FreshScroll({ query, ...props }: ScrollViewProps & { query: ShownQuery }): ReactNode {
  return (
    <>
      <LastSeen query={query} />
      <ScrollView refreshControl={<Pull />} {...props} />
    </>
  );
}

const styles = StyleSheet.create({ lastSeen: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
