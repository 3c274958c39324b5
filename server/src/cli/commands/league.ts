import { withContext } from '@fcl/server/cli/withContext';
import { listAllLeagues, replaceCommissioner } from '@fcl/server/leagues/operatorActions';
import type { Command } from 'commander';

export function addLeagueCommands(program: Command): void {
  const league = program.command('league').description("look after the server's leagues");
  league
    .command('list')
    .description('list every league with its id, phase and commissioner')
    .argument('[search]', "part of a league's, tournament's or commissioner's name")
    .action((search?: string) => withContext((context) => listAllLeagues(context, search)));
  league
    .command('commissioner')
    .description('give a league a new commissioner, when its own cannot hand over')
    .argument('<league>', 'its name, or its id from "fcl league list"')
    .argument('<manager>', "a member's display name or email")
    .action((name: string, manager: string) =>
      withContext((context) => replaceCommissioner(context, name, manager)),
    );
}
