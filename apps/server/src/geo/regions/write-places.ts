import type { Bounds } from '@convoy/core';
import { readAtlas } from '../atlas/atlas';
import type { IndexedPlace } from '../atlas/place-rows';
import { PLACES_PER_STEP, type PlaceWriter } from '../atlas/place-writer';
import { grown } from '../atlas/plane';
import { wordsOf } from '../atlas/words';
import { ensureWorldAtlas } from '../world/world-atlas';
import { Surroundings } from './surroundings';
import type { Workspace } from './workspace';

const STAGE = 'Indexing places';
/** Of the stage's time, for finding each place's town. */
const PLACING_SHARE = 0.15;
/** A suburb's addresses name a city whose centre may be this far outside the extract. */
const NEIGHBOURS_DEG = 0.3;

/** Gives each place its town, and makes them searchable. */
export async function writePlaces(
  workspace: Pick<Workspace, 'checkpoint'>,
  writer: PlaceWriter,
  places: IndexedPlace[],
  region: { name: string; bounds: Bounds },
): Promise<void> {
  await workspace.checkpoint(STAGE, 0);
  const surroundings = new Surroundings(
    places.filter(({ kind }) => kind === 'town'),
    readAtlas(await ensureWorldAtlas(), (world) => world.places.within(grown(region.bounds, NEIGHBOURS_DEG))),
  );
  for (const [index, place] of places.entries()) {
    if (index % PLACES_PER_STEP === 0)
      await workspace.checkpoint(STAGE, (PLACING_SHARE * index) / places.length);
    const { town = region.name, around } = surroundings.of(place);
    place.area = place.kind === 'town' ? region.name : town;
    place.around = around;
  }
  const statesAndCountries = new Set(
    [...surroundings.worldTownsMet].map(({ area, around }) => `${area} ${around}`),
  );
  const everywhere = wordsOf([region.name, ...statesAndCountries].join(' '));
  for (const fraction of writer.write(places, everywhere))
    await workspace.checkpoint(STAGE, PLACING_SHARE + (1 - PLACING_SHARE) * fraction);
  await workspace.checkpoint(STAGE, 1);
}
