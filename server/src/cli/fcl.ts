import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { addBackupCommands } from '../backup/commands';
import { addLeagueCommands } from '../leagues/commands';
import { addTournamentCommands } from '../tournaments/commands';
import { addWaiverCommands } from '../waivers/commands';
import { addServeCommand } from './serve';

const program = new Command('fcl')
  .description('Host Fantasy Cricket League and keep its tournaments')
  .version(manifest.version)
  .showHelpAfterError();
addServeCommand(program);
addTournamentCommands(program);
addLeagueCommands(program);
addWaiverCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`fcl: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
