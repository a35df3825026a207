import { API_PREFIX } from '@convoy/contract';
import { t } from '@convoy/words';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import { z } from 'zod';
import type { Application } from '../../application';
import { notFound } from '../../runtime/errors';
import { MAX_TILE_ZOOM } from '../atlas/cells';
import { mapStyle } from './map-style';
import { spriteImage, spriteIndex } from './sprites';

const MAPS_PATH = `${API_PREFIX}/maps`;
const Theme = z.enum(['dark', 'light']);
const Index = z.coerce.number().int().min(0);
const TileAddress = z
  .object({ source: z.enum(['world', 'streets']), zoom: Index.max(MAX_TILE_ZOOM), x: Index, y: Index })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom);
const SpriteName = z.object({ theme: Theme, double: z.string().optional(), format: z.string() });

function parse<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const { data } = schema.safeParse(given);
  if (data === undefined) throw notFound(t('The map has nothing at this address'));
  return data;
}

/** The base map. It is public, since it holds nothing of anyone's and a watch link has no account. */
export function serveMaps(http: FastifyInstance, { services, infrastructure }: Application): void {
  const cached = (reply: FastifyReply, forS: number): FastifyReply =>
    reply.header('cache-control', `private, max-age=${forS}`);

  http.get<{ Params: { theme: string } }>(`${MAPS_PATH}/styles/:theme`, (request, reply) => {
    const origin = infrastructure.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return cached(reply, 0).send(mapStyle(parse(Theme, request.params.theme), origin + MAPS_PATH));
  });

  http.get<{ Params: { name: string } }>(`${MAPS_PATH}/sprites/:name`, async (request, reply) => {
    const { theme, double, format } = parse(
      SpriteName,
      /^(?<theme>\w+)(?<double>@2x)?\.(?<format>json|png)$/.exec(request.params.name)?.groups,
    );
    const pixelRatio = double ? 2 : 1;
    cached(reply, 3600);
    return format === 'json'
      ? spriteIndex(theme, pixelRatio)
      : reply.type('image/png').send(await spriteImage(theme, pixelRatio));
  });

  http.get<{ Params: { range: string } }>(`${MAPS_PATH}/fonts/:font/:range`, (request) =>
    notoGlyphFallback(
      '',
      parse(
        z
          .string()
          .regex(/^\d{1,6}-\d{1,6}$/)
          .refine((range) => parseInt(range) % 256 === 0 && range.endsWith(`-${parseInt(range) + 255}`)),
        request.params.range,
      ),
    ),
  );

  http.get(`${MAPS_PATH}/:source/:zoom/:x/:y`, async (request, reply) => {
    const { source, zoom, x, y } = parse(TileAddress, request.params);
    const tile = await services.tiles[source](zoom, x, y);
    // An empty tile is kept briefly, so that a region added later soon shows.
    if (!tile) return cached(reply, 60).status(204).send();
    return cached(reply, 86_400)
      .type('application/vnd.mapbox-vector-tile')
      .header('content-encoding', 'gzip')
      .send(tile);
  });
}
