import { availablePlayers } from '@fcl/core/draft/availablePlayers';
import { isBarred } from '@fcl/core/draft/eligibility';
import { maximumBid, totalOpenSpots } from '@fcl/core/draft/teams';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftTeam } from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';
import { oncePerPick } from './oncePerPick';
import { scarcity } from './scarcity';

/** What a team can spend beyond the 1 that each of its players must cost. */
export const spareMoney = (team: DraftTeam) => Math.max(0, maximumBid(team) - 1);

/**
 * Turns worth into a price, by sharing the room's spare money among the players who will still be drafted,
 * each by how much better he is than the best player who will not. `worths` are of all those left, best first.
 */
export function priceScale(
  teams: readonly DraftTeam[],
  worths: readonly number[],
): (worth: number) => number {
  const spots = totalOpenSpots(teams);
  const money = sumOf(teams.map(spareMoney));
  const freeWorth = worths[spots] ?? worths.at(-1) ?? 0;
  const surplus = sumOf(worths.slice(0, spots).map((worth) => worth - freeWorth));
  if (surplus === 0) return () => 1 + money / (spots || 1);
  return (worth) => 1 + (money * Math.max(0, worth - freeWorth)) / surplus;
}

/** Gives a fair price for any player left, given the money and the players left. */
export const priceGuide = oncePerPick((state, pool) => {
  const players = availablePlayers(state, pool);
  const premiumOn = scarcity(state, pool);
  const worthOf = (player: PoolPlayer) => player.value + premiumOn(player);
  const priceOf = priceScale(
    state.teams,
    players.map(worthOf).sort((a, b) => b - a),
  );
  const richestFirst = [...state.teams].sort((a, b) => maximumBid(b) - maximumBid(a));
  const mostAnyoneCanPay = (playerId: string) =>
    Math.max(1, maximumBid(richestFirst.find(({ id }) => !isBarred(state, pool, id, playerId))));
  return (playerId: string): number => {
    const player = pool.byId.get(playerId);
    return player ? Math.min(mostAnyoneCanPay(playerId), Math.round(priceOf(worthOf(player)))) : 1;
  };
});

/** The guide's price for each player left, by id. */
export const suggestedPrices = oncePerPick((state, pool): ReadonlyMap<string, number> => {
  const priceOf = priceGuide(state, pool);
  return new Map(availablePlayers(state, pool).map(({ id }) => [id, priceOf(id)]));
});
