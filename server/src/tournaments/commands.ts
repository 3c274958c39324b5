import type { Command } from 'commander';
import { addFeedCommands } from './commands/feed';
import { addListImports } from './commands/importLists';
import { addResultImports } from './commands/importResults';
import { addLinkCommand } from './commands/link';
import { addMatchCommand } from './commands/match';
import { addPlayCommands } from './commands/play';
import { addPlayerCommand } from './commands/player';
import { addScorecardCommand } from './commands/scorecard';
import { addCommand } from './commands/shared';
import { addTeamCommand } from './commands/team';
import { addTournamentCommand } from './commands/tournament';

const FIRST_STEPS = `
Load a real tournament:
  fcl tournament create IPL --season 2027
  fcl import squads squads.xlsx
  fcl import fixtures fixtures.csv --zone Asia/Kolkata
  fcl watch ./scores

Play a past season again:
  fcl import matches ipl_json.zip --season 2025
  fcl tournament shift
  fcl replay

These work while the server runs. Add --help to any command for its examples.`;

export function addTournamentCommands(program: Command): void {
  addTournamentCommand(program);
  const imports = addCommand(program, 'import', 'load squads, fixtures, results and history from files');
  addListImports(imports);
  addResultImports(imports);
  addTeamCommand(program);
  addPlayerCommand(program);
  addMatchCommand(program);
  addLinkCommand(program);
  addScorecardCommand(program);
  addFeedCommands(program);
  addPlayCommands(program);
  program.addHelpText('after', FIRST_STEPS);
}
