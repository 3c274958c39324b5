import { countOf } from '@fcl/core/text/phrases';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import { titleOf } from '@fcl/core/tournament/title';
import { addCommand } from '@fcl/server/cli/addCommand';
import { competitionOption } from '@fcl/server/cli/competitionOption';
import { progress, remark, statusLine, utcText } from '@fcl/server/cli/output';
import { withContext } from '@fcl/server/cli/withContext';
import { tournamentFlag, tournamentOption } from '@fcl/server/cli/withTournament';
import type { Context } from '@fcl/server/context';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { keepRecording } from '@fcl/server/imports/importMatches';
import { readMatchFiles } from '@fcl/server/imports/matchFiles';
import { placeMatchFiles } from '@fcl/server/imports/placeMatchFiles';
import { type FileChoice, tournamentOfFiles } from '@fcl/server/imports/tournamentOfFiles';
import { countReader, readSpeed } from '@fcl/server/imports/values';
import { chooseTournament, type Need } from '@fcl/server/operator/chooseTournament';
import { listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { hasRecordings, matchesToPlay, playNow } from '@fcl/server/practice/playNow';
import { ensurePracticeCup } from '@fcl/server/practice/practiceCup';
import { letOthersWrite } from '@fcl/server/tournaments/changeTournament';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { findMatch, loadTournaments, type StoredMatch } from '@fcl/server/tournaments/tournament';
import type { Command } from 'commander';

type PlayOptions = FileChoice & { speed: string; count?: number; all?: boolean };

const SHIFT_FIRST = 'Run "fcl tournament shift" first, so that a league can draft and score its matches.';
const REPLAY: Need = {
  fits: ({ kind }) => kind === 'replay',
  otherwise: `This needs a past tournament made into a replay. ${SHIFT_FIRST}`,
};
const PRACTICE: Need = {
  fits: ({ kind }) => kind === 'practice',
  otherwise: 'This needs a Practice Cup: real tournaments are never simulated.',
};

export function addPlayCommands(program: Command): void {
  const replayCommand = addCommand(
    program,
    'replay [path...]',
    "play a replay's next match now, ball by ball, or the matches in the Cricsheet files given",
    'fcl replay --speed 120',
    'fcl replay --all --speed max',
    'fcl replay 1473438.json',
  );
  withPace(replayCommand, '60').addOption(competitionOption()).action(replay);
  const practice = addCommand(program, 'practice', 'move the Practice Cup along');
  const next = addCommand(
    practice,
    'next',
    'simulate the next match now, bringing the other fixtures and the periods forward with it',
    'fcl practice next',
    'fcl practice next --count 7',
    'fcl practice next --speed 60',
  );
  withPace(next, 'max').action(practiseNext);
}

function withPace(command: Command, usualSpeed: string): Command {
  return command
    .option(
      '--speed <times>',
      'how many times faster than real play, or "max"; a T20 takes 3 minutes at 60',
      usualSpeed,
    )
    .option('--count <matches>', 'how many matches to play', countReader('count', 1, 500))
    .option('--all', 'play every match that is left')
    .addOption(tournamentOption());
}

function practiseNext(options: PlayOptions): Promise<void> {
  return withContext(async (context) => {
    await ensurePracticeCup(context);
    const newest = (await loadTournaments(context.db)).findLast(
      ({ kind, status }) => kind === 'practice' && status !== 'ended',
    );
    const cup = await chooseTournament(context.db, options.tournament ?? newest?.slug, PRACTICE);
    await play(context, cup, await matchesToPlay(context, cup.id), { count: 1, ...options });
  });
}

function replay(paths: string[], options: PlayOptions): Promise<void> {
  return withContext(async (context) => {
    if (paths.length > 0) return replayFiles(context, paths, options);
    const tournament = await chooseTournament(context.db, options.tournament, REPLAY);
    if (!(await hasRecordings(context, tournament.id)))
      throw new Error(`${titleOf(tournament)} has no recorded matches. Run "fcl import matches" first.`);
    return play(context, tournament, await matchesToPlay(context, tournament.id), { count: 1, ...options });
  });
}

async function replayFiles(context: Context, paths: string[], options: PlayOptions): Promise<void> {
  const given = (await readMatchFiles(paths, { onProgress: progress('Reading matches') })).filter(isFinished);
  const { tournament, files } = await tournamentOfFiles(context, given, options);
  const unplayed = (await placeMatchFiles(context, tournament.id, files)).filter(
    ({ match }) => !isFinished(match),
  );
  if (unplayed.length === 0)
    throw new Error(
      'Those matches already have results. "fcl tournament shift" holds them back for a replay.',
    );
  if (tournament.kind === 'real') remark(`These matches keep their own dates. ${SHIFT_FIRST}`);
  for (const placed of unplayed) {
    await keepRecording(context, placed);
    await letOthersWrite();
  }
  const matches = unplayed.map(({ match }) => match).sort((a, b) => a.startAt - b.startAt);
  await play(context, tournament, matches, options);
}

async function play(
  context: Context,
  tournament: TournamentRow,
  matches: StoredMatch[],
  options: PlayOptions,
): Promise<void> {
  if (tournament.isEndedByOperator) throw new Error(`${titleOf(tournament)} has ended.`);
  const speed = readSpeed(options.speed);
  const teams = await TeamDirectory.load(context.db, tournament.id);
  const label = tournament.kind === 'practice' ? 'Simulated' : 'Replayed';
  const show = statusLine();
  for (const { id } of matches.slice(0, options.all ? undefined : options.count)) {
    const score = async () => describeScore(await findMatch(context.db, tournament.id, id), teams);
    await playNow(context, tournament, id, { speed, onTick: async () => show(`Playing ${await score()}`) });
    show('');
    console.log(`${label} ${await score()}`);
  }
  const left = await matchesToPlay(context, tournament.id);
  const next = left[0] ? `, the next at ${utcText(left[0].startAt)}` : '';
  console.log(`${titleOf(tournament)} has ${countOf(left.length, 'match', 'matches')} left${next}.`);
  await warnOfUnlinked(context, tournament);
}

async function warnOfUnlinked({ db }: Context, tournament: TournamentRow): Promise<void> {
  const { length } = (await listDoubtfulLinks(db, tournament.id)).filter(({ hasPlayed }) => hasPlayed);
  if (length === 0) return;
  const which = await tournamentFlag(db, tournament);
  console.log(
    `The figures of ${countOf(length, 'doubtful name')} count for nobody until you run: fcl link${which}`,
  );
}

function describeScore(match: StoredMatch, teams: TeamDirectory): string {
  const { innings = [], result } = match.summary ?? {};
  const totals = innings.map(
    ({ realTeamId, runs, wickets }) => `${teams.codeOf(realTeamId)} ${runs}/${wickets}`,
  );
  return `match ${match.number}: ${totals.join(', ') || teams.pairingOf(match)}.${result ? ` ${result}.` : ''}`;
}
