import { createHash } from 'node:crypto';
import { type Based, OUTDATED } from '@convoy/contract';
import { t } from '@convoy/words';
import { ORPCError } from '@orpc/server';

/** A digest of what can be edited rather than a counter, so that no way of changing a row can forget to move it on. */
export function versionOf(editable: unknown): string {
  return createHash('sha256').update(JSON.stringify(editable)).digest('base64url').slice(0, 22);
}

/** What an edit leaves out arrives as undefined, which a plain spread would copy over what is stored. */
export function withChanges<Stored extends object>(
  stored: Stored,
  changes: Partial<NoInfer<Stored>>,
): Stored {
  return {
    ...stored,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  };
}

export function outdated(): Error {
  return new ORPCError(OUTDATED, {
    status: 409,
    message: t('This was changed elsewhere since you opened it'),
  });
}

/** Call it with the row locked. */
export function requireLatest({ version }: Based, latest: Based): void {
  if (version !== undefined && version !== latest.version) throw outdated();
}
