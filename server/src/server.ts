import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { addChores } from './addChores';
import { Chores } from './chores';
import type { Context } from './context';
import manifest from '../../package.json' with { type: 'json' };
import { answerError } from './http/answerError';
import { guardRequests, guardOptions } from './http/guards';
import { SECURITY_SCHEMES } from './http/route';
import { serializerCompiler } from './http/serializer';
import { serveWebApp } from './http/webApp';
import { ensurePracticeCup } from './practice/practiceCup';
import { accountRoutes } from './routes/accounts';
import { bigScreenRoutes } from './routes/bigScreen';
import { calendarRoute } from './routes/calendar';
import { commissionerRoutes } from './routes/commissioner';
import { draftRoutes } from './routes/drafts';
import { feedRoutes } from './routes/feed';
import { healthRoute } from './routes/health';
import { leagueRoutes } from './routes/leagues';
import { marketRoutes } from './routes/market';
import { mockRoutes } from './routes/mocks';
import { photoRoute } from './routes/photos';
import { recapRoutes } from './routes/recap';
import { rosterRoutes } from './routes/rosters';
import { scoringRoutes } from './routes/scoring';
import { signInRoutes } from './routes/signIn';
import { tournamentRoutes } from './routes/tournaments';
import { tradeRoutes } from './routes/trades';
import { waiverRoutes } from './routes/waivers';
import { pushScores } from './scoring/pushScores';
import { serveSocket } from './socket/serveSocket';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
    chores: Chores;
  }
}

type Feature = (app: FastifyInstance) => void | Promise<void>;

const FEATURES: Feature[] = [
  guardRequests,
  serveSocket,
  healthRoute,
  signInRoutes,
  accountRoutes,
  tournamentRoutes,
  photoRoute,
  feedRoutes,
  leagueRoutes,
  commissionerRoutes,
  draftRoutes,
  bigScreenRoutes,
  mockRoutes,
  recapRoutes,
  calendarRoute,
  waiverRoutes,
  tradeRoutes,
  marketRoutes,
  rosterRoutes,
  scoringRoutes,
  pushScores,
  addChores,
  serveWebApp,
];

/** The API, the socket and the web app. Closing the server closes its context. */
export async function buildServer(context: Context): Promise<FastifyInstance> {
  // Fastify's logger stays off: its request lines hold addresses.
  const app = Fastify(guardOptions(context.settings));
  app.decorate('context', context).decorate('chores', new Chores()).decorateRequest('session', null);
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(answerError);
  app.addHook('preClose', () => app.chores.stop());
  app.addHook('onClose', () => context.close());

  await app.register(swagger, {
    openapi: {
      info: { title: 'Fantasy Cricket League', version: manifest.version },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: jsonSchemaTransform,
  });
  for (const feature of FEATURES) await feature(app);
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  await ensurePracticeCup(context);
  return app;
}
