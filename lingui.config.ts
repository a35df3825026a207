import { defineConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-json';
import { LANGUAGES } from './packages/words/src/languages';
import { extractor } from './scripts/words/extractor';

export default defineConfig({
  // English needs no catalogue: it is each message's id.
  locales: LANGUAGES.filter((language) => language !== 'en'),
  catalogs: [
    {
      path: '<rootDir>/packages/words/catalogues/{locale}',
      include: ['<rootDir>/{apps,packages}/*/src/**/*.{ts,tsx}', '<rootDir>/apps/mobile/app.config.ts'],
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  extractors: [extractor],
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
});
