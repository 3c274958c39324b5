import type { Bid, DraftState, Lot } from '@fcl/core/protocol/draftState';
import { lotAfterBid } from './bid';
import { accept, type Decision, refuse } from './decision';
import { mostFor } from './eligibility';
import { hammerIfUncontested } from './hammer';
import { limitOn } from './instructions';
import { leastBid } from './raises';
import { BIDDING_CLOSED } from './refusals';
import type { RoomFacts } from './room';

/** The bids that settle every ceiling on a lot: the highest, or the earliest of equals, leads by the least needed. */
export function ceilingBids({ teams, rules }: DraftState, lot: Lot, { instructions }: RoomFacts): Bid[] {
  const { teamId: leaderId, amount: price } = lot.highBid;
  const contenders = [];
  for (const team of teams) {
    const ceiling = limitOn(instructions.get(team.id)?.ceilings, lot.playerId);
    if (!ceiling) continue;
    const upTo = Math.min(ceiling.amount, mostFor(team, lot));
    if (upTo >= leastBid(rules, price, team)) contenders.push({ team, upTo, setAt: ceiling.setAt });
  }
  const [winner, runnerUp] = contenders.sort((a, b) => b.upTo - a.upTo || a.setAt - b.setAt);
  if (!winner) return [];

  const answerTo = (amount: number) => leastBid(rules, amount, winner.team);
  const winningBid = {
    teamId: winner.team.id,
    amount: Math.min(winner.upTo, answerTo(runnerUp?.upTo ?? price)),
  };
  if (winner.team.id !== leaderId) return [winningBid];
  if (!runnerUp) return [];
  // The leader cannot raise itself, so the runner-up bids first, if there is room for both bids.
  let push = runnerUp.upTo;
  while (answerTo(push) > winningBid.amount) push -= 1;
  return push >= leastBid(rules, price, runnerUp.team)
    ? [{ teamId: runnerUp.team.id, amount: push }, winningBid]
    : [];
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
