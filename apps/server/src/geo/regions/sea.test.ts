import { expect, test } from 'vitest';
import { ringContains } from '../atlas/plane';
import { seaAround } from './sea';

const line = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const places = (text) => line(text).map(([lon, lat]) => ({ lat, lon }));

/** Which of the points are drawn as sea, for an extract whose roads fill 0,0 to 8,8. */
function wet(points, { coasts, streets, towns = '50,50' }) {
  const seas = seaAround(
    coasts.map((coast) => line(coast).flat()),
    [0, 0, 8, 8],
    places(streets),
    () => places(towns),
  );
  const isWet = (point) =>
    seas.some((rings) => rings.filter((ring) => ringContains(ring, point)).length === 1);
  return line(points).filter(isWet).join(' ');
}

test('the sea lies to the right of a coast, whose ways may come in any order, and goes round islands', () => {
  const coasts = ['4,3 8,2', '3,0.5 4,0.5 4,1.5 3,1.5 3,0.5', '0,2 4,3'];
  expect(wet('4,5 1,1 3.5,1 7,1 4,-0.1', { coasts, streets: '4,5 3.5,1' })).toBe('1,1 7,1 4,-0.1');
});

test('an isthmus has two seas, and a strait one', () => {
  expect(wet('4,1 4,4 4,7', { coasts: ['0,2 8,2', '8,6 0,6'], streets: '4,4' })).toBe('4,1 4,7');
  expect(wet('4,1 4,4 4,7', { coasts: ['8,2 0,2', '0,6 8,6'], streets: '4,1 4,7' })).toBe('4,4');
});

test('an island’s sea stops short of a mainland that the extract lacks', () => {
  const island = { coasts: ['0,0 8,0 8,8 0,8 0,0'], streets: '4,4' };
  expect(wet('4,4 4,8.02 4,8.1', island)).toBe('4,8.02 4,8.1');
  expect(wet('4,4 4,8.02 4,8.1', { ...island, towns: '4,8.1' })).toBe('4,8.02');
});

test('a scrap of coast floods no streets', () => {
  expect(wet('4,4 6,6', { coasts: ['1,1 2,1 2,2 1,1'], streets: '4,4 6,6' })).toBe('');
});
