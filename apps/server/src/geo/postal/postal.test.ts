import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { distanceM } from '@convoy/core';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { scratchDir, useTestServer } from '../../../test/test-server';
import { addPostalTable } from './add-postal-table';
import { postalTablePath } from './postal-tables';

const server = useTestServer();
const lookUp = (country, postal) => server.signedOut.postal.lookUp({ country, postal });
const row = (country, code, name, lat, lon) =>
  [country, code, name, 'State', '', '', '', '', '', lat, lon, 4].join('\t');

async function add(content) {
  const path = join(await scratchDir(), 'table');
  await writeFile(path, content);
  return addPostalTable(server.settings.DATA_DIR, path);
}

test('the US table comes with the product', async () => {
  expect(await lookUp('us', '90210')).toEqual({
    'post code': '90210',
    country: 'United States',
    places: [
      { 'place name': 'Beverly Hills', latitude: '34.0901', longitude: '-118.4065', state: 'California' },
    ],
  });
  expect(await lookUp('US', '02210')).toMatchObject({
    'post code': '02210',
    places: [{ 'place name': 'Boston' }],
  });
  await expect(lookUp('US', '00000')).rejects.toMatchObject({ status: 404 });
});

test('a table added while the server runs resolves full codes however they are typed', async () => {
  await expect(lookUp('GB', 'SE1 4PR')).rejects.toThrow(/no postal codes for United Kingdom/);
  const rows = [row('GB', 'SE1', 'Southwark', 51.5, -0.09), row('GB', 'SE14', 'New Cross', 51.47, -0.04)];
  await add(zipSync({ 'readme.txt': strToU8('About'), 'GB.txt': strToU8(`\ufeff${rows.join('\r\n')}\r\n`) }));
  for (const typed of ['SE1 4PR', 'se14pr', ' se1 '])
    expect((await lookUp('GB', typed))['post code']).toBe('SE1');
  expect((await lookUp('uk', 'SE14 6AD'))['post code']).toBe('SE14');
  const { items } = await server.signedOut.postal.countries();
  expect(items).toContainEqual({ code: 'GB', name: 'United Kingdom', hasPostalTable: true });
});

test.each([
  ['BR', ['01000-000', '06000-000'], '01310-100', '90010-150'],
  ['CL', ['8320000', '8380000'], '8340518', '2340025'],
  ['CN', ['100000', '101100'], '100080', '200120'],
])(
  'in %s a code resolves to the listed one that begins its range',
  async (country, listed, typed, elsewhere) => {
    await add(listed.map((code) => row(country, code, 'Town', 10, 10)).join('\n'));
    expect((await lookUp(country, typed))['post code']).toBe(listed[0]);
    await expect(lookUp(country, elsewhere)).rejects.toThrow(/pick a town/);
  },
);

test('a file whose cells a spreadsheet quoted imports', async () => {
  await add(`"${row('FR', '01000', 'Bourg-en-Bresse', 46.2, 5.2).replaceAll('\t', '"\t"')}"`);
  expect((await lookUp('FR', '01000')).places).toMatchObject([
    { 'place name': 'Bourg-en-Bresse', latitude: '46.2' },
  ]);
});

test('a bad file is refused with its cause and leaves the table as it was', async () => {
  const good = row('CA', 'K1A', 'Ottawa', 45.4, -75.7);
  await add(good);
  const before = await readFile(postalTablePath(server.settings.DATA_DIR, 'CA'));
  await expect(add(`${good}\nCA,K2A,Ottawa`)).rejects.toThrow(/Line 2/);
  await expect(add(zipSync({ 'CA.txt': strToU8(good) }).slice(0, 40))).rejects.toThrow(/cut off/);
  for (const code of ['21462.0', '21,462'])
    await expect(add(row('CA', code, 'Ottawa', 45.4, -75.7))).rejects.toThrow(`“${code}”, not a postal code`);
  await expect(add(row('CA', 'K1A', 'Ottawa', '45,4', '-75,7'))).rejects.toThrow(/“45,4”.*not degrees/);
  await expect(add('')).rejects.toThrow(/no postal codes/);
  expect(await readFile(postalTablePath(server.settings.DATA_DIR, 'CA'))).toEqual(before);
});

test.runIf(process.env.REAL_DATA_DIR)('GeoNames’ own files import', async () => {
  for (const country of ['AD', 'CA', 'DE', 'GB']) {
    await addPostalTable(
      server.settings.DATA_DIR,
      join(process.env.REAL_DATA_DIR, 'postal', `${country}.zip`),
    );
  }
  const [place] = (await lookUp('GB', 'se14pr')).places;
  expect(distanceM({ lat: +place.latitude, lon: +place.longitude }, { lat: 51.5, lon: -0.1 })).toBeLessThan(
    3000,
  );
  expect((await lookUp('CA', 'k1a 0b1'))['post code']).toBe('K1A');
  expect((await lookUp('AD', '500'))['post code']).toBe('AD500');
  expect((await lookUp('DE', '01067')).places.map((each) => each['place name'])).toContain('Dresden');
});
