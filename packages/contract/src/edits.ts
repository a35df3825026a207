import { z } from 'zod';
import { Id } from './common';

/** The code of the 409 that refuses an edit whose `version` is no longer the latest. */
export const OUTDATED = 'OUTDATED';

export const Version = z
  .string()
  .max(64)
  .describe(
    'Changes whenever something editable does. An edit that sends an outdated one is refused with 409.',
  );

/** An answer that a phone saved without one reads as outdated. */
export const LatestVersion = Version.default('');

export const ClientId = Id.optional().describe(
  'Chosen by the caller, so that a retry creates nothing twice.',
);

/** What an edit says of its starting point. */
export interface Based {
  version?: string;
}

type WithoutDefault<Field> = Field extends z.ZodDefault<infer Inner> ? Inner : Field;

type EditShape<Shape extends z.ZodRawShape> = {
  [Name in keyof Shape]: z.ZodOptional<WithoutDefault<Shape[Name]>>;
} & { id: typeof Id; version: z.ZodOptional<typeof Version> };

/** The input of a PATCH. Zod's `partial` would keep the defaults, and so reset whatever the caller left out. */
export function editOf<Shape extends z.ZodRawShape>({
  shape,
}: z.ZodObject<Shape>): z.ZodObject<EditShape<Shape>> {
  const fields = Object.entries(shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  return z.object({ ...Object.fromEntries(fields), id: Id, version: Version.optional() }) as z.ZodObject<
    EditShape<Shape>
  >;
}
