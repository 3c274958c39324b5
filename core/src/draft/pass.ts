import type { DraftState, DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import { outOfBiddingRefusal } from './bid';
import { accept, type Decision, refuse } from './decision';
import { hammerIfUncontested } from './hammer';
import { BIDDING_CLOSED } from './refusals';
import type { DraftPool } from './room';

/** A pass stands until that team bids again, and does not give up its Right to Match. */
export function pass(state: DraftState, team: DraftTeam, at: number, pool: DraftPool): Decision {
  const { lot } = state;
  if (!lot) return refuse(BIDDING_CLOSED);
  const refusal = outOfBiddingRefusal(state, pool, lot, team);
  if (refusal) return refuse(refusal);
  if (lot.passedIds.includes(team.id)) return accept();
  return accept(
    { type: 'pass', at, teamId: team.id, playerId: lot.playerId, price: lot.highBid.amount },
    ...hammerIfUncontested(state, lotAfterPass(lot, team.id), at),
  );
}

export const lotAfterPass = (lot: Lot, teamId: string): Lot => ({
  ...lot,
  passedIds: [...lot.passedIds, teamId],
});
