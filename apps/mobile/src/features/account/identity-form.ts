import {
  type AccountChanges,
  CountryCode,
  Handle,
  NamedPoint,
  PostalCode,
  type User,
} from '@convoy/contract';
import { t } from '@convoy/words';
import { getCalendars, getLocales } from 'expo-localization';
import { z } from 'zod';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { dropKeptFiles, type SinglePhoto, singlePhotoField, uploadSingle } from '@/features/media/uploads';
import { type EditedFields, type EditForm, type FormOptions, type Saving, useEditForm } from '@/ui';

export const AVATAR_ASPECT = 1;
const COUNTRIES_IN_MILES = ['US', 'GB', 'LR', 'MM'];

/** Many browsers name only a language, such as `de`, whose likeliest country is then taken. */
function deviceCountry(): string {
  const [{ regionCode, languageTag }] = getLocales();
  return CountryCode.safeParse(regionCode ?? new Intl.Locale(languageTag).maximize().region).data ?? 'US';
}

const Home = z
  .object({ country: CountryCode, postal: PostalCode, town: NamedPoint.nullable(), typedTown: z.string() })
  .refine(({ town, typedTown }) => town !== null || typedTown.trim() === '', {
    path: ['typedTown'],
    error: () => t('Pick a town from the results, or clear the search'),
  });
type Home = z.output<typeof Home>;

const Identity = z.object({ avatar: z.custom<SinglePhoto>(), handle: Handle, home: Home });
type Identity = z.output<typeof Identity>;

export type IdentityForm = EditForm<Identity, Identity>;

const identityFields = (): EditedFields<Identity> => ({
  avatar: singlePhotoField(t('Photo')),
  handle: { label: t('Handle') },
  home: {
    label: t('Home area'),
    identify: ({ country, postal, town }) => [country, postal.trim(), town?.lat, town?.lon],
    describe: ({ country, postal, town }) => [postal || town?.name, country].filter(Boolean).join(', '),
  },
});

function valuesOf({
  avatarUrl,
  handle,
  hasChosenHandle,
  homeCountry,
  homePostal,
  homePlace,
  homeLat,
  homeLon,
}: User): Identity {
  const hasTown = !homePostal && homePlace !== null && homeLat !== null && homeLon !== null;
  return {
    avatar: avatarUrl,
    handle: hasChosenHandle ? handle : '',
    home: {
      country: homeCountry ?? deviceCountry(),
      postal: homePostal ?? '',
      town: hasTown ? { name: homePlace, lat: homeLat, lon: homeLon } : null,
      typedTown: '',
    },
  };
}

/** A town that was picked before its country had a postal table gives way to a postal code. */
function changesOf({ country, postal, town }: Home): AccountChanges {
  return { homeCountry: country, ...(town && !postal ? { homeTown: town } : { homePostal: postal }) };
}

/** Only the first time: the units and the time zone are the owner's to choose from then on. */
function setUp({ handle, home }: Identity): Promise<User> {
  return driver.api.account.update({
    handle,
    ...changesOf(home),
    timeZone: getCalendars()[0].timeZone ?? undefined,
    units: COUNTRIES_IN_MILES.includes(home.country) ? 'mi' : 'km',
  });
}

async function update(
  { avatar, handle, home }: Partial<Identity>,
  { version }: User,
  saving: Saving,
): Promise<User> {
  const mediaId = await uploadSingle(avatar, AVATAR_ASPECT, saving);
  // The photo goes last, so that a handle that is taken leaves it as it was.
  const user = await driver.api.account.update({ version, handle, ...(home && changesOf(home)) });
  if (mediaId !== undefined) await driver.api.people.setAvatar({ mediaId, version: user.version });
  return user;
}

/** Photo, handle and home area, for onboarding and for editing a profile. */
export function useIdentityForm(user: User, options?: FormOptions<Identity, User>): IdentityForm {
  return useEditForm({
    schema: Identity,
    fields: identityFields(),
    stored: user.isOnboarded ? user : undefined,
    valuesOf: (stored = user) => valuesOf(stored),
    load: () => driver.api.account.get(),
    create: setUp,
    update,
    refresh: () =>
      Promise.all([driver.session.refreshUser(), refresh(queries.people.key(), queries.posts.key())]),
    release: ({ avatar }) => dropKeptFiles([avatar]),
    fieldOfInput: { homePostal: 'home.postal' },
    ...options,
  });
}
