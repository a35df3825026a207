import type { Page } from '@convoy/contract';

/** Spread into `infiniteOptions`, beside `input: (cursor: Cursor) => ({ cursor })`. */
export const byCursor = {
  initialPageParam: undefined,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor ?? undefined,
};

export type Cursor = string | undefined;
