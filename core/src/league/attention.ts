import type { Attention } from '@fcl/core/protocol/attention';
import type { LeaguePhase, LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { Trade } from '@fcl/core/protocol/trades';
import { HOUR } from '@fcl/core/time';
import { tradingClosedRefusal } from '@fcl/core/trades/offer';
import { voteRefusal } from '@fcl/core/trades/review';

const DRAFT_NOTICE_MS = HOUR;

interface Seat {
  leagueId: string;
  leagueName: string;
  phase: LeaguePhase;
  rules: LeagueRules;
  draftId: string;
  teamId: string;
}

/** What awaits a manager in one league, given the trades that their team has not voted on. */
export function attentionOf(
  { teamId, draftId, phase, rules, ...league }: Seat,
  trades: readonly Trade[],
  now: number,
): Attention[] {
  if (phase === 'drafting') return [{ ...league, kind: 'draft', draftId, startsAt: null }];
  if (phase === 'setup')
    return rules.draftAt - now <= DRAFT_NOTICE_MS
      ? [{ ...league, kind: 'draft', draftId, startsAt: rules.draftAt }]
      : [];

  const offers = tradingClosedRefusal({ phase, rules }, now)
    ? []
    : trades.filter(({ state, toTeamId }) => state === 'proposed' && toTeamId === teamId);
  const votes = trades.filter((trade) => !voteRefusal(trade, teamId, now));
  return [
    { ...league, kind: 'offer' as const, count: offers.length },
    { ...league, kind: 'vote' as const, count: votes.length },
  ].filter(({ count }) => count > 0);
}
