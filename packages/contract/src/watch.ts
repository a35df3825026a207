import { z } from 'zod';
import { ById, Done, Id, optionalText, Point, post, publicEndpoint, put, remove } from './common';
import { PositionReport } from './convoys';

export const WATCH_INTERVAL_MS = 3000;

export const WatchView = z.object({
  handle: z.string(),
  destName: z.string().nullable(),
  /** Null until the driver's phone has sent one, and while sharing is paused. */
  position: Point.extend({
    heading: z.number().nullable(),
    ageMs: z.number(),
    remainingM: z.number().nullable(),
    etaS: z.number().nullable(),
  }).nullable(),
});
export type WatchView = z.output<typeof WatchView>;

export const NewWatchLink = z.object({
  convoyId: Id.nullish(),
  destName: optionalText(200).nullish(),
});
export type NewWatchLink = z.output<typeof NewWatchLink>;

export const watchContract = {
  /** An account has one link; a new one replaces it. */
  create: post('/watch-links')
    .input(NewWatchLink)
    .output(z.object({ id: Id, token: z.string() })),
  revoke: remove('/watch-links/{id}').input(ById).output(Done),
  /** For a solo drive. In a convoy the link shows the position that the convoy has. */
  report: put('/watch-links/{id}/position').input(PositionReport.extend(ById.shape)).output(Done),
  view: publicEndpoint
    .route({ method: 'GET', path: '/watch/{token}' })
    .input(z.object({ token: z.string().max(100) }))
    .output(WatchView),
};
