import { notFound } from '@fcl/server/refused';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** Open to all, since an image element sends no token. */
export function photoRoute(app: FastifyInstance): void {
  const schema = { summary: "A player's photo", params: z.object({ photoId: z.hex() }) };
  app.get<{ Params: { photoId: string } }>('/photos/:photoId', { schema }, async ({ params }, reply) => {
    const photo = await app.context.db
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', params.photoId)
      .executeTakeFirst();
    if (!photo) throw notFound('photo');
    return reply
      .type(photo.contentType)
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(Buffer.from(photo.base64, 'base64'));
  });
}
