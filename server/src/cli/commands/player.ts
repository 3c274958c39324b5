import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import type { Origin } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { matchesSearch } from '@fcl/core/text/search';
import { addCommand } from '@fcl/server/cli/addCommand';
import { printTable } from '@fcl/server/cli/output';
import { tournamentOption, type TournamentOptions, withTournament } from '@fcl/server/cli/withTournament';
import type { Context } from '@fcl/server/context';
import { messageOf } from '@fcl/server/errorMessages';
import { copyPhoto } from '@fcl/server/imports/photos';
import { readGivenOrigin, readGivenRole, readName, readRank, readSourceId } from '@fcl/server/imports/values';
import { mergePlayers } from '@fcl/server/operator/mergePlayers';
import { addPlayer, editPlayer, type PlayerChanges } from '@fcl/server/operator/playerEdits';
import { removePlayer } from '@fcl/server/operator/removePlayer';
import { findPlayer, loadPlayerRows } from '@fcl/server/tournaments/players';
import { loadPool } from '@fcl/server/tournaments/pool';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import type { Command } from 'commander';

type PlayerOptions = TournamentOptions &
  Omit<PlayerChanges, 'origin' | 'photoUrl'> & { origin?: Origin | 'unknown'; photo?: string };

export function addPlayerCommand(program: Command): void {
  const group = addCommand(program, 'player', "list, add and edit a tournament's players");
  addCommand(
    group,
    'list [search]',
    'list the players by rank',
    'fcl player list csk',
    'fcl player list --inferred',
  )
    .option('--inferred', 'only those who were given no role')
    .addOption(tournamentOption())
    .action(list);
  withDetails(
    addCommand(
      group,
      'add <name>',
      'add a replacement player',
      'fcl player add "Asha Rao" --team CSK --role bowler',
    ),
  )
    .requiredOption('--team <team>', "the team's name or code")
    .action(add);
  withDetails(
    addCommand(
      group,
      'edit <player>',
      "change a player's details",
      'fcl player edit Dhoni --role keeper --photo dhoni.jpg',
    ),
  )
    .option('--name <name>', 'the name to show', readName)
    .option('--team <team>', "the team's name or code")
    .action(edit);
  addCommand(group, 'remove <player>', 'remove someone listed by mistake', 'fcl player remove "Asha Rao"')
    .addOption(tournamentOption())
    .action(remove);
  addCommand(
    group,
    'merge <old> <new>',
    'make two entries one player, under the second name',
    'fcl player merge "Meg Stone" "Megan Stone"',
  )
    .addOption(tournamentOption())
    .action(merge);
}

function withDetails(command: Command): Command {
  return command
    .option('--role <role>', 'batter, bowler, all-rounder or keeper', readGivenRole)
    .option('--origin <origin>', 'overseas, home or unknown', readGivenOrigin)
    .option('--rank <rank>', 'the place in the draft ranking; 1 is best', readRank)
    .option('--source-id <id>', "the player's Cricsheet id", readSourceId)
    .option('--photo <photo>', 'a URL or a file')
    .addOption(tournamentOption());
}

function list(search = '', options: TournamentOptions & { inferred?: boolean }): Promise<void> {
  return withTournament(options, async ({ db }, { id }) => {
    const teams = await TeamDirectory.load(db, id);
    const pool = await loadPool(db, id, { excludedRealTeamIds: [], enabledCategories: CATEGORY_IDS });
    const ranks = new Map(pool.map((player) => [player.id, player.rank]));
    const rows = (await loadPlayerRows(db, id))
      .filter(({ role, isRoleInferred }) => !options.inferred || !role || isRoleInferred)
      .map((player) => ({
        Rank: ranks.get(player.id) ?? 0,
        Name: player.name,
        Team: teams.codeOf(player.realTeamId),
        Role: player.role ? player.role + (player.isRoleInferred ? ' (inferred)' : '') : 'none yet',
        Origin: player.origin ?? 'unknown',
        'Source id': player.sourceId,
      }))
      .filter(({ Name, Team }) => matchesSearch(`${Name} ${Team}`, search))
      .sort((a, b) => a.Rank - b.Rank);
    printTable(rows, 'No such players.');
  });
}

function add(name: string, options: PlayerOptions & { team: string }): Promise<void> {
  return withTournament(options, async (context, { id }) => {
    await addPlayer(context, id, {
      ...(await changesOf(context, options)),
      name: readName(name),
      team: options.team,
    });
    console.log(`Added ${name}, who is a free agent in leagues that have drafted.`);
  });
}

function edit(reference: string, options: PlayerOptions): Promise<void> {
  if (Object.keys(options).every((option) => option === 'tournament'))
    throw new Error('Say what to change: --name, --team, --role, --origin, --rank, --source-id or --photo.');
  return withTournament(options, async (context, { id }) => {
    const player = await findPlayer(context.db, id, reference);
    await editPlayer(context, player, await changesOf(context, options));
    console.log(`Saved ${options.name ?? player.name}.`);
  });
}

function remove(reference: string, options: TournamentOptions): Promise<void> {
  return withTournament(options, async (context, { id }) => {
    const player = await findPlayer(context.db, id, reference);
    const bidders = await removePlayer(context, player);
    const told = bidders > 0 ? `, and told ${countOf(bidders, 'manager')} whose bid is cancelled` : '';
    console.log(`Removed ${player.name}${told}.`);
  });
}

function merge(oldName: string, newName: string, options: TournamentOptions): Promise<void> {
  return withTournament(options, async (context, { id }) => {
    const older = await findPlayer(context.db, id, oldName);
    const newer = await findPlayer(context.db, id, newName);
    await mergePlayers(context, older, newer);
    console.log(`${older.name} is now ${newer.name}, with the figures of both.`);
  });
}

async function changesOf(context: Context, options: PlayerOptions): Promise<PlayerChanges> {
  const origin = options.origin === 'unknown' ? null : options.origin;
  return { ...options, origin, photoUrl: await photoUrlOf(context, options) };
}

async function photoUrlOf({ db }: Context, { photo }: PlayerOptions): Promise<string | undefined> {
  if (!photo) return undefined;
  return copyPhoto(db, photo, '.').catch((error: unknown) => {
    throw new Error(`The photo was not copied, so nothing was changed. ${messageOf(error)}`);
  });
}
