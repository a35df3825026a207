import { constants, type Context, createContext, runInContext } from 'node:vm';

export type PlatformName = 'android' | 'ios';

/**
 * What Node or a browser has, and Hermes lacks on at least one platform or is not known to have. From Hermes's
 * `doc/IntlAPIs.md` and reports against it. Whatever React Native, Expo or the app itself fills in is there after launch.
 */
export const MISSING_FROM_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'ArrayBuffer.prototype.transferToFixedLength',
  'Atomics',
  'BroadcastChannel',
  'CompressionStream',
  'crypto.getRandomValues',
  'crypto.randomUUID',
  'crypto.subtle',
  'DecompressionStream',
  'FinalizationRegistry',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.DateTimeFormat.prototype.formatRangeToParts',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.NumberFormat.prototype.formatRange',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Iterator.from',
  'Map.groupBy',
  'Object.groupBy',
  'RegExp.escape',
  'Set.prototype.difference',
  'Set.prototype.isDisjointFrom',
  'Set.prototype.isSubsetOf',
  'Set.prototype.isSupersetOf',
  'Set.prototype.symmetricDifference',
  'SharedArrayBuffer',
  'String.prototype.isWellFormed',
  'String.prototype.toWellFormed',
  'Temporal',
  'WebAssembly',
];

/** Its name also belongs to something that Hermes has, so the source cannot be searched for it. */
const MISSING_ON_IOS = ['Intl.NumberFormat.prototype.formatToParts'];

const reference = (path: string): string => `globalThis.${path.replaceAll('.', '?.')}`;

export function hasApi(realm: Context, path: string): boolean {
  return runInContext(reference(path), realm) !== undefined;
}

/** A bare JavaScript realm with Hermes's built-ins. The engine is still Node's. */
export function createHermesRealm(platform: PlatformName): Context {
  const realm = createContext(constants.DONT_CONTEXTIFY);
  for (const path of ['console', ...MISSING_FROM_HERMES, ...(platform === 'ios' ? MISSING_ON_IOS : [])])
    runInContext(`delete ${reference(path)}`, realm);
  const Bytes = runInContext('globalThis.global = globalThis; Uint8Array', realm) as typeof Uint8Array;
  return Object.assign(realm, {
    atob,
    btoa,
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
      getRuntimeProperties: () => ({}),
    },
    TextEncoder: class {
      encode = (text = ''): Uint8Array => Bytes.from(Buffer.from(text));
    },
  });
}
