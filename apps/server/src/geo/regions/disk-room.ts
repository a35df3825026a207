import { freeBytesAt } from '../../runtime/disk';
import { OperatorError } from '../../runtime/errors';

export const formatBytes = (bytes: number): string =>
  bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;

/** The server's own reserve is left free, so that a build never costs it its uploads or its database. */
export async function requireRoom(folder: string, bytes: number, reserveBytes = 0): Promise<void> {
  const freeBytes = await freeBytesAt(folder);
  if (freeBytes >= bytes + reserveBytes) return;
  throw new OperatorError(
    `This needs about ${formatBytes(bytes)} of disk, beside the ${formatBytes(reserveBytes)} that DISK_RESERVE_MB keeps free, but only ${formatBytes(freeBytes)} is free. Make room, or build the region on another machine and copy it here.`,
  );
}
