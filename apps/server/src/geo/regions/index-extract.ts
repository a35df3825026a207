import { join } from 'node:path';
import type { Bounds, LatLon } from '@convoy/core';
import { OperatorError } from '../../runtime/errors';
import { type AtlasWriter, writeAtlas } from '../atlas/atlas';
import type { Style } from '../atlas/cells';
import { boxOf, type Line, ringContains } from '../atlas/plane';
import { E7, type OsmBlocks, type OsmNode, type OsmRelation, type OsmWay, type Tags } from '../osm/elements';
import { joinRings } from '../osm/multipolygon';
import { NodeStore } from '../osm/node-store';
import { openOsm } from '../osm/osm-file';
import { WayFile } from '../osm/way-file';
import { ATLAS, COAST, ROADS } from './layout';
import { areaStyleOf, lineStyleOf, pointStyleOf, roadOf } from './map-schema';
import { isSought, PlaceCollector } from './place-collector';
import { affectsRoutes, isDrivable, isRoadRelation } from './road-tags';
import type { Workspace } from './workspace';
import { writePlaces } from './write-places';

/** How long a block of ways takes to read, against one of nodes. */
const WAY_BLOCK_COST = 70;

/** The rest of the time goes on writing the roads. */
const READING_SHARE = 0.85;

const pointOf = (line: Line, at: number): LatLon => ({ lat: line[at + 1] ?? 0, lon: line[at] ?? 0 });

function centreOf(line: Line): LatLon {
  const box = boxOf([line]);
  return { lat: (box[1] + box[3]) / 2, lon: (box[0] + box[2]) / 2 };
}

const isWantedArea = ({ tags }: OsmRelation): boolean =>
  tags.type === 'multipolygon' && (areaStyleOf(tags) !== undefined || isSought(tags));

/** Passes each element of an extract to the map, the search and the roads. */
class ExtractReader {
  readonly places: PlaceCollector;
  bounds: Bounds | null = null;
  private readonly nodes = new NodeStore();
  private readonly roads: WayFile;
  private readonly coast: WayFile;
  private readonly roadTagsByNode = new Map<number, Tags>();
  /** Only of the ways that some area is made of. */
  private readonly refsByWay = new Map<number, number[]>();
  private readonly stylesByWay = new Map<number, Style>();

  constructor(
    private readonly atlas: AtlasWriter,
    dir: string,
  ) {
    this.places = new PlaceCollector(atlas.places);
    this.roads = new WayFile(join(dir, ROADS), this.nodes, 0);
    this.coast = new WayFile(join(dir, COAST), this.nodes, 1);
  }

  /** Relations come last, but say which ways to remember. */
  foresee(relation: OsmRelation): void {
    const style = relation.tags.type === 'boundary' ? lineStyleOf(relation.tags) : undefined;
    if (!style && !isWantedArea(relation)) return;
    for (const { type, ref } of relation.members) {
      if (type === 'way' && style) this.stylesByWay.set(ref, style);
      else if (type === 'way') this.refsByWay.set(ref, []);
    }
  }

  addNode(node: OsmNode): void {
    this.nodes.add(node);
    const { id, tags } = node;
    if (!tags) return;
    const point = { lat: node.latE7 / E7, lon: node.lonE7 / E7 };
    if (affectsRoutes(tags)) this.roadTagsByNode.set(id, tags);
    if (isSought(tags)) this.places.add(point, tags);
    const style = tags.name && pointStyleOf(tags);
    if (style) this.atlas.shapes.add(style, [[point.lon, point.lat]], id, tags.name);
  }

  addWay(way: OsmWay): void {
    const { id, refs, tags } = way;
    if (this.refsByWay.has(id)) this.refsByWay.set(id, refs);
    if (isDrivable(tags)) this.roads.add(way);
    if (tags.natural === 'coastline') this.coast.add(way);
    const isClosed = refs[0] === refs[refs.length - 1];
    const road = roadOf(tags);
    const line = lineStyleOf(tags) ?? this.stylesByWay.get(id);
    const area = isClosed ? areaStyleOf(tags) : undefined;
    const isPlace = isSought(tags);
    if (!road && !line && !area && !isPlace) return;
    const runs = this.nodes.runsOf(refs).filter((run) => run.length >= 4);
    const [first] = runs;
    if (!first) return;
    const { shapes } = this.atlas;
    if (isPlace)
      this.places.add(isClosed && !road ? centreOf(first) : pointOf(first, 2 * (first.length >> 2)), tags);
    if (line) shapes.add(line, runs, id);
    if (area && first.length === 2 * refs.length) shapes.add(area, runs, id);
    if (!road) return;
    shapes.add(tags.tunnel === 'yes' ? road.tunnel : road.open, runs, id);
    const name = tags.name ?? tags.ref;
    if (name) shapes.add(road.name, runs, id, name);
    this.bounds = boxOf(this.bounds ? [this.bounds, ...runs] : runs);
  }

  addRelation(relation: OsmRelation): void {
    const { id, members, tags } = relation;
    if (isRoadRelation(tags)) this.roads.add(relation);
    if (!isWantedArea(relation)) return;
    const ringsOf = (isInner: boolean): Line[] =>
      joinRings(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
          .map(({ ref }) => this.refsByWay.get(ref) ?? []),
      ).flatMap((refs) => this.nodes.runsOf(refs).filter((run) => run.length === 2 * refs.length));
    const [outers, style] = [ringsOf(false), areaStyleOf(tags)];
    if (outers[0] && isSought(tags)) this.places.add(centreOf(outers[0]), tags);
    if (!style) return;
    const holes = ringsOf(true);
    for (const outer of outers) {
      const own = outers.length === 1 ? holes : holes.filter((hole) => ringContains(outer, hole));
      // Ways and relations are numbered apart, so a relation's id is made negative.
      this.atlas.shapes.add(style, [outer, ...own], -id);
    }
  }

  async finish(checkpoint: (fraction: number) => Promise<void>): Promise<void> {
    await this.roads.finish(this.roadTagsByNode, checkpoint);
    await this.coast.finish();
  }
}

/** The first block that holds more than nodes, found by halving. */
function firstWayBlock(blocks: OsmBlocks): number {
  let [low, high] = [0, blocks.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ([...(blocks[middle]?.() ?? [])].at(-1)?.type === 'node') low = middle + 1;
    else high = middle;
  }
  return low;
}

async function readExtract(
  reader: ExtractReader,
  blocks: OsmBlocks,
  checkpoint: (fraction: number) => Promise<void>,
): Promise<Pick<ExtractReader, 'bounds' | 'places'>> {
  for (const block of blocks.toReversed()) {
    const elements = [...block()];
    for (const element of elements) if (element.type === 'relation') reader.foresee(element);
    if (elements.some(({ type }) => type !== 'relation')) break;
  }
  const nodeBlocks = firstWayBlock(blocks);
  const costOf = (count: number): number => count + (WAY_BLOCK_COST - 1) * Math.max(0, count - nodeBlocks);
  for (const [index, block] of blocks.entries()) {
    await checkpoint((READING_SHARE * costOf(index)) / costOf(blocks.length));
    for (const element of block()) {
      if (element.type === 'node') reader.addNode(element);
      else if (element.type === 'way') reader.addWay(element);
      else reader.addRelation(element);
    }
  }
  await reader.finish((fraction) => checkpoint(READING_SHARE + (1 - READING_SHARE) * fraction));
  await checkpoint(1);
  return { bounds: reader.bounds, places: reader.places };
}

export interface IndexOrder {
  file: string;
  name: string;
  dir: string;
}

export interface Indexed {
  /** Of its roads. */
  bounds: Bounds;
  placeCount: number;
}

/** Reads an extract once, into a region's atlas and its files of roads and coast. */
export async function indexExtract(
  workspace: Pick<Workspace, 'checkpoint'>,
  { file, name, dir }: IndexOrder,
): Promise<Indexed> {
  const blocks = await openOsm(file);
  return writeAtlas(join(dir, ATLAS), async (atlas) => {
    const { bounds, places } = await readExtract(new ExtractReader(atlas, dir), blocks, (fraction) =>
      workspace.checkpoint(`Reading ${name}`, fraction),
    );
    if (!bounds) throw new OperatorError(`The extract of ${name} holds no roads. It may be cut off.`);
    const found = places.all();
    await writePlaces(workspace, atlas.places, found, { name, bounds });
    return { bounds, placeCount: found.length + places.houseCount };
  });
}
