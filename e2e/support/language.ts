import { readFileSync } from 'node:fs';
import { Reader } from '@convoy/words';

/** The language that `SCREENS_IN=de` has the screens looked at in. */
export const SCREENS_IN = process.env.SCREENS_IN;

const catalogue = SCREENS_IN
  ? JSON.parse(readFileSync(`packages/words/catalogues/${SCREENS_IN}.json`, 'utf8'))
  : {};
const reader = new Reader(SCREENS_IN ?? 'en', catalogue);

export const worded = (message, values) => reader.translate(message, values);

/** Tells the app's own words from what users wrote, which may be cut short. */
export const OWN_WORDS = [
  ...new Set(
    Object.values(catalogue)
      .join(' ')
      .match(/\p{L}+/gu),
  ),
];
