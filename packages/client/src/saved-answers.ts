import { contract } from '@convoy/contract';
import { getContractRouter, isContractProcedure } from '@orpc/contract';
import { z } from 'zod';

/**
 * An endpoint's answer as this release expects it, whichever release saved it. Undefined if it no longer fits.
 * A paged one is all the pages that a list had loaded.
 */
export function readSavedAnswer(path: string[], saved: unknown, isPaged: boolean): unknown {
  const endpoint = getContractRouter(contract, path);
  if (!isContractProcedure(endpoint)) return undefined;
  const answer = endpoint['~orpc'].outputSchema as z.ZodType;
  const pages = z.object({ pages: z.array(answer), pageParams: z.array(z.string().nullable()) });
  return (isPaged ? pages : answer).safeParse(saved).data;
}
