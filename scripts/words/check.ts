// Fails unless each catalogue translates exactly the messages in the source, with the same values.
import { readFileSync } from 'node:fs';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import type { Catalogue } from '@convoy/words';
import { placeholdersOf } from './placeholders';

function faultOf(message: string, translation: string | undefined): string | null {
  if (!translation?.trim()) return 'is not translated';
  try {
    const [wanted, given] = [message, translation].map((text) => placeholdersOf(text).join(', '));
    return wanted === given ? null : `has the values {${wanted}}, and its translation {${given}}`;
  } catch (error) {
    return `is not valid ICU: ${(error as Error).message}`;
  }
}

function faultsOf(messages: Set<string>, catalogue: Catalogue): string[] {
  return [...new Set([...messages, ...Object.keys(catalogue)])].flatMap((message) => {
    const fault = messages.has(message) ? faultOf(message, catalogue[message]) : 'is no longer used';
    return fault ? `${JSON.stringify(message)} ${fault}` : [];
  });
}

const config = getConfig();
const [source] = await getCatalogs(config);
const extracted = await source?.collect();
if (!source || !extracted) throw new Error('The messages could not be extracted');
const messages = new Set(Object.keys(extracted));
const faults = config.locales.flatMap((language) => {
  const catalogue = JSON.parse(readFileSync(source.getFilename(language), 'utf8')) as Catalogue;
  return faultsOf(messages, catalogue).map((fault) => `${language}: ${fault}`);
});
if (faults.length > 0) {
  console.error(
    `${faults.join('\n')}\nRun npm run words, and fill in the catalogues: see docs/languages.md.`,
  );
  process.exitCode = 1;
}
