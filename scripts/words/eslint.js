import lingui from 'eslint-plugin-lingui';

/** Finds text that a user would read and that bypasses `t`. */
export const userText = {
  files: ['apps/{mobile,server}/src/**/*.{ts,tsx}', 'packages/{core,contract,client}/src/**/*.ts'],
  // Operators read English.
  ignores: [
    '**/*.{test,cases,d}.{ts,tsx}',
    'apps/server/src/{cli,operator,database,tables,demo,access/walk}/**',
    'apps/server/src/runtime/settings.ts',
  ],
  plugins: { lingui },
  rules: {
    'lingui/no-unlocalized-strings': [
      'error',
      {
        // Keys, paths and constants: one word that does not start as a sentence does, or all capitals.
        ignore: ['^(?![A-Z])\\S+$', '^[^a-z]+$'],
        ignoreFunctions: [
          'Error',
          'OperatorError',
          'sql',
          'sql.*',
          'console.*',
          '*log.*',
          'require',
          '*.for',
          '*.query',
          '*.prepare',
          '*.exec',
        ],
        ignoreNames: ['testID', 'fontFamily', 'd'],
      },
    ],
  },
};

/** At import nobody is reading yet, so the text would stay English. */
export const NO_WORDS_AT_IMPORT = {
  selector: "CallExpression[callee.name='t']:not(:function CallExpression)",
  message: 'Call t() when the text is needed: make this a function.',
};
