import type { MapCoverage } from '@convoy/contract';

/** How much one download may fetch. Null is no limit. */
export class Allowance {
  private tiles = 0;
  private bytes = 0;

  constructor(private readonly limit: MapCoverage['downloadLimit']) {}

  /** A tile's size is known only once it is here, so each is taken to be twice the usual so far. */
  covers(tileCount: number): boolean {
    const { limit, tiles, bytes } = this;
    const expectedBytes = (2 * tileCount * bytes) / Math.max(1, tiles);
    return !limit || (tiles + tileCount <= limit.tiles && bytes + expectedBytes <= limit.bytes);
  }

  spend(tileCount: number, bytes: number): void {
    this.tiles += tileCount;
    this.bytes += bytes;
  }
}
