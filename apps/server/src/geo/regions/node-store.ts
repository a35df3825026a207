import { countUpTo, type LatLon } from '@convoy/core';
import { OperatorError } from '../../runtime/errors';

const STEPS_PER_DEGREE = 1e7;

/** Every node's place in 16 bytes, where a `Map` would take 100 and stop at 16 million. */
export class NodeStore {
  private ids = new Float64Array(1024);
  private places = new Int32Array(2048);
  private count = 0;
  private sortedIds: Float64Array | null = null;

  add(id: number, { lat, lon }: LatLon): void {
    if (id <= (this.ids[this.count - 1] ?? -Infinity) || this.sortedIds)
      throw new OperatorError('The extract is not sorted by id. Run it through `osmium sort`.');
    if (this.count === this.ids.length) {
      const [ids, places] = [new Float64Array(2 * this.count), new Int32Array(4 * this.count)];
      ids.set(this.ids);
      places.set(this.places);
      [this.ids, this.places] = [ids, places];
    }
    this.ids[this.count] = id;
    this.places[2 * this.count] = Math.round(lon * STEPS_PER_DEGREE);
    this.places[2 * this.count++ + 1] = Math.round(lat * STEPS_PER_DEGREE);
  }

  /** Nodes that were cut off at the extract's edge are left out. */
  positionsOf(ids: readonly number[]): [lon: number, lat: number][] {
    const sortedIds = (this.sortedIds ??= this.ids.subarray(0, this.count));
    return ids.flatMap((id) => {
      const index = countUpTo(sortedIds, id) - 1;
      if (sortedIds[index] !== id) return [];
      return [
        [
          (this.places[2 * index] ?? 0) / STEPS_PER_DEGREE,
          (this.places[2 * index + 1] ?? 0) / STEPS_PER_DEGREE,
        ] as [number, number],
      ];
    });
  }
}
