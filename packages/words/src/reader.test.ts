import { afterEach, expect, test } from 'vitest';
import { findReaderWith, formatList, formatNumber, Reader, t } from '.';

const CARS = '{count, plural, one {# car} other {# cars}} behind {name}';

afterEach(() => findReaderWith(() => undefined));

test('with nobody reading, a message is its own English', () => {
  expect(t(CARS, { count: 1, name: 'the lead' })).toBe('1 car behind the lead');
  expect(t('Post|verb')).toBe('Post');
});

test('plurals follow the language, and numbers the region too', () => {
  const catalogue = { [CARS]: '{count, plural, one {# voiture} other {# voitures}} derrière {name}' };
  findReaderWith(() => new Reader('fr-FR', catalogue));
  expect(t(CARS, { count: 0, name: 'A' })).toBe('0 voiture derrière A');
  expect(formatList(['A', 'B', 'C'])).toBe('A, B et C');
  findReaderWith(() => new Reader('de-DE'));
  expect(formatNumber(1234.5)).toBe('1.234,5');
  findReaderWith(() => new Reader('de-CH'));
  expect(formatNumber(234.5)).toBe('234.5');
});

test.each(['C:\\x41\\u0042', '{count}', "it's # '{'", '$& \\'])(
  'a user’s text stays as written: %s',
  (name) => {
    expect(t(CARS, { count: 2, name })).toBe(`2 cars behind ${name}`);
  },
);
