import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@convoy/core';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Log } from '../../runtime/log';
import type { Terms } from './terms';

const TIMEOUT_MS = 8000;
/** A request that would queue for longer is refused at once. */
const MAX_WAIT_MS = 5000;
const MAX_WAITING = 500;
const DEFAULT_PAUSE_MS = 5000;

const FAILURES = {
  busy: 'is being asked too often',
  down: 'did not answer',
  barred: 'refuses this server',
  'too-far': 'does not route that far',
  declined: 'declined the request',
  garbled: 'gave an answer that could not be read',
};

export class OutsideError extends Error {
  constructor(
    readonly code: keyof typeof FAILURES,
    cause?: unknown,
  ) {
    super(`The service ${FAILURES[code]}`, { cause });
  }
}

interface Options {
  url: string;
  terms: Terms;
  keepForMs: number;
  keepBytes: number;
  userAgent: string;
  log: Log;
}

export interface Question<Value> {
  url: string;
  /** Posted, where there is one. */
  json?: object;
  /** Ends this caller's wait. The answer is still kept, for the next try and for others who asked the same. */
  signal?: AbortSignal;
  /** Given every answer that is not the service's own failure. */
  read(status: number, body: Buffer): Value | Promise<Value>;
}

/** Retry-After holds seconds or a date. */
function pauseMsOf(retryAfter: string | null): number {
  const pauseMs = Number(retryAfter) * 1000 || Date.parse(retryAfter ?? '') - Date.now();
  return pauseMs > 0 ? Math.min(pauseMs, HOUR_MS) : DEFAULT_PAUSE_MS;
}

function untilAborted<Value>(answer: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new OutsideError('down', signal.reason));
    signal.addEventListener('abort', giveUp);
    answer.finally(() => signal.removeEventListener('abort', giveUp)).then(resolve, reject);
  });
}

/** Asks one outside map service on its terms: named, paced, once for each question, and not while it says to wait. */
export class OutsideService {
  readonly url: string;
  readonly terms: Terms;
  private readonly inTurn: LimitFunction;
  /** In memory alone, since questions say where people are. */
  private readonly answers: LRUCache<string, { value: unknown; bytes: number }, Question<unknown>>;
  private nextStartAt = 0;
  private pausedUntil = 0;

  constructor(private readonly options: Options) {
    ({ url: this.url, terms: this.terms } = options);
    this.inTurn = pLimit(this.terms.atOnce);
    this.answers = new LRUCache({
      ttl: options.keepForMs,
      ttlAutopurge: true,
      maxSize: options.keepBytes,
      sizeCalculation: ({ bytes }, key) => bytes + key.length,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) =>
        this.queue(context).catch((err: unknown) => {
          options.log.warn({ err, host: new URL(this.url).host }, 'an outside map service failed');
          throw err;
        }),
    });
  }

  /** Rejects only with an `OutsideError`. */
  async ask<Value>(question: Question<Value>): Promise<Value> {
    const { url, json, signal } = question;
    if (signal?.aborted) throw new OutsideError('down', signal.reason);
    const answer = this.answers.forceFetch(JSON.stringify([url, json]), { context: question });
    return (await (signal ? untilAborted(answer, signal) : answer)).value as Value;
  }

  private async queue(question: Question<unknown>): Promise<{ value: unknown; bytes: number }> {
    const { gapMs } = this.terms;
    const { pendingCount } = this.inTurn;
    const waitMs = Math.max(0, this.nextStartAt - performance.now()) + pendingCount * gapMs;
    if (waitMs > MAX_WAIT_MS || pendingCount >= MAX_WAITING) throw new OutsideError('busy');
    const [status, body] = await this.inTurn(async () => {
      const startAt = Math.max(performance.now(), this.nextStartAt);
      this.nextStartAt = startAt + gapMs;
      await setTimeout(Math.max(0, startAt - performance.now()));
      if (performance.now() < this.pausedUntil) throw new OutsideError('busy');
      return this.send(question);
    });
    try {
      const value = await question.read(status, body);
      return { value, bytes: Buffer.isBuffer(value) ? value.length : body.length };
    } catch (error) {
      throw error instanceof OutsideError ? error : new OutsideError('garbled', error);
    }
  }

  private async send({ url, json }: Question<unknown>): Promise<[status: number, body: Buffer]> {
    const down = (cause: unknown): Promise<never> => Promise.reject(new OutsideError('down', cause));
    const response = await fetch(url, {
      headers: {
        'user-agent': this.options.userAgent,
        'x-client-id': 'car-convoy-social',
        ...(json && { 'content-type': 'application/json' }),
      },
      ...(json && { method: 'POST', body: JSON.stringify(json) }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(down);
    const body = Buffer.from(await response.arrayBuffer().catch(down));
    const [status, retryAfter] = [response.status, response.headers.get('retry-after')];
    if (status === 429 || (status === 503 && retryAfter)) {
      this.pausedUntil = performance.now() + pauseMsOf(retryAfter);
      throw new OutsideError('busy');
    }
    if (status >= 401 && status <= 403) throw new OutsideError('barred');
    if (status >= 500) throw new OutsideError('down');
    return [status, body];
  }
}

/** Of an answer that should have succeeded. */
export function jsonOf(status: number, body: Buffer): unknown {
  if (status !== 200) throw new OutsideError('declined');
  return JSON.parse(body.toString());
}
