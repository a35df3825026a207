import { type EventView, isClubStaff } from '@convoy/contract';
import { nameTimeZone } from '@convoy/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { ClubPicker, useOwnClubs } from '@/features/clubs/ClubRow';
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
import { defaultsOf, EventForm, later, lengthMsOf, refuse, repeatOf } from './event-form';
import { EVENT_WORDS } from './EventRow';

interface Props {
  /** The one being edited. */
  event?: EventView;
  /** What a new one starts from. */
  original?: EventView;
  clubId?: string;
}

function EventEditor({ event, original, clubId: givenClubId }: Props): ReactNode {
  const clubs = useOwnClubs()?.filter(({ role }) => isClubStaff(role)) ?? [];
  const [defaults] = useState(() => (original ? repeatOf(original) : defaultsOf(event, givenClubId ?? null)));
  const [id] = useState(() => event?.id ?? driver.ports.randomUuid());
  const [lengthMs, setLengthMs] = useState(() => lengthMsOf(defaults.startsAt, defaults.endsAt));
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
    await driver.api.events[event ? 'update' : 'create']({ ...details, id });
    await refresh(queries.events.key());
    if (event) goBack();
    else router.replace(`/events/${id}`);
  });
  const { control, setValue } = form;
  useDiscardGuard(hasUnsavedWork(form));
  const [place, clubId, startsAt, visibility] = useWatch({
    control,
    name: ['place', 'clubId', 'startsAt', 'visibility'],
  });
  const zone = useQuery(
    queries.events.timeZoneAt.queryOptions({ input: place ? { lat: place.lat, lon: place.lon } : skipToken }),
  ).data?.timeZone;
  const club = clubs.find((each) => each.id === clubId);
  // As in a calendar, the end moves with the start.
  const setStart = (clock: WallClock): void => {
    const end = lengthMs === null ? null : later(clock, lengthMs);
    if (end) setValue('endsAt', end, { shouldValidate: true });
    setValue('startsAt', clock, { shouldDirty: true, shouldValidate: true });
  };
  const setEnd = (clock: WallClock): void => {
    setLengthMs(lengthMsOf(startsAt, clock));
    setValue('endsAt', clock, { shouldDirty: true, shouldValidate: true });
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
            onChange={setEnd}
          />
        )}
      />
      {zone && zone !== deviceTimeZone() && (
        <Text variant="bodySmall" muted>{`These are in ${nameTimeZone(zone)}, where the event is.`}</Text>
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
            onChange={(chosenId) => setValue('clubId', chosenId, { shouldDirty: true })}
          />
        </Section>
      )}
      {club && !club.isPrivate && (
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
      <Text variant="bodySmall" muted>
        {club && (club.isPrivate || visibility === 'club')
          ? `Only members of ${club.name} see this event.`
          : 'Anyone can find this event on the map.'}
        {event ? ' Those who are going are told of the change.' : club && ' The club is told when you save.'}
      </Text>
    </Screen>
  );
}

export function EventEditorScreen(): ReactNode {
  const { id, copyOf, clubId } = useLocalSearchParams<{ id?: string; copyOf?: string; clubId?: string }>();
  const sourceId = id ?? copyOf;
  const event = useQuery(queries.events.get.queryOptions({ input: sourceId ? { id: sourceId } : skipToken }));
  return sourceId ? (
    <QueryScreen title={id ? 'Edit event' : 'New event'} query={event}>
      {(data) => (id ? <EventEditor event={data} /> : <EventEditor original={data} />)}
    </QueryScreen>
  ) : (
    <EventEditor clubId={clubId} />
  );
}
