import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';

/** A rate qualifies at this share of the most balls that anyone in the pool has. */
const QUALIFYING_SHARE = 0.15;

/** Gives a player's past if it says enough about a category: a part-timer's few overs say nothing of Economy. */
export function qualifiedRecords(players: readonly PoolPlayer[], category: CategoryId) {
  const ballsOf = ({ past }: PoolPlayer) => (past && CATEGORIES[category].rate?.balls(past)) ?? 0;
  const least = QUALIFYING_SHARE * Math.max(...players.map(ballsOf));
  return (player: PoolPlayer) => (ballsOf(player) >= least ? player.past : null);
}
