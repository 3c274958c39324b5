import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { sumTotals } from '@fcl/core/cricket/figures';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { indexPool } from '@fcl/core/draft/room';
import { seededRandom } from '@fcl/core/random';

const FRANCHISES = ['T', 'U', 'V', 'W'];

export const record = (figures) => ({ ...sumTotals([]), matches: 14, ...figures });

export const player = (id, details = {}) => ({
  id,
  name: id,
  realTeamId: 'T',
  role: 'bat',
  origin: null,
  photoUrl: null,
  past: null,
  operatorRank: null,
  ...details,
});

const batting = (skill) =>
  record({
    runs: Math.round(600 * skill),
    ballsFaced: Math.round(60 + 330 * skill),
    fours: Math.round(70 * skill),
    forties: Math.round(6 * skill),
    catches: 5,
  });
const bowling = (skill) =>
  record({
    wickets: Math.round(24 * skill),
    ballsBowled: 300,
    runsConceded: Math.round(500 - 120 * skill),
    dotBalls: Math.round(140 * skill),
    threeWicketHauls: Math.round(4 * skill),
    catches: 4,
  });

/** Batters and bowlers named by rank: p1 is the best. p1, p5, p9… play for T; p2, p6… for U; and so on. */
export function rankedPool(size) {
  const random = seededRandom(size);
  const players = Array.from({ length: size }, (_, index) =>
    player(`x${index}`, index % 2 ? { role: 'bowl', past: bowling(random()) } : { past: batting(random()) }),
  );
  return indexPool(
    rankPlayers(players, CATEGORY_IDS).map((ranked, index) => ({
      ...ranked,
      id: `p${ranked.rank}`,
      name: `Player ${ranked.rank}`,
      realTeamId: FRANCHISES[index % FRANCHISES.length],
    })),
  );
}
