import { poolSize } from '@fcl/core/league/sizes';
import { formatSchema, type MatchFormat } from '@fcl/core/protocol/cricket';
import { DAY } from '@fcl/core/time';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import { titleOf } from '@fcl/core/tournament/title';
import { addCommand } from '@fcl/server/cli/addCommand';
import { printTable, utcText } from '@fcl/server/cli/output';
import { printAdvice } from '@fcl/server/cli/printAdvice';
import { withContext } from '@fcl/server/cli/withContext';
import { tournamentOption, type TournamentOptions, withTournament } from '@fcl/server/cli/withTournament';
import type { Context } from '@fcl/server/context';
import { readStart } from '@fcl/server/imports/startTimes';
import { readName, readSeason } from '@fcl/server/imports/values';
import { chooseToEnd, chooseToShift } from '@fcl/server/operator/chooseTournament';
import { hasRecordings } from '@fcl/server/practice/playNow';
import { ensurePracticeCup } from '@fcl/server/practice/practiceCup';
import { shiftTournament } from '@fcl/server/practice/shiftTournament';
import { advanceTournaments } from '@fcl/server/tournaments/advanceTournaments';
import { changeTournament, updateTournament } from '@fcl/server/tournaments/changeTournament';
import { createTournament, endTournament } from '@fcl/server/tournaments/manageTournaments';
import {
  loadMatches,
  loadRealTeams,
  loadTournament,
  loadTournaments,
} from '@fcl/server/tournaments/tournament';
import { type Command, Option } from 'commander';

const formatOption = () => new Option('--format <format>', 'the kind of match').choices(formatSchema.options);

export function addTournamentCommand(program: Command): void {
  const group = addCommand(program, 'tournament', 'create, list, end and replay tournaments');
  addCommand(
    group,
    'create <name>',
    'start an empty tournament',
    'fcl tournament create IPL --season 2027',
    'fcl tournament create "The Ashes" --season 2027 --format test',
  )
    .option('--season <season>', 'such as 2027 or 2026/27 (default: this year)', readSeason)
    .addOption(formatOption().default('t20'))
    .action(create);
  addCommand(group, 'list', 'list every tournament').action(() => withContext(list));
  addCommand(
    group,
    'edit',
    "change a tournament's name, season or format",
    'fcl tournament edit --name "IPL"',
  )
    .option('--name <name>', 'its name', readName)
    .option('--season <season>', 'its season', readSeason)
    .addOption(formatOption())
    .addOption(tournamentOption())
    .action(edit);
  addCommand(
    group,
    'end [tournament]',
    'end a tournament, and with it its leagues',
    'fcl tournament end ipl-2027',
  )
    .addOption(tournamentOption())
    .action(end);
  addCommand(
    group,
    'shift [tournament]',
    'move a past tournament into the future as a replay, holding back its results',
    'fcl tournament shift',
    'fcl tournament shift ipl-2025 --start 2027-06-01',
  )
    .option('--start <date>', 'the date of its first match (default: a week from today)')
    .addOption(tournamentOption())
    .action(shift);
}

function create(name: string, options: { season?: string; format: MatchFormat }): Promise<void> {
  const season = options.season ?? /\b20\d\d(\/\d\d)?\b/.exec(name)?.[0] ?? String(new Date().getFullYear());
  return withContext(async (context) => {
    const bareName = readName(name.replace(season, '').trim() || name);
    const tournament = await createTournament(context, { name: bareName, season, format: options.format });
    console.log(`Created ${titleOf(tournament)}, known to fcl as ${tournament.slug}.`);
    await printAdvice(context, tournament.id);
  });
}

async function list(context: Context): Promise<void> {
  const { db } = context;
  await advanceTournaments(context);
  await ensurePracticeCup(context);
  const rows = (await loadTournaments(db)).map(async (tournament) => {
    const teams = await loadRealTeams(db, tournament.id);
    const matches = await loadMatches(db, tournament.id);
    return {
      Tournament: tournament.slug,
      Name: titleOf(tournament),
      Kind: tournament.kind,
      Format: tournament.format,
      Status: tournament.status,
      'First match': tournament.startAt && utcText(tournament.startAt),
      Teams: teams.length,
      Players: poolSize(teams),
      Played: `${matches.filter(isFinished).length} of ${matches.length}`,
    };
  });
  printTable(await Promise.all(rows));
}

function edit(
  options: TournamentOptions & { name?: string; season?: string; format?: MatchFormat },
): Promise<void> {
  return withTournament(options, async (context, tournament) => {
    const { name, season, format } = { ...tournament, ...options };
    await changeTournament(context, tournament.id, (tx) =>
      updateTournament(tx, tournament.id, { name, season, format }),
    );
    console.log(`${tournament.slug} is now ${titleOf({ name, season })} (${format}).`);
  });
}

function end(reference: string | undefined, options: TournamentOptions): Promise<void> {
  return withContext(async (context) => {
    const tournament = await chooseToEnd(context.db, reference ?? options.tournament);
    await endTournament(context, tournament.id);
    console.log(`${titleOf(tournament)} has ended.`);
  });
}

function shift(
  reference: string | undefined,
  options: TournamentOptions & { start?: string },
): Promise<void> {
  const opensOn = options.start ? readStart({ date: options.start, time: '' }) : Date.now() + 7 * DAY;
  return withContext(async (context) => {
    const { id, slug } = await chooseToShift(context, reference ?? options.tournament);
    await shiftTournament(context, id, opensOn);
    const replay = await loadTournament(context.db, id);
    console.log(
      `${titleOf(replay)} is now a replay. Its first match is at ${utcText(replay.startAt ?? opensOn)}.`,
    );
    console.log(
      (await hasRecordings(context, id))
        ? `Create a league on it and draft. Each match then plays itself at its new time.
To play one without waiting: fcl replay -t ${slug}`
        : 'It has no results to play yet, and a match that finds none ends as a no-result.',
    );
    await printAdvice(context, id);
  });
}
