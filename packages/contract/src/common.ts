import { t } from '@convoy/words';
import { type HTTPMethod, oc } from '@orpc/contract';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export interface EndpointMeta {
  /** Endpoints refuse signed-out callers unless they set this. */
  isPublic?: boolean;
}

const endpoint = oc.$meta<EndpointMeta>({});
const endpointFor = (method: HTTPMethod) => (path: `/${string}`) => endpoint.route({ method, path });
export const get = endpointFor('GET');
export const post = endpointFor('POST');
export const put = endpointFor('PUT');
export const patch = endpointFor('PATCH');
export const remove = endpointFor('DELETE');
export const publicEndpoint = oc.$meta<EndpointMeta>({ isPublic: true });

export const Id = z.uuid().toLowerCase();
export const ById = z.object({ id: Id });
/** A `Date` on the server, ISO 8601 on the wire and in the client. It reads both, so a saved answer can be checked. */
export const Timestamp = z.coerce
  .date<Date>()
  .transform((date) => date.toISOString())
  .pipe(z.iso.datetime());
export const Lat = z.number().min(-90).max(90);
export const Lon = z.number().min(-180).max(180);
export const Point = z.object({ lat: Lat, lon: Lon });
export const EncodedPath = z.string().describe('An encoded polyline of precision 6');
/** The reply of an action that has nothing to report: the handler returns nothing, and `{}` is sent. */
export const Done = z
  .void()
  .transform(() => ({}))
  .pipe(z.object({}));

export const TimeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, { error: () => t('That is not a known time zone') });

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The longest emoji sequences are 15 code units; past that a "character" is padding. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

export const countCharacters: (text: string) => number = countGraphemes;

/** U+2800, the blank Braille pattern, counts as a symbol. */
const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Trimmed text whose length counts what a reader sees as one character. With nothing to see, it is empty. */
export function optionalText(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !text.includes('\0'), {
      error: () => t('This holds a character that cannot be stored'),
    })
    .refine(
      (text) =>
        text.length <= maxCharacters * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxCharacters,
      { error: () => t('This can be at most {limit, number} characters', { limit: maxCharacters }) },
    )
    .overwrite((text) => (VISIBLE_CHARACTER.test(text) ? text : ''))
    .meta({ maxLength: maxCharacters });
}

export function requiredText(maxCharacters: number, whenEmpty: () => string): z.ZodString {
  return optionalText(maxCharacters).min(1, { error: whenEmpty });
}

export const PageQuery = z.object({
  limit: z.int().min(1).max(100).default(20),
  cursor: z.string().max(200).optional(),
});
export type PageQuery = z.output<typeof PageQuery>;

export const PageById = PageQuery.extend(ById.shape);

/** Sent as the wanted state, so that a retry cannot flip it. */
export const Toggle = ById.extend({ isOn: z.boolean() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The body of every refusal. `fields` maps an input's name to what is wrong with it. */
export const ErrorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.output<typeof ErrorBody>;
