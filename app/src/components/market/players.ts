import { dealFor, teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import { listOf } from '@fcl/core/text/phrases';

/** Best-ranked first. */
export const playersOf = ({ players }: MarketView, playerIds: readonly (string | null)[]) =>
  players.filter(({ id }) => playerIds.includes(id));

export const namesOf = (market: MarketView, playerIds: readonly string[]) =>
  listOf(playersOf(market, playerIds).map(({ name }) => name));

/** A team's players that no accepted trade or winning bid has a hold on. */
export const movablePlayers = (market: MarketView, teamId: string) =>
  playersOf(market, teamOf(market, teamId).playerIds).filter(({ id }) => !dealFor(market, id));
