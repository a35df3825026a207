import { type AccountChanges, CountryCode, Handle, NamedPoint, PostalCode } from '@convoy/contract';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { useUser } from '@/data';
import { type Form, useSchemaForm } from '@/ui';

const Identity = z.object({
  handle: Handle,
  homeCountry: CountryCode,
  homePostal: PostalCode,
  homeTown: NamedPoint.nullable(),
});

export type IdentityForm = Form<z.input<typeof Identity>, z.output<typeof Identity>>;

/** Handle and home area, for onboarding and for editing a profile. */
export function useIdentityForm(save: (changes: AccountChanges) => Promise<unknown>): IdentityForm {
  const { handle, hasChosenHandle, homeCountry, homePostal, homePlace, homeLat, homeLon } = useUser();
  const hasTown = !homePostal && homePlace !== null && homeLat !== null && homeLon !== null;
  const current = {
    handle: hasChosenHandle ? handle : '',
    homeCountry: homeCountry ?? CountryCode.safeParse(getLocales()[0].regionCode).data ?? 'US',
    homePostal: homePostal ?? '',
    homeTown: hasTown ? { name: homePlace, lat: homeLat, lon: homeLon } : null,
  };
  return useSchemaForm(Identity, current, ({ homeTown, ...rest }) =>
    save({ ...rest, homeTown: homeTown ?? undefined }),
  );
}
