import type { Catalogue, Language } from '@convoy/words';
import { get, set } from 'idb-keyval';
import { log } from './log';

const DOWNLOADS: Record<Exclude<Language, 'en'>, () => Promise<{ default: Catalogue }>> = {
  de: () => import('@convoy/words/catalogues/de.json'),
  fr: () => import('@convoy/words/catalogues/fr.json'),
  es: () => import('@convoy/words/catalogues/es.json'),
};

/** Downloads this language alone. The service worker keeps none, so a copy is kept here for when there is no signal. */
export async function loadCatalogue(language: Language): Promise<Catalogue> {
  if (language === 'en') return {};
  const key = `catalogue:${language}`;
  try {
    const catalogue = (await DOWNLOADS[language]()).default;
    set(key, catalogue).catch(log.failure('keep the language for offline use'));
    return catalogue;
  } catch (error) {
    const kept = await get<Catalogue>(key);
    if (!kept) throw error;
    return kept;
  }
}
