import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { hasFigures, type PlayerLine, type ScoredMatch, scoreMatch } from '@fcl/core/scoring/season';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';

/** A tournament's figures so far, held once for all of its leagues. */
export interface Results {
  format: MatchFormat;
  hasEnded: boolean;
  /** In order of start. A match keeps its identity until it changes. */
  matches: readonly ScoredMatch[];
}

interface Held {
  matchesVersion: number;
  matches: ScoredMatch[];
  byVersion: Map<string, ScoredMatch>;
}

const heldByTournament = new LRUCache<string, Held>({ max: 32 });

/** Checks stored versions on each call, so it is right whichever process wrote last. */
export async function loadResults(db: Db, tournamentId: string): Promise<Results> {
  const { format, status, matchesVersion } = await db
    .selectFrom('tournaments')
    .select(['format', 'status', 'matchesVersion'])
    .where('id', '=', tournamentId)
    .executeTakeFirstOrThrow();
  let held = heldByTournament.get(tournamentId);
  if (held?.matchesVersion !== matchesVersion) {
    const byVersion = await readChangedMatches(db, tournamentId, held?.byVersion);
    held = { matchesVersion, matches: [...byVersion.values()], byVersion };
    heldByTournament.set(tournamentId, held);
  }
  return { format, hasEnded: status === 'ended', matches: held.matches };
}

// Versions are read before the rows that they stand for, so a write in between only causes another read.
async function readChangedMatches(db: Db, tournamentId: string, known?: Held['byVersion']) {
  const rows = await db
    .selectFrom('matches')
    .select(['id', 'homeId', 'awayId', 'startAt', 'isPlayoff', 'status', 'version'])
    .where('tournamentId', '=', tournamentId)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  const byVersion: Held['byVersion'] = new Map();
  for (const { version, ...row } of rows) {
    const key = `${row.id}@${version}`;
    const match = { ...row, isPlayoff: row.isPlayoff === 1 };
    byVersion.set(
      key,
      known?.get(key) ?? scoreMatch(match, hasFigures(match) ? await loadLines(db, match.id) : []),
    );
  }
  return byVersion;
}

export function loadLines(db: Db, matchId: string): Promise<PlayerLine[]> {
  return db.selectFrom('lines').selectAll().where('matchId', '=', matchId).orderBy('innings').execute();
}
