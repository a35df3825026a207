import type { Position } from 'geojson';

/** Joins ways end to end into closed rings. Those that the extract's edge left open are dropped. */
export function joinRings(ways: number[][]): number[][] {
  const rings: number[][] = [];
  const unused = [...ways];
  for (let ring = unused.pop(); ring; ring = unused.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const end: number | undefined = ring.at(-1);
      const index = unused.findIndex((way) => way[0] === end || way.at(-1) === end);
      const [next] = index < 0 ? [] : unused.splice(index, 1);
      if (!next) break;
      ring = ring.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (ring.length >= 4 && ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}

export function ringContains(ring: Position[], [x = 0, y = 0]: Position): boolean {
  let isInside = false;
  ring.forEach(([x1 = 0, y1 = 0], index) => {
    const [x2 = 0, y2 = 0] = ring.at(index - 1) ?? [];
    if (y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1)) isInside = !isInside;
  });
  return isInside;
}
