import type { Language } from '@convoy/words';

/** Only a web page declares its language. */
export function declareLanguage(_language: Language): void {}
