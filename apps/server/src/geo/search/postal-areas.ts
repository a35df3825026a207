import type { IndexedPlace } from '../atlas/place-rows';
import type { PostalTables } from '../postal/postal-tables';

/** Such as 90210, 17101-1234, AD300 or SE1 4PR. Shorter ones are a house's or a road's number, being typed. */
const POSTAL_CODE =
  /^(?=.{4})([A-Z]{0,2}[- ]?\d[\d -]{2,9}|\d{4} ?[A-Z]{2}|[A-Z]{1,2}\d[A-Z\d]? ?[A-Z\d]{3,4})$/i;

/** The areas of that code, in every country that has a postal table here. */
export async function postalAreasOf(postal: PostalTables, text: string): Promise<IndexedPlace[]> {
  const countries = POSTAL_CODE.test(text) ? await postal.countries() : [];
  const areas: IndexedPlace[] = [];
  for (const country of countries.filter(({ hasPostalTable }) => hasPostalTable)) {
    const found = await postal.find(country.code, text);
    if (!found) continue;
    const [{ name, state, lat, lon }] = found.places;
    const area = [state, country.name].filter(Boolean).join(', ');
    areas.push({ name: `${found.code} ${name}`, kind: 'town', lat, lon, area, aliases: '', weight: 5 });
  }
  return areas;
}
