import { describeError } from '@convoy/client';
import { type EventArea, type EventCard, type EventType, MAX_EVENTS_IN_VIEW } from '@convoy/contract';
import { type Bounds, HOUR_MS, wrapDeg } from '@convoy/core';
import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Supercluster from 'supercluster';
import { byCursor, type Cursor, queries, useRefreshOnFocus } from '@/data';
import { InboxButtons } from '@/features/chat/InboxScreen';
import { MapView } from '@/features/map/MapView';
import { pinFeature } from '@/features/map/features';
import { useHomeBounds } from '@/features/navigation/near';
import {
  EmptyState,
  IconButton,
  layout,
  Notice,
  PagedList,
  plural,
  QueryView,
  Screen,
  Segments,
  Sheet,
  SPACE,
  TabStrip,
  useColors,
} from '@/ui';
import { EVENT_WORDS, EventRow } from './EventRow';

/** Events at one place stay one pin however far the map is zoomed. */
const CLUSTERING = { radius: 48, maxZoom: 24 };

const createEvent = { label: 'Create an event', onPress: () => router.push('/events/new') };

/** A map reports longitudes past 180 when it is dragged across that meridian. Edges are rounded outwards. */
export function toArea([west, south, east, north]: Bounds): EventArea {
  const [down, up] = [
    (value: number) => Math.floor(value * 100) / 100,
    (value: number) => Math.ceil(value * 100) / 100,
  ];
  const sides =
    east - west >= 359 ? { west: -180, east: 180 } : { west: wrapDeg(down(west)), east: wrapDeg(up(east)) };
  return { ...sides, south: Math.max(-90, down(south)), north: Math.min(90, up(north)) };
}

function weekdayOf({ startsAt, timeZone }: EventCard): string {
  return new Date(startsAt).toLocaleDateString('en', { timeZone, weekday: 'short' });
}

function MyEvents(): ReactNode {
  const events = useInfiniteQuery(
    queries.events.mine.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ cursor }) }),
  );
  return (
    <PagedList
      query={events}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title="No plans yet"
          message="Events that you organise or say yes to are listed here, however far ahead."
          actions={[createEvent]}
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
  const [listed, setListed] = useState<EventCard[] | null>(null);
  const query = useQuery(
    queries.events.inArea.queryOptions({
      input: { ...toArea(view.bounds), type: type === 'all' ? undefined : type },
      placeholderData: keepPreviousData,
      gcTime: HOUR_MS,
    }),
  );
  useRefreshOnFocus(queries.events.key());
  const events = query.data?.items;
  const clusters = useMemo(
    () =>
      new Supercluster<{ event: EventCard }>(CLUSTERING).load(
        (events ?? []).map((event) => ({
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [event.lon, event.lat] },
          properties: { event },
        })),
      ),
    [events],
  );
  const zoom = Math.floor(view.zoom);
  const pins = useMemo(
    () =>
      clusters.getClusters([-180, -90, 180, 90], zoom).map(
        ({
          geometry: {
            coordinates: [lon = 0, lat = 0],
          },
          properties,
        }) =>
          'cluster' in properties
            ? pinFeature(
                { lat, lon },
                {
                  mark: String(properties.point_count),
                  radius: 20,
                  isMain: true,
                  clusterId: properties.cluster_id,
                },
              )
            : pinFeature(
                { lat, lon, name: properties.event.title },
                {
                  mark: weekdayOf(properties.event),
                  radius: 19,
                  eventId: properties.event.id,
                },
              ),
      ),
    [clusters, zoom],
  );
  const open = ({ eventId, clusterId }: Record<string, unknown>): void => {
    if (typeof clusterId === 'number')
      setListed(
        clusters
          .getLeaves(clusterId, Infinity)
          .map(({ properties }) => properties.event)
          .sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
      );
    else router.push(`/events/${String(eventId)}`);
  };
  const none = 'No events here in the next 14 days';
  return (
    <Screen
      title="Events"
      isTab
      body="full"
      actions={
        <>
          <InboxButtons />
          <IconButton icon="plus-box" color="primary" label="New event" onPress={createEvent.onPress} />
        </>
      }
    >
      <View style={layout.column}>
        <TabStrip
          label="View"
          options={{ map: 'Map', list: 'List', mine: 'Going' }}
          value={tab}
          onChange={setTab}
        />
        {tab !== 'mine' && (
          <View style={styles.filter}>
            <Segments label="Type" options={{ all: 'All', ...EVENT_WORDS }} value={type} onChange={setType} />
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
          />
        </View>
        {tab === 'map' && (query.error || events?.length === 0) && (
          <View style={styles.note}>
            {query.error ? (
              <Notice
                tone="error"
                message={describeError(query.error)}
                action={{ label: 'Retry', onPress: () => void query.refetch() }}
              />
            ) : (
              <Notice message={none} action={{ ...createEvent, label: 'Create' }} />
            )}
          </View>
        )}
        {tab === 'map' && !query.error && events?.length === MAX_EVENTS_IN_VIEW && (
          <View style={styles.note}>
            <Notice message={`These are the soonest ${MAX_EVENTS_IN_VIEW}. Zoom in for the rest.`} />
          </View>
        )}
        {tab !== 'map' && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
            <View style={[layout.fill, layout.column]}>
              {tab === 'mine' ? (
                <MyEvents />
              ) : (
                <QueryView query={query}>
                  {({ items }) =>
                    items.length === 0 ? (
                      <EmptyState
                        icon="calendar-blank-outline"
                        title={none}
                        message="The list follows the area on the map."
                        actions={[createEvent]}
                      />
                    ) : (
                      <FlashList data={items} renderItem={({ item }) => <EventRow event={item} />} />
                    )
                  }
                </QueryView>
              )}
            </View>
          </View>
        )}
      </View>
      <Sheet
        title={plural(listed?.length ?? 0, 'event')}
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
  hidden: { display: 'none' },
});
