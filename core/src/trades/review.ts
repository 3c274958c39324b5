import { involvesAny } from '@fcl/core/market/market';
import type { Market } from '@fcl/core/protocol/market';
import type { Ruling, Trade } from '@fcl/core/protocol/trades';
import type { Refusal } from '@fcl/core/refusal';
import { HOUR } from '@fcl/core/time';
import { isParty, termsRefusal, tradeDeal, withNeededDrops } from './terms';
import { vetoesNeeded } from './veto';

/** A review keeps the hours and the threshold that it opened with, whatever becomes of the rules. */
export function openReview({ rules }: Market, offer: Trade, toDrops: string[], now: number): Trade {
  return {
    ...offer,
    toDrops,
    state: 'inReview',
    reviewEndsAt: now + rules.tradeReviewHours * HOUR,
    vetoesNeeded: vetoesNeeded(rules.vetoThreshold, rules.teamCount),
  };
}

export const isWithinWindow = ({ reviewEndsAt }: Trade, now: number) => now < (reviewEndsAt ?? 0);

export function voteRefusal(trade: Trade, teamId: string, now: number): Refusal | null {
  if (isParty(trade, teamId)) return { code: 'ownTrade', message: 'You cannot vote on your own trade.' };
  if (trade.state !== 'inReview' || !isWithinWindow(trade, now))
    return { code: 'votingClosed', message: 'Voting on that trade has closed.' };
  return null;
}

/** A veto acts as soon as it has its votes, unless the commissioner has approved the trade. */
export const isVotedDown = (trade: Trade, vetoes: number) =>
  trade.ruling?.verdict !== 'approve' && vetoes >= trade.vetoesNeeded;

/** What the commissioner may still rule: whatever would change the outcome, until the review's end. */
export function openVerdicts(trade: Trade, now: number): Ruling['verdict'][] {
  if (!isWithinWindow(trade, now)) return [];
  if (trade.state === 'vetoed') return ['approve'];
  if (trade.state !== 'inReview') return [];
  return (['approve', 'veto'] as const).filter((verdict) => verdict !== trade.ruling?.verdict);
}

export function overrideRefusal(
  market: Market,
  trade: Trade,
  verdict: Ruling['verdict'],
  now: number,
): Refusal | null {
  const verdicts = openVerdicts(trade, now);
  if (verdicts.length === 0) return { code: 'reviewOver', message: 'That trade is not open to review.' };
  if (!verdicts.includes(verdict))
    return { code: 'alreadyRuled', message: 'That is already the outcome of this trade.' };
  // A veto frees the players, who may since have gone elsewhere.
  return verdict === 'approve' ? termsRefusal(market, trade) : null;
}

/** A ruling acts at once, except on the commissioner's own trade, where it waits for the window to run out. */
export function afterOverride(trade: Trade, ruling: Ruling, now: number): Trade {
  if (ruling.isOwnTrade) return { ...trade, ruling, state: 'inReview' };
  if (ruling.verdict === 'veto') return { ...trade, ruling, state: 'vetoed' };
  return { ...trade, ruling, state: 'accepted', reviewEndsAt: now };
}

/** Where time takes a trade: the same object if nowhere yet. One locked player holds back all of it. */
export function advanceTrade(
  market: Market,
  trade: Trade,
  lockedPlayerIds: ReadonlySet<string>,
  now: number,
): Trade {
  const hasPassed = trade.state === 'accepted';
  if (!hasPassed && (trade.state !== 'inReview' || isWithinWindow(trade, now))) return trade;
  if (trade.ruling?.verdict === 'veto') return { ...trade, state: 'vetoed' };
  const completed = withNeededDrops(market, trade);
  if (termsRefusal(market, completed))
    return { ...trade, state: 'cancelled', cancelReason: 'The rosters no longer allow it.' };
  if (!involvesAny(tradeDeal(completed), lockedPlayerIds)) return { ...completed, state: 'done' };
  return hasPassed ? trade : { ...trade, state: 'accepted' };
}
