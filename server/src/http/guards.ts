import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export function guardOptions(_settings: Settings): FastifyServerOptions {
  return { bodyLimit: 256 * 1024 };
}

export function guardRequests(_app: FastifyInstance): void {}
