import type { ErrorBody } from '@convoy/contract';
import { t } from '@convoy/words';
import { ORPCError } from '@orpc/client';

/** The request got no answer, so it may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super(t('Can’t reach the server. Check your connection.'), { cause });
  }
}

/** For `catch` on a request that does not go through the API client. */
export function failAsUnreachable(cause: unknown): never {
  throw new UnreachableError(cause);
}

/** The server's answer to a request that failed. */
export type ApiError = ORPCError<string, ErrorBody['fields']>;

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ORPCError;
}

/** Whether sending the same request again later could succeed. */
export function isTemporary(error: unknown): boolean {
  if (!isApiError(error)) return error instanceof UnreachableError;
  return error.status >= 500 || error.status === 408 || error.status === 429;
}

/** The server's word that the thing is gone, forbidden or wrong, as against a lost signal. */
export function isRefused(error: unknown): boolean {
  return isApiError(error) && !isTemporary(error);
}

/** A sentence to show a person. */
export function describeError(error: unknown): string {
  return error instanceof Error && error.message ? error.message : t('Something went wrong. Try again.');
}
