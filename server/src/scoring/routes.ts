import type { FastifyInstance } from 'fastify';

export function scoringRoutes(_app: FastifyInstance): void {}
