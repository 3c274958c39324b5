import { lettersOf } from '@fcl/core/text/words';
import { addCommand } from '@fcl/server/cli/addCommand';
import { printJson, printTable } from '@fcl/server/cli/output';
import {
  tournamentFlag,
  tournamentOption,
  type TournamentOptions,
  withTournament,
} from '@fcl/server/cli/withTournament';
import type { Context } from '@fcl/server/context';
import type { PlayerRow, TournamentRow } from '@fcl/server/db/tables/tournaments';
import { linkByHand, listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { type Link, loadLinks, loadPlayerIds } from '@fcl/server/tournaments/links';
import { findPlayer, loadPlayerRows } from '@fcl/server/tournaments/players';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import type { Command } from 'commander';

interface LinkOptions extends TournamentOptions {
  accept?: string[];
  moved?: boolean;
  except?: string[];
  all?: boolean;
  json?: boolean;
}

export function addLinkCommand(program: Command): void {
  addCommand(
    program,
    'link [person] [player]',
    'list doubtful names in match files, or say which player one is',
    'fcl link',
    'fcl link "AK Rao" "Asha Rao"',
    'fcl link --moved --except "M Stone"',
    'fcl link --accept 1a2b3c4d 5e6f7a8b',
  )
    .option('--moved', 'link everyone who is listed as having changed team')
    .option('--except <people...>', 'with --moved: leave out these names or source ids')
    .option('--accept <people...>', 'link each of these names or source ids to its first candidate')
    .option('--all', 'list everyone, with the player whom each is linked to')
    .option('--json', 'list as JSON')
    .addOption(tournamentOption())
    .action((person: string | undefined, player: string | undefined, options: LinkOptions) =>
      withTournament(options, async (context, tournament) => {
        const { id } = tournament;
        if (options.moved) return acceptMoves(context, id, options.except);
        if (options.accept) return accept(context, id, options.accept);
        if (!person) return list(context, tournament, options);
        if (!player) throw new Error(`Name the player too: fcl link "${person}" "Name in the squad list"`);
        return link(
          context,
          await loadLinks(context.db, id),
          person,
          await findPlayer(context.db, id, player),
        );
      }),
    );
}

const isCalled = (reference: string) => (link: Link) =>
  link.sourceId === reference || lettersOf(link.name) === lettersOf(reference);

async function link(context: Context, links: Link[], reference: string, player: PlayerRow): Promise<void> {
  const named = links.filter(isCalled(reference));
  const teammates = named.filter(({ realTeamIds }) => realTeamIds.includes(player.realTeamId));
  const people = named.length > 1 ? teammates : named;
  if (named.length === 0)
    throw new Error(`Nobody in the match files is called "${reference}". See "fcl link --all".`);
  if (people.length === 0 || people.filter(({ sourceId }) => sourceId).length > 1)
    throw new Error(`Several people are called "${reference}". Give the source id from "fcl link --all".`);
  for (const person of people) await linkByHand(context, person, player);
  console.log(`${people[0]?.name || reference} is ${player.name}, who now has their figures.`);
}

async function accept(context: Context, tournamentId: string, references: string[]): Promise<void> {
  for (const reference of references) {
    const [person, namesake] = (await listDoubtfulLinks(context.db, tournamentId)).filter(
      isCalled(reference),
    );
    const candidate = person?.candidates[0];
    if (!person || namesake || !candidate)
      throw new Error(`"${reference}" is not one doubtful person with a candidate. See "fcl link".`);
    await link(context, [person], reference, candidate);
  }
}

async function acceptMoves(context: Context, tournamentId: string, exceptions: string[] = []): Promise<void> {
  const moved = (await listDoubtfulLinks(context.db, tournamentId)).filter(({ hasMoved }) => hasMoved);
  const stranger = exceptions.find((reference) => !moved.some(isCalled(reference)));
  if (stranger) throw new Error(`"${stranger}" is not listed as having changed team. See "fcl link".`);
  const accepted = moved.filter((person) => !exceptions.some((reference) => isCalled(reference)(person)));
  if (accepted.length === 0) console.log('There is no change of team to link.');
  for (const person of accepted)
    for (const player of person.candidates) await link(context, [person], person.name, player);
}

async function list({ db }: Context, tournament: TournamentRow, options: LinkOptions): Promise<void> {
  const tournamentId = tournament.id;
  const teams = await TeamDirectory.load(db, tournamentId);
  const players = new Map((await loadPlayerRows(db, tournamentId)).map((player) => [player.id, player]));
  const playerIds = await loadPlayerIds(db, tournamentId);
  const doubtful = new Map((await listDoubtfulLinks(db, tournamentId)).map((person) => [person.key, person]));
  const people = (options.all ? await loadLinks(db, tournamentId) : [...doubtful.values()]).map((person) => ({
    name: person.name,
    sourceId: person.sourceId,
    team: person.realTeamIds.map((realTeamId) => teams.codeOf(realTeamId)).join('/'),
    seenIn: person.hasPlayed ? 'matches' : 'history',
    player: players.get(playerIds.get(person.key) ?? '')?.name ?? null,
    hasMoved: doubtful.get(person.key)?.hasMoved ?? false,
    candidates: (doubtful.get(person.key)?.candidates ?? []).map(
      ({ name, realTeamId }) => `${name} (${teams.codeOf(realTeamId)})`,
    ),
  }));
  if (options.json) return printJson(people);
  const toRow = (person: (typeof people)[number]) => ({
    Person: person.name,
    'Source id': person.sourceId,
    Team: person.team,
    'Seen in': person.seenIn,
    ...(options.all && { 'Linked to': person.player }),
    Candidates: person.candidates.join(', '),
  });
  const moved = people.filter(({ hasMoved }) => hasMoved).map(toRow);
  const others = people.filter(({ hasMoved }) => !hasMoved).map(toRow);
  const which = await tournamentFlag(db, tournament);

  if (moved.length > 0) {
    console.log('These seem to have changed team:\n');
    printTable(moved);
    console.log(
      `\nIf so, link them all: fcl link --moved${which}\nAdd --except PERSON... for any who is someone else.\n`,
    );
  }
  printTable(others, moved.length > 0 ? 'No other name is in doubt.' : 'No name is in doubt.');
  if (doubtful.size === moved.length) return;
  console.log(`
Their figures are kept, and count once they are linked.
  To say who someone is: fcl link PERSON PLAYER${which}
  Where the first candidate is right: fcl link --accept PERSON...${which}
  For someone missing from the squads: fcl player add NAME --team TEAM --source-id ID${which}
Anyone in the history who is not playing this time can stay unlinked.`);
}
