import type { Receipt } from '@fcl/core/protocol/feed';
import type { CardScope } from '@fcl/core/scorecard/completeLines';
import { judgeReport, type ReportSource, revisionOrder } from '@fcl/core/scorecard/judgeReport';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { MatchRow } from '@fcl/server/db/tables/tournaments';
import { noteAppearances } from '@fcl/server/tournaments/automaticLinks';
import { catchUpLeagues, lockTournament, refreshStatus } from '@fcl/server/tournaments/changeTournament';
import { loadPlayerIds } from '@fcl/server/tournaments/links';
import { updateMatch } from '@fcl/server/tournaments/matchEdits';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { z } from 'zod';
import { replaceLines } from './lines';
import {
  badScorecard,
  completeReport,
  type GivenScorecard,
  type MatchReport,
  parseReport,
  toReport,
} from './report';

const REMEMBERED_RESULTS = 50;
const decodePrints = decoder('list of results', z.array(z.string()));

const loadMatchRow = (db: Db, matchId: string) =>
  db.selectFrom('matches').selectAll().where('id', '=', matchId).executeTakeFirstOrThrow();

/** The one way in for figures. A scorecard replaces the one before, so nothing can count twice. */
export async function recordScorecard(
  context: Context,
  matchId: string,
  scorecard: GivenScorecard,
  source: ReportSource = 'feed',
): Promise<Receipt> {
  const match = await loadMatchRow(context.db, matchId);
  // A correction must not reach a waiver run that fell due before it.
  if (match.resultAt !== null && source !== 'playback') await catchUpLeagues(context, match.tournamentId);
  const teams = await TeamDirectory.load(context.db, match.tournamentId);
  return recordReport(context, match, toReport(scorecard, source, match, teams), scorecard.scope);
}

export async function recordReport(
  { db, bus, clock }: Context,
  { id: matchId, tournamentId }: Pick<MatchRow, 'id' | 'tournamentId'>,
  given: MatchReport,
  scope?: CardScope,
): Promise<Receipt> {
  const { hasPoolChanged, ...receipt } = await db.transaction().execute(async (tx) => {
    await lockTournament(tx, tournamentId);
    const match = await loadMatchRow(tx, matchId);
    const earlier = await loadStored(tx, matchId);
    const report = scope && earlier.stored ? completeReport(given, scope, earlier.stored) : given;
    const verdict = match.isAbandonedByOperator ? 'closed' : await keepIfNewer(tx, matchId, report, earlier);
    const hasPoolChanged =
      verdict === 'recorded' && (await noteAppearances(tx, tournamentId, report.mentions));
    const playerIds = await loadPlayerIds(tx, tournamentId, report.lines);
    const unlinked = unlinkedNames(report, playerIds);
    if (verdict === 'recorded') {
      await replaceLines(tx, matchId, report, playerIds);
      await applyToMatch(tx, match, report, clock.now());
    }
    return { verdict, unlinked, hasPoolChanged };
  });
  if (hasPoolChanged) bus.publish('tournamentChanged', { tournamentId });
  if (receipt.verdict === 'recorded') bus.publish('scoreChanged', { tournamentId, matchId });
  return receipt;
}

async function loadStored(tx: Db, matchId: string) {
  const row = await tx.selectFrom('scorecards').selectAll().where('matchId', '=', matchId).executeTakeFirst();
  return { stored: row ? parseReport(row.report) : null, prints: row ? decodePrints(row.finalPrints) : [] };
}

async function keepIfNewer(
  tx: Db,
  matchId: string,
  report: MatchReport,
  { stored, prints }: Awaited<ReturnType<typeof loadStored>>,
): Promise<Receipt['verdict']> {
  const verdict = judgeReport(report, stored, prints);
  // A repeat's newer revision is kept, so that an update sent between the two is known to be late.
  const isNewerRepeat = verdict === 'repeated' && stored && revisionOrder(report, stored) > 0;
  if (verdict === 'recorded' && report.status !== 'live') prints.push(report.print);
  if (verdict === 'recorded' || isNewerRepeat) {
    const finalPrints = JSON.stringify(prints.slice(-REMEMBERED_RESULTS));
    await saveRows(tx, 'scorecards', [
      { matchId, source: report.source, report: JSON.stringify(report), finalPrints },
    ]);
  }
  return verdict;
}

function unlinkedNames({ lines, mentions }: MatchReport, playerIds: Map<string, string>): string[] {
  const keys = new Set(lines.map(({ key }) => key).filter((key) => !playerIds.has(key)));
  return [...keys].map((key) => {
    const mention = mentions.find((one) => one.key === key);
    if (!mention) throw badScorecard(`This tournament has no ${key}.`);
    return mention.name || key;
  });
}

async function applyToMatch(
  tx: Db,
  match: MatchRow,
  { status, summary, sides }: MatchReport,
  now: number,
): Promise<void> {
  const newlyNamed = sides.filter((side) => side !== match.homeId && side !== match.awayId);
  await updateMatch(tx, match.id, {
    status,
    summary: summary && JSON.stringify(summary),
    resultAt: status === 'live' ? null : (match.resultAt ?? now),
    homeId: match.homeId ?? newlyNamed.shift(),
    awayId: match.awayId ?? newlyNamed.shift(),
  });
  await lockTournament(tx, match.tournamentId, 'matchesVersion');
  if (status !== match.status) await refreshStatus(tx, match.tournamentId, now);
}
