import { createReadStream } from 'node:fs';
import { appendFile, rm } from 'node:fs/promises';
import type { OsmRelation, OsmWay, Tags } from './elements';
import type { NodeStore } from './node-store';
import { OsmPbfWriter } from './write-pbf';

/** A smaller extract, of chosen ways and relations. The ways' nodes must come first, but are known last. */
export class WayFile {
  private readonly tail: OsmPbfWriter;
  private isEmpty = true;

  constructor(
    private readonly file: string,
    private readonly nodes: NodeStore,
    /** Tells this file's marks on the nodes from another's. */
    private readonly mark: 0 | 1,
  ) {
    this.tail = new OsmPbfWriter(`${file}.tail`);
  }

  add(element: OsmWay | OsmRelation): void {
    if (element.type === 'way') this.nodes.mark(element.refs, this.mark);
    this.tail.add(element);
    this.isEmpty = false;
  }

  async finish(
    tagsByNode = new Map<number, Tags>(),
    checkpoint?: (fraction: number) => Promise<void>,
  ): Promise<void> {
    const head = new OsmPbfWriter(this.file).writeHeader();
    // Both come by rising id, and walking them in step is much quicker than a lookup for each node.
    const tagged = tagsByNode.entries();
    let next = tagged.next().value;
    const writing = this.nodes.visitMarked(this.mark, (node) => {
      while (next && next[0] < node.id) next = tagged.next().value;
      if (next?.[0] === node.id) node.tags = next[1];
      head.add(node);
    });
    for (const fraction of writing) await checkpoint?.(fraction);
    head.flush();
    if (this.isEmpty) return;
    this.tail.flush();
    for await (const chunk of createReadStream(this.tail.file, { highWaterMark: 2 ** 22 }))
      await appendFile(this.file, chunk as Buffer);
    await rm(this.tail.file);
  }
}
