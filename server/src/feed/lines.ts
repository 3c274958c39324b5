import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import { hasFigures } from '@fcl/core/scorecard/countFigures';
import type { Report } from '@fcl/core/scorecard/judgeReport';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentTables } from '@fcl/server/db/tables/tournaments';
import { letOthersWrite, lockTournament } from '@fcl/server/tournaments/changeTournament';
import { loadPlayerIds } from '@fcl/server/tournaments/links';
import { updateMatch } from '@fcl/server/tournaments/matchEdits';
import type { Selectable } from 'kysely';
import { parseReport } from './report';

type Line = Selectable<TournamentTables['lines']>;

/** The lines of everyone in a report who is linked. An abandoned match has none. */
function linesOf(matchId: string, report: Report, playerIds: Map<string, string>): Line[] {
  if (report.status === 'abandoned') return [];
  const lines = new Map<string, Line>();
  for (const [position, { key, ...figures }] of report.lines.entries()) {
    const playerId = playerIds.get(key);
    if (!playerId || !hasFigures(figures)) continue;
    // Two spellings in one scorecard may be linked to the same player.
    const line = lines.get(`${figures.innings}:${playerId}`) ?? { matchId, playerId, position, ...figures };
    for (const figure of FIGURE_NAMES) line[figure] ||= figures[figure];
    lines.set(`${figures.innings}:${playerId}`, line);
  }
  return [...lines.values()];
}

/** What was played of a match, as far as its scorecard tells, even if it was then abandoned. */
export async function loadLinesPlayed(db: Db, tournamentId: string, matchId: string): Promise<Line[]> {
  const row = await db
    .selectFrom('scorecards')
    .select('report')
    .where('matchId', '=', matchId)
    .executeTakeFirst();
  if (!row) return [];
  return linesOf(
    matchId,
    { ...parseReport(row.report), status: 'done' },
    await loadPlayerIds(db, tournamentId),
  );
}

export async function replaceLines(
  tx: Db,
  matchId: string,
  report: Report,
  playerIds: Map<string, string>,
): Promise<void> {
  const lines = linesOf(matchId, report, playerIds);
  await tx.deleteFrom('lines').where('matchId', '=', matchId).execute();
  if (lines.length > 0) await tx.insertInto('lines').values(lines).execute();
}

/** After links change, makes each match's lines again from its stored scorecard where they would now differ. */
export async function rewriteStaleLines({ db, bus }: Context, tournamentId: string): Promise<void> {
  const playerIds = await loadPlayerIds(db, tournamentId);
  const scorecards = await db
    .selectFrom('scorecards')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['matchId', 'report'])
    .where('tournamentId', '=', tournamentId)
    .execute();
  for (const { matchId, report } of scorecards) {
    // SQLite's answers come at once, so without this a whole season would be one step.
    await setImmediate();
    const stored = await db
      .selectFrom('lines')
      .selectAll()
      .where('matchId', '=', matchId)
      .orderBy('position')
      .execute();
    if (isDeepStrictEqual(stored, linesOf(matchId, parseReport(report), playerIds))) continue;
    await letOthersWrite();
    await db.transaction().execute(async (tx) => {
      await lockTournament(tx, tournamentId, 'matchesVersion');
      // A feed may have written since we looked.
      const latest = await tx
        .selectFrom('scorecards')
        .select('report')
        .where('matchId', '=', matchId)
        .executeTakeFirst();
      if (latest)
        await replaceLines(tx, matchId, parseReport(latest.report), await loadPlayerIds(tx, tournamentId));
      await updateMatch(tx, matchId, {});
    });
    bus.publish('scoreChanged', { tournamentId, matchId });
  }
}
