import { toApiError } from '@convoy/client';
import { EventDetails, type EventView, NamedPoint, type RoutePlan } from '@convoy/contract';
import { DAY_MS, toWallClock } from '@convoy/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { ClubPicker, useOwnClubs } from '@/features/clubs/ClubRow';
import { isStaff } from '@/features/clubs/ClubTabs';
import { PlanField } from '@/features/navigation/CourseField';
import { PlaceSearchField } from '@/features/navigation/PlaceSearchField';
import {
  Button,
  DateTimeField,
  deviceTimeZone,
  Field,
  FormFailure,
  goBack,
  hasUnsavedWork,
  QueryScreen,
  readWallClock,
  Screen,
  Section,
  Segments,
  Text,
  useDiscardGuard,
  useSchemaForm,
  type WallClock,
} from '@/ui';
import { EVENT_WORDS, zoneWords } from './EventRow';

const EventForm = EventDetails.pick({
  title: true,
  type: true,
  description: true,
  visibility: true,
  clubId: true,
}).extend({
  place: NamedPoint.nullable().refine((place) => place !== null, 'Pick a place from the results'),
  plan: z.custom<RoutePlan | null>(),
  startsAt: z.custom<WallClock>(),
  endsAt: z.custom<WallClock>(),
});

/** A fault that the form finds is shown as the server's would be, beside its field. */
function refuse(field: string, message: string): never {
  throw toApiError(400, { code: 'BAD_REQUEST', message, fields: { [field]: message } });
}

function defaultsOf(event: EventView | undefined, clubId: string | null): z.input<typeof EventForm> {
  const day = toWallClock(Date.now() + DAY_MS, deviceTimeZone()).day;
  if (!event)
    return {
      title: '',
      type: 'meet',
      description: '',
      visibility: 'public',
      clubId,
      place: null,
      plan: null,
      startsAt: { day, time: '09:00' },
      endsAt: { day, time: '12:00' },
    };
  const clockAt = (at: string): WallClock => toWallClock(Date.parse(at), event.timeZone);
  return {
    ...event,
    place: { name: event.placeName, lat: event.lat, lon: event.lon },
    startsAt: clockAt(event.startsAt),
    endsAt: clockAt(event.endsAt),
  };
}

function EventEditor({
  event,
  clubId: givenClubId = null,
}: {
  event?: EventView;
  clubId?: string | null;
}): ReactNode {
  const clubs = useOwnClubs().filter(isStaff);
  const [defaults] = useState(() => defaultsOf(event, givenClubId));
  const form = useSchemaForm(EventForm, defaults, async ({ place, ...values }) => {
    if (!place) return;
    const { timeZone } = await driver.api.events.timeZoneAt(place);
    const [startTs = 0, endTs = 0] = (['startsAt', 'endsAt'] as const).map((field) => {
      // An untouched time keeps its exact instant, so that editing a running event is not a change of start.
      if (event?.timeZone === timeZone && shallow(values[field], defaults[field]))
        return Date.parse(event[field]);
      const ts = readWallClock(values[field], timeZone);
      return typeof ts === 'string' ? refuse(field, ts) : ts;
    });
    const details = {
      ...values,
      lat: place.lat,
      lon: place.lon,
      placeName: place.name,
      visibility: values.clubId ? values.visibility : ('public' as const),
      startsAt: new Date(startTs).toISOString(),
      endsAt: new Date(endTs).toISOString(),
    };
    const { id } = await (event
      ? driver.api.events.update({ ...details, id: event.id })
      : driver.api.events.create(details));
    await refresh(queries.events.key());
    if (event) goBack();
    else router.replace(`/events/${id}`);
  });
  const { control, setValue } = form;
  useDiscardGuard(hasUnsavedWork(form));
  const [place, clubId, startsAt, endsAt] = useWatch({
    control,
    name: ['place', 'clubId', 'startsAt', 'endsAt'],
  });
  const zone = useQuery(
    queries.events.timeZoneAt.queryOptions({ input: place ? { lat: place.lat, lon: place.lon } : skipToken }),
  ).data?.timeZone;
  const setStart = (clock: WallClock): void => {
    if (endsAt.day === startsAt.day) setValue('endsAt', { ...endsAt, day: clock.day });
    setValue('startsAt', clock, { shouldDirty: true, shouldValidate: true });
  };
  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      footer={
        <>
          <FormFailure form={form} />
          <Button label="Save event" isBusy={form.formState.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Field control={control} name="title" label="Title" />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Segments label="Type" options={EVENT_WORDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="Start"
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
            label="End"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {zone && zone !== deviceTimeZone() && (
        <Text variant="bodySmall" muted>{`These are in ${zoneWords(zone)}, where the event is.`}</Text>
      )}
      <Controller
        control={control}
        name="place"
        render={({ field, fieldState }) => (
          <PlaceSearchField
            label="Place"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="plan"
        render={({ field }) => <PlanField destination={place} plan={field.value} onChange={field.onChange} />}
      />
      <Field control={control} name="description" label="Description" multiline />
      {clubs.length > 0 && (
        <Section>
          <ClubPicker
            clubs={clubs}
            value={clubId}
            onChange={(id) => setValue('clubId', id, { shouldDirty: true })}
          />
        </Section>
      )}
      {clubId && (
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => (
            <Segments
              label="Visibility"
              options={{ public: 'Public', club: 'Club only' }}
              value={field.value ?? 'public'}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Screen>
  );
}

export function EventEditorScreen(): ReactNode {
  const { id, clubId } = useLocalSearchParams<{ id?: string; clubId?: string }>();
  const event = useQuery(queries.events.get.queryOptions({ input: id ? { id } : skipToken }));
  return id ? (
    <QueryScreen title="Edit event" query={event}>
      {(data) => <EventEditor event={data} />}
    </QueryScreen>
  ) : (
    <EventEditor clubId={clubId} />
  );
}
