import { countUpTo } from '@convoy/core';
import { PbfReader, PbfWriter } from 'pbf';
import { OperatorError } from '../../runtime/errors';
import { E7, type OsmNode } from './elements';

/** Each node is kept as its difference from the one before, so a lookup reads up to a group of them. */
const NODES_PER_GROUP = 32;
const NODES_PER_PAGE = 2 ** 16;

interface Page {
  count: number;
  differences: PbfReader;
  /** Of each group. */
  firstIds: Float64Array;
  offsets: Uint32Array;
  /** Two bits for each node. */
  marks: Uint8Array;
}

const bitOf = (index: number, mark: number): number => 1 << (2 * (index & 3) + mark);

/** Every node's place in about 6 bytes, where a `Map` would take 100 and stop at 16 million. */
export class NodeStore {
  private readonly pages: Page[] = [];
  private readonly firstIds: number[] = [];
  private open = {
    count: 0,
    differences: new PbfWriter(),
    firstIds: [] as number[],
    offsets: [] as number[],
  };
  private lastId = -Infinity;
  /** The node that was last written or read. A way's nodes were mostly drawn together, so the next is usually just after it. */
  private readonly at = { index: 0, id: 0, lonE7: 0, latE7: 0 };
  private page: Page | undefined;

  add({ id, lonE7, latE7 }: OsmNode): void {
    if (id <= this.lastId)
      throw new OperatorError('The extract is not sorted by id. Run it through `osmium sort`.');
    const { open, at } = this;
    if (open.count++ % NODES_PER_GROUP === 0) {
      open.firstIds.push(id);
      open.offsets.push(open.differences.pos);
      at.id = at.lonE7 = at.latE7 = 0;
    }
    open.differences.writeSVarint(id - at.id);
    open.differences.writeSVarint(lonE7 - at.lonE7);
    open.differences.writeSVarint(latE7 - at.latE7);
    this.lastId = at.id = id;
    at.lonE7 = lonE7;
    at.latE7 = latE7;
    if (open.count === NODES_PER_PAGE) this.closePage();
  }

  /** Longitude and latitude by turns. Where the extract's edge cut nodes off, the line breaks into runs. */
  runsOf(ids: readonly number[]): number[][] {
    const runs: number[][] = [];
    let run: number[] | null = null;
    for (const id of ids) {
      if (!this.find(id)) run = null;
      else {
        if (!run) runs.push((run = []));
        run.push(this.at.lonE7 / E7, this.at.latE7 / E7);
      }
    }
    return runs;
  }

  mark(ids: readonly number[], mark: 0 | 1): void {
    for (const id of ids) {
      const marks = this.find(id)?.marks;
      const { index } = this.at;
      if (marks) marks[index >> 2] = (marks[index >> 2] ?? 0) | bitOf(index, mark);
    }
  }

  /** By rising id. Yields the share that is done. */
  *visitMarked(mark: 0 | 1, visit: (node: OsmNode) => void): Generator<number> {
    const { at } = this;
    for (const [done, page] of this.pages.entries()) {
      yield done / this.pages.length;
      for (let index = 0; index < page.count; index++) {
        if (!((page.marks[index >> 2] ?? 0) & bitOf(index, mark))) continue;
        if (page !== this.page || index < at.index || index > at.index + NODES_PER_GROUP)
          this.seek(page, Math.floor(index / NODES_PER_GROUP));
        while (at.index < index) this.step(page);
        visit({ type: 'node', id: at.id, latE7: at.latE7, lonE7: at.lonE7, tags: null });
      }
    }
  }

  private closePage(): void {
    const { count, differences, firstIds, offsets } = this.open;
    this.firstIds.push(firstIds[0] ?? 0);
    this.pages.push({
      count,
      differences: new PbfReader(differences.finish().slice()),
      firstIds: Float64Array.from(firstIds),
      offsets: Uint32Array.from(offsets),
      marks: new Uint8Array(Math.ceil(count / 4)),
    });
    this.open = { count: 0, differences: new PbfWriter(differences.buf), firstIds: [], offsets: [] };
  }

  private seek(page: Page, group: number): void {
    this.page = page;
    page.differences.pos = page.offsets[group] ?? 0;
    this.at.index = group * NODES_PER_GROUP - 1;
    this.step(page);
  }

  private step({ differences }: Page): void {
    const { at } = this;
    if (++at.index % NODES_PER_GROUP === 0) at.id = at.lonE7 = at.latE7 = 0;
    at.id += differences.readSVarint();
    at.lonE7 += differences.readSVarint();
    at.latE7 += differences.readSVarint();
  }

  /** Gives the node's page, and leaves the node in `at`. */
  private find(id: number): Page | undefined {
    this.lastId = Infinity;
    if (this.open.count > 0) this.closePage();
    const { at } = this;
    let { page } = this;
    if (!page || id < at.id || id > at.id + NODES_PER_GROUP || at.index + NODES_PER_GROUP >= page.count) {
      page = this.pages[countUpTo(this.firstIds, id) - 1];
      if (!page) return undefined;
      this.seek(page, countUpTo(page.firstIds, id) - 1);
    }
    while (at.id < id && at.index + 1 < page.count) this.step(page);
    return at.id === id ? page : undefined;
  }
}
