import type { Readable } from 'node:stream';
import { API_PREFIX, Id } from '@convoy/contract';
import { t } from '@convoy/words';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Application } from '../application';
import { invalid } from '../runtime/errors';
import type { Log } from '../runtime/log';
import { streamText } from '../runtime/streams';
import { bearerTokenOf, requireCaller } from './endpoints';

export async function requireFilePart(request: FastifyRequest): Promise<MultipartFile> {
  const part = request.isMultipart() ? await request.file() : undefined;
  if (part?.fieldname !== 'file') throw invalid(t('Send the file in a multipart field named “file”'), 'file');
  return part;
}

interface Download {
  /** With a name, a browser saves it. */
  name?: string;
  type: string;
  content: Readable;
}

export function sendStream(reply: FastifyReply, log: Log, { name, type, content }: Download): FastifyReply {
  // Once it has begun, all that its reader learns of a failure is that the connection broke.
  content.on('error', (err) => log.error({ err }, 'a download failed'));
  if (name) void reply.header('content-disposition', `attachment; filename="${name}"`);
  return reply.type(type).header('cache-control', 'no-store').send(content);
}

/** Serves a text file made from one thing that the caller owns or may see, at a path that holds `:id`. */
export function serveDownload(
  http: FastifyInstance,
  { services, infrastructure }: Application,
  path: string,
  make: (userId: string, id: string) => Promise<{ name: string; type: string; content: Iterable<string> }>,
): void {
  http.get<{ Params: { id: string } }>(API_PREFIX + path, async (request, reply) => {
    const { userId } = await requireCaller(services, bearerTokenOf(request));
    const id = Id.safeParse(request.params.id).data;
    if (!id) throw invalid(t('That is not an id'), 'id');
    const { name, type, content } = await make(userId, id);
    return sendStream(reply, infrastructure.log, {
      name,
      type: `${type}; charset=utf-8`,
      content: streamText(content),
    });
  });
}
