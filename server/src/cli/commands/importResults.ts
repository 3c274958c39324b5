import { countOf, listOf } from '@fcl/core/text/phrases';
import { titleOf } from '@fcl/core/tournament/title';
import { addCommand } from '@fcl/server/cli/addCommand';
import { competitionOption } from '@fcl/server/cli/competitionOption';
import { printDryRun, type ImportOptions, withSheetOptions } from '@fcl/server/cli/dryRun';
import { progress, remark } from '@fcl/server/cli/output';
import { printAdvice } from '@fcl/server/cli/printAdvice';
import { withContext } from '@fcl/server/cli/withContext';
import { tournamentOption, withOwnTournament, withTournament } from '@fcl/server/cli/withTournament';
import { describeCompetitions } from '@fcl/server/imports/competitions';
import { importHistory, ownHistory } from '@fcl/server/imports/importHistory';
import { importMatches } from '@fcl/server/imports/importMatches';
import { type MatchFile, readMatchFiles } from '@fcl/server/imports/matchFiles';
import { describeOutcome } from '@fcl/server/imports/outcomes';
import { importScorecardFile, WHICH_MATCH } from '@fcl/server/imports/scorecards/importScorecards';
import { lackingFigures } from '@fcl/server/imports/scorecards/lackingFigures';
import {
  readScorecardFile,
  readStatus,
  type ScorecardOptions,
} from '@fcl/server/imports/scorecards/scorecardFile';
import { type FileChoice, tournamentOfFiles } from '@fcl/server/imports/tournamentOfFiles';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import type { Command } from 'commander';

type SeasonOptions = FileChoice & { season?: string[] };

export function addResultImports(group: Command): void {
  const matches = addCommand(
    group,
    'matches <path...>',
    'record results from Cricsheet JSON (files, folders or zips), making their tournament if there is none',
    'fcl import matches 1473438.json',
    'fcl import matches ipl_json.zip --season 2025',
  ).action(loadMatchFiles);
  const history = addCommand(
    group,
    'history <path...>',
    'rank the players from earlier Cricsheet matches, in place of any history loaded before',
    'fcl import history ipl_json.zip --season 2025,2026',
  ).action(loadHistory);
  for (const command of [matches, history]) {
    command
      .option('--season <seasons>', 'only these seasons, separated by commas', (list) => list.split(','))
      .addOption(competitionOption())
      .addOption(tournamentOption());
  }
  const typed = addCommand(
    group,
    'scorecard <file>',
    "record a scorecard from a spreadsheet or a site's export; batting and bowling may come in separate files",
    'fcl import scorecard match-12.csv',
    'fcl import scorecard export.csv --match 12 --status done',
  )
    .option('--match <match>', "the match's number, if the file does not say")
    .option('--status <status>', 'live, done or abandoned, if the file does not say', readStatus);
  withSheetOptions(typed).action(loadScorecard);
}

const countMatches = (count: number) => countOf(count, 'match', 'matches');
const read = (paths: string[], { season }: SeasonOptions) =>
  readMatchFiles(paths, { seasons: season, onProgress: progress('Reading matches') });

function printPassedOver(given: MatchFile[], taken: MatchFile[]): void {
  const others = given.filter((file) => !taken.includes(file));
  if (others.length > 0) console.log(`Passed over ${listOf(describeCompetitions(others))}.`);
}

async function loadMatchFiles(paths: string[], options: SeasonOptions): Promise<void> {
  const given = await read(paths, options);
  return withContext(async (context) => {
    const { tournament, files } = await tournamentOfFiles(context, given, options);
    const outcomes = await importMatches(context, tournament, files, progress('Recording matches'));
    const taken = { recorded: 'recorded', repeated: 'unchanged', held: 'held back for the replay' };
    const counts = Object.entries(taken).flatMap(([wanted, words]) => {
      const count = outcomes.filter(({ verdict }) => verdict === wanted).length;
      return count > 0 ? `; ${count} ${words}` : [];
    });
    console.log(`${titleOf(tournament)}: read ${countMatches(files.length)}${counts.join('')}.`);
    printPassedOver(given, files);
    const teams = await TeamDirectory.load(context.db, tournament.id);
    for (const outcome of outcomes)
      if (!(outcome.verdict in taken)) console.log(describeOutcome(outcome, teams));
    await printAdvice(context, tournament.id);
  });
}

function loadHistory(paths: string[], options: SeasonOptions): Promise<void> {
  return withOwnTournament(options, async (context, tournament) => {
    const given = await read(paths, options);
    const files = await ownHistory(context.db, tournament, given, options.competition);
    const { matchCount, rankedCount, playerCount } = await importHistory(context, tournament.id, files);
    console.log(
      `${titleOf(tournament)}: ${rankedCount} of ${playerCount} players have figures from ${countMatches(matchCount)}.`,
    );
    printPassedOver(given, files);
    await printAdvice(context, tournament.id);
  });
}

async function loadScorecard(path: string, options: ImportOptions & ScorecardOptions): Promise<void> {
  if (options.dryRun) {
    const { scorecards, readings, notes } = await readScorecardFile(path, options);
    remark(
      ...readings,
      ...notes,
      ...lackingFigures(scorecards.values()),
      ...(scorecards.has('') ? [WHICH_MATCH] : []),
    );
    const rows = [...scorecards].flatMap(([match, { status, lines }]) =>
      lines.map(({ name = null, team = null, sourceId = null, playerId, ...figures }) => ({
        match,
        status,
        name,
        team,
        sourceId,
        ...figures,
      })),
    );
    return printDryRun(options, rows);
  }
  return withTournament(options, async (context, { id }) => {
    const teams = await TeamDirectory.load(context.db, id);
    const { outcomes, notes } = await importScorecardFile(context, id, path, options);
    remark(...notes);
    for (const outcome of outcomes) console.log(describeOutcome(outcome, teams));
  });
}
