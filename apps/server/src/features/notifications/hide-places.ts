import { t } from '@convoy/words';

/** A map link can hold a position in any form, even a shortened one. */
const LINK = /\b(?:https?:\/\/|geo:|www\.)\S+|\b[\w-]+\.[a-z]{2,}\/\S+/gi;

const DEGREES_AND_MINUTES = String.raw`\d{1,3}\s*[°º]\s*\d{1,2}(?:[.,]\d+['′’]?|\s*['′’])(?:\s*\d{1,2}(?:[.,]\d+)?\s*(?:["″”]|''))?`;
const POSITIONS = [
  // Three decimals need a pair, and a point: "10,000 or 12,000" and "10.000 - 12.000" are prices.
  String.raw`-?\d{1,3}\.\d{3,}[\s°,;/NSEW]{1,8}[-−]?\d{1,3}\.\d{3,}`,
  String.raw`-?\d{1,3}[.,]\d{4,}`,
  DEGREES_AND_MINUTES,
  // A plus code.
  String.raw`\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b`,
];
const ONE_HALF = `(?:${POSITIONS.join('|')})`;
const POSITION = new RegExp(String.raw`${ONE_HALF}(?:[\s°,;/NSEW]{1,8}${ONE_HALF})?`, 'g');

/** A push passes through Expo, Apple and Google, and any name or message may have had a position pasted into it. */
export function hidePlaces(text: string): string {
  return text.replace(LINK, t('(a link)')).replace(POSITION, t('(a place)'));
}
