import { Notice } from '@/components/Notice';
import type { MarketView } from '@fcl/core/protocol/market';
import { listOf } from '@fcl/core/text/phrases';
import { playersOf } from './players';

/** Warns a manager who is about to take on players with nothing more to play in this league. */
export function NoMatchesLeft({ market, playerIds }: { market: MarketView; playerIds: readonly string[] }) {
  const names = playersOf(market, playerIds).flatMap(({ name, nextMatch }) => (nextMatch ? [] : name));
  if (names.length === 0) return null;
  const hope = market.hasOpenFixtures ? ', short of the play-offs' : '';
  return <Notice mood="attention" message={`No matches left for ${listOf(names)}${hope}.`} />;
}
