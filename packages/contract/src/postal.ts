import { t } from '@convoy/words';
import { z } from 'zod';
import { pageOf, publicEndpoint } from './common';

export const CountryCode = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((code) => (code === 'UK' ? 'GB' : code))
  .regex(/^[A-Z]{2}$/, { error: () => t('A country is two letters, like US') });

export const PostalCode = z
  .string()
  .trim()
  .max(20, { error: () => t('That is too long for a postal code') });

export const PostalRecord = z.object({
  'post code': z.string(),
  country: z.string(),
  places: z.array(
    z.object({ 'place name': z.string(), latitude: z.string(), longitude: z.string(), state: z.string() }),
  ),
});
export type PostalRecord = z.output<typeof PostalRecord>;

export const Country = z.object({ code: z.string(), name: z.string(), hasPostalTable: z.boolean() });
export type Country = z.output<typeof Country>;

export const postalContract = {
  countries: publicEndpoint.route({ method: 'GET', path: '/countries' }).output(pageOf(Country)),
  lookUp: publicEndpoint
    .route({ method: 'GET', path: '/postal/{country}/{postal}' })
    .input(z.object({ country: CountryCode, postal: PostalCode }))
    .output(PostalRecord),
};
