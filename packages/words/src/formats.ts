import { currentReader } from './reader';

export type Instant = string | number | Date;

/** Making a formatter costs far more than using one, so each is kept. */
function formatterFor<Options, Formatter>(
  make: (locale: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const made = new Map<string, Formatter>();
  return (options) => {
    // Intl takes English with no region to be American, and ours is British.
    const locale = currentReader().locale.replace(/^en$/, 'en-GB');
    const key = locale + JSON.stringify(options);
    let formatter = made.get(key);
    if (!formatter) made.set(key, (formatter = make(locale, options)));
    return formatter;
  };
}

const numbers = formatterFor(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);
const dates = formatterFor(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);
const lists = formatterFor((locale, options: Intl.ListFormatOptions) => new Intl.ListFormat(locale, options));

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  return numbers(options).format(value);
}

export function formatDate(at: Instant, options: Intl.DateTimeFormatOptions): string {
  return dates(options).format(new Date(at));
}

/** "A, B and C". */
export function formatList(items: string[], options: Intl.ListFormatOptions = {}): string {
  return lists(options).format(items);
}
