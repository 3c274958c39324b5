import type { FastifyInstance } from 'fastify';

export function tournamentRoutes(_app: FastifyInstance): void {}
