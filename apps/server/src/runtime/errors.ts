import type { ErrorBody } from '@convoy/contract';
import { t } from '@convoy/words';
import { ORPCError } from '@orpc/server';

/** Something that whoever runs the `convoy` command can put right; shown without a stack trace. */
export class OperatorError extends Error {}

/** An answer of no. Its message is shown to the person who asked. */
export type Refusal = ORPCError<string, ErrorBody['fields']>;

function aboutField(message: string, field?: string): { message: string; data: ErrorBody['fields'] } {
  return { message, data: field ? { [field]: message } : undefined };
}

export function invalid(message: string, field?: string): Refusal {
  return new ORPCError('BAD_REQUEST', aboutField(message, field));
}

export function unauthenticated(message = t('Sign in to continue')): Refusal {
  return new ORPCError('UNAUTHORIZED', { message });
}

export function notAllowed(reason?: string): Refusal {
  return new ORPCError('FORBIDDEN', {
    message: reason ? t('Not allowed: {reason}', { reason }) : t('Not allowed'),
  });
}

export function notFound(message: string, field?: string): Refusal {
  return new ORPCError('NOT_FOUND', aboutField(message, field));
}

export function conflict(message: string, field?: string): Refusal {
  return new ORPCError('CONFLICT', aboutField(message, field));
}

export function tooLarge(message: string): Refusal {
  return new ORPCError('PAYLOAD_TOO_LARGE', { message });
}

export function tooMany(message: string): Refusal {
  return new ORPCError('TOO_MANY_REQUESTS', { message });
}

export function unavailable(message: string): Refusal {
  return new ORPCError('SERVICE_UNAVAILABLE', { message });
}
