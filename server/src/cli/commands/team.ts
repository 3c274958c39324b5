import { addCommand } from '@fcl/server/cli/addCommand';
import { printTable } from '@fcl/server/cli/output';
import { tournamentOption, type TournamentOptions, withTournament } from '@fcl/server/cli/withTournament';
import type { RealTeamRow } from '@fcl/server/db/tables/tournaments';
import { readTeam, readTeamCode } from '@fcl/server/imports/values';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import type { Command } from 'commander';

type TeamOptions = TournamentOptions & { name?: string; code?: string };

export function addTeamCommand(program: Command): void {
  const group = addCommand(program, 'team', "list, add and rename a tournament's teams");
  addCommand(group, 'list', 'list the teams').addOption(tournamentOption()).action(list);
  addCommand(
    group,
    'add <name>',
    'add a team whose squad is not yet known',
    'fcl team add Scotland --code SCO',
  )
    .option('--code <code>', 'its short code', readTeamCode)
    .addOption(tournamentOption())
    .action(add);
  addCommand(
    group,
    'edit <team>',
    "change a team's name or code",
    'fcl team edit CSK --name "Chennai Super Kings"',
  )
    .option('--name <name>', 'its name', readTeam)
    .option('--code <code>', 'its short code', readTeamCode)
    .addOption(tournamentOption())
    .action(edit);
}

function list(options: TournamentOptions): Promise<void> {
  return withTournament(options, async ({ db }, { id }) => {
    const teams = await loadRealTeams(db, id);
    const rows = teams.map((team) => ({ Code: team.shortCode, Name: team.name, Players: team.playerCount }));
    printTable(rows, 'No teams yet. Run "fcl import squads".');
  });
}

function add(name: string, options: TeamOptions): Promise<void> {
  return changeTeam(options, (teams) => {
    if (teams.all.some((team) => team.name === name))
      throw new Error(`${name} is already in this tournament.`);
    return teams.add(readTeam(name), options.code);
  });
}

function edit(label: string, options: TeamOptions): Promise<void> {
  return changeTeam(options, (teams) => {
    const team = teams.require(label);
    return Object.assign(team, {
      name: options.name ?? team.name,
      shortCode: options.code ?? team.shortCode,
    });
  });
}

function changeTeam(
  options: TournamentOptions,
  change: (teams: TeamDirectory) => RealTeamRow,
): Promise<void> {
  return withTournament(options, async (context, { id }) => {
    const { name, shortCode } = await changeTournament(context, id, async (tx) => {
      const teams = await TeamDirectory.load(tx, id);
      const team = change(teams);
      await teams.save(tx);
      return team;
    });
    console.log(`Saved ${name} (${shortCode}).`);
  });
}
