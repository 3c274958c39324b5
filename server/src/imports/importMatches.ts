import type { Receipt, Scorecard } from '@fcl/core/protocol/feed';
import { scorecardOf } from '@fcl/core/scorecard/countFigures';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { at } from '@fcl/server/errorMessages';
import { rewriteStaleLines } from '@fcl/server/feed/lines';
import { receiveScorecard } from '@fcl/server/feed/receiveScorecard';
import { toReport } from '@fcl/server/feed/report';
import { letOthersWrite } from '@fcl/server/tournaments/changeTournament';
import { inferRoles } from '@fcl/server/tournaments/inferRoles';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { findMatch, type StoredMatch } from '@fcl/server/tournaments/tournament';
import { statOf } from './files';
import type { MatchFile, OnProgress } from './matchFiles';
import { type PlacedMatch, placeMatchFiles } from './placeMatchFiles';
import { readScorecardFile } from './scorecardFile';

export interface Outcome {
  match: StoredMatch;
  /** A replay holds a result back until its match is played. */
  verdict: Receipt['verdict'] | 'held';
  unlinked: string[];
}

/** Records Cricsheet matches, each in a short transaction of its own so that drafts go on meanwhile. */
export async function importMatches(
  context: Context,
  tournament: Pick<TournamentRow, 'id' | 'kind'>,
  files: MatchFile[],
  onProgress?: OnProgress,
): Promise<Outcome[]> {
  if (tournament.kind === 'practice') throw new Error('The Practice Cup takes no Cricsheet files.');
  const outcomes: Outcome[] = [];
  const recorded = await loadRecordedIds(context, tournament.id);
  for (const placed of await placeMatchFiles(context, tournament.id, files)) {
    const { match, recording } = placed;
    const scorecard = {
      ...scorecardOf(recording),
      revision: recording.revision,
      dataVersion: recording.dataVersion,
    };
    await letOthersWrite();
    const isHeld = tournament.kind === 'replay' && match.status === 'scheduled' && isFinished(recording);
    const receipt = isHeld
      ? { verdict: 'held' as const, unlinked: [] }
      : await receiveScorecard(context, match, scorecard, 'cricsheet');
    // An import that was killed may have stored a result and not its recording.
    const isNew = receipt.verdict === 'repeated' ? !recorded.has(match.id) : receipt.verdict === 'recorded';
    if (isHeld || (isNew && isFinished(recording))) await keepRecording(context, placed);
    outcomes.push({ match, ...receipt });
    onProgress?.(outcomes.length, files.length);
  }
  if (files.some(isFinished)) {
    // These files may have settled a name that earlier matches were waiting for.
    await rewriteStaleLines(context, tournament.id);
    await inferRoles(context, tournament.id);
  }
  return outcomes;
}

async function loadRecordedIds({ db }: Context, tournamentId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('recordings')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select('matchId')
    .where('tournamentId', '=', tournamentId)
    .where('recording', 'is not', null)
    .execute();
  return new Set(rows.map(({ matchId }) => matchId));
}

export function keepRecording({ db }: Context, { match, recording }: PlacedMatch): Promise<void> {
  return saveRows(db, 'recordings', [
    { matchId: match.id, recording: JSON.stringify(recording), heldReport: null },
  ]);
}

/** Records a scorecard typed in a spreadsheet. Its revision is the time at which it was saved. */
export async function importScorecardFile(
  context: Context,
  tournamentId: string,
  path: string,
): Promise<Outcome[]> {
  const revision = Math.round((await statOf(path)).mtimeMs);
  const teams = await TeamDirectory.load(context.db, tournamentId);
  const checked: { match: StoredMatch; scorecard: Scorecard }[] = [];
  for (const [reference, scorecard] of await readScorecardFile(path)) {
    const match = await findMatch(context.db, tournamentId, reference);
    // A fault in one of the file's matches stops them all.
    at(`${path}, match ${reference}`, () => toReport(scorecard, 'sheet', match, teams));
    checked.push({ match, scorecard });
  }
  const outcomes: Outcome[] = [];
  for (const { match, scorecard } of checked) {
    await letOthersWrite();
    outcomes.push({
      match,
      ...(await receiveScorecard(context, match, { ...scorecard, revision }, 'sheet')),
    });
  }
  if (checked.some(({ scorecard }) => isFinished(scorecard))) await inferRoles(context, tournamentId);
  return outcomes;
}
