import { dotted } from '@/format/dotted';
import { formatSeason } from '@/format/scoring';
import { formatDay } from '@/format/time';
import type { Market, MarketPlayer } from '@fcl/core/protocol/market';
import { countOf } from '@fcl/core/text/phrases';
import { dropsNeeded, type Side } from '@fcl/core/trades/terms';
import { describeThreshold } from '@fcl/core/trades/veto';

export const describeReview = ({ rules: { tradeReviewHours, vetoThreshold, teamCount } }: Market) =>
  `An accepted trade is reviewed for ${countOf(tradeReviewHours, 'hour')}, ` +
  `and goes through unless ${describeThreshold(vetoThreshold, teamCount)} veto it.`;

/** What a manager has still to choose before their side of a trade is complete. */
export function describeMissingChoice(market: Market, side: Side): string | null {
  if (side.sends.length === 0 || side.receives.length === 0)
    return 'Choose at least one player from each team.';
  const needed = dropsNeeded(market, side);
  return side.drops.length === needed ? null : `Choose ${countOf(needed, 'player')} to drop to make room.`;
}

/** A player's season so far, and when they could next score for a new owner. */
export const describeForm = ({ season, nextMatch }: MarketPlayer) =>
  dotted(
    formatSeason(season),
    nextMatch ? `v\u00A0${nextMatch.opponent} ${formatDay(nextMatch.startAt)}` : 'No matches left',
  );
