import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import { Faults } from '@fcl/server/errorMessages';
import { receiveScorecard } from '@fcl/server/feed/receiveScorecard';
import { toReport } from '@fcl/server/feed/report';
import { statOf } from '@fcl/server/imports/files';
import type { Outcome } from '@fcl/server/imports/importMatches';
import { letOthersWrite } from '@fcl/server/tournaments/changeTournament';
import { inferRoles } from '@fcl/server/tournaments/inferRoles';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadMatches, matchCalled, type StoredMatch } from '@fcl/server/tournaments/tournament';
import { countedCategories, lackingFigures } from './lackingFigures';
import { readScorecardFile, type ScorecardOptions, type TypedScorecard } from './scorecardFile';

export const WHICH_MATCH =
  'Nothing says which match this is. Add a "Match" column or --match 12, or name the file like match-12.csv.';

interface Options extends ScorecardOptions {
  isWanted?(match: StoredMatch, scorecard: TypedScorecard): boolean;
}

/** Records a spreadsheet's scorecards, or with any fault none of them. Their revision is the time at which it was saved. */
export async function importScorecardFile(
  context: Context,
  tournamentId: string,
  path: string,
  options: Options = {},
): Promise<{ outcomes: Outcome[]; notes: string[] }> {
  const { db } = context;
  const revision = Math.round((await statOf(path)).mtimeMs);
  const { scorecards, readings, notes } = await readScorecardFile(path, options);
  const teams = await TeamDirectory.load(db, tournamentId);
  const matches = await loadMatches(db, tournamentId);
  const faults = new Faults();
  const checked = [...scorecards].flatMap(
    ([reference, scorecard]) =>
      faults.at(reference ? `${path}, match ${reference}` : path, () => {
        if (!reference) throw new Error(WHICH_MATCH);
        const match = matchCalled(matches, reference);
        if (options.isWanted?.(match, scorecard) === false) return null;
        toReport(scorecard, 'sheet', match, teams);
        return { match, scorecard };
      }) ?? [],
  );
  faults.throwIfAny();

  const outcomes: Outcome[] = [];
  for (const { match, scorecard } of checked) {
    await letOthersWrite();
    outcomes.push({
      match,
      ...(await receiveScorecard(context, match, { ...scorecard, revision }, 'sheet')),
    });
  }
  if (checked.some(({ scorecard }) => isFinished(scorecard))) await inferRoles(context, tournamentId);
  const lacking = lackingFigures(scorecards.values(), await countedCategories(db, tournamentId));
  return { outcomes, notes: [...readings, ...notes, ...lacking] };
}
