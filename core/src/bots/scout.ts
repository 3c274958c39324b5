import { contributions, perMatch } from '../draft/contributions';
import type { DraftPool } from '../draft/room';
import type { PoolPlayer } from '../protocol/cricket';
import type { CategoryId } from '../scoring/categories';

export interface Report {
  player: PoolPlayer;
  /** His value, and what he adds to each enabled category, allowing for the matches that he sits out. */
  value: number;
  strengths: number[];
}

/** The most often picked fifth of a pool are taken to play every match. */
const SHARE_OF_REGULARS = 0.2;

function writeReports({ players }: DraftPool, categories: readonly CategoryId[]): Report[] {
  const records = players.map(({ past }) => past);
  const mostPlayedFirst = records.filter((past) => past !== null).sort((a, b) => b.matches - a.matches);
  const regular = mostPlayedFirst[Math.floor(mostPlayedFirst.length * SHARE_OF_REGULARS)];
  const perMatchPlayed = contributions(records, categories);
  return players.map((player, index) => {
    const { past, value } = player;
    const chanceToPlay = past && regular ? Math.min(1, perMatch(1, regular) / perMatch(1, past)) : 1;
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
