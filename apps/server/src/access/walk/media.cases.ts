import { postFile, taggedPhoto, upload } from '../../../test/media';
import { defineWalk } from './walk';

export default defineWalk({
  async scene(server) {
    const [owner, stranger] = [await server.signUp(), await server.signUp()];
    const { id } = await upload(server, owner);
    await server.services.media.claim({
      userId: owner.id,
      owner: { kind: 'avatar', id: owner.id },
      mediaIds: [id],
      audience: null,
    });
    return { publicId: id, roles: { owner, stranger } };
  },
  cases: {
    'POST /media': {
      allowed: 'signed in',
      send: async (_, token, server) => postFile(server, token, await taggedPhoto()),
    },
    'GET /media/{id}/{name}': {
      allowed: 'anyone',
      input: ({ publicId }) => ({ id: publicId, name: 'thumb.jpg' }),
    },
  },
});
