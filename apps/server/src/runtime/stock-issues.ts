import { currentReader, type Language } from '@convoy/words';
import { z } from 'zod';

const LOCALES: Record<Language, z.core.$ZodErrorMap> = {
  en: z.locales.en().localeError,
  de: z.locales.de().localeError,
  fr: z.locales.fr().localeError,
  es: z.locales.es().localeError,
};

/** For an input whose schema has no message of ours: Zod's own, which does not say which input it is about. */
export const wordStockIssue: z.core.$ZodErrorMap = (issue) => {
  const stock = LOCALES[currentReader().language](issue);
  const message = typeof stock === 'string' ? stock : stock?.message;
  return issue.path?.length ? `${issue.path.map(String).join('.')}: ${message}` : message;
};
