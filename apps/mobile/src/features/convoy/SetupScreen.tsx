import { type EventView, NewConvoy } from '@convoy/contract';
import { DAY_MS, toWallClock } from '@convoy/core';
import { t } from '@convoy/words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { CourseField, CourseSchema } from '@/features/navigation/CourseField';
import { ClubPicker, useOwnClubs } from '@/features/own-clubs/ClubPicker';
import {
  CheckRow,
  DateTimeField,
  deviceTimeZone,
  Field,
  FormScreen,
  Latest,
  Notice,
  readWallClock,
  Section,
  useSchemaForm,
  type WallClock,
} from '@/ui';

const Setup = NewConvoy.pick({ name: true, clubId: true }).extend({
  course: CourseSchema,
  isOpenToClub: z.boolean(),
  scheduledAt: z.custom<WallClock | null>().transform((clock, context) => {
    const ts = clock && readWallClock(clock, deviceTimeZone());
    if (typeof ts !== 'string') return ts === null ? null : new Date(ts).toISOString();
    context.addIssue(ts);
    return z.NEVER;
  }),
});

/** Opened plain, for a club with `clubId`, or for an event with `eventId`. */
export function SetupScreen(): ReactNode {
  const { eventId, clubId } = useLocalSearchParams<{ eventId?: string; clubId?: string }>();
  return eventId ? (
    <Latest title={t('Start a convoy')} load={() => driver.api.events.get({ id: eventId })}>
      {(data) => <SetupForm event={data} />}
    </Latest>
  ) : (
    <SetupForm clubId={clubId} />
  );
}

function SetupForm({ event, clubId: givenClubId }: { event?: EventView; clubId?: string }): ReactNode {
  const user = useUser();
  const clubs = useOwnClubs() ?? [];
  const venue = event ? { name: event.placeName, lat: event.lat, lon: event.lon } : null;
  const defaults = {
    name: [...(event?.title ?? '')].slice(0, 60).join(''),
    course: { destination: event?.plan?.destination ?? venue, plan: event?.plan ?? null },
    clubId: givenClubId ?? event?.clubId ?? null,
    isOpenToClub: user.defaultVisibility === 'members_club',
    scheduledAt: null,
  };
  const form = useSchemaForm(
    Setup,
    defaults,
    async ({ name, course, isOpenToClub, scheduledAt, ...chosen }, saving) => {
      // An event's club may be one that this driver is not in.
      const clubId =
        chosen.clubId === event?.clubId ? clubs.find(({ id }) => id === chosen.clubId)?.id : chosen.clubId;
      const { name: destName, lat: destLat, lon: destLon } = course.destination;
      // The notice names the club only once it has loaded, and until then promises that nobody else sees.
      const visibility = isOpenToClub && clubs.some(({ id }) => id === clubId) ? 'members_club' : 'members';
      const details = {
        id: saving.id,
        name,
        destName,
        destLat,
        destLon,
        plan: course.plan,
        clubId,
        visibility,
        eventId: event?.id,
        scheduledAt: clubId ? scheduledAt : null,
      } as const;
      return driver.convoy.create(details);
    },
    {
      onSaved: ({ id }) => router.replace(`/convoys/${id}`),
      notSaved: t('Your convoy was not created'),
      href: event ? `/convoys/new?eventId=${event.id}` : '/convoys/new',
    },
  );
  const { control, change } = form;
  const [clubId, isOpenToClub, scheduledAt] = useWatch({
    control,
    name: ['clubId', 'isOpenToClub', 'scheduledAt'],
  });
  const club = clubs.find(({ id }) => id === clubId);
  const tomorrow = (): WallClock => ({
    day: toWallClock(Date.now() + DAY_MS, deviceTimeZone()).day,
    time: '09:00',
  });
  return (
    <FormScreen title={t('Start a convoy')} form={form} action={t('Create convoy')}>
      <Field control={control} name="name" label={t('Convoy name')} placeholder={t('Sunday run')} />
      <Controller
        control={control}
        name="course"
        render={({ field, fieldState }) => (
          <CourseField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      {clubs.length > 0 && (
        <Section>
          <ClubPicker clubs={clubs} value={club?.id ?? null} onChange={(id) => change('clubId', id)} />
          {club && (
            <CheckRow
              title={t('Members plus the club')}
              subtitle={t('{name} can watch those who allow it.', { name: club.name })}
              isOn={isOpenToClub}
              onChange={(isOn) => change('isOpenToClub', isOn)}
            />
          )}
          {club && club.role !== 'member' && (
            <CheckRow
              title={t('Schedule it')}
              isOn={scheduledAt !== null}
              onChange={(isOn) => change('scheduledAt', isOn ? tomorrow() : null)}
            />
          )}
        </Section>
      )}
      {club && scheduledAt && (
        <DateTimeField
          label={t('Start|noun')}
          value={scheduledAt}
          error={form.formState.errors.scheduledAt?.message}
          onChange={(clock) => change('scheduledAt', clock)}
        />
      )}
      <Notice
        icon="eye-outline"
        message={
          club && isOpenToClub
            ? t('From Start until you leave or it ends, its members and {club} see your location.', {
                club: club.name,
              })
            : t('From Start until you leave or it ends, its members see your location. Nobody else does.')
        }
      />
      {event?.canEdit && (
        <Notice
          icon="calendar"
          message={t('Everyone who can see {title} is offered this convoy, and can join it.', {
            title: event.title,
          })}
        />
      )}
    </FormScreen>
  );
}
