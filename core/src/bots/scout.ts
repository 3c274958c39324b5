import type { CategoryId } from '@fcl/core/cricket/categories';
import { chanceToPlayAmong, contributions } from '@fcl/core/draft/contributions';
import type { DraftPool } from '@fcl/core/draft/room';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';

export interface Report {
  player: PoolPlayer;
  /** His value, and what he adds to each enabled category, allowing for the matches that he sits out. */
  value: number;
  strengths: number[];
}

function writeReports({ players }: DraftPool, categories: readonly CategoryId[]): Report[] {
  const records = players.map(({ past }) => past);
  const chanceToPlayOf = chanceToPlayAmong(records);
  const perMatchPlayed = contributions(records, categories);
  return players.map((player, index) => {
    const { past, value } = player;
    const chanceToPlay = chanceToPlayOf(past);
    const strengths = (perMatchPlayed[index] ?? []).map((strength) => strength * chanceToPlay);
    return { player, value: value * chanceToPlay, strengths };
  });
}

const reportsByPool = new WeakMap<DraftPool, Map<string, Report[]>>();

/** A report on every player in the pool, best rank first. */
export function scout(pool: DraftPool, categories: readonly CategoryId[]): Report[] {
  const known = reportsByPool.get(pool) ?? new Map<string, Report[]>();
  const reports = known.get(categories.join()) ?? writeReports(pool, categories);
  reportsByPool.set(pool, known.set(categories.join(), reports));
  return reports;
}
