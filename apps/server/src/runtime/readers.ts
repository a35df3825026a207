import { AsyncLocalStorage } from 'node:async_hooks';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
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

let holdCount = 0;

/** While it is on, Node 20 runs a hook for every promise and socket write in the process. */
function release(): void {
  if (--holdCount === 0) reading.disable();
}

/** All that `work` puts into words before it ends is in this locale. */
export function readIn<Result>(locale: string, work: () => Result): Result {
  let reader = readers.get(locale);
  if (!reader) readers.set(locale, (reader = new Reader(locale, CATALOGUES[languageOf(locale) ?? 'en'])));
  holdCount++;
  let result: Result | undefined;
  try {
    return (result = reading.run(reader, work));
  } finally {
    if (result instanceof Promise) result.then(release, release);
    else release();
  }
}

/** Has `next`, and all that follows from it until the reply has gone, use the language that was asked for. */
export function answerInLanguage(response: ServerResponse, next: () => void): void {
  // A socket carries no words, and its response never closes.
  if (response.req.headers.upgrade?.toLowerCase() === 'websocket') return next();
  holdCount++;
  // Sending a file already takes all ten listeners that Node allows without a warning.
  response.setMaxListeners(response.getMaxListeners() + 1).once('close', release);
  readIn(localeAskedFor(response.req), next);
}

export function localeAskedFor(request: { headers: IncomingHttpHeaders }): string {
  return chooseLocale(new Negotiator(request).languages());
}
