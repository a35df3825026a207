import type { Place, PlaceQuery } from '@convoy/contract';
import { formatCoordinates } from '@convoy/core';
import { invalid, unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { lookUp } from '../lookup-thread';
import { isLink, parseCoordinates } from './coordinates';
import { searchPhoton } from './photon';
import type { Hit } from './place-index';
import { awayM, bestHits } from './ranking';
import { wordsOf } from './words';

/** Searches the regions, the world's towns and, if one is set, a Photon server. */
export class PlaceSearch {
  constructor(private readonly deps: Pick<Infrastructure, 'settings' | 'log'>) {}

  async search(query: PlaceQuery): Promise<Place[]> {
    const pasted = parseCoordinates(query.q);
    if (pasted) {
      const name = formatCoordinates(pasted);
      return [{ ...pasted, name, kind: 'coordinates', area: '', distanceM: awayM(query, pasted) }];
    }
    if (isLink(query.q))
      throw invalid('That link holds no coordinates. Open it, and copy the address or coordinates.', 'q');
    if (/\d°.*\d°|\d\.\d.*\d\.\d/.test(query.q))
      throw invalid('Those coordinates could not be read. Write latitude first, like 42.5063, 1.5218.', 'q');
    const [own, outside] = await Promise.all([
      lookUp('places', this.deps.settings.DATA_DIR, query),
      this.askPhoton(query),
    ]);
    if (!outside && own.length === 0) throw unavailable('Search is unavailable. Try again in a moment.');
    return bestHits([...own, ...(outside ?? [])], query).map(({ place }) => ({
      ...place,
      distanceM: awayM(query, place),
    }));
  }

  along(polyline: string, kind: Place['kind']): Promise<Place[]> {
    return lookUp('placesAlong', this.deps.settings.DATA_DIR, polyline, kind);
  }

  /** Null when it is down. */
  private async askPhoton(query: PlaceQuery): Promise<Hit[] | null> {
    const { settings, log } = this.deps;
    if (!settings.PHOTON_URL) return [];
    try {
      const fit = wordsOf(query.q).length;
      return (await searchPhoton(settings.PHOTON_URL, query)).map((place) => ({ place, fit }));
    } catch (err) {
      log.warn({ err }, 'place search failed');
      return null;
    }
  }
}
