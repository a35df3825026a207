import { AsyncLocalStorage } from 'node:async_hooks';
import type { IncomingHttpHeaders } from 'node:http';
import {
  type Catalogue,
  chooseLocale,
  findReaderWith,
  type Language,
  languageOf,
  Reader,
} from '@convoy/words';
import de from '@convoy/words/catalogues/de.json' with { type: 'json' };
import es from '@convoy/words/catalogues/es.json' with { type: 'json' };
import fr from '@convoy/words/catalogues/fr.json' with { type: 'json' };
import Negotiator from 'negotiator';
import { z } from 'zod';
import { wordStockIssue } from './stock-issues';

const CATALOGUES: Record<Language, Catalogue> = { en: {}, de, fr, es };

/** Bounded, since `chooseLocale` keeps only a language and a region. */
const readers = new Map<string, Reader>();
const reading = new AsyncLocalStorage<Reader>();
findReaderWith(() => reading.getStore());
z.config({ customError: (issue) => reading.getStore() && wordStockIssue(issue) });

/** All that `work` puts into words, now or after a wait, is in this locale. */
export function readIn<Result>(locale: string, work: () => Result): Result {
  let reader = readers.get(locale);
  if (!reader) readers.set(locale, (reader = new Reader(locale, CATALOGUES[languageOf(locale) ?? 'en'])));
  return reading.run(reader, work);
}

export function localeAskedFor(request: { headers: IncomingHttpHeaders }): string {
  return chooseLocale(new Negotiator(request).languages());
}
