import type { Receipt } from '@fcl/core/protocol/feed';
import { scorecardOf } from '@fcl/core/scorecard/countFigures';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { rewriteStaleLines } from '@fcl/server/feed/lines';
import { receiveScorecard } from '@fcl/server/feed/receiveScorecard';
import { letOthersWrite } from '@fcl/server/tournaments/changeTournament';
import { inferRoles } from '@fcl/server/tournaments/inferRoles';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import type { StoredMatch } from '@fcl/server/tournaments/tournament';
import type { MatchFile, OnProgress } from './matchFiles';
import { type PlacedMatch, placeMatchFiles } from './placeMatchFiles';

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
