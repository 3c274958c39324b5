import type { Bid, DraftState, DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { accept, type Decision, refuse } from './decision';
import { mostFor, overMaximumRefusal, takeRefusal } from './eligibility';
import { hammerIfUncontested } from './hammer';
import { tooLowRefusal } from './raises';
import { BIDDING_CLOSED } from './refusals';
import type { DraftPool } from './room';

/** Enough to show and to void, while a bid costs the same however long the lot runs. */
const EARLIER_BIDS_KEPT = 12;

/** Why a team can neither bid nor pass on this lot. */
export function outOfBiddingRefusal(
  state: DraftState,
  pool: DraftPool,
  lot: Lot,
  team: DraftTeam,
): Refusal | null {
  if (lot.rtm) return BIDDING_CLOSED;
  if (lot.highBid.teamId === team.id)
    return { code: 'alreadyLeading', message: 'You already hold the high bid.' };
  return mostFor(team, lot) === 0 ? takeRefusal(state, pool, team, lot.playerId) : null;
}

export function bid(
  state: DraftState,
  team: DraftTeam,
  amount: number,
  at: number,
  pool: DraftPool,
): Decision {
  const { lot } = state;
  if (!lot) return refuse(BIDDING_CLOSED);
  const refusal =
    outOfBiddingRefusal(state, pool, lot, team) ??
    tooLowRefusal(state.rules, lot.highBid.amount, team, amount) ??
    overMaximumRefusal(team, amount);
  const event = { type: 'bid', at, teamId: team.id, amount } as const;
  return refuse(refusal) ?? accept(event, ...hammerIfUncontested(state, lotAfterBid(lot, event), at));
}

export const lotAfterBid = (lot: Lot, { teamId, amount }: Bid): Lot => ({
  ...lot,
  highBid: { teamId, amount },
  earlierBids: [lot.highBid, ...lot.earlierBids.slice(0, EARLIER_BIDS_KEPT - 1)],
  bidderIds: lot.bidderIds.includes(teamId) ? lot.bidderIds : [...lot.bidderIds, teamId],
  passedIds: lot.passedIds.includes(teamId) ? lot.passedIds.filter((id) => id !== teamId) : lot.passedIds,
});
