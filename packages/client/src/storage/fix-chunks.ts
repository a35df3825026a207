import type { Fix } from '@convoy/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../ports';
import { StoredValue } from '../stored-value';

/** About 6 KB each, so that a write every second is cheap and no entry nears Android's limit. */
const FIXES_PER_CHUNK = 120;

const Reading = z.number().nullable();
const Chunk = z.array(z.tuple([z.number(), z.number(), z.number(), Reading, Reading]));
type Chunk = z.output<typeof Chunk>;

const roundTo = (places: number, value: number): number => Number(value.toFixed(places));

/** A fix as it is stored and uploaded. The live readout measures the same, so the server agrees with it. */
export function compactFix({ ts, lat, lon, accuracyM, speedMps }: Fix): Fix {
  return {
    ts: Math.round(ts),
    lat: roundTo(6, lat),
    lon: roundTo(6, lon),
    accuracyM: accuracyM === null ? null : roundTo(1, accuracyM),
    speedMps: speedMps === null || !Number.isFinite(speedMps) ? null : roundTo(2, speedMps),
    heading: null,
  };
}

/** One recording's fixes in storage, in the order that they came. */
export class FixChunks {
  private writtenCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly driveId: string,
  ) {}

  /** With `report`, a chunk that cannot be understood ends the recording there instead of failing the read. */
  async read(report?: (error: unknown) => void): Promise<Fix[]> {
    const readChunk = (index: number): Promise<Chunk | null> =>
      report ? this.chunk(index).readOrSetAside(report) : this.chunk(index).read();
    const fixes: Fix[] = [];
    for (let index = 0, chunk; (chunk = await readChunk(index)); index++)
      fixes.push(
        ...chunk.map(([ts, lat, lon, accuracyM, speedMps]) => ({
          ts,
          lat,
          lon,
          accuracyM,
          speedMps,
          heading: null,
        })),
      );
    this.writtenCount = fixes.length;
    return fixes;
  }

  /** Writes whichever of `fixes` are new. After a failure, the next call writes them again. */
  async append(fixes: readonly Fix[]): Promise<void> {
    while (this.writtenCount < fixes.length) {
      const index = Math.floor(this.writtenCount / FIXES_PER_CHUNK);
      const part = fixes.slice(index * FIXES_PER_CHUNK, (index + 1) * FIXES_PER_CHUNK);
      await this.chunk(index).write(
        part.map(({ ts, lat, lon, accuracyM, speedMps }) => [ts, lat, lon, accuracyM, speedMps]),
      );
      this.writtenCount = index * FIXES_PER_CHUNK + part.length;
    }
  }

  /** Last first, so that a kill part-way leaves nothing that cannot be found again. */
  async remove(): Promise<void> {
    let count = 0;
    while ((await this.storage.getItem(this.keyOf(count))) !== null) count++;
    while (count > 0) await this.storage.removeItem(this.keyOf(--count));
  }

  private keyOf(index: number): string {
    return `fixes:${this.driveId}:${index}`;
  }

  private chunk(index: number): StoredValue<Chunk> {
    return new StoredValue(this.storage, this.keyOf(index), Chunk);
  }
}
