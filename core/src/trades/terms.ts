import { dealFor, openSpots, teamOf } from '@fcl/core/market/market';
import type { Deal, Market } from '@fcl/core/protocol/market';
import type { Trade } from '@fcl/core/protocol/trades';
import type { Refusal } from '@fcl/core/refusal';
import { squadRefusal } from '@fcl/core/rosters/squadRules/brokenRule';
import { ruleBrokenBy } from '@fcl/core/rosters/squadRules/marketMove';
import { countOf } from '@fcl/core/text/phrases';

export type Terms = Pick<Trade, 'fromTeamId' | 'toTeamId' | 'give' | 'get' | 'fromDrops' | 'toDrops'>;

/** A trade as one of its two teams sees it. */
export interface Side {
  teamId: string;
  otherTeamId: string;
  sends: string[];
  receives: string[];
  drops: string[];
}

export function sidesOf(terms: Terms): [proposer: Side, receiver: Side] {
  const { fromTeamId, toTeamId, give, get, fromDrops, toDrops } = terms;
  return [
    { teamId: fromTeamId, otherTeamId: toTeamId, sends: give, receives: get, drops: fromDrops },
    { teamId: toTeamId, otherTeamId: fromTeamId, sends: get, receives: give, drops: toDrops },
  ];
}

export const isParty = (trade: Pick<Terms, 'fromTeamId' | 'toTeamId'>, teamId: string) =>
  teamId === trade.fromTeamId || teamId === trade.toTeamId;

export function tradeDeal(trade: Terms & { id: string }): Deal {
  const transfers = sidesOf(trade).flatMap(({ teamId, otherTeamId, sends, drops }) => [
    ...sends.map((playerId) => ({ playerId, fromTeamId: teamId, toTeamId: otherTeamId })),
    ...drops.map((playerId) => ({ playerId, fromTeamId: teamId, toTeamId: null })),
  ]);
  return { id: trade.id, kind: 'trade', transfers };
}

export const dropsNeeded = (market: Market, { teamId, sends, receives }: Side) =>
  Math.max(0, receives.length - sends.length - openSpots(market, teamId));

/** Whether a team can deliver the players that it sends and drops. */
function playersRefusal(market: Market, side: Side): Refusal | null {
  const { name, playerIds } = teamOf(market, side.teamId);
  const leaving = [...side.sends, ...side.drops];
  if (new Set(leaving).size < leaving.length)
    return { code: 'playerRepeated', message: 'A player can be named only once in a trade.' };
  if (!leaving.every((playerId) => playerIds.includes(playerId)))
    return { code: 'notOnRoster', message: `A player in this trade is not on the roster of ${name}.` };
  if (leaving.some((playerId) => dealFor(market, playerId)))
    return {
      code: 'playerCommitted',
      message: `A player from ${name} is already in an accepted trade or a winning waiver bid.`,
    };
  return null;
}

function rosterRoomRefusal(market: Market, side: Side): Refusal | null {
  const needed = dropsNeeded(market, side);
  if (side.drops.length >= needed) return null;
  const { name } = teamOf(market, side.teamId);
  return { code: 'dropsNeeded', message: `${name} must drop ${countOf(needed, 'player')} to make room.` };
}

function sideSquadRefusal(market: Market, { teamId, sends, receives, drops }: Side): Refusal | null {
  const rule = ruleBrokenBy(market, { teamId, incoming: receives, outgoing: [...sends, ...drops] });
  return squadRefusal(rule, teamOf(market, teamId).name);
}

export const sideRefusal = (market: Market, side: Side) =>
  playersRefusal(market, side) ?? rosterRoomRefusal(market, side) ?? sideSquadRefusal(market, side);

/** For a team that has yet to name its drops, which may be what keeps it within the squad rules. */
export const unansweredSideRefusal = (market: Market, side: Side) =>
  dropsNeeded(market, side) > 0 ? playersRefusal(market, side) : sideRefusal(market, side);

const withoutDeal = (market: Market, dealId: string): Market => ({
  ...market,
  deals: market.deals.filter(({ id }) => id !== dealId),
});

/** Whether the trade could be carried out now, its own hold on its players aside. */
export function termsRefusal(market: Market, trade: Terms & { id: string }): Refusal | null {
  const others = withoutDeal(market, trade.id);
  const [proposer, receiver] = sidesOf(trade);
  return sideRefusal(others, proposer) ?? sideRefusal(others, receiver);
}

/** The trade with only as many of each team's drops, in the order named, as it needs now. */
export function withNeededDrops<Agreed extends Terms & { id: string }>(
  market: Market,
  trade: Agreed,
): Agreed {
  const others = withoutDeal(market, trade.id);
  function needed(side: Side): string[] {
    const shorter = side.drops.map((_, count) => side.drops.slice(0, count));
    return shorter.find((drops) => !sideRefusal(others, { ...side, drops })) ?? side.drops;
  }
  const [proposer, receiver] = sidesOf(trade);
  return { ...trade, fromDrops: needed(proposer), toDrops: needed(receiver) };
}
