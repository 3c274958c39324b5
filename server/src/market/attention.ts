import { attentionOf } from '@fcl/core/league/attention';
import type { Attention } from '@fcl/core/protocol/attention';
import type { Db } from '@fcl/server/db/database';
import { decodeRules } from '@fcl/server/leagues/league';
import { parseTrade } from './trades';

export async function loadAttention(db: Db, userId: string, now: number): Promise<Attention[]> {
  const myTeams = db.selectFrom('teams').where('teams.userId', '=', userId);
  const seats = await myTeams
    .innerJoin('leagues', 'leagues.id', 'teams.leagueId')
    .innerJoin('drafts', 'drafts.leagueId', 'leagues.id')
    .select(['teams.id as teamId', 'drafts.id as draftId'])
    .select(['leagues.id as leagueId', 'leagues.name as leagueName', 'leagues.phase', 'leagues.rules'])
    .where('leagues.phase', '!=', 'ended')
    .orderBy('leagues.createdAt', 'desc')
    .execute();
  if (seats.length === 0) return [];
  const unanswered = await db
    .selectFrom('trades')
    .selectAll()
    .where(
      'leagueId',
      'in',
      seats.map(({ leagueId }) => leagueId),
    )
    .where('state', 'in', ['proposed', 'inReview'])
    .where('id', 'not in', myTeams.innerJoin('tradeVotes', 'tradeVotes.teamId', 'teams.id').select('tradeId'))
    .execute();

  return seats.flatMap((seat) => {
    const trades = unanswered.filter(({ leagueId }) => leagueId === seat.leagueId).map(parseTrade);
    return attentionOf({ ...seat, rules: decodeRules(seat.rules) }, trades, now);
  });
}
