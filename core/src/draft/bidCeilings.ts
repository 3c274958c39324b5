import type { Bid, DraftState, Lot } from '@fcl/core/protocol/draftState';
import { lotAfterBid } from './bid';
import { accept, type Decision, refuse } from './decision';
import { hammerIfUncontested } from './hammer';
import { limitOn } from './instructions';
import { BIDDING_CLOSED } from './refusals';
import type { RoomFacts } from './room';
import { maximumBid } from './teams';

/** The bids that settle every ceiling on a lot: the highest, or the earliest of equals, leads by the least needed. */
export function ceilingBids({ teams }: DraftState, lot: Lot, { instructions }: RoomFacts): Bid[] {
  const { teamId: leaderId, amount: price } = lot.highBid;
  const contenders = [];
  for (const team of teams) {
    const ceiling = limitOn(instructions.get(team.id)?.ceilings, lot.playerId);
    const upTo = Math.min(ceiling?.amount ?? 0, maximumBid(team));
    if (ceiling && upTo > price) contenders.push({ teamId: team.id, upTo, setAt: ceiling.setAt });
  }
  const [winner, runnerUp] = contenders.sort((a, b) => b.upTo - a.upTo || a.setAt - b.setAt);
  if (!winner) return [];

  const winningBid = { teamId: winner.teamId, amount: Math.min(winner.upTo, (runnerUp?.upTo ?? price) + 1) };
  if (winner.teamId !== leaderId) return [winningBid];
  // The leader cannot raise itself, so the runner-up bids first, if there is room for both bids.
  const push = winningBid.amount - 1;
  return runnerUp && push > price ? [{ teamId: runnerUp.teamId, amount: push }, winningBid] : [];
}

export function bidCeilings(state: DraftState, at: number, room: RoomFacts): Decision {
  const { lot } = state;
  if (!lot || lot.rtm) return refuse(BIDDING_CLOSED);
  const bids = ceilingBids(state, lot, room);
  return accept(
    ...bids.map((bid) => ({ type: 'bid' as const, at, ...bid })),
    ...hammerIfUncontested(state, bids.reduce(lotAfterBid, lot), at),
  );
}
