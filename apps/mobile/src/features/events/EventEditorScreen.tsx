import { type EventView, isClubStaff } from '@convoy/contract';
import { nameTimeZone, t } from '@convoy/words';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { queries, refresh, useUnits } from '@/data';
import { driver } from '@/driver';
import { PlanField } from '@/features/navigation/CourseField';
import { PlaceSearchField } from '@/features/navigation/PlaceSearchField';
import { ClubPicker, useOwnClubs } from '@/features/own-clubs/ClubPicker';
import {
  DateTimeField,
  deviceTimeZone,
  Field,
  FormScreen,
  readWallClock,
  goBack,
  Latest,
  Section,
  Segments,
  Text,
  useEditForm,
  type WallClock,
} from '@/ui';
import {
  blankEvent,
  createEvent,
  eventFields,
  EventForm,
  later,
  lengthMsOf,
  repeatOf,
  updateEvent,
  valuesOf,
  visibilityWords,
} from './event-form';
import { eventWords } from './EventRow';

interface Props {
  /** The one being edited. */
  event?: EventView;
  /** What a new one starts from. */
  original?: EventView;
  clubId?: string;
}

function EventEditor({ event, original, clubId: givenClubId }: Props): ReactNode {
  const clubs = useOwnClubs()?.filter(({ role }) => isClubStaff(role));
  const [blank] = useState(() => (original ? repeatOf(original) : blankEvent(givenClubId ?? null)));
  const form = useEditForm({
    schema: EventForm,
    fields: eventFields(clubs ?? [], useUnits()),
    stored: event,
    valuesOf: (stored) => (stored ? valuesOf(stored) : blank),
    load: ({ id }) => driver.api.events.get({ id }),
    create: createEvent,
    update: updateEvent,
    refresh: () => refresh(queries.events.key()),
    onSaved: ({ id }) => (event ? goBack() : router.replace(`/events/${id}`)),
    notSaved: t('Your event was not saved'),
    href: event ? `/events/${event.id}/edit` : '/events/new',
  });
  const { control, change } = form;
  const [place, clubId, startsAt, visibility] = useWatch({
    control,
    name: ['place', 'clubId', 'startsAt', 'visibility'],
  });
  const zone = useQuery(
    queries.events.timeZoneAt.queryOptions({ input: place ? { lat: place.lat, lon: place.lon } : skipToken }),
  ).data?.timeZone;
  const startTs = readWallClock(startsAt, zone ?? deviceTimeZone());
  const departAt = typeof startTs === 'number' ? new Date(startTs).toISOString() : undefined;
  const club = clubs?.find((each) => each.id === clubId);
  // As in a calendar, the end moves with the start. The length is remembered while the start is half typed.
  const lengthMs = useRef<number>(null);
  const setStart = (clock: WallClock): void => {
    lengthMs.current = lengthMsOf(startsAt, form.getValues('endsAt')) ?? lengthMs.current;
    const end = lengthMs.current === null ? null : later(clock, lengthMs.current);
    if (end) change('endsAt', end);
    change('startsAt', clock);
  };
  const setClub = (chosenId: string | null): void => {
    change('clubId', chosenId);
    if (!chosenId) change('visibility', 'public');
  };
  return (
    <FormScreen title={event ? t('Edit event') : t('New event')} form={form} action={t('Save event')}>
      <Field control={control} name="title" label={t('Title')} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Segments label={t('Type')} options={eventWords()} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('Start|noun')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={setStart}
          />
        )}
      />
      <Controller
        control={control}
        name="endsAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('End|noun')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {zone && zone !== deviceTimeZone() && (
        <Text variant="bodySmall" muted>
          {t('These are in {zone}, where the event is.', { zone: nameTimeZone(zone) })}
        </Text>
      )}
      <Controller
        control={control}
        name="place"
        render={({ field, fieldState }) => (
          <PlaceSearchField
            label={t('Place')}
            changeLabel={t('Change place')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="plan"
        render={({ field }) => (
          <PlanField destination={place} departAt={departAt} plan={field.value} onChange={field.onChange} />
        )}
      />
      <Field control={control} name="description" label={t('Description')} multiline />
      {Boolean(clubId || clubs?.length) && (
        <Section>
          <ClubPicker clubs={clubs} value={clubId} onChange={setClub} />
        </Section>
      )}
      {club && !club.isPrivate && (
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => (
            <Segments
              label={t('Visibility')}
              options={visibilityWords()}
              value={field.value ?? 'public'}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Text variant="bodySmall" muted>
        {club && (club.isPrivate || visibility === 'club')
          ? t('Only members of {name} see this event.', { name: club.name })
          : t('Anyone can find this event on the map.')}{' '}
        {event
          ? t('Those who are going are told of the change.')
          : club && t('The club is told when you save.')}
      </Text>
    </FormScreen>
  );
}

export function EventEditorScreen(): ReactNode {
  const { id, copyOf, clubId } = useLocalSearchParams<{ id?: string; copyOf?: string; clubId?: string }>();
  const sourceId = id ?? copyOf;
  return sourceId ? (
    <Latest
      title={id ? t('Edit event') : t('New event')}
      load={() => driver.api.events.get({ id: sourceId })}
    >
      {(data) => (id ? <EventEditor event={data} /> : <EventEditor original={data} />)}
    </Latest>
  ) : (
    <EventEditor clubId={clubId} />
  );
}
