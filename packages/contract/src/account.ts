import { UNITS } from '@convoy/core';
import { chooseLocale, LANGUAGES, t } from '@convoy/words';
import { z } from 'zod';
import {
  Done,
  get,
  Id,
  patch,
  Point,
  post,
  publicEndpoint,
  remove,
  requiredText,
  Timestamp,
  TimeZone,
} from './common';
import { LatestVersion, Version } from './edits';
import { CountryCode, PostalCode } from './postal';

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: () => t('That email address is too long') })
  .pipe(
    z.email({
      pattern: z.regexes.html5Email,
      error: () => t('Enter an email address, like name@example.com'),
    }),
  );

const PASSWORD_TOO_LONG = { error: () => t('A password can be at most 256 characters') };

export const NewPassword = z
  .string()
  .min(8, { error: () => t('Use at least 8 characters for the password') })
  .max(256, PASSWORD_TOO_LONG);

export const Handle = z
  .string()
  .trim()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^\w{3,20}$/, { error: () => t('A handle is 3 to 20 letters, digits or underscores') });

export const OneTimeCode = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, { error: () => t('Enter the 6 digits from the email') });

export const VISIBILITIES = ['members', 'members_club'] as const;
export const Visibility = z.enum(VISIBILITIES);
export type Visibility = z.output<typeof Visibility>;

/** What anyone signed in may know of a driver; embedded wherever a name is shown. */
export const Person = z.object({
  id: Id,
  handle: z.string(),
  avatarUrl: z.string().nullable(),
  level: z.int(),
  isSimulated: z.boolean(),
});
export type Person = z.output<typeof Person>;

/** An account as its owner sees it. */
export const User = Person.extend({
  email: z.string(),
  isEmailVerified: z.boolean(),
  /** False until the owner replaces the handle that sign-up made up. */
  hasChosenHandle: z.boolean(),
  /** True once the profile has been set up, even if a moderator clears its handle later. */
  isOnboarded: z.boolean(),
  /** True after a code sign-in voided a password that a stranger may have set. */
  needsPassword: z.boolean(),
  homeCountry: z.string().nullable(),
  homePostal: z.string().nullable(),
  homePlace: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLon: z.number().nullable(),
  timeZone: z.string(),
  /** Chosen in Settings; null follows the device. */
  language: z.enum(LANGUAGES).nullable().default(null),
  /** That of the device last used, such as `de-CH`. Pushes and mail follow it. */
  deviceLocale: z.string().default('en'),
  xp: z.int(),
  totalDistanceM: z.int(),
  units: z.enum(UNITS),
  defaultVisibility: Visibility,
  isPremium: z.boolean(),
  isModerator: z.boolean(),
  /** Rises when a block or a removal changes what the account may see, so that a device drops what it saved. */
  accessVersion: z.int().default(0),
  createdAt: Timestamp,
  version: LatestVersion,
});
export type User = z.output<typeof User>;

export const AccountChanges = z
  .object({
    handle: Handle,
    homeCountry: CountryCode.nullable(),
    /** Null or empty clears the home area. */
    homePostal: PostalCode.nullable(),
    /** The home area where a country has no postal table. */
    homeTown: Point.extend({ name: requiredText(120, () => t('Town is required')) }),
    timeZone: TimeZone,
    language: z.enum(LANGUAGES).nullable(),
    deviceLocale: z
      .string()
      .max(64)
      .overwrite((locale) => chooseLocale([locale])),
    units: z.enum(UNITS),
    defaultVisibility: Visibility,
    version: Version,
  })
  .partial();
export type AccountChanges = z.output<typeof AccountChanges>;

export const SignUp = z.object({ email: Email, password: NewPassword });
export const SignIn = z.object({
  email: Email,
  password: z
    .string()
    .min(1, { error: () => t('Enter your password') })
    .max(256, PASSWORD_TOO_LONG),
});
export const CodeRequest = z.object({ email: Email });
export const CodeSignIn = z.object({ email: Email, code: OneTimeCode });
export const PasswordReset = CodeSignIn.extend({ password: NewPassword });
export const EmailVerification = z.object({ code: OneTimeCode });
export const PasswordChange = z.object({
  password: NewPassword,
  currentPassword: z.string().max(256).optional(),
});
/** The code is one that was sent to the new address. */
export const EmailChange = CodeSignIn.extend({ currentPassword: PasswordChange.shape.currentPassword });

const Token = z.object({ token: z.string() });

export const authContract = {
  signUp: publicEndpoint.route({ method: 'POST', path: '/auth/sign-up' }).input(SignUp).output(Token),
  signIn: publicEndpoint.route({ method: 'POST', path: '/auth/sign-in' }).input(SignIn).output(Token),
  requestCode: publicEndpoint.route({ method: 'POST', path: '/auth/code' }).input(CodeRequest).output(Done),
  signInWithCode: publicEndpoint
    .route({ method: 'POST', path: '/auth/code/sign-in' })
    .input(CodeSignIn)
    .output(Token),
  resetPassword: publicEndpoint
    .route({ method: 'POST', path: '/auth/reset-password' })
    .input(PasswordReset)
    .output(Token),
  /** For an account that cannot sign in, such as a suspended one. */
  deleteAccount: publicEndpoint
    .route({ method: 'POST', path: '/auth/delete-account' })
    .input(CodeSignIn)
    .output(Done),
  verifyEmail: post('/auth/verify-email').input(EmailVerification).output(Done),
  changePassword: post('/auth/password').input(PasswordChange).output(Done),
  changeEmail: post('/auth/email').input(EmailChange).output(Done),
  signOut: post('/auth/sign-out').output(Done),
};

export const EXPORT_FILE_NAME = 'car-convoy-social.zip';

export const accountContract = {
  get: get('/me').output(User),
  update: patch('/me').input(AccountChanges).output(User),
  export: get('/me/export').output(z.record(z.string(), z.unknown())),
  /** A path that gives the export as a zip with no header, if its download begins within a minute. */
  exportLink: post('/me/export-link').output(z.object({ url: z.string() })),
  delete: remove('/me').output(Done),
};
