import type { Attention } from '@fcl/core/protocol/attention';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { HOUR } from '@fcl/core/time';
import { checkTradingOpen } from '@fcl/core/trades/offer';
import { checkVote } from '@fcl/core/trades/review';
import type { Db } from '../db/database';
import { parseTrade } from '../trades/store';

const DRAFT_NOTICE_MS = HOUR;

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

  return seats.flatMap(({ teamId, draftId, phase, rules: storedRules, ...league }): Attention[] => {
    const rules = JSON.parse(storedRules) as LeagueRules;
    if (phase === 'drafting') return [{ ...league, kind: 'draft', draftId, startsAt: null }];
    if (phase === 'setup')
      return rules.draftAt - now <= DRAFT_NOTICE_MS
        ? [{ ...league, kind: 'draft', draftId, startsAt: rules.draftAt }]
        : [];

    const trades = unanswered.filter(({ leagueId }) => leagueId === league.leagueId).map(parseTrade);
    const offers = checkTradingOpen({ phase, rules }, now)
      ? []
      : trades.filter(({ state, toTeamId }) => state === 'proposed' && toTeamId === teamId);
    const votes = trades.filter((trade) => !checkVote(trade, teamId, now));
    return [
      { ...league, kind: 'offer' as const, count: offers.length },
      { ...league, kind: 'vote' as const, count: votes.length },
    ].filter(({ count }) => count > 0);
  });
}
