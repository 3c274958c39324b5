import type { FastifyInstance } from 'fastify';

export function waiverRoutes(_app: FastifyInstance): void {}
