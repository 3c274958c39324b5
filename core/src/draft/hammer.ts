import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState, DraftTeam, Lot } from '@fcl/core/protocol/draftState';
import { mostFor } from './eligibility';

/** Whether a team could still outbid the leader and has not passed. */
export const isContending = (team: DraftTeam, lot: Lot) =>
  team.id !== lot.highBid.teamId &&
  mostFor(team, lot) > lot.highBid.amount &&
  !lot.passedIds.includes(team.id);

interface RtmHolder {
  teamId: string;
  /** The highest price that this team could match. */
  upTo: number;
}

/** The teams loyal to a franchise, in the order that they are asked to match: worst slot first. */
export const rtmAskingOrder = <Team extends Pick<DraftTeam, 'loyalRealTeamId'>>(
  teamsInSlotOrder: readonly Team[],
  realTeamId: string,
): Team[] => teamsInSlotOrder.filter((team) => team.loyalRealTeamId === realTeamId).reverse();

/** Who could match the high bid, in the order that they would be asked. */
export const rtmHolders = (
  teams: readonly DraftTeam[],
  { realTeamId, highBid, barredIds }: Pick<Lot, 'realTeamId' | 'highBid' | 'barredIds'>,
): RtmHolder[] =>
  rtmAskingOrder(teams, realTeamId)
    .filter((team) => team.rtmLeft > 0 && team.id !== highBid.teamId)
    .map((team) => ({ teamId: team.id, upTo: mostFor(team, { barredIds }) }))
    .filter(({ upTo }) => upTo >= highBid.amount);

export const sellToWinner = ({ playerId, highBid }: Lot, price: number, at: number): DraftEvent => ({
  type: 'pick',
  at,
  teamId: highBid.teamId,
  playerId,
  price,
  viaRtm: false,
});

/** Asks the next holder of a Right to Match card or, when none is left to ask, sells the lot. */
export function hammer({ teams }: DraftState, lot: Lot, at: number): DraftEvent {
  const holders = rtmHolders(teams, lot);
  const next = holders[holders.findIndex(({ teamId }) => teamId === lot.rtm?.holderId) + 1];
  const price = lot.highBid.amount;
  return next
    ? { type: 'rtmOpen', at, stage: 'match', holderId: next.teamId, price }
    : sellToWinner(lot, price, at);
}

export const hammerIfUncontested = (state: DraftState, lot: Lot, at: number): DraftEvent[] =>
  state.teams.some((team) => isContending(team, lot)) ? [] : [hammer(state, lot, at)];
