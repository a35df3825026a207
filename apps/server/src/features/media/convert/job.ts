import type { Media, MediaKind } from '@convoy/contract';

export interface Job {
  source: string;
  /** Where the files to serve are written. */
  folder: string;
}

export type Converted = Pick<Media, 'kind' | 'width' | 'height'>;

/** Data and not words, because a worker does not know its sender's language. */
export type Flaw =
  | { kind: 'damaged' | 'cut-off'; of: MediaKind }
  | { kind: 'no-picture' | 'unsupported-video' | 'too-many-pixels' }
  | { kind: 'too-long'; durationS: number };

/** A fault of the file and not of the server. */
export class UnusableFile extends Error {
  constructor(readonly flaw: Flaw) {
    super(flaw.kind);
  }
}

/** Decoders throw plain errors for bad bytes; only the system's own, such as a full disk, name a call. */
export function blameFile(error: unknown, of: MediaKind): unknown {
  const isOurs = error instanceof UnusableFile || (error instanceof Error && 'syscall' in error);
  return isOurs ? error : new UnusableFile({ kind: 'damaged', of });
}
