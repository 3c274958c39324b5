import type { FastifyInstance } from 'fastify';

export function tradeRoutes(_app: FastifyInstance): void {}
