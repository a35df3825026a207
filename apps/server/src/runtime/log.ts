import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** Messages quote the values that failed, which may be coordinates or chat, so only kind and place are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    at: frames.filter((line) => line.startsWith('    at ')).map((line) => line.slice('    at '.length)),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log a failure as `log.error({ err }, 'what failed')`; never a coordinate, token or user's text. */
export function createLog({ LOG_LEVEL }: Pick<Settings, 'LOG_LEVEL'>): Log {
  return pino({ level: LOG_LEVEL, serializers: { err: describeError } }, process.stderr);
}
