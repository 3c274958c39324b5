import {
  dealFor,
  isFreeAgent,
  marketClosedRefusal,
  openSpots,
  teamOf,
  unmanagedRefusal,
} from '@fcl/core/market/market';
import type { Deal, Market } from '@fcl/core/protocol/market';
import type { ClaimTerms } from '@fcl/core/protocol/waivers';
import type { Refusal } from '@fcl/core/refusal';
import { squadRefusal } from '@fcl/core/rosters/squadRules/brokenRule';
import { ruleBrokenBy } from '@fcl/core/rosters/squadRules/marketMove';

export const MOST_PENDING_CLAIMS = 30;

export interface TeamClaim extends ClaimTerms {
  id: string;
  teamId: string;
}

const refuse = (field: keyof ClaimTerms, code: string, message: string): Refusal => ({
  code,
  message,
  fields: { [field]: message },
});

export function claimDeal({ id, teamId, addPlayerId, dropPlayerId }: TeamClaim): Deal {
  const drops = dropPlayerId ? [{ playerId: dropPlayerId, fromTeamId: teamId, toTeamId: null }] : [];
  return {
    id,
    kind: 'waiver',
    transfers: [...drops, { playerId: addPlayerId, fromTeamId: null, toTeamId: teamId }],
  };
}

/** Placing a claim again with the same add and drop changes its bid. */
export const isSameSwap = (a: ClaimTerms, b: ClaimTerms) =>
  a.addPlayerId === b.addPlayerId && a.dropPlayerId === b.dropPlayerId;

/** Whether a team may place this claim beside its pending ones. Together they may exceed its budget. */
export function claimRefusal(
  market: Market,
  teamId: string,
  claim: ClaimTerms,
  pending: readonly ClaimTerms[],
): Refusal | null {
  const closed = marketClosedRefusal(market) ?? unmanagedRefusal(market, teamId);
  if (closed) return closed;
  if (!isFreeAgent(market, claim.addPlayerId))
    return refuse('addPlayerId', 'notFreeAgent', 'That player is not a free agent.');
  if (pending.filter((other) => !isSameSwap(other, claim)).length >= MOST_PENDING_CLAIMS)
    return {
      code: 'tooManyClaims',
      message: `You can have ${MOST_PENDING_CLAIMS} pending bids at most. Cancel one first.`,
    };
  return meansRefusal(market, teamId, claim);
}

/** Whether the team has the room and the budget, and stays within the squad rules. Asked when a claim is placed, and again at its turn in the run. */
export function meansRefusal(market: Market, teamId: string, claim: ClaimTerms): Refusal | null {
  const { faabLeft } = teamOf(market, teamId);
  const outgoing = claim.dropPlayerId ? [claim.dropPlayerId] : [];
  const isAffordable = Number.isInteger(claim.bid) && claim.bid >= 0 && claim.bid <= faabLeft;
  return (
    dropRefusal(market, teamId, claim.dropPlayerId) ??
    squadRefusal(ruleBrokenBy(market, { teamId, incoming: [claim.addPlayerId], outgoing })) ??
    (isAffordable
      ? null
      : refuse('bid', 'overBudget', `A bid must be from 0 to ${faabLeft}, the budget left.`))
  );
}

function dropRefusal(market: Market, teamId: string, playerId: string | null): Refusal | null {
  if (!playerId)
    return openSpots(market, teamId) > 0
      ? null
      : refuse('dropPlayerId', 'rosterFull', 'A full roster needs a player to drop.');
  const deal = dealFor(market, playerId);
  if (!teamOf(market, teamId).playerIds.includes(playerId) || deal?.kind === 'waiver')
    return refuse('dropPlayerId', 'dropGone', 'The player to drop has already left your roster.');
  if (deal) return refuse('dropPlayerId', 'dropInTrade', 'The player to drop is in an accepted trade.');
  return null;
}
