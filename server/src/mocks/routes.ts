import type { FastifyInstance } from 'fastify';

export function mockRoutes(_app: FastifyInstance): void {}
