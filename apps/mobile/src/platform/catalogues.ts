import type { Catalogue, Language } from '@convoy/words';
import de from '@convoy/words/catalogues/de.json';
import es from '@convoy/words/catalogues/es.json';
import fr from '@convoy/words/catalogues/fr.json';

const CATALOGUES: Record<Language, Catalogue> = { en: {}, de, fr, es };

export async function loadCatalogue(language: Language): Promise<Catalogue> {
  return CATALOGUES[language];
}
