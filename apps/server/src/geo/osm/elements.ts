export type Tags = Record<string, string | undefined>;

/** OpenStreetMap keeps degrees to seven places, so that many steps fit a 32-bit integer exactly. */
export const E7 = 1e7;

/** In the order that a file lists them. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmNode {
  type: 'node';
  id: number;
  latE7: number;
  lonE7: number;
  tags: Tags | null;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: (typeof ELEMENT_TYPES)[number]; ref: number; role: string }[];
  tags: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Each reads a few thousand elements when called. Together they hold nodes, ways and relations, each by rising id. */
export type OsmBlocks = (() => Iterable<OsmElement>)[];
