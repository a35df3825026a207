import type { EventView } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  byCursor,
  type Cursor,
  downloadDocument,
  queries,
  refresh,
  shareScreen,
  useFresh,
  useFreshPages,
  useUnits,
} from '@/data';
import { driver } from '@/driver';
import { LinkedText } from '@/features/chat/LinkedText';
import { CourseMap } from '@/features/map/CourseMap';
import { describeRoute } from '@/features/navigation/route-words';
import { KeepInTouch } from '@/features/notifications/KeepInTouch';
import { reportAction } from '@/features/safety/report';
import {
  attempt,
  Button,
  confirm,
  IconButton,
  layout,
  Menu,
  Notice,
  PersonRow,
  QueryScreen,
  Row,
  Screen,
  Section,
  Text,
  useNow,
} from '@/ui';
import { describeEventTime, eventWords } from './EventRow';

const reload = (): Promise<void> => refresh(queries.events.key());

const pathOf = ({ id, code, isMember }: NonNullable<EventView['convoy']>): string =>
  isMember ? `/convoys/${id}` : `/join/${code}`;

function Going({ id, count }: { id: string; count: number }): ReactNode {
  const going = useFreshPages(
    queries.events.going.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id, cursor, limit: 50 }),
    }),
  );
  const people = going.data?.pages.flatMap(({ items }) => items) ?? [];
  if (people.length === 0) return null;
  return (
    <Section title={t('Going · {count}', { count })}>
      {people.map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
      {going.hasNextPage && (
        <Button
          kind="quiet"
          label={t('Show more')}
          isBusy={going.isFetchingNextPage}
          onPress={() => void going.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function EventBody({ event }: { event: EventView }): ReactNode {
  const { id, title, convoy, isGoing, organiser, plan, cancelledAt } = event;
  const units = useUnits();
  const isOver = useNow(MINUTE_MS) > Date.parse(event.endsAt);
  const rsvp = useMutation(queries.events.setRsvp.mutationOptions({ onSuccess: reload }));
  const askToCancel = async (): Promise<void> => {
    if (
      await confirm({
        title: t('Cancel this event?'),
        message: t('Everyone who is going is told.'),
        action: t('Cancel event'),
        cancel: t('Keep it'),
        isDestructive: true,
      })
    )
      await driver.api.events.cancel({ id }).then(reload);
  };
  // Asked afresh, since the organiser may have made a convoy after this screen was opened.
  const convoyThere = useMutation({
    mutationFn: () => driver.api.events.get({ id }),
    onSuccess: (latest) =>
      router.push(
        latest.convoy ? pathOf(latest.convoy) : { pathname: '/convoys/new', params: { eventId: id } },
      ),
  });
  const canChange = event.canEdit && !cancelledAt && !isOver;
  const menu = (
    <Menu
      title={title}
      actions={[
        {
          label: t('Share link'),
          icon: 'share-variant',
          onPress: () => shareScreen(`${title}:`, `/events/${id}`),
        },
        canChange && {
          label: t('Edit'),
          icon: 'pencil-outline',
          onPress: () => router.push(`/events/${id}/edit`),
        },
        event.canEdit && {
          label: t('Repeat on another date'),
          icon: 'calendar-sync-outline',
          onPress: () => router.push({ pathname: '/events/new', params: { copyOf: id } }),
        },
        canChange && {
          label: t('Cancel the event'),
          icon: 'calendar-remove',
          isDestructive: true,
          onPress: () => attempt(askToCancel()),
        },
        !event.canEdit && reportAction('event', id),
      ]}
    />
  );
  const footer = !cancelledAt && !isOver && (
    <View style={layout.row}>
      <Button
        kind={isGoing ? 'secondary' : 'primary'}
        icon={isGoing ? 'check' : undefined}
        label={isGoing ? t('Going') : t('RSVP')}
        style={layout.fill}
        isBusy={rsvp.isPending}
        onPress={() => rsvp.mutate({ id, isOn: !isGoing })}
      />
      <Button
        kind={isGoing ? 'primary' : 'secondary'}
        label={t('Convoy there')}
        style={layout.fill}
        isBusy={convoyThere.isPending}
        onPress={() => convoyThere.mutate()}
      />
    </View>
  );
  return (
    <Screen title={eventWords()[event.type]} actions={menu} footer={footer}>
      {(cancelledAt || isOver) && (
        <Notice tone="warning" title={cancelledAt ? t('This event is cancelled') : t('This event is over')} />
      )}
      <Text variant="displaySmall">{title}</Text>
      {isGoing && !cancelledAt && !isOver && <KeepInTouch />}
      <CourseMap
        destination={plan?.destination ?? { name: event.placeName, lat: event.lat, lon: event.lon }}
        plan={plan}
        height={160}
      />
      <Section>
        <Row
          icon="clock-outline"
          isWhole
          title={describeEventTime(event)}
          trailing={
            <IconButton
              icon="calendar-plus"
              label={t('Add to calendar')}
              onPress={() => attempt(downloadDocument(`/events/${id}/ics`, 'event.ics'))}
            />
          }
        />
        <Row
          icon="map-marker"
          isWhole
          title={event.placeName}
          subtitle={plan ? describeRoute(plan.route, units) : undefined}
        />
        {convoy && (
          <Row
            icon="steering"
            title={convoy.name}
            subtitle={convoy.isMember ? t('Your convoy to this event') : t('The organiser’s convoy')}
            onPress={() => router.push(pathOf(convoy))}
          />
        )}
      </Section>
      {event.description !== '' && <LinkedText>{event.description}</LinkedText>}
      <Section>
        {event.clubName && (
          <Row
            icon="shield-outline"
            title={event.clubName}
            subtitle={event.visibility === 'club' ? t('Members only') : t('Club')}
            onPress={() => router.push(`/clubs/${event.clubId}`)}
          />
        )}
        <PersonRow person={organiser} subtitle={t('Organiser')} />
      </Section>
      <Going id={id} count={event.goingCount} />
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFresh(queries.events.get.queryOptions({ input: { id } }));
  return (
    <QueryScreen title={t('Event')} query={query}>
      {(event) => <EventBody event={event} />}
    </QueryScreen>
  );
}
