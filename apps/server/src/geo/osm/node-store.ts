import { countUpTo } from '@convoy/core';
import { OperatorError } from '../../runtime/errors';
import { E7, type OsmNode } from './elements';

const IDS_PER_PAGE = 2 ** 16;

/** The nodes whose ids differ only in their last 16 bits. */
interface Page {
  firstId: number;
  idOffsets: Uint16Array;
  lonLatsE7: Int32Array;
  /** Two bits for each node. */
  marks: Uint8Array;
}

const bitOf = (index: number, mark: number): number => 1 << (2 * (index & 3) + mark);

/** Every node's place in 10 bytes, where a `Map` would take 100 and stop at 16 million. */
export class NodeStore {
  private readonly pages = new Map<number, Page>();
  private readonly openOffsets = new Uint16Array(IDS_PER_PAGE);
  private readonly openLonLatsE7 = new Int32Array(2 * IDS_PER_PAGE);
  private openPageNumber = 0;
  private openCount = 0;
  private lastId = -Infinity;
  /** Where the last lookup ended. A way's nodes were mostly drawn together, so the next is usually beside it. */
  private page: Page | undefined;
  private index = 0;

  add({ id, lonE7, latE7 }: OsmNode): void {
    if (id <= this.lastId)
      throw new OperatorError('The extract is not sorted by id. Run it through `osmium sort`.');
    this.lastId = id;
    const pageNumber = Math.floor(id / IDS_PER_PAGE);
    if (pageNumber !== this.openPageNumber) this.closePage();
    this.openPageNumber = pageNumber;
    this.openOffsets[this.openCount] = id - pageNumber * IDS_PER_PAGE;
    this.openLonLatsE7[2 * this.openCount] = lonE7;
    this.openLonLatsE7[2 * this.openCount++ + 1] = latE7;
  }

  /** Longitude and latitude by turns. Where the extract's edge cut nodes off, the line breaks into runs. */
  runsOf(ids: readonly number[]): number[][] {
    const runs: number[][] = [];
    let run: number[] | null = null;
    for (const id of ids) {
      const page = this.find(id);
      if (!page) run = null;
      else {
        if (!run) runs.push((run = []));
        run.push((page.lonLatsE7[2 * this.index] ?? 0) / E7, (page.lonLatsE7[2 * this.index + 1] ?? 0) / E7);
      }
    }
    return runs;
  }

  mark(ids: readonly number[], mark: 0 | 1): void {
    for (const id of ids) {
      const marks = this.find(id)?.marks;
      if (marks) marks[this.index >> 2] = (marks[this.index >> 2] ?? 0) | bitOf(this.index, mark);
    }
  }

  /** By rising id. */
  forEachMarked(mark: 0 | 1, visit: (node: OsmNode) => void): void {
    for (const { firstId, idOffsets, lonLatsE7, marks } of this.pages.values()) {
      for (let index = 0; index < idOffsets.length; index++) {
        if (!((marks[index >> 2] ?? 0) & bitOf(index, mark))) continue;
        const id = firstId + (idOffsets[index] ?? 0);
        visit({
          type: 'node',
          id,
          latE7: lonLatsE7[2 * index + 1] ?? 0,
          lonE7: lonLatsE7[2 * index] ?? 0,
          tags: null,
        });
      }
    }
  }

  private closePage(): void {
    if (this.openCount === 0) return;
    this.pages.set(this.openPageNumber, {
      firstId: this.openPageNumber * IDS_PER_PAGE,
      idOffsets: this.openOffsets.slice(0, this.openCount),
      lonLatsE7: this.openLonLatsE7.slice(0, 2 * this.openCount),
      marks: new Uint8Array(Math.ceil(this.openCount / 4)),
    });
    this.openCount = 0;
  }

  /** Leaves the node's place on its page in `index`. */
  private find(id: number): Page | undefined {
    if (this.openCount > 0) {
      this.closePage();
      this.lastId = Infinity;
    }
    if (!this.page || id < this.page.firstId || id >= this.page.firstId + IDS_PER_PAGE)
      this.page = this.pages.get(Math.floor(id / IDS_PER_PAGE));
    if (!this.page) return undefined;
    const { idOffsets, firstId } = this.page;
    const next = this.index + 1;
    const isNext = next < idOffsets.length && idOffsets[next] === id - firstId;
    this.index = isNext ? next : Math.max(0, countUpTo(idOffsets, id - firstId) - 1);
    return idOffsets[this.index] === id - firstId ? this.page : undefined;
  }
}
