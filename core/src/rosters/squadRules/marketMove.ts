import { teamOf } from '@fcl/core/market/market';
import type { Deal, Market } from '@fcl/core/protocol/market';
import { brokenRule, limitsSquads } from './brokenRule';
import { tally } from './tally';

interface MarketMove {
  teamId: string;
  incoming: readonly string[];
  outgoing: readonly string[];
}

/** The rule that a claim or a trade would break. A trade already agreed may yet fall through, so it has to hold either way. */
export function ruleBrokenBy(market: Market, { teamId, incoming, outgoing }: MarketMove): string | null {
  if (!limitsSquads(market.rules.squadRules)) return null;
  const membersOf = (playerIds: readonly string[]) =>
    market.players.filter(({ id }) => playerIds.includes(id));
  function squadAfter(deals: readonly Deal[]) {
    const transfers = deals.flatMap((deal) => deal.transfers);
    const moving = (end: 'fromTeamId' | 'toTeamId') =>
      transfers.filter((transfer) => transfer[end] === teamId).map(({ playerId }) => playerId);
    return tally(
      membersOf([...teamOf(market, teamId).playerIds, ...moving('toTeamId')]),
      membersOf(moving('fromTeamId')),
    );
  }

  const change = tally(membersOf(incoming), membersOf(outgoing));
  const won = market.deals.filter(({ kind }) => kind === 'waiver');
  const trades = market.deals.filter(({ kind }) => kind === 'trade');
  const outcomes = [won, ...trades.map((trade) => [...won, trade]), market.deals];
  return outcomes.map((deals) => brokenRule(market.rules, squadAfter(deals), change)).find(Boolean) ?? null;
}
