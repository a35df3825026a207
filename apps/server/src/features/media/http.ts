import { join } from 'node:path';
import { API_PREFIX, Id } from '@convoy/contract';
import { t } from '@convoy/words';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { Application } from '../../application';
import { bearerTokenOf, requireCaller } from '../../http/endpoints';
import { requireFilePart } from '../../http/files';
import { invalid, notAllowed, notFound } from '../../runtime/errors';
import { MEDIA_PATH } from './media-library';

const COOKIE = 'convoy_media';
const COOKIE_LIFETIME_S = 180 * 24 * 60 * 60;
/** As long as the app keeps what it last saw, so that a saved feed still has its pictures offline. */
const CACHE_LIFETIME_S = 7 * 24 * 60 * 60;
const FILE_NAMES = { photo: ['full.jpg', 'feed.jpg', 'thumb.jpg'], clip: ['clip.mp4', 'poster.jpg'] };

/** Files are streamed, so these routes stand beside the JSON contract. */
export async function serveMedia(http: FastifyInstance, { services }: Application): Promise<void> {
  await http.register(cookie);

  // <img> and <video> send no headers. A browser gets a cookie as it loads its account, and only files accept it.
  http.addHook('onSend', async (request, reply) => {
    const token = bearerTokenOf(request);
    const isFromApp = request.headers['sec-fetch-site'] === 'same-origin';
    if (!token || !isFromApp || request.url !== `${API_PREFIX}/me` || reply.statusCode !== 200) return;
    const options = {
      path: MEDIA_PATH,
      httpOnly: true,
      sameSite: 'strict',
      maxAge: COOKIE_LIFETIME_S,
    } as const;
    const secure = request.protocol === 'https';
    void reply.header('set-cookie', http.serializeCookie(COOKIE, token, { ...options, secure }));
  });

  await http.register(async (scope) => {
    // `Uploads` enforces the size limit, and names it.
    await scope.register(multipart, { limits: { files: 1, fields: 10, fileSize: Infinity } });
    scope.post<{ Querystring: { posterId?: string } }>(MEDIA_PATH, async (request) => {
      const { userId } = await requireCaller(services, bearerTokenOf(request));
      const { data: posterId, error } = Id.optional().safeParse(request.query.posterId);
      if (error) throw invalid(t('That is not an id'), 'posterId');
      return services.uploads.add(userId, (await requireFilePart(request)).file, posterId);
    });
  });

  http.get<{ Params: { id: string; name: string } }>(`${MEDIA_PATH}/:id/:name`, async (request, reply) => {
    const { id, name } = request.params;
    const item = Id.safeParse(id).success ? await services.media.find(id) : undefined;
    if (!item || !FILE_NAMES[item.kind].includes(name))
      throw notFound(t('That photo or clip does not exist'));
    const token = bearerTokenOf(request) ?? request.cookies[COOKIE];
    const viewer = item.audienceKind && token ? await services.sessions.identify(token) : null;
    if (!(await services.mediaAccess.maySee(viewer?.userId, item))) throw notAllowed();
    void reply.header(
      'cache-control',
      item.audienceKind ? 'private, no-cache' : `private, max-age=${CACHE_LIFETIME_S}, immutable`,
    );
    return reply.sendFile(join(services.mediaFiles.pathOf(item.id), name), services.mediaFiles.root);
  });
}
