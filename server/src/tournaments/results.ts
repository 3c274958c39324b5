import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { matchScoreSchema } from '@fcl/core/protocol/scoring';
import { isCounted, type PlayerLine, type ScoredMatch, scoreMatch } from '@fcl/core/scoring/season';
import type { Db } from '@fcl/server/db/database';
import { LRUCache } from 'lru-cache';
import { loadMatches, loadTournament } from './tournament';

/** A tournament's figures so far, held once for all of its leagues. */
export interface Results {
  slug: string;
  format: MatchFormat;
  hasEnded: boolean;
  /** When it ends by itself. */
  closesAt: number | null;
  /** In order of start. A match stays the same object until it changes. */
  matches: readonly ScoredMatch[];
}

type MatchesByVersion = Map<string, ScoredMatch>;

const heldByTournament = new LRUCache<string, { matchesVersion: number; matches: MatchesByVersion }>({
  max: 32,
});

/** Checks stored versions on each call, so it is right whichever process wrote last. */
export async function loadResults(db: Db, tournamentId: string): Promise<Results> {
  const { slug, format, status, closesAt, matchesVersion } = await loadTournament(db, tournamentId);
  let held = heldByTournament.get(tournamentId);
  if (held?.matchesVersion !== matchesVersion) {
    held = { matchesVersion, matches: await readMatches(db, tournamentId, held?.matches) };
    heldByTournament.set(tournamentId, held);
  }
  return { slug, format, hasEnded: status === 'ended', closesAt, matches: [...held.matches.values()] };
}

// A version is read before the rows that it stands for, so a write in between only causes another read.
async function readMatches(
  db: Db,
  tournamentId: string,
  known?: MatchesByVersion,
): Promise<MatchesByVersion> {
  const matches: MatchesByVersion = new Map();
  for (const stored of await loadMatches(db, tournamentId)) {
    const key = `${stored.id}@${stored.version}`;
    const match =
      known?.get(key) ??
      scoreMatch(
        matchScoreSchema.parse(stored),
        isCounted(stored) ? await loadLines(db, stored.id) : [],
        stored.resultAt,
      );
    matches.set(key, match);
  }
  return matches;
}

export function loadLines(db: Db, matchId: string): Promise<PlayerLine[]> {
  return db
    .selectFrom('lines')
    .selectAll()
    .where('matchId', '=', matchId)
    .orderBy('innings')
    .orderBy('position')
    .execute();
}
