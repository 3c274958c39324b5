import type { FastifyInstance } from 'fastify';

export function draftRoutes(_app: FastifyInstance): void {}
