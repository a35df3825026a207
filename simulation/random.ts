import { createHash } from 'node:crypto';

/** Repeatable choices. Each part of a run draws from its own, so that adding a mishap changes no other. */
export class Random {
  private draws = 0;

  constructor(private readonly name: string) {}

  for(part: string | number): Random {
    return new Random(`${this.name}/${part}`);
  }

  between(least: number, most: number): number {
    return least + ((most - least) * this.bytes().readUInt32BE()) / 2 ** 32;
  }

  whole(least: number, most: number): number {
    return Math.floor(this.between(least, most + 1));
  }

  chance(share: number): boolean {
    return this.between(0, 1) < share;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.whole(0, items.length - 1)];
  }

  uuid(): string {
    return this.bytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  private bytes(): Buffer {
    return createHash('sha256').update(`${this.name}:${this.draws++}`).digest();
  }
}
