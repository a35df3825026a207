import { describeError } from '@convoy/client';
import { type EventCard, type EventType, MAX_EVENTS_IN_VIEW } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, useFresh, useFreshPages } from '@/data';
import { InboxButtons } from '@/features/chat/InboxButtons';
import { MapView } from '@/features/map/MapView';
import { useHomeBounds } from '@/features/navigation/near';
import { type MapHandle, MAX_FIT_ZOOM } from '@/platform/map/types';
import {
  type Action,
  EmptyState,
  IconButton,
  layout,
  Notice,
  PagedList,
  Screen,
  Segments,
  Sheet,
  SPACE,
  TabStrip,
  useColors,
} from '@/ui';
import { toArea, useEventPins } from './event-pins';
import { eventWords, EventRow } from './EventRow';

/** A tap on a larger cluster zooms in, unless its events are at one place. */
const MAX_LISTED_CLUSTER = 6;

const createEvent = (): Action => ({
  label: t('Create an event'),
  onPress: () => router.push('/events/new'),
});

function MyEvents(): ReactNode {
  const events = useFreshPages(
    queries.events.mine.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  return (
    <PagedList
      query={events}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('No plans yet')}
          message={t('Events that you organise or say yes to are listed here, however far ahead.')}
          actions={[createEvent()]}
        />
      }
      renderItem={({ item }) => <EventRow event={item} />}
    />
  );
}

export function EventsScreen(): ReactNode {
  const colors = useColors();
  const homeBounds = useHomeBounds();
  const [tab, setTab] = useState<'map' | 'list' | 'mine'>('map');
  const [type, setType] = useState<EventType | 'all'>('all');
  const [view, setView] = useState({ bounds: homeBounds, zoom: 8 });
  const [isMoved, setMoved] = useState(false);
  const [map, setMap] = useState<MapHandle | null>(null);
  const [listed, setListed] = useState<EventCard[] | null>(null);
  const query = useFresh(
    queries.events.inArea.queryOptions({
      input: { ...toArea(view.bounds), type: type === 'all' ? undefined : type },
      placeholderData: keepPreviousData,
      gcTime: HOUR_MS,
    }),
  );
  const events = query.data?.items;
  const { pins, eventsIn, zoomThatSplits } = useEventPins(events, Math.floor(view.zoom));
  const open = ({ eventId, clusterId }: Record<string, unknown>): void => {
    if (typeof clusterId !== 'number') return router.push(`/events/${String(eventId)}`);
    const [inside, zoom] = [eventsIn(clusterId), zoomThatSplits(clusterId)];
    if (!inside[0] || inside.length <= MAX_LISTED_CLUSTER || zoom > MAX_FIT_ZOOM) return setListed(inside);
    setMoved(true);
    map?.look({ center: inside[0], zoom, durationMs: 200 });
  };
  const none = t('No events here in the next 14 days');
  return (
    <Screen
      title={t('Events')}
      isTab
      body="full"
      actions={
        <>
          <InboxButtons />
          <IconButton
            icon="plus-box"
            color="primary"
            label={t('New event')}
            onPress={createEvent().onPress}
          />
        </>
      }
    >
      <View style={layout.column}>
        <TabStrip
          label={t('View')}
          options={{ map: t('Map'), list: t('List'), mine: t('Going') }}
          value={tab}
          onChange={setTab}
        />
        {tab !== 'mine' && (
          <View style={styles.filter}>
            <Segments
              label={t('Type')}
              options={{ all: t('All'), ...eventWords() }}
              value={type}
              onChange={setType}
            />
          </View>
        )}
      </View>
      <View style={layout.fill}>
        <View style={layout.fill} aria-hidden={tab !== 'map'}>
          <MapView
            pins={pins}
            fit={isMoved ? null : homeBounds}
            isInteractive
            style={[layout.fill, tab !== 'map' && styles.hidden]}
            onGesture={() => setMoved(true)}
            onSettle={(next) => tab === 'map' && setView(next)}
            onPressPin={open}
            onReady={setMap}
          />
          {isMoved && tab === 'map' && (
            <IconButton
              icon="crosshairs-gps"
              label={t('Back to my area')}
              style={[styles.recentre, { backgroundColor: colors.surfaceVariant }]}
              onPress={() => setMoved(false)}
            />
          )}
        </View>
        {tab === 'map' && (query.error || events?.length === 0) && (
          <View style={styles.note}>
            {query.error ? (
              <Notice
                tone="error"
                message={describeError(query.error)}
                action={{ label: t('Retry'), onPress: () => void query.refetch() }}
              />
            ) : (
              <Notice message={none} action={{ ...createEvent(), label: t('Create') }} />
            )}
          </View>
        )}
        {tab === 'map' && !query.error && events?.length === MAX_EVENTS_IN_VIEW && (
          <View style={styles.note}>
            <Notice
              message={t('These are the soonest {limit}. Zoom in for the rest.', {
                limit: MAX_EVENTS_IN_VIEW,
              })}
            />
          </View>
        )}
        {tab !== 'map' && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
            <View style={[layout.fill, layout.column]}>
              {tab === 'mine' ? (
                <MyEvents />
              ) : (
                <PagedList
                  query={query}
                  keyOf={({ id }) => id}
                  empty={
                    <EmptyState
                      icon="calendar-blank-outline"
                      title={none}
                      message={t('The list follows the area on the map.')}
                      actions={[createEvent()]}
                    />
                  }
                  renderItem={({ item }) => <EventRow event={item} />}
                />
              )}
            </View>
          </View>
        )}
      </View>
      <Sheet
        title={t('{count, plural, one {# event} other {# events}}', { count: listed?.length ?? 0 })}
        body="rows"
        isOpen={listed !== null}
        onClose={() => setListed(null)}
      >
        {listed?.map((event) => (
          <EventRow key={event.id} event={event} onOpen={() => setListed(null)} />
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { padding: SPACE.s },
  note: { position: 'absolute', top: SPACE.s, left: SPACE.s, right: SPACE.s },
  recentre: { position: 'absolute', right: SPACE.m, bottom: SPACE.xl },
  hidden: { display: 'none' },
});
