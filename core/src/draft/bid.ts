import type { Bid, DraftState, DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { countOf } from '@fcl/core/text/phrases';
import { accept, type Decision, refuse } from './decision';
import { hammerIfUncontested } from './hammer';
import { BIDDING_CLOSED } from './refusals';
import { maximumBid } from './teams';

/** Enough to show and to void, while a bid costs the same however long the lot runs. */
const EARLIER_BIDS_KEPT = 12;

const ROSTER_FULL: Refusal = { code: 'rosterFull', message: 'Your roster is full.' };

export function overMaximumRefusal(team: DraftTeam, amount: number): Refusal | null {
  if (amount <= maximumBid(team)) return null;
  return {
    code: 'aboveMaximum',
    message: `Your maximum bid is ${maximumBid(team)}: you have ${team.budget} left and ${countOf(team.openSpots, 'spot')} to fill.`,
  };
}

/** Why a team can neither bid nor pass on this lot. */
export function outOfBiddingRefusal(lot: Lot, team: DraftTeam): Refusal | null {
  if (lot.rtm) return BIDDING_CLOSED;
  if (team.openSpots === 0) return ROSTER_FULL;
  return lot.highBid.teamId === team.id
    ? { code: 'alreadyLeading', message: 'You already hold the high bid.' }
    : null;
}

export function tooLowRefusal(price: number, amount: number): Refusal | null {
  if (amount > price) return null;
  return { code: 'bidTooLow', message: `The high bid is already ${price}. Bid ${price + 1} or more.` };
}

export const bidRefusal = (lot: Lot, team: DraftTeam, amount: number): Refusal | null =>
  outOfBiddingRefusal(lot, team) ??
  tooLowRefusal(lot.highBid.amount, amount) ??
  overMaximumRefusal(team, amount);

export function bid(state: DraftState, team: DraftTeam, amount: number, at: number): Decision {
  const { lot } = state;
  if (!lot) return refuse(BIDDING_CLOSED);
  const event = { type: 'bid', at, teamId: team.id, amount } as const;
  return (
    refuse(bidRefusal(lot, team, amount)) ??
    accept(event, ...hammerIfUncontested(state, lotAfterBid(lot, event), at))
  );
}

export const lotAfterBid = (lot: Lot, { teamId, amount }: Bid): Lot => ({
  ...lot,
  highBid: { teamId, amount },
  earlierBids: [lot.highBid, ...lot.earlierBids.slice(0, EARLIER_BIDS_KEPT - 1)],
  bidderIds: lot.bidderIds.includes(teamId) ? lot.bidderIds : [...lot.bidderIds, teamId],
  passedIds: lot.passedIds.includes(teamId) ? lot.passedIds.filter((id) => id !== teamId) : lot.passedIds,
});
