import type { FastifyInstance } from 'fastify';
import { ScorePusher } from './scorePusher';

export function pushScores(app: FastifyInstance): void {
  const { bus } = app.context;
  const pusher = new ScorePusher(app.context, app.watchers);
  bus.subscribe('scoreChanged', pusher.noteChange);
  bus.subscribe('tournamentChanged', pusher.noteChange);
  app.chores.add('tell of overdue results', pusher.noteOverdue);
  app.chores.add('resend scores', pusher.flush);
  app.addHook('preClose', pusher.flush);
}
