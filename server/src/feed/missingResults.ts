import { setImmediate } from 'node:timers/promises';
import { hasFigures } from '@fcl/core/scorecard/countFigures';
import type { ResultGap } from '@fcl/core/scoring/missingResults';
import { isCounted, type ScoredMatch } from '@fcl/core/scoring/season';
import { isOverdue } from '@fcl/core/tournament/lifecycle';
import type { Db } from '@fcl/server/db/database';
import { loadPlayerIds, type Mention } from '@fcl/server/tournaments/links';
import { loadResults } from '@fcl/server/tournaments/results';
import { parseReport } from './report';

/** Linking a name changes its matches, and a changed match is a new object. */
const unlinkedByMatch = new WeakMap<ScoredMatch, { number: number; unlinked: Mention[] }>();
const hasUnlinkedByMatches = new WeakMap<readonly ScoredMatch[], boolean>();

/** A tournament's matches that are overdue, or that hold figures for a name which is linked to no player. */
export async function findMissingResults(db: Db, tournamentId: string, now: number): Promise<ResultGap[]> {
  const { matches, format } = await loadResults(db, tournamentId);
  const mayHaveUnlinked = hasUnlinkedByMatches.get(matches) ?? (await hasUnlinked(db, tournamentId));
  hasUnlinkedByMatches.set(matches, mayHaveUnlinked);
  const gaps: ResultGap[] = [];
  let playerIds: Map<string, string> | undefined;
  for (const match of matches) {
    const isLate = isOverdue(match, format, now);
    if (!isLate && !(mayHaveUnlinked && isCounted(match))) continue;
    let known = unlinkedByMatch.get(match);
    if (!known) {
      playerIds ??= await loadPlayerIds(db, tournamentId);
      known = await readUnlinked(db, match.id, playerIds);
      unlinkedByMatch.set(match, known);
      await setImmediate();
    }
    if (isLate || known.unlinked.length > 0)
      gaps.push({ ...known, startAt: match.startAt, status: match.status, isOverdue: isLate });
  }
  return gaps;
}

/** Whether anyone who has played is linked neither by name nor by source id. Usually not, and no scorecard is read. */
async function hasUnlinked(db: Db, tournamentId: string): Promise<boolean> {
  const sourceIds = db
    .selectFrom('players')
    .select('sourceId')
    .where('tournamentId', '=', tournamentId)
    .where('sourceId', 'is not', null);
  const link = await db
    .selectFrom('playerLinks')
    .select('key')
    .where((eb) => eb.and({ tournamentId, hasPlayed: 1 }))
    .where('playerId', 'is', null)
    .where('key', 'not in', sourceIds)
    .limit(1)
    .executeTakeFirst();
  return link !== undefined;
}

async function readUnlinked(db: Db, matchId: string, playerIds: Map<string, string>) {
  const row = await db
    .selectFrom('matches')
    .leftJoin('scorecards', 'matchId', 'matches.id')
    .select(['number', 'report'])
    .where('matches.id', '=', matchId)
    .executeTakeFirst();
  const { lines = [], mentions = [] } = row?.report ? parseReport(row.report) : {};
  const keys = new Set(
    lines.filter((line) => !playerIds.has(line.key) && hasFigures(line)).map(({ key }) => key),
  );
  return { number: row?.number ?? 0, unlinked: mentions.filter(({ key }) => keys.has(key)) };
}
