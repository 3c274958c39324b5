import { scorecardOf } from '@fcl/core/scorecard/countFigures';
import { addCommand } from '@fcl/server/cli/addCommand';
import { printJson, printTable, progress } from '@fcl/server/cli/output';
import { type MatchFile, readMatchFiles } from '@fcl/server/imports/matchFiles';
import type { Command } from 'commander';

export function addScorecardCommand(program: Command): void {
  addCommand(
    program,
    'scorecard <path...>',
    'print the figures that we count from Cricsheet JSON; needs no database',
    'fcl scorecard 1473438.json',
    'fcl scorecard ipl_json.zip --json',
  )
    .option('--json', 'print an array of player innings')
    .action(async (paths: string[], { json }: { json?: boolean }) => {
      const matches = await readMatchFiles(paths, { onProgress: progress('Reading matches') });
      if (json) printJson(matches.flatMap(playerInnings));
      else matches.forEach(printScorecard);
    });
}

export function playerInnings(match: MatchFile) {
  return scorecardOf(match).lines.map(({ innings, sourceId = null, playerId, name, team, ...figures }) => ({
    matchSourceId: match.sourceId ?? match.name,
    innings,
    playerSourceId: sourceId,
    ...figures,
  }));
}

function printScorecard(match: MatchFile): void {
  console.log(`\n${match.name}: ${match.teams.join(' v ')}. ${match.result ?? 'In progress'}.`);
  const rows = scorecardOf(match).lines.map((line) => ({
    Inns: line.innings,
    Team: line.team ?? '',
    Player: line.name ?? '',
    Runs: line.runs,
    Balls: line.ballsFaced,
    '4s': line.fours,
    '6s': line.sixes,
    Bowled: line.ballsBowled,
    Conceded: line.runsConceded,
    Wkts: line.wickets,
    Dots: line.dotBalls,
    Ct: line.catches,
    St: line.stumpings,
    RO: line.runOuts,
  }));
  printTable(
    rows.sort((a, b) => a.Inns - b.Inns || a.Team.localeCompare(b.Team)),
    'No ball was bowled.',
  );
}
