import {
  API_PREFIX,
  ById,
  contract,
  type EndpointMeta,
  ErrorBody,
  MAX_CLIP_BYTES,
  MAX_CLIP_S,
  MAX_PHOTO_BYTES,
  MAX_ROUTE_FILE_BYTES,
  Media,
  RouteFile,
} from '@convoy/contract';
import { oc } from '@orpc/contract';
import { OpenAPIGenerator } from '@orpc/openapi';
import { traverseContractProcedures } from '@orpc/server';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import { z } from 'zod';

const fileOf = (...types: string[]): z.ZodFile => z.file().mime(types);

/** These are streamed, so they are served beside the contract and only described in its terms. */
const files = {
  upload: oc
    .route({
      method: 'POST',
      path: '/media',
      description: 'With a clip, `?posterId=` names an uploaded photo as its poster.',
    })
    .input(
      z.object({
        file: z
          .file()
          .describe(
            `A photo of at most ${MAX_PHOTO_BYTES / 1e6} MB, or a clip of at most ${MAX_CLIP_BYTES / 1e6} MB and ${MAX_CLIP_S} s`,
          ),
      }),
    )
    .output(Media),
  media: oc
    .route({ method: 'GET', path: '/media/{id}/{name}', description: 'The address is an upload’s `url`.' })
    .input(ById.extend({ name: z.enum(['full.jpg', 'feed.jpg', 'thumb.jpg', 'clip.mp4', 'poster.jpg']) }))
    .output(fileOf('image/jpeg', 'video/mp4')),
  importRoute: oc
    .route({ method: 'POST', path: '/routes/import' })
    .input(z.object({ file: z.file().describe(`A route file of at most ${MAX_ROUTE_FILE_BYTES / 1e6} MB`) }))
    .output(RouteFile),
  drive: oc
    .route({ method: 'GET', path: '/drives/{id}/gpx' })
    .input(ById)
    .output(fileOf('application/gpx+xml')),
  event: oc.route({ method: 'GET', path: '/events/{id}/ics' }).input(ById).output(fileOf('text/calendar')),
  account: oc
    .route({
      method: 'GET',
      path: '/me/export.zip',
      description: '`GET /me/export` with every file that it names.',
    })
    .output(fileOf('application/zip')),
};

const converter = new ZodToJsonSchemaConverter({
  // By itself it passes on only the wording in a schema's `meta`, and text lengths are there too.
  interceptors: [
    ({ schema, next }) => {
      const [isRequired, json] = next();
      return [isRequired, { ...json, ...z.globalRegistry.get(schema) }];
    },
  ],
});

/** The API as an OpenAPI document. */
export async function describeApi(): Promise<object> {
  const [, refusal] = converter.convert(ErrorBody, { strategy: 'output' });
  const description = await new OpenAPIGenerator({ schemaConverters: [converter] }).generate(
    { ...contract, files },
    {
      info: {
        title: 'Car Convoy Social',
        version: '1',
        description: 'A text’s `maxLength` counts what a reader sees as one character, after trimming.',
      },
      servers: [{ url: API_PREFIX }],
      security: [{ session: [] }],
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        responses: {
          refusal: {
            description: 'A refusal',
            content: { 'application/json': { schema: refusal as object } },
          },
        },
      },
    },
  );
  traverseContractProcedures({ router: { ...contract, files }, path: [] }, ({ contract: endpoint }) => {
    const { route, meta } = endpoint['~orpc'];
    const operation = description.paths?.[route.path ?? '']?.[route.method?.toLowerCase() as 'get'];
    if (!operation) return;
    operation.responses = { ...operation.responses, default: { $ref: '#/components/responses/refusal' } };
    if ((meta as EndpointMeta).isPublic) operation.security = [];
  });
  return description;
}
