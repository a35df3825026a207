import polyline from '@mapbox/polyline';

// The truth is measured here, on a flat map, so that no mistake in the product's geometry can hide itself.
const METRES_PER_DEGREE = 111_195;

export interface Spot {
  lat: number;
  lon: number;
}

function offsetM(from: Spot, to: Spot): [eastM: number, northM: number] {
  const eastM = (to.lon - from.lon) * METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
  return [eastM, (to.lat - from.lat) * METRES_PER_DEGREE];
}

export function metresBetween(from: Spot, to: Spot): number {
  const [eastM, northM] = offsetM(from, to);
  return Math.sqrt(eastM ** 2 + northM ** 2);
}

interface RouterReply {
  polyline: string;
  steps: { pointIndex: number; durationS: number; timeMarks?: number[][] }[];
}

/** A stretch of real road, with the router's time for it. */
export class Road {
  readonly lengthM: number;
  private readonly nodes: (Spot & { atM: number; atS: number })[];

  constructor(route: RouterReply) {
    let atM = 0;
    const spots = polyline.decode(route.polyline, 6).map(([lat, lon]) => ({ lat, lon }));
    this.nodes = spots.map((spot, index) => ({
      ...spot,
      atM: (atM += metresBetween(spots[index - 1] ?? spot, spot)),
      atS: 0,
    }));
    this.lengthM = atM;
    let startS = 0;
    route.steps.forEach(({ pointIndex, durationS, timeMarks = [] }, index) => {
      const stretch = this.nodes.slice(pointIndex, (route.steps[index + 1]?.pointIndex ?? pointIndex) + 1);
      const [fromM = 0, toM = 0] = [stretch[0]?.atM, stretch.at(-1)?.atM];
      const marks = [[0, 0], ...timeMarks, [toM - fromM, durationS]];
      for (const node of stretch) {
        const last = marks.findLastIndex(([afterM = 0]) => afterM <= node.atM - fromM);
        const [[lastM = 0, lastS = 0] = [], [nextM = lastM, nextS = lastS] = []] = marks.slice(last);
        node.atS = startS + lastS + ((nextS - lastS) * (node.atM - fromM - lastM)) / (nextM - lastM || 1);
      }
      startS += durationS;
    });
  }

  metresTo(pointIndex: number): number {
    return this.nodes[pointIndex]?.atM ?? this.lengthM;
  }

  /** `atS` is the router's time from the start to there. */
  at(atM: number): Spot & { atS: number; heading: number } {
    let [low, high] = [0, this.nodes.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (this.metresTo(middle) <= atM) low = middle;
      else high = middle;
    }
    const [from, to] = [this.nodes[low], this.nodes[high]];
    if (!from || !to) throw new Error('A road needs two points');
    const share = Math.min(1, Math.max(0, (atM - from.atM) / (to.atM - from.atM || 1)));
    return {
      lat: from.lat + share * (to.lat - from.lat),
      lon: from.lon + share * (to.lon - from.lon),
      atS: from.atS + share * (to.atS - from.atS),
      heading: ((Math.atan2(...offsetM(from, to)) * 180) / Math.PI + 360) % 360,
    };
  }

  routerSpeedAt(atM: number): number {
    const fromM = Math.min(atM, this.lengthM - 20);
    return 20 / Math.max(0.5, this.at(fromM + 20).atS - this.at(fromM).atS);
  }

  /** To within a few metres. */
  metresFrom(spot: Spot): number {
    let nearestM = Infinity;
    for (let atM = 0; atM <= this.lengthM;) {
      const awayM = metresBetween(this.at(atM), spot);
      nearestM = Math.min(nearestM, awayM);
      atM += Math.max(8, awayM - nearestM);
    }
    return nearestM;
  }
}
