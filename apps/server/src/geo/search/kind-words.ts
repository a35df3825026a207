import type { RoadsideKind } from '@convoy/contract';
import { wordsOf } from '../atlas/words';
import type { TypedWord } from './typed-words';
import { startsWithOneTypo } from './typos';

/** What people type for each kind of stop: a line each of English, German, French and Spanish. A final s is ignored. */
const PHRASES: Record<RoadsideKind, string> = {
  fuel: `fuel, petrol, gas, gasoline, diesel, fuel station, petrol station, gas station, filling station, service station,
    Tankstelle, Tankstellen, tanken, Benzin, Sprit, Kraftstoff,
    station-service, stations-service, station essence, essence, carburant, gazole,
    gasolinera, gasolina, combustible, estación de servicio, repostar`,
  charging: `charging, charger, EV, EV charging, EV charger, charging station, EV charging station, charging point,
    charge point, electric car charging, fast charger,
    Ladestation, Ladestationen, Ladesäule, Ladesäulen, Ladesaeule, Ladepunkt, E-Ladestation, Stromtankstelle, aufladen,
    recharge, borne, borne de recharge, station de recharge, borne électrique,
    recarga, cargador, punto de recarga, punto de carga, estación de carga, electrolinera, cargador eléctrico`,
  cafe: `café, coffee, coffee shop, coffee stop,
    Kaffee, Kaffeehaus,
    salon de thé,
    cafetería`,
  food: `food, restaurant, lunch, dinner, eat, fast food, something to eat, place to eat,
    Essen, Mittagessen, Abendessen, Gaststätte, Imbiss,
    manger, déjeuner, dîner, repas, resto, restauration, nourriture,
    restaurante, comida, comer, almuerzo, almorzar, cena, cenar`,
  toilets: `toilet, public toilet, restroom, rest room, bathroom, washroom, loo, WC,
    Toilette, Toiletten, Klo,
    toilettes publiques,
    aseo, baño, baño público, lavabo, servicios, sanitario`,
  parking: `parking, car park, carpark, parking lot, parking garage,
    Parkplatz, Parkplätze, parken, Parkhaus,
    stationnement, se garer,
    aparcamiento, aparcar, estacionamiento`,
  viewpoint: `viewpoint, view point, scenic view, scenic overlook, overlook, lookout,
    Aussichtspunkt, Aussichtspunkte, Aussicht,
    point de vue, belvédère, panorama,
    mirador, miradores`,
  pass: `pass, passes, mountain pass, mountain passes,
    Pässe, Bergpass, Gebirgspass, Alpenpass, Passhöhe,
    col, col de montagne,
    puerto de montaña, paso de montaña, collado`,
};

/** Of "nearest … to me", "in der Nähe", "près de moi" and "cerca de mí". */
const FILLERS = new Set(
  `near nearby nearest closest me to in the at around here der nahe bei nachste nachster von de d pres proche proximite
  le la plus moi a cerca cercana cercano mas mi en aqui`.split(/\s+/),
);
const SHORTEST_UNFINISHED = 6;

const singular = (word: string): string => (word.length > 3 ? word.replace(/(?<!s)s$/, '') : word);
const KINDS = new Map(
  Object.entries(PHRASES).flatMap(([kind, phrases]) =>
    phrases.split(',').map((phrase): [string, RoadsideKind] => {
      const words = wordsOf(phrase).filter((word) => !FILLERS.has(word));
      return [words.map(singular).join(' '), kind as RoadsideKind];
    }),
  ),
);

export interface KindRequest {
  kind: RoadsideKind;
  /** A town or a brand. */
  rest: TypedWord[];
  /** The word is unfinished or mistyped, so a name may be meant instead. */
  isGuess: boolean;
}

/** Reads a kind of stop from the start or the end of what was typed. */
export function kindRequestIn(typed: TypedWord[]): KindRequest | null {
  const words = typed
    .filter(({ text }) => !FILLERS.has(text))
    .map((word) => ({ ...word, isOptional: false }));
  const phraseOf = (some: TypedWord[]): string => some.map(({ text }) => singular(text)).join(' ');
  const phrase = phraseOf(words);
  const guess = (fits: (known: string, typed: string) => boolean): KindRequest | null => {
    const [, kind] =
      [...KINDS].find(([known]) => fits(known.replaceAll(' ', ''), phrase.replaceAll(' ', ''))) ?? [];
    return kind && phrase.length >= SHORTEST_UNFINISHED ? { kind, rest: [], isGuess: true } : null;
  };
  const unfinished = !KINDS.has(phrase) && guess((known, start) => known.startsWith(start));
  if (unfinished) return unfinished;
  for (let length = words.length; length > 0; length--) {
    const first = KINDS.get(phraseOf(words.slice(0, length)));
    if (first) return { kind: first, rest: words.slice(length), isGuess: false };
    const last = KINDS.get(phraseOf(words.slice(-length)));
    if (last) return { kind: last, rest: words.slice(0, -length), isGuess: false };
  }
  return guess(startsWithOneTypo);
}
