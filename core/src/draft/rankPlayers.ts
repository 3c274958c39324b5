import type { CategoryId } from '@fcl/core/cricket/categories';
import type { Player, PlayingRecord, PoolPlayer, Role } from '@fcl/core/protocol/cricket';
import { type CategoryWeights, weightOf } from '@fcl/core/protocol/rules/scoringRules';
import { sumOf } from '@fcl/core/statistics';
import { contributions } from './contributions';

interface UnrankedPlayer extends Player {
  past: PlayingRecord | null;
  operatorRank: number | null;
}
type ValuedPlayer = UnrankedPlayer & { value: number };

/** Roles that score in more categories come first. */
const ROLE_ORDER: (Role | null)[] = ['ar', 'wk', 'bat', 'bowl', null];
const UNRANKED = Number.MAX_SAFE_INTEGER;

const bestFirst = (a: ValuedPlayer, b: ValuedPlayer) =>
  (a.operatorRank ?? UNRANKED) - (b.operatorRank ?? UNRANKED) ||
  b.value - a.value ||
  ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role) ||
  a.name.localeCompare(b.name, 'en') ||
  a.id.localeCompare(b.id, 'en');

/** The pool, best first: by the operator's rank, else by past figures, else by role and name. */
export function rankPlayers(
  players: readonly UnrankedPlayer[],
  enabledCategories: readonly CategoryId[],
  weights: CategoryWeights = {},
): PoolPlayer[] {
  const values = contributions(
    players.map(({ past }) => past),
    enabledCategories,
  ).map((row) =>
    sumOf(enabledCategories.map((category, index) => weightOf(weights, category) * (row[index] ?? 0))),
  );
  // Whoever the operator ranks third is worth what the figures give the third best.
  const valuesByPlace = [...values].sort((a, b) => b - a);
  const hasOnlyRanks =
    values.every((value) => value === 0) && players.some(({ operatorRank }) => operatorRank !== null);
  const valueAt = (place: number) =>
    hasOnlyRanks ? Math.log(players.length / (place + 1)) : (valuesByPlace[place] ?? 0);

  return players
    .map((player, index) => ({ ...player, value: values[index] ?? 0 }))
    .sort(bestFirst)
    .map(({ id, name, realTeamId, role, origin, photoUrl, past }, place) => ({
      id,
      name,
      realTeamId,
      role,
      origin,
      photoUrl,
      past,
      rank: place + 1,
      value: Math.round(valueAt(place) * 1000) / 1000 || 0,
    }));
}
