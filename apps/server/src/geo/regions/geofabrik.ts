import { z } from 'zod';
import { OperatorError } from '../../runtime/errors';
import { searchKey } from '../atlas/words';
import { request } from './download';

const GEOFABRIK_URL = 'https://download.geofabrik.de';
const TIMEOUT_MS = 30_000;
const MAX_OFFERS = 5;
const LEAST_LIKENESS = 0.45;

/** The index names these in their own language alone. */
const ENGLISH_NAMES: Record<string, string> = {
  andalucia: 'Andalusia',
  bayern: 'Bavaria',
  bourgogne: 'Burgundy',
  bretagne: 'Brittany',
  'castilla-y-leon': 'Castile and León',
  cataluna: 'Catalonia',
  corse: 'Corsica',
  hessen: 'Hesse',
  'islas-baleares': 'Balearic Islands',
  mittelfranken: 'Middle Franconia',
  navarra: 'Navarre',
  niederbayern: 'Lower Bavaria',
  niedersachsen: 'Lower Saxony',
  'noord-brabant': 'North Brabant',
  'noord-holland': 'North Holland',
  'nordrhein-westfalen': 'North Rhine-Westphalia',
  oberbayern: 'Upper Bavaria',
  oberfranken: 'Upper Franconia',
  oberpfalz: 'Upper Palatinate',
  'pais-vasco': 'Basque Country',
  picardie: 'Picardy',
  'rheinland-pfalz': 'Rhineland-Palatinate',
  sachsen: 'Saxony',
  'sachsen-anhalt': 'Saxony-Anhalt',
  schwaben: 'Swabia',
  thueringen: 'Thuringia',
  unterfranken: 'Lower Franconia',
  'zuid-holland': 'South Holland',
};
const COUNTRY_NAMES = ['en', 'de', 'fr', 'es'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);

const Listed = z.object({
  id: z.string(),
  name: z.string(),
  'iso3166-1:alpha2': z.array(z.string().regex(/^[A-Z]{2}$/)).catch([]),
  urls: z.object({ pbf: z.url() }),
});
const Index = z.object({ features: z.array(z.object({ properties: Listed })) });

interface Extract {
  name: string;
  location: string;
  /** Such as europe/germany/bayern. */
  path: string;
  keys: string[];
}

export function titleOf(slug: string): string {
  return slug.replace(/[-_]+/g, ' ').replace(/(^| )\p{L}/gu, (letter) => letter.toUpperCase());
}

function toExtract({ id, name, urls, 'iso3166-1:alpha2': countries }: z.output<typeof Listed>): Extract {
  const path = new URL(urls.pbf).pathname.slice(1).replace(/-latest\.osm\.pbf$/, '');
  const steps = path.split('/');
  // A US state's name is its id, such as us/ohio, and some names have a translation after a line break.
  const names = name.includes('us/')
    ? [titleOf(steps.at(-1) ?? id)]
    : name.split(/\s*(?:<br ?\/?>|\(|\))\s*/);
  const [country] = countries.length === 1 ? countries : [];
  const others = [
    ...[id, ENGLISH_NAMES[id], ...steps.map((_, index) => steps.slice(index).join('/'))],
    ...COUNTRY_NAMES.map((language) => country && language.of(country)),
  ];
  const keys = [...names, ...others].flatMap((each) => (each ? searchKey(each) : []));
  return { name: names[0] ?? name, location: urls.pbf, path, keys };
}

/** Georgia is a country and a state, and adding one must not replace the other. */
function toldApart(extract: Extract, all: Extract[]): Extract {
  const isOwn = (key: string): boolean =>
    all.every((other) => other === extract || !other.keys.includes(key));
  const within = titleOf(extract.path.split('/').at(-2) ?? '');
  const name = isOwn(searchKey(extract.name)) ? extract.name : `${extract.name} (${within})`;
  return { ...extract, name, keys: extract.keys.filter(isOwn) };
}

/** The share of their pairs of letters that two names have in common. */
function likeness(a: string, b: string): number {
  const pairsOf = (text: string): Set<string> =>
    new Set([...`${text} `].map((letter, at) => (text[at - 1] ?? ' ') + letter));
  const [first, second] = [pairsOf(a), pairsOf(b)];
  return (2 * [...first].filter((pair) => second.has(pair)).length) / (first.size + second.size);
}

/** Takes only a name that fits one extract exactly, since a wrong guess would cost a long download. */
export async function findAtGeofabrik(typed: string, baseUrl = GEOFABRIK_URL): Promise<Extract> {
  const url = `${baseUrl.replace(/\/$/, '')}/index-v1-nogeom.json`;
  const response = await request(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch((error: Error) => {
    throw new OperatorError(
      `There is no file named ${typed}, and Geofabrik's index is out of reach. ${error.message}`,
    );
  });
  const index = await response
    .json()
    .then(Index.parse)
    .catch((cause: unknown) => {
      throw new OperatorError(`${url} is not Geofabrik's index. Pass the extract's URL or file instead.`, {
        cause,
      });
    });
  const [extracts, key] = [index.features.map(({ properties }) => toExtract(properties)), searchKey(typed)];
  const exact = extracts.filter(({ keys }) => keys.includes(key));
  const [only] = exact.map((extract) => toldApart(extract, extracts));
  // It keeps the name that was typed, so that `region remove` takes the same.
  if (only && exact.length === 1)
    return typed.includes('/') || searchKey(only.name) === key
      ? only
      : { ...only, name: titleOf(typed.trim()) };
  const near = extracts
    .map((extract) => ({ extract, fit: Math.max(...extract.keys.map((each) => likeness(key, each))) }))
    .filter(({ fit }) => fit >= LEAST_LIKENESS)
    .sort((a, b) => b.fit - a.fit)
    .map(({ extract }) => extract);
  const offers = (only ? exact : near).slice(0, MAX_OFFERS).map(({ path, name }) => `\n  ${path}  (${name})`);
  const verdict = only
    ? `Geofabrik has several extracts named ${typed}.`
    : `Geofabrik has no extract named ${typed}.`;
  throw new OperatorError(
    `${verdict} ${offers.length > 0 ? `Did you mean:${offers.join('')}` : `They are listed at ${baseUrl}.`}`,
  );
}
