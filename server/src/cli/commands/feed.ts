import { titleOf } from '@fcl/core/tournament/title';
import { addCommand } from '@fcl/server/cli/addCommand';
import { columnOption, type ImportOptions } from '@fcl/server/cli/dryRun';
import { remark } from '@fcl/server/cli/output';
import { tournamentOption, type TournamentOptions, withTournament } from '@fcl/server/cli/withTournament';
import { issueFeedToken, revokeFeedToken } from '@fcl/server/feed/tokens';
import { watchFolder } from '@fcl/server/imports/watchFolder';
import type { Command } from 'commander';

export function addFeedCommands(program: Command): void {
  addCommand(
    program,
    'watch <folder>',
    'record Cricsheet JSON and typed scorecards in a folder as they change',
    'fcl watch ./scores',
  )
    .addOption(columnOption())
    .addOption(tournamentOption())
    .addHelpText('after', SCORECARD_HELP)
    .action(watch);
  const group = addCommand(program, 'feed', 'let a program send live scorecards over HTTP');
  addCommand(
    group,
    'token',
    "issue the tournament's feed token, withdrawing any earlier one",
    'TOKEN=$(fcl feed token)',
  )
    .addOption(tournamentOption())
    .action(issueToken);
  addCommand(group, 'revoke', "withdraw the tournament's feed token")
    .addOption(tournamentOption())
    .action(revokeToken);
}

const SCORECARD_HELP = `
A typed scorecard, such as match-12.csv (the number is from "fcl match list"):
  Innings,Player,Runs,Balls,4s,6s,Overs,Conceded,Wickets,Dots,Catches,Stumpings,Run outs,Status
  1,Asha Rao,41,28,5,1,,,,,,,,live
  1,Meg Stone,,,,,3.4,22,2,11,1,,,`;

function watch(folder: string, options: ImportOptions): Promise<void> {
  return withTournament(options, async (context, tournament) => {
    const stop = await watchFolder(context, tournament.id, folder, options);
    console.log(`Watching ${folder} for ${titleOf(tournament)}. Press Ctrl+C to stop.`);
    await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
    await stop();
  });
}

function issueToken(options: TournamentOptions): Promise<void> {
  return withTournament(options, async ({ db }, tournament) => {
    console.log(await issueFeedToken(db, tournament.id));
    remark(
      `That is the feed token for ${titleOf(tournament)}. It is shown only once.`,
      'Send it as "Authorization: Bearer …" with GET /feed/matches and PUT /feed/matches/NUMBER.',
    );
  });
}

function revokeToken(options: TournamentOptions): Promise<void> {
  return withTournament(options, async ({ db }, tournament) => {
    await revokeFeedToken(db, tournament.id);
    console.log(`${titleOf(tournament)} now has no feed token.`);
  });
}
