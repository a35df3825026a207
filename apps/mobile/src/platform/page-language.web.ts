import type { Language } from '@convoy/words';

/** Screen readers choose their voice by it, and browsers their hyphens. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
