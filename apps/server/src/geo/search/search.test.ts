import { encodePolyline, travel } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { beforeAll, expect, test } from 'vitest';
import { planOf } from '../../../test/plans';
import { useIslandServer } from '../../../test/regions';
import { parseCoordinates } from './coordinates';
import { placesAlong } from './find-places';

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
  ['46.5, -8.25', '46.5, -8.25'],
])('searching for “%s” finds %s first', async (q, name) => {
  expect((await first(q))?.name).toBe(name);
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
  'https://waze.com/ul?ll=40.2645%2C-76.8835&navigate=yes',
  'https://www.openstreetmap.org/?mlat=40.2645&mlon=-76.8835#map=11/40.2/-76.8',
])('%s is read as coordinates', (text) => {
  expect(parseCoordinates(text)).toEqual({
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
});

test('the cafés of the first town do not crowd out the one at the pass', () => {
  const cafeAt = (northM) => ({ name: `${northM} m`, kind: 'cafe', ...travel(harbour, 0, northM) });
  const places = [...Array.from({ length: 50 }, (_, index) => cafeAt(20 * index)), cafeAt(30_000)];
  const found = placesAlong([{ places }], encodePolyline([harbour, travel(harbour, 0, 40_000)]), 'cafe');
  expect([found[0].name, found.at(-1).name, found.length]).toEqual(['0 m', '30000 m', 30]);
});
