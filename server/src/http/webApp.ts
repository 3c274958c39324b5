import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import { WEB_BUILD_DIR } from '@fcl/server/packageFiles';
import { notFound } from '@fcl/server/refused';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(WEB_BUILD_DIR);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: WEB_BUILD_DIR,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        void response.setHeader(
          'cache-control',
          CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    // The app's screens have addresses of their own, which must survive a reload.
    if (isBuilt && request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw notFound('address');
  });
}
