import { PlaceStore } from './place-store';
import { PlaceWriter } from './place-writer';
import { ShapeStore } from './shape-store';
import { ShapeWriter } from './shape-writer';
import { Sqlite } from './sqlite';

/** A map's shapes and its places in one SQLite file, which is written once and then read a little at a time. */
export interface Atlas {
  shapes: ShapeStore;
  places: PlaceStore;
  close(): void;
}

export interface AtlasWriter {
  shapes: ShapeWriter;
  places: PlaceWriter;
}

export function openAtlas(file: string): Atlas {
  const sqlite = Sqlite.open(file);
  return { shapes: new ShapeStore(sqlite), places: new PlaceStore(sqlite), close: () => sqlite.close() };
}

export function readAtlas<Result>(file: string, read: (atlas: Atlas) => Result): Result {
  const atlas = openAtlas(file);
  try {
    return read(atlas);
  } finally {
    atlas.close();
  }
}

export async function writeAtlas<Result>(
  file: string,
  fill: (writer: AtlasWriter) => Result | Promise<Result>,
): Promise<Result> {
  const sqlite = Sqlite.create(file);
  try {
    const shapes = new ShapeWriter(sqlite);
    const result = await fill({ shapes, places: new PlaceWriter(sqlite) });
    shapes.finish();
    return result;
  } finally {
    sqlite.close();
  }
}
