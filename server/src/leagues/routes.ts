import type { FastifyInstance } from 'fastify';

export function leagueRoutes(_app: FastifyInstance): void {}
