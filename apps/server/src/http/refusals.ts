import type { ErrorBody } from '@convoy/contract';
import { t } from '@convoy/words';
import { ORPCError, ValidationError } from '@orpc/server';
import { isDatabaseDown, postgresErrorOf } from '../database/queries';
import { diskFull } from '../runtime/disk';
import { conflict, invalid, type Refusal, tooLarge, unavailable } from '../runtime/errors';
import type { Log } from '../runtime/log';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DISK_FULL = '53100';
const DATA_EXCEPTION_CLASS = '22';
const MAX_FIELDS_REPORTED = 20;

function describeInvalidInput({ issues }: ValidationError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path = [], message } of issues.slice(0, MAX_FIELDS_REPORTED)) {
    const field = path.map((part) => String(typeof part === 'object' ? part.key : part)).join('.');
    fields[field] ??= message;
  }
  return new ORPCError('BAD_REQUEST', { message: Object.values(fields).join('. '), data: fields });
}

/** Turns anything thrown into an answer that is safe to send, logging what was not expected. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof ORPCError && error.code !== 'INTERNAL_SERVER_ERROR') {
    return error.cause instanceof ValidationError ? describeInvalidInput(error.cause) : error;
  }
  const { statusCode = 500, code } = (error ?? {}) as { statusCode?: number; code?: string };
  if (statusCode === 413) return tooLarge(t('That request is too large'));
  if (statusCode < 500)
    return new ORPCError('BAD_REQUEST', { status: statusCode, message: (error as Error).message });

  const sqlState = postgresErrorOf(error)?.code;
  if (sqlState?.startsWith(DATA_EXCEPTION_CLASS))
    return invalid(t('That holds a value that cannot be stored'));
  if (sqlState === FOREIGN_KEY_VIOLATION)
    return conflict(t('Something that this refers to no longer exists'));
  if (sqlState === UNIQUE_VIOLATION) return conflict(t('That already exists'));
  log.error({ err: error }, 'request failed');
  if (code === 'ENOSPC' || sqlState === DISK_FULL) return diskFull();
  if (isDatabaseDown(error))
    return unavailable(t('The server’s database is not answering. Try again in a minute.'));
  return new ORPCError('INTERNAL_SERVER_ERROR', {
    message: t('Something went wrong on the server. Try again.'),
  });
}

export function toErrorBody({ code, message, data }: Refusal): ErrorBody {
  return { code, message, fields: data };
}
