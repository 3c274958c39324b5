import { getDraftCalendar } from '@fcl/core/protocol/calendar';
import { route } from '@fcl/server/http/route';
import { draftCalendar } from '@fcl/server/setup/draftCalendar';
import type { FastifyInstance } from 'fastify';

export function calendarRoute(app: FastifyInstance): void {
  route(app, getDraftCalendar, async ({ league }) => draftCalendar(league, app.context.clock.now()));
}
