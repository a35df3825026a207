import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodePolyline, travel } from '@convoy/core';
import { ISLAND_PLACES, islandPoint } from '@convoy/sim';
import { beforeAll, describe, expect, test } from 'vitest';
import { osmXml } from '../../../test/osm-maps';
import { planOf } from '../../../test/plans';
import { useIslandServer } from '../../../test/regions';
import { scratchDir } from '../../../test/test-server';
import { addRegion } from '../regions/add-region';
import { parseCoordinates } from './coordinates';
import { placesAlong } from './places-along';

const server = useIslandServer();
const { harbour, summit, eastTown } = ISLAND_PLACES;
let user;
beforeAll(async () => void (user = await server.signUp()));
const first = async (q, { lat, lon } = harbour) =>
  (await user.api.geo.searchPlaces({ q, lat, lon })).items[0];

test.each([
  ['camshaft', 'Camshaft Pass'],
  ['  CAFE cremaillere ', 'Café Crémaillère'],
  ['gaskte bay', 'Gasket Bay'],
  ['5 high street', '5 High Street'],
  ['1 High St.', '1 High Street'],
  ['5, High St', '5 High Street'],
  ['High Street 5, Port Pinion', '5 High Street'],
  ['Port Pinion, High Street 5', '5 High Street'],
  ['5 High St, Port Pinion, TI 17101, Atlantis', '5 High Street'],
  ['170 High Street', 'High Street'],
  ['2nd ave', 'Second Avenue'],
  ['tappet rd', 'Tappet Road'],
  ['M-1', 'Flywheel Expressway'],
  ['petrol', 'Pinion Fuel'],
  ['gas station near me', 'Pinion Fuel'],
  ['fuel in gasket bay', 'Bay Services'],
  [' ZURICH', 'Zürich'],
  ['Manchster', 'Manchester'],
  ['München', 'Munich'],
  ['Mt Vernon', 'Mount Vernon'],
  ['Quuxweg 12, 3900 Brig, Switzerland', 'Brig'],
  ['90210', '90210 Beverly Hills'],
  ['17101-1234', '17101 Harrisburg'],
  ['Tankstelle Gasket Bay', 'Bay Services'],
  ['pinion fuel', 'Pinion Fuel'],
  ['camshaft pass', 'Camshaft Pass'],
  ['pass road', 'Pass Road'],
  ['"high" OR * street', undefined],
  ['https://www.google.com/maps/dir/Port+Pinion/Gasket+Bay/@44.01,-25.01,12z', 'Gasket Bay'],
  ['https://www.google.com/maps/search/?api=1&query=Caf%C3%A9+Cr%C3%A9maill%C3%A8re', 'Café Crémaillère'],
  ['46.5, -8.25', '46.5, -8.25'],
])('searching for “%s” finds %s first', async (q, name) => {
  expect((await first(q))?.name).toBe(name);
});

test.each([
  ['Pinion Fuel', 'fuel, Tankstelle in der Nähe, station-service, gasolinera cerca de mí, gas stati'],
  ['Volt Stop', 'EV charging, Ladesäule, borne de recharge, punto de recarga'],
  ['The Idle Cup', 'coffee, Kaffee, café près de moi, cafetería'],
  ['The Big End', 'lunch, restaurants, Essen, déjeuner, comida, resturant'],
  ['Toilets', 'toilets, WC, Toiletten, toilettes, aseos'],
  ['Car park', 'parking, Parkplatz, stationnement, aparcamiento'],
  ['Dipstick Point', 'viewpoints, Aussichtspunkt, point de vue, mirador'],
  ['Camshaft Pass', 'mountain passes, Pässe, cols, puerto de montaña'],
])('the nearest of its kind, %s, is found in four languages', async (name, queries) => {
  for (const q of queries.split(', ')) expect((await first(q))?.name, q).toBe(name);
});

test('a kind leaves out what is private, and still offers a city of that name', async () => {
  const found = async (query) => (await user.api.geo.searchPlaces({ ...harbour, ...query })).items;
  expect(await found({ q: 'parking' })).toHaveLength(1);
  expect((await found({ q: 'essen' })).map(({ name }) => name)).toEqual(['The Big End', 'Essen']);
  expect((await found({ q: 'essen', kind: 'town' }))[0]).toMatchObject({ name: 'Essen', area: 'Germany' });
});

test('a plus code is read whole, or short with its town or near the searcher', async () => {
  const ordino = { lat: expect.closeTo(42.5563, 3), lon: expect.closeTo(1.5334, 3) };
  for (const q of ['8FJ3HG4M+G9', 'HG4M+G9 Ordino', 'hg4m+g9x, Ordino, Andorra'])
    expect(await first(q), q).toMatchObject(ordino);
  expect(await first('HG4M+G9', { lat: 42.5, lon: 1.5 })).toMatchObject(ordino);
  await expect(first('HG4M+G9', {})).rejects.toThrow(/needs its town/);
});

test('a link to directions gives each of its stops, or names the one that is not found', async () => {
  const stopsOf = (path) =>
    user.api.geo.directionsStops({ q: `https://www.google.com/maps/dir/${path}/@44,-25,12z` });
  const { items } = await stopsOf('Port+Pinion/44.008,-25.001/Gasket+Bay');
  expect(items.map(({ name }) => name)).toEqual(['Port Pinion', '44.008, -25.001', 'Gasket Bay']);
  await expect(stopsOf('Port+Pinion/Quuxweg')).rejects.toThrow(/“Quuxweg”/);
});

test.each([
  ['a street', islandPoint(-4500, -12), 'High Street'],
  ['the middle of a long road', islandPoint(40, 2600), 'Tappet Tunnel'],
  ['a fuel station', islandPoint(-4400, 30), 'Pinion Fuel'],
  ['the top of a pass', islandPoint(10, 830), 'Camshaft Pass'],
  ['a field', islandPoint(-4000, 1500), 'Port Pinion'],
  ['no region', { lat: 46.314, lon: 7.985 }, 'Brig'],
  ['the ocean', { lat: 30, lon: -40 }, undefined],
])('a pin on %s is named after it, or after what is near', async (_where, point, name) => {
  expect((await user.api.geo.placeAt(point)).place?.name).toBe(name);
});

describe('in a German-speaking valley', () => {
  const valley = { lat: 47.1, lon: 11.1 };
  beforeAll(async () => {
    const file = join(await scratchDir(), 'tal.osm');
    const drawn = [
      [{ highway: 'primary', name: 'Goethestraße' }, [47.1, 11.1], [47.1, 11.11]],
      [{ highway: 'primary', name: 'Nürnberger Straße' }, [47.1, 11.11], [47.1, 11.12]],
      [{ 'addr:housenumber': '60a', 'addr:street': 'Goethestraße' }, [47.1002, 11.105]],
      [{ place: 'hamlet', name: 'Niederau' }, [47.12, 11.1]],
      [{ 'addr:housenumber': '122', 'addr:place': 'Niederau' }, [47.125, 11.1]],
    ];
    await writeFile(file, osmXml(drawn));
    await addRegion(server.settings.DATA_DIR, file);
  });

  test.each([
    ['Goethe Str.', 'Goethestraße'],
    ['goethestra', 'Goethestraße'],
    ['Goethestr. 60', '60a Goethestraße'],
    ['Goethestraße 60a 6441 Niederau', '60a Goethestraße'],
    ['Nürnbergerstr.', 'Nürnberger Straße'],
    ['Nuernberger Strasse', 'Nürnberger Straße'],
    ['Niederau 122', '122 Niederau'],
    ['Niederau 12', 'Niederau'],
  ])('“%s” finds %s', async (q, name) => {
    expect((await first(q, valley))?.name).toBe(name);
  });
});

test('namesakes are told apart by state or country, and else by which is nearer', async () => {
  expect((await first('paris', {})).area).toBe('France');
  expect((await first('paris', { lat: 33.6, lon: -95.5 })).area).toBe('Texas, United States');
  expect((await first('Paris TX')).area).toBe('Texas, United States');
  expect((await first('Portland, Maine')).area).toBe('Maine, United States');
  expect((await first('Boston UK')).area).toBe('United Kingdom');
});

test.each([
  '40.2645,-76.8835',
  '\u200E(40.2645, −76.8835)',
  '40,2645; -76,8835',
  '40,2645, -76,8835',
  'Lat: 40.2645 Long: -76.8835',
  '40.26450° N, 76.88350° W',
  '40.2645N76.8835W',
  'W 76.8835 N 40.2645',
  '40°15\'52.2"N 76°53\'00.6"W',
  '40° 15′ 52.2″, -76° 53′ 0.6″',
  'N40° 15.870 W076° 53.010',
  'geo:40.2645,-76.8835;u=35',
  'geo:0,0?q=40.2645,-76.8835(Capitol)',
  'https://www.google.com/maps/@40.2645,-76.8835,15z',
  'https://www.google.com/maps/place/Capitol/@40.2,-76.8,11z/data=!4m6!3m5!8m2!3d40.2645!4d-76.8835',
  'https://www.google.com/maps/search/?api=1&query=40.2645%2C-76.8835',
  'https://maps.apple.com/place?coordinate=40.2645%2C-76.8835&name=Capitol',
  'https://www.google.com/maps/dir/40.1,-76.1/40.2,-76.2/40.2645,-76.8835/@40.3,-76.5,12z',
  'https://www.google.com/maps/dir//Capitol/@40.3,-76.5,12z/data=!4m8!1m0!1m5!1m1!1s0x8:0x1!2m2!1d-76.8835!2d40.2645',
  'https://www.google.com/maps/dir/?api=1&origin=40.1,-76.1&destination=40.2645%2C-76.8835',
  'https://maps.apple.com/?saddr=40.1,-76.1&daddr=40.2645,-76.8835',
  'https://www.openstreetmap.org/directions?route=40.1%2C-76.1%3B40.2645%2C-76.8835#map=9/40.3/-76.5',
  'https://waze.com/ul?ll=40.2645%2C-76.8835&navigate=yes',
  'https://www.openstreetmap.org/?mlat=40.2645&mlon=-76.8835#map=11/40.2/-76.8',
])('%s is read as coordinates', async (text) => {
  expect(await first(text)).toMatchObject({
    lat: expect.closeTo(40.2645, 5),
    lon: expect.closeTo(-76.8835, 5),
  });
});

test.each(['10 12', '142.5, 1.5', "42°75'N 1°31'E", 'N 2nd'])('%s is not coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('a long link is read, and what cannot be read says why', async () => {
  expect((await first(`https://www.google.com/maps/place/${'x'.repeat(400)}/@42.5,1.5,9z`)).lat).toBe(42.5);
  await expect(first('https://maps.app.goo.gl/abc')).rejects.toThrow(/holds no coordinates/);
  await expect(first('142.5, 1.5')).rejects.toThrow(/latitude first/);
});

test('fuel along a route comes in the order that it is passed', async () => {
  const { route } = await planOf(user, eastTown, [summit], harbour);
  const { items } = await user.api.geo.placesAlong({ polyline: route.polyline, kind: 'fuel' });
  expect(items.map(({ name }) => name)).toEqual(['Bay Services', 'Pinion Fuel']);
  expect((await user.api.geo.placesAlong({ polyline: route.polyline, kind: 'toilets' })).items).toMatchObject(
    [{ name: 'Toilets', kind: 'toilets' }],
  );
});

test('the cafés of the first town do not crowd out the one at the pass', () => {
  const cafeAt = (northM) => ({ name: `${northM} m`, kind: 'cafe', ...travel(harbour, 0, northM) });
  const places = [...Array.from({ length: 50 }, (_, index) => cafeAt(20 * index)), cafeAt(30_000)];
  const found = placesAlong(
    [{ within: () => places }],
    encodePolyline([harbour, travel(harbour, 0, 40_000)]),
    'cafe',
  );
  expect([found[0].name, found.at(-1).name, found.length]).toEqual(['0 m', '30000 m', 30]);
});
