import type { Media } from '@convoy/contract';

export interface Job {
  source: string;
  /** Where the files to serve are written. */
  folder: string;
}

export type Converted = Pick<Media, 'kind' | 'width' | 'height'>;

/** A fault of the file and not of the server. The message is shown to whoever sent it. */
export class UnusableFile extends Error {}

/** Decoders throw plain errors for bad bytes; only the system's own, such as a full disk, name a call. */
export function blameFile(error: unknown, noun: string): unknown {
  const isOurs = error instanceof UnusableFile || (error instanceof Error && 'syscall' in error);
  return isOurs ? error : new UnusableFile(`That ${noun} is damaged or cut off`);
}
