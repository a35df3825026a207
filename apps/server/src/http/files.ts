import { API_PREFIX, Id } from '@convoy/contract';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { invalid } from '../runtime/errors';
import type { Services } from '../services';
import { bearerTokenOf, requireCaller } from './endpoints';

export async function requireFilePart(request: FastifyRequest): Promise<MultipartFile> {
  const part = request.isMultipart() ? await request.file() : undefined;
  if (part?.fieldname !== 'file') throw invalid('Send the file in a multipart field named “file”', 'file');
  return part;
}

/** Serves a file made from one thing that the caller owns or may see, at a path that holds `:id`. */
export function serveDownload(
  http: FastifyInstance,
  services: Services,
  path: string,
  make: (userId: string, id: string) => Promise<{ name: string; type: string; content: string }>,
): void {
  http.get<{ Params: { id: string } }>(API_PREFIX + path, async (request, reply) => {
    const { userId } = await requireCaller(services, bearerTokenOf(request));
    const id = Id.safeParse(request.params.id).data;
    if (!id) throw invalid('That is not an id', 'id');
    const { name, type, content } = await make(userId, id);
    return reply
      .type(`${type}; charset=utf-8`)
      .headers({ 'cache-control': 'no-store', 'content-disposition': `attachment; filename="${name}"` })
      .send(content);
  });
}
