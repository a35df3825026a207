import { ELEMENT_TYPES, type OsmBlocks, type OsmElement, type OsmWay } from './elements';
import { pbfBlocks } from './read-pbf';

function* elementsOf(blocks: OsmBlocks): Generator<OsmElement, undefined> {
  for (const block of blocks) yield* block();
}

function compare(a: OsmElement, b: OsmElement): number {
  return a.type === b.type ? a.id - b.id : ELEMENT_TYPES.indexOf(a.type) - ELEMENT_TYPES.indexOf(b.type);
}

/** Walks .osm.pbf files in step, giving each element's copies in the order of the files. */
function* copiesIn(files: string[]): Generator<[OsmElement, ...OsmElement[]]> {
  const readers = files
    .map((file) => elementsOf(pbfBlocks(file)))
    .map((rest) => ({ head: rest.next().value, rest }));
  for (;;) {
    let least: OsmElement | undefined;
    for (const { head } of readers) if (head && (!least || compare(head, least) < 0)) least = head;
    if (!least) return;
    const copies: [OsmElement, ...OsmElement[]] = [least];
    for (const reader of readers) {
      if (!reader.head || compare(reader.head, least) !== 0) continue;
      if (reader.head !== least) copies.push(reader.head);
      reader.head = reader.rest.next().value;
    }
    yield copies;
  }
}

/** Whether two files hold a node or a way in common. Renumbered extracts use the same ids for different things. */
export function overlap(file: string, other: string): boolean {
  let idsClash = false;
  for (const [first, second] of copiesIn([file, other])) {
    if (!second) continue;
    if (first.type !== 'node' || second.type !== 'node') return first.type === 'way' && !idsClash;
    if (first.latE7 === second.latE7 && first.lonE7 === second.lonE7) return true;
    idsClash = true;
  }
  return false;
}

/**
 * A way that was split between two extracts' dates is shorter in the newer one, which may lack the other part.
 * These are the ends that only the older copy has.
 */
function lostEnds(older: OsmWay, newer: OsmWay): OsmWay[] {
  const kept = new Set(newer.refs);
  const first = older.refs.findIndex((ref) => kept.has(ref));
  const last = older.refs.findLastIndex((ref) => kept.has(ref));
  const ends = first < 0 ? [older.refs] : [older.refs.slice(0, first + 1), older.refs.slice(last)];
  return ends.filter((refs) => refs.length >= 2).map((refs) => ({ ...older, refs }));
}

/** The elements of several .osm.pbf files, each once and in the format's order. The newest file comes first, and wins. */
export function* merged(files: string[]): Generator<OsmElement> {
  const ends: OsmWay[] = [];
  let lastWayId = 0;
  const takeEnds = (): OsmWay[] => ends.splice(0).map((way) => ({ ...way, id: ++lastWayId }));
  for (const copies of copiesIn(files)) {
    const newest = copies[0];
    if (newest.type === 'way') {
      lastWayId = newest.id;
      for (const older of copies.slice(1)) if (older.type === 'way') ends.push(...lostEnds(older, newest));
    } else if (newest.type === 'relation') yield* takeEnds();
    yield newest;
  }
  yield* takeEnds();
}
