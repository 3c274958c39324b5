import { isOverdue } from '@fcl/core/tournament/lifecycle';
import { addCommand } from '@fcl/server/cli/addCommand';
import { printTable, utcText } from '@fcl/server/cli/output';
import { tournamentOption, type TournamentOptions, withTournament } from '@fcl/server/cli/withTournament';
import type { Context } from '@fcl/server/context';
import { readStart, readZone, splitDateTime } from '@fcl/server/imports/startTimes';
import { abandonMatch, moveMatch, nameMatchTeams, voidMatch } from '@fcl/server/tournaments/matchEdits';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { findMatch, loadMatches, type StoredMatch } from '@fcl/server/tournaments/tournament';
import type { Command } from 'commander';

export function addMatchCommand(program: Command): void {
  const group = addCommand(program, 'match', "list, move, abandon and void a tournament's matches");
  addCommand(group, 'list', 'list the matches, with the numbers that other commands take').action(list);
  addCommand(group, 'overdue', 'list the matches that should have a result by now').action(listOverdue);
  addCommand(
    group,
    'move <match> <start>',
    'give a match a new start',
    'fcl match move 12 "2027-04-09 19:30" --zone Asia/Kolkata',
  )
    .option('--zone <zone>', 'the time zone of the start', readZone)
    .action(move);
  addCommand(
    group,
    'teams <match> <home> <away>',
    "name a play-off's teams",
    'fcl match teams 71 RCB GT',
  ).action((match: string, home: string, away: string, options: TournamentOptions) =>
    changeMatch(match, options, 'has its teams', (context, found) =>
      nameMatchTeams(context, found, home, away),
    ),
  );
  addCommand(
    group,
    'abandon <match>',
    'call it a no-result: it counts for nothing',
    'fcl match abandon 12',
  ).action((match: string, options: TournamentOptions) =>
    changeMatch(
      match,
      options,
      'is abandoned, and counts for nothing. "fcl match void" reopens it',
      abandonMatch,
    ),
  );
  addCommand(
    group,
    'void <match>',
    'throw away its figures and result, so that they can be sent afresh',
    'fcl match void 12',
  ).action((match: string, options: TournamentOptions) =>
    changeMatch(
      match,
      options,
      'has no figures and awaits its result. If none will come, use "fcl match abandon"',
      voidMatch,
    ),
  );
  for (const command of group.commands) command.addOption(tournamentOption());
}

function list(options: TournamentOptions): Promise<void> {
  return withTournament(options, async ({ db }, { id }) => {
    printMatches(
      await loadMatches(db, id),
      await TeamDirectory.load(db, id),
      'No matches yet. Run "fcl import fixtures".',
    );
  });
}

function listOverdue(options: TournamentOptions): Promise<void> {
  return withTournament(options, async ({ db, clock }, { id, format }) => {
    const overdue = (await loadMatches(db, id)).filter((match) => isOverdue(match, format, clock.now()));
    printMatches(overdue, await TeamDirectory.load(db, id), 'No match is overdue.');
    if (overdue.length > 0)
      console.log('\nSettle each with "fcl import matches", "fcl match abandon" or "fcl match move".');
  });
}

function printMatches(matches: StoredMatch[], teams: TeamDirectory, ifEmpty: string): void {
  const rows = matches.map((match) => ({
    Match: match.number,
    Start: utcText(match.startAt),
    Teams: teams.pairingOf(match) + (match.isPlayoff ? ' (play-off)' : ''),
    Status: match.status,
    'Source id': match.sourceId,
    Result: match.summary?.result ?? null,
  }));
  printTable(rows, ifEmpty);
}

function move(
  reference: string,
  start: string,
  options: TournamentOptions & { zone?: string },
): Promise<void> {
  const startAt = readStart(splitDateTime(start), options.zone);
  return changeMatch(reference, options, `now starts at ${utcText(startAt)}`, (context, match) =>
    moveMatch(context, match, startAt),
  );
}

function changeMatch(
  reference: string,
  options: TournamentOptions,
  outcome: string,
  change: (context: Context, match: StoredMatch) => Promise<void>,
): Promise<void> {
  return withTournament(options, async (context, { id }) => {
    await change(context, await findMatch(context.db, id, reference));
    const match = await findMatch(context.db, id, reference);
    const teams = await TeamDirectory.load(context.db, id);
    console.log(`Match ${match.number}, ${teams.pairingOf(match)}, ${outcome}.`);
  });
}
