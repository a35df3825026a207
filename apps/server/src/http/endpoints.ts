import { contract, type Contract } from '@convoy/contract';
import { implement, type Router } from '@orpc/server';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../access/caller';
import { unauthenticated } from '../runtime/errors';
import type { Services } from '../services';

export interface RequestContext {
  services: Services;
  bearerToken: string | undefined;
  /** The caller's network address, for limits on guessing. For IPv6 it is their whole /64. */
  address: string;
}

/** Implements the contract, all but the export, which is streamed. */
export type ApiRouter = Router<
  Omit<Contract, 'account'> & { account: Omit<Contract['account'], 'export'> },
  RequestContext
>;

export function bearerTokenOf({ headers }: Pick<FastifyRequest, 'headers'>): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

export async function requireCaller(
  { sessions }: Pick<Services, 'sessions'>,
  token?: string,
): Promise<Caller> {
  const caller = token ? await sessions.identify(token) : null;
  if (!caller) throw unauthenticated();
  return caller;
}

const base = implement(contract).$context<RequestContext>();

/** Implements endpoints that need a session; handlers get `context.caller`. */
export const signedIn = base.use(async ({ context, next }) =>
  next({ context: { caller: await requireCaller(context.services, context.bearerToken) } }),
);

/** Implements endpoints that the contract marks as public, and refuses any other. */
export const anyone = base.use(({ procedure, next }) => {
  if (!procedure['~orpc'].meta.isPublic) throw unauthenticated();
  return next();
});
