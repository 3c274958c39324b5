import { messageOf } from '@fcl/server/errorMessages';
import { Command } from 'commander';
import { addCommand } from './addCommand';
import { addBackupCommands } from './commands/backup';
import { addCodesCommand } from './commands/codes';
import { addDoctorCommand } from './commands/doctor';
import { addFeedCommands } from './commands/feed';
import { addFollowCommand } from './commands/follow';
import { addListImports } from './commands/importLists';
import { addResultImports } from './commands/importResults';
import { addLeagueCommands } from './commands/league';
import { addLinkCommand } from './commands/link';
import { addMatchCommand } from './commands/match';
import { addPlayCommands } from './commands/play';
import { addPlayerCommand } from './commands/player';
import { addScorecardCommand } from './commands/scorecard';
import { addServeCommand } from './commands/serve';
import { addTeamCommand } from './commands/team';
import { addTournamentCommand } from './commands/tournament';
import { addWaiverCommands } from './commands/waivers';
import { flagsKeptByNpm } from './flagsKeptByNpm';
import manifest from '../../../package.json' with { type: 'json' };

const FIRST_STEPS = `
Load a real tournament:
  fcl tournament create IPL --season 2027
  fcl import squads squads.xlsx
  fcl import fixtures fixtures.csv --zone Asia/Kolkata
  fcl follow URL-OR-FOLDER

Play a past season again:
  fcl import matches ipl_json.zip --season 2025
  fcl tournament shift
  fcl replay

These work while the server runs. Add --help to any command for its examples.`;

const program = new Command('fcl')
  .description('Host Fantasy Cricket League and keep its tournaments')
  .version(manifest.version)
  .addHelpText('after', FIRST_STEPS)
  .showHelpAfterError();
addServeCommand(program);
addCodesCommand(program);
addDoctorCommand(program);
addTournamentCommand(program);
const imports = addCommand(program, 'import', 'load squads, fixtures, results and history from files');
addListImports(imports);
addResultImports(imports);
addTeamCommand(program);
addPlayerCommand(program);
addMatchCommand(program);
addLinkCommand(program);
addScorecardCommand(program);
addFollowCommand(program);
addFeedCommands(program);
addPlayCommands(program);
addLeagueCommands(program);
addWaiverCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync([...process.argv, ...flagsKeptByNpm(program, process.env)]);
} catch (error) {
  console.error(`fcl: ${messageOf(error)}`);
  process.exitCode = 1;
}
