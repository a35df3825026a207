/** Joins ways end to end into closed rings. Those that the extract's edge left open are dropped. */
export function joinRings(ways: number[][]): number[][] {
  const byEnd = new Map<number | undefined, number[][]>();
  for (const way of ways) {
    for (const end of [way[0], way.at(-1)]) if (!byEnd.get(end)?.push(way)) byEnd.set(end, [way]);
  }
  const unused = new Set(ways);
  const rings: number[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (ring[0] !== ring.at(-1)) {
      const end = ring.at(-1);
      const next = byEnd.get(end)?.find((way) => unused.delete(way));
      if (!next) break;
      for (const ref of (next[0] === end ? next : next.toReversed()).slice(1)) ring.push(ref);
    }
    if (ring.length >= 4 && ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}
