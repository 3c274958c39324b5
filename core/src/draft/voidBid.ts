import type { Bid, DraftState, Lot } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { pauseOnFullClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { statusRefusal } from './refusals';

const NO_BID: Refusal = { code: 'noBid', message: 'There is no bid to void.' };

/** The high bid or, once the winner has made one, the final raise. */
export const lastBid = ({ highBid, rtm }: Lot): Bid => ({ ...highBid, amount: rtm?.price ?? highBid.amount });

function voidBidRefusal(state: DraftState, commissionerTeamId: string | null): Refusal | null {
  const notPaused = statusRefusal(state, 'paused');
  if (notPaused) return notPaused;
  const { lot } = state;
  if (!lot) return NO_BID;
  const isRivalsBid = lot.highBid.teamId !== commissionerTeamId;
  const hasMatched = lot.rtm?.holderId === commissionerTeamId && lot.rtm.stage !== 'match';
  return isRivalsBid && (hasMatched || lot.bidderIds.some((teamId) => teamId === commissionerTeamId))
    ? { code: 'interestedParty', message: 'You bid on this player, so you cannot void a rival’s bid.' }
    : null;
}

export function voidBid(state: DraftState, commissionerTeamId: string | null, at: number): Decision {
  const { lot } = state;
  if (!lot) return refuse(NO_BID);
  return (
    refuse(voidBidRefusal(state, commissionerTeamId)) ??
    accept({ type: 'bidVoided', at, ...lastBid(lot), playerId: lot.playerId })
  );
}

/** Bidding reopens at the bid before. With no bid to go back to, the lot is cancelled and nominated afresh. */
function lotBeforeLastBid(lot: Lot): Lot | null {
  if (lot.rtm?.stage === 'rematch')
    return { ...lot, rtm: { ...lot.rtm, stage: 'raise', price: lot.highBid.amount } };
  const [highBid, ...earlierBids] = lot.earlierBids;
  // Those who passed did so at a price that no longer stands.
  return highBid ? { ...lot, highBid, earlierBids, passedIds: [], rtm: null } : null;
}

export const afterBidVoided = (state: DraftState): DraftState =>
  pauseOnFullClock({ ...state, lot: state.lot && lotBeforeLastBid(state.lot) });
