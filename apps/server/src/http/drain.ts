import type { ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5000;

/** At shutdown, gives requests that have begun a few seconds to be answered. Fastify refuses new ones meanwhile. */
export function drainBeforeClose(http: FastifyInstance): void {
  const unanswered = new Set<ServerResponse>();
  http.server.on('request', (_request, response) => {
    unanswered.add(response.on('close', () => unanswered.delete(response)));
  });
  http.addHook('preClose', async () => {
    const answers = [...unanswered].map(
      (response) => new Promise((resolve) => response.on('close', resolve)),
    );
    await Promise.race([Promise.all(answers), setTimeout(GRACE_MS, undefined, { ref: false })]);
  });
}
