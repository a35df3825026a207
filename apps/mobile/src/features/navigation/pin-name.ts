import type { LatLon } from '@convoy/core';
import { t } from '@convoy/words';
import { driver } from '@/driver';

/** After the road or place that a pin is on, or else the nearest town. Null far from any. */
export async function nameOfPin({ lat, lon }: LatLon): Promise<string | null> {
  const { place } = await driver.api.geo.placeAt({ lat, lon });
  return place && (place.kind === 'town' ? t('Near {town}', { town: place.name }) : place.name);
}
