import { listAttention } from '@fcl/core/protocol/attention';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { loadAttention } from '../market/attention';

export function tradeRoutes(app: FastifyInstance): void {
  const { db, clock } = app.context;
  route(app, listAttention, ({ userId }) => loadAttention(db, userId, clock.now()));
}
