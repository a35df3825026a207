import {
  bendsOf,
  curvesOf,
  decodePolyline,
  distanceM,
  encodePolyline,
  interpolate,
  type LatLon,
  lengthOfSpans,
  paceThrough,
  type Span,
} from '@convoy/core';
import { z } from 'zod';
import type { ValhallaService } from '../valhalla/valhalla-service';

/** A region's own Valhalla, for the length of one request. */
export interface Roads {
  valhalla: ValhallaService;
  signal: AbortSignal;
}

const Edge = z.object({
  begin_shape_index: z.int(),
  end_shape_index: z.int(),
  way_id: z.number().default(0),
  road_class: z.string(),
  use: z.string(),
  speed: z.number().default(0),
  traversability: z.string().optional(),
  roundabout: z.boolean(),
  unpaved: z.boolean(),
  toll: z.boolean(),
});
const Traced = z.object({
  shape: z.string(),
  edges: z.array(Edge.extend({ end_node: z.object({ transition_time: z.number().optional() }).optional() })),
});
const ATTRIBUTES = [
  'shape',
  'node.transition_time',
  ...Object.keys(Edge.shape).map((name) => `edge.${name}`),
];

/** Valhalla takes 2 km between two points for a break in the line. */
const LONGEST_SEGMENT_M = 1000;
const BACK_STREET =
  /^(residential|service_other|living_street|service_road|track|driveway|alley|parking_aisle)$/;

/** A road from one junction to the next. */
export interface RoadPiece extends Span {
  path: LatLon[];
  wayId: number;
  /** A `junction` is a slip road or a roundabout, and a `back-street` is no place for a convoy. */
  kind: 'through-road' | 'motorway' | 'junction' | 'back-street' | 'ferry';
  durationS: number;
  bendsM: number;
  isTwoWay: boolean;
  isUnpaved: boolean;
  isTolled: boolean;
}

function kindOf({ use, road_class: roadClass, roundabout }: z.output<typeof Edge>): RoadPiece['kind'] {
  if (use.endsWith('ferry')) return 'ferry';
  if (BACK_STREET.test(roadClass) || BACK_STREET.test(use)) return 'back-street';
  if (roundabout || use === 'ramp' || use === 'turn_channel') return 'junction';
  return roadClass === 'motorway' ? 'motorway' : 'through-road';
}

function withShortSegments(path: LatLon[]): LatLon[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1] ?? from;
    const count = Math.ceil(distanceM(from, to) / LONGEST_SEGMENT_M);
    return count > 1 ? Array.from({ length: count }, (_, step) => interpolate(from, to, step / count)) : from;
  });
}

/** What the map says of the roads under a line. Empty where it does not lie on them. */
export async function survey({ valhalla, signal }: Roads, polyline: string): Promise<RoadPiece[]> {
  const request = {
    encoded_polyline: encodePolyline(withShortSegments(decodePolyline(polyline))),
    shape_match: 'walk_or_snap',
    costing: 'auto',
    filters: { action: 'include', attributes: ATTRIBUTES },
  };
  const reply = await valhalla('trace_attributes', request, signal);
  if (!reply) return [];
  const { shape, edges } = Traced.parse(reply);
  const whole = decodePolyline(shape);
  const curves = curvesOf(whole);
  const cruiseMps = whole.map(() => 1);
  for (const edge of edges)
    cruiseMps.fill(Math.max(1, edge.speed / 3.6), edge.begin_shape_index, edge.end_shape_index + 1);
  const passedS = paceThrough(curves, cruiseMps);
  return edges.map((edge) => {
    const { begin_shape_index: first, end_shape_index: last } = edge;
    const [path, kind] = [whole.slice(first, last + 1), kindOf(edge)];
    return {
      path,
      kind,
      fromM: curves[first]?.alongM ?? 0,
      toM: curves[last]?.alongM ?? 0,
      wayId: edge.way_id,
      durationS: (passedS[last] ?? 0) - (passedS[first] ?? 0) + (edge.end_node?.transition_time ?? 0),
      bendsM: kind === 'through-road' ? lengthOfSpans(bendsOf(path)) : 0,
      isTwoWay: edge.traversability === 'both',
      isUnpaved: edge.unpaved && kind !== 'ferry',
      isTolled: edge.toll,
    };
  });
}
