import lingui from 'eslint-plugin-lingui';

const NOT_WORDS = [
  // Keys, paths and constants: one word that does not start as a sentence does, or all capitals.
  '^(?![A-Z])\\S+$',
  '^[^a-z]+$',
  // GeoJSON, SVG, CSS and fonts.
  '^(Feature|FeatureCollection|LineString|Point)$',
  '^(M-?\\d|xMid|(translate|rgba)?\\([\\w-]+[:, ].*\\)$|Barlow|Noto Sans)',
  // HTTP, mail and calendar headers.
  '^(Bearer|PRODID:|Car Convoy Social <|attachment; |(private|public), )|; charset=',
  // A step's type and modifier, and a list's order.
  '^((sharp|slight) (left|right)?|(on|off) ramp|exit (roundabout|rotary)|roundabout turn|new name|end of road|(drawn|straight) line)$',
  '^(oldest|newest) first$',
  // The credits that the map's licences ask for.
  '^(© OpenStreetMap|GeoNames$| ?· OpenFreeMap$)',
];

const NOT_FOR_USERS = [
  'console.*',
  '*log.*',
  'OperatorError',
  'require',
  '*.describe',
  'sql',
  'sql.*',
  '*.for',
  '*.query',
  '*.prepare',
  '*.exec',
];

function rule(...ignoreFunctions) {
  const options = {
    ignore: NOT_WORDS,
    ignoreFunctions: [...NOT_FOR_USERS, ...ignoreFunctions],
    ignoreNames: ['testID', 'd'],
  };
  return { 'lingui/no-unlocalized-strings': ['error', options] };
}

/** Finds text that a user would read and that bypasses `t`. A screen shows any error's message, so that counts too. */
export const userText = {
  files: ['apps/{mobile,server}/{app,src}/**/*.{ts,tsx}', 'packages/{core,contract,client}/src/**/*.ts'],
  ignores: [
    '**/*.{test,cases,d}.{ts,tsx}',
    // Operators and programmers read English.
    'apps/server/src/{cli,doctor,operator,database,tables,demo,access/walk}/**',
    'apps/server/src/{server,runtime/settings,http/{description,metrics,link-associations}}.ts',
    'apps/server/src/geo/{atlas,osm,outside,regions,valhalla,world}/**',
    'apps/server/src/geo/postal/{add-postal-table,geonames}.ts',
    'packages/client/src/phone-log.ts',
    // What people type, in every language at once.
    'apps/server/src/geo/search/{kind,typed}-words.ts',
    'apps/mobile/src/features/garage/makes.ts',
    // Markup.
    'apps/mobile/src/features/convoy/sheet-html.ts',
    'apps/server/src/{geo/tiles/sprites,features/convoys/sheet-map}.ts',
    'packages/core/src/gpx.ts',
  ],
  plugins: { lingui },
  rules: rule(),
};

/** The server's errors go only to its log, and no screen shows the reason that it gives for closing a socket. */
export const serverText = {
  ...userText,
  files: ['apps/server/src/**/*.ts'],
  rules: rule('Error', '*.close'),
};

/** At import nobody is reading yet, so the text would stay English. */
export const NO_WORDS_AT_IMPORT = {
  selector: "CallExpression[callee.name='t']:not(:function CallExpression)",
  message: 'Call t() when the text is needed: make this a function.',
};
