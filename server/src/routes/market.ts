import { listAttention } from '@fcl/core/protocol/attention';
import { getMarket } from '@fcl/core/protocol/market';
import { route } from '@fcl/server/http/route';
import { loadAttention } from '@fcl/server/market/attention';
import { describeMarket } from '@fcl/server/market/describeMarket';
import type { FastifyInstance } from 'fastify';

export function marketRoutes(app: FastifyInstance): void {
  const { db, clock } = app.context;

  route(app, listAttention, ({ userId }) => loadAttention(db, userId, clock.now()));

  route(app, getMarket, (membership) => describeMarket(db, membership, clock.now()));
}
