import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

function urlOf(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `must be an address like ${example}` }).optional();
}

const ExistingFile = z.string().refine(existsSync, 'must be the path of a file').optional();

const PORT_RULE = 'must be a whole number from 0 to 65535';

const Port = z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE);

/** Tools print it with or without colons; Android wants them, in capitals. */
const Fingerprint = z
  .string()
  .overwrite((text) => text.toUpperCase().replaceAll(':', ''))
  .regex(/^[0-9A-F]{64}$/, 'must be a SHA-256 fingerprint of 32 hexadecimal pairs')
  .transform((digits) => digits.replace(/..(?!$)/g, '$&:'));

const Settings = z
  .object({
    PORT: Port.default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((folder) => resolve(folder)),
    PUBLIC_URL: urlOf(/^https?$/, 'https://convoy.example.org').transform(
      (url) => url && new URL(url).origin,
    ),
    DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
    VALKEY_URL: urlOf(/^(valkey|redis)s?$/, 'valkey://host:6379'),
    METRICS_PORT: Port.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    DISK_RESERVE_MB: z.coerce.number('must be a number of megabytes').min(0).default(500),
    SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.org'),
    VALHALLA_URL: urlOf(/^https?$/, 'https://valhalla.example.org'),
    PHOTON_URL: urlOf(/^https?$/, 'https://photon.example.org'),
    /** A TileJSON address, or one with {z}, {x} and {y} in it. */
    TILES_URL: urlOf(/^https?$/, 'https://tiles.example.org/{z}/{x}/{y}.pbf'),
    GEOFABRIK_URL: urlOf(/^https?$/, 'https://download.geofabrik.de'),
    MAIL_FROM: z.string().optional(),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    APP_ID: z
      .string()
      .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be an id like org.example.convoy')
      .default('app.carconvoy.social'),
    APPLE_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-Z]{10}$/, 'must be 10 letters and digits')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(Fingerprint))
      .optional(),
    PREMIUM_PRODUCT_ID: z.string().default('premium'),
    APPLE_ROOT_CERT_FILE: ExistingFile,
    APPLE_APP_ID: z.coerce
      .number('must be the app’s number in App Store Connect')
      .int()
      .positive()
      .optional(),
    GOOGLE_KEY_FILE: ExistingFile,
    /** Takes every call meant for Google, the exchange of tokens included. */
    GOOGLE_PLAY_URL: urlOf(/^https?$/, 'https://google-proxy.example.org'),
    /** They cost nothing. Unless this is set, only Apple's count, since App Review buys in the sandbox. */
    ALLOW_TEST_PURCHASES: z.stringbool('must be true or false').optional(),
    /** How many proxies stand in front; `true` means one, since trusting all lets callers choose their address. */
    TRUST_PROXY: z
      .union(
        [z.stringbool().transform(Number), z.coerce.number().int().min(0)],
        'must be true, false or a count',
      )
      .default(0),
    /** Countries where warning of police is not allowed, so that "Police ahead" is sent as "Hazard ahead". */
    NO_POLICE_ALERTS_IN: z
      .string()
      .toUpperCase()
      .regex(/^(NONE|[A-Z]{2}([\s,]+[A-Z]{2})*)$/, 'must be country codes like DE,CH,FR, or none')
      .transform((list) => (list === 'NONE' ? [] : list.split(/[\s,]+/)))
      .default(['DE', 'CH', 'FR']),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  })
  .refine(({ VALKEY_URL, DATABASE_URL }) => !VALKEY_URL || DATABASE_URL, {
    path: ['VALKEY_URL'],
    error: 'needs DATABASE_URL too, since nodes must share one database',
  })
  .refine((given) => !given.APPLE_ROOT_CERT_FILE || given.APPLE_APP_ID || given.ALLOW_TEST_PURCHASES, {
    path: ['APPLE_ROOT_CERT_FILE'],
    error: 'needs APPLE_APP_ID too, or every real purchase would be refused',
  });

export type Settings = z.output<typeof Settings>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = Settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
