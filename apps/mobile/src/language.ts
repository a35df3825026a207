import { chooseLocale, findReaderWith, languageOf, Reader } from '@convoy/words';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand/vanilla';
import { driver } from '@/driver';
import { loadCatalogue } from '@/platform/catalogues';
import { log } from '@/platform/log';
import { declareLanguage } from '@/platform/page-language';

/** The language of this phone's screens, speech and car display. It is null until the first one has loaded. */
export const reading = createStore<{ reader: Reader | null }>(() => ({ reader: null }));

const deviceLocales = (): string[] => getLocales().map(({ languageTag }) => languageTag);
const wantedLocale = (): string => chooseLocale(deviceLocales(), driver.session.user?.language);

async function loadWantedLanguage(): Promise<void> {
  const locale = wantedLocale();
  if (locale === reading.getState().reader?.locale) return;
  try {
    const catalogue = await loadCatalogue(languageOf(locale) ?? 'en');
    if (locale === wantedLocale()) reading.setState({ reader: new Reader(locale, catalogue) });
  } catch (error) {
    log.note('load the language', error);
    // English needs no download. The wanted language is tried again when the signal returns.
    reading.setState(({ reader }) => ({ reader: reader ?? new Reader(chooseLocale(deviceLocales(), 'en')) }));
  }
}

/** Pushes and mail are written with no device to ask. */
async function tellAccountOfDevice(): Promise<void> {
  const deviceLocale = chooseLocale(deviceLocales());
  if (driver.session.user?.deviceLocale !== deviceLocale) await driver.session.updateUser({ deviceLocale });
}

// The account's chosen language is followed, else the device's.
findReaderWith(() => reading.getState().reader ?? undefined);
reading.subscribe(({ reader }) => reader && declareLanguage(reader.language));
const load = (): void => void loadWantedLanguage();
driver.session.state.subscribe(load);
driver.connectivity.subscribe(load);
driver.live.on(
  'welcome',
  () => void tellAccountOfDevice().catch(log.failure('tell the account of the language')),
);
load();
