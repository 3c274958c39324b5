import { setImmediate } from 'node:timers/promises';
import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { matchScoreSchema } from '@fcl/core/protocol/scoring';
import { playerRecords } from '@fcl/core/scoring/playerRecord';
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

type StoredLine = PlayerLine & { position: number };

const MATCHES_BETWEEN_YIELDS = 20;

const heldByTournament = new LRUCache<string, { matchesVersion: number; matches: ScoredMatch[] }>({
  max: 32,
});
const heldByMatch = new LRUCache<string, { version: number; match: ScoredMatch }>({ max: 10_000 });
const linesByMatch = new WeakMap<ScoredMatch, StoredLine[]>();
const recordsByMatches = new WeakMap<Results['matches'], ReturnType<typeof playerRecords>>();

/** Checks stored versions on each call, so it is right whichever process wrote last. */
export async function loadResults(db: Db, tournamentId: string): Promise<Results> {
  const { slug, format, status, closesAt, matchesVersion } = await loadTournament(db, tournamentId);
  let held = heldByTournament.get(tournamentId);
  if (held?.matchesVersion !== matchesVersion) {
    held = { matchesVersion, matches: await readMatches(db, tournamentId) };
    heldByTournament.set(tournamentId, held);
  }
  return { slug, format, hasEnded: status === 'ended', closesAt, matches: held.matches };
}

// A version is read before the rows that it stands for, so a write in between only causes another read.
async function readMatches(db: Db, tournamentId: string): Promise<ScoredMatch[]> {
  const matches: ScoredMatch[] = [];
  let readCount = 0;
  for (const stored of await loadMatches(db, tournamentId)) {
    let held = heldByMatch.get(stored.id);
    if (held?.version !== stored.version) {
      const lines = isCounted(stored) ? await loadLines(db, stored.id) : [];
      held = {
        version: stored.version,
        match: scoreMatch(matchScoreSchema.parse(stored), lines, stored.resultAt),
      };
      heldByMatch.set(stored.id, held);
      linesByMatch.set(held.match, lines);
      if (++readCount % MATCHES_BETWEEN_YIELDS === 0) await setImmediate();
    }
    matches.push(held.match);
  }
  return matches;
}

/** The lines behind one of the results' matches, by innings and then in the order of play. */
export const linesOf = (match: ScoredMatch) => linesByMatch.get(match) ?? [];

/** Each player's record, worked out once for all who ask until the next ball. */
export function seasonRecordsOf({ matches }: Results) {
  const recordOf = recordsByMatches.get(matches) ?? playerRecords(matches);
  recordsByMatches.set(matches, recordOf);
  return recordOf;
}

function loadLines(db: Db, matchId: string): Promise<StoredLine[]> {
  return db
    .selectFrom('lines')
    .selectAll()
    .where('matchId', '=', matchId)
    .orderBy('innings')
    .orderBy('position')
    .execute();
}
