import { listOf } from '@fcl/core/text/phrases';
import { titleOf } from '@fcl/core/tournament/title';
import { addCommand } from '@fcl/server/cli/addCommand';
import { competitionOption } from '@fcl/server/cli/competitionOption';
import { columnOption } from '@fcl/server/cli/dryRun';
import { remark, utcText } from '@fcl/server/cli/output';
import { printAdvice } from '@fcl/server/cli/printAdvice';
import { withContext } from '@fcl/server/cli/withContext';
import { tournamentOption, type TournamentOptions, withTournament } from '@fcl/server/cli/withTournament';
import type { Context } from '@fcl/server/context';
import type { SourceRow } from '@fcl/server/db/tables/sources';
import { checkSource } from '@fcl/server/follow/checkSources';
import { nextCheckAt } from '@fcl/server/follow/schedule';
import { addSource, removeSources, selectSources, type SourceOptions } from '@fcl/server/follow/sources';
import { describeCompetitions } from '@fcl/server/imports/competitions';
import { ANY_TOURNAMENT, chooseTournament } from '@fcl/server/operator/chooseTournament';
import { type Command, Option } from 'commander';

type FollowOptions = TournamentOptions & SourceOptions & { status?: boolean; now?: boolean; stop?: boolean };

export function addFollowCommand(program: Command): void {
  addCommand(
    program,
    'follow [url-or-folder]',
    'have the server fetch results by itself, from Cricsheet JSON (a zip, a file or a folder) or a spreadsheet',
    'fcl follow https://example.org/ipl_json.zip',
    'fcl follow ./scores',
    'fcl follow --status',
  )
    .addOption(
      new Option('--status', "show each source's last success and last error").conflicts(['now', 'stop']),
    )
    .addOption(new Option('--now', 'read every source afresh, without waiting').conflicts('stop'))
    .option('--stop', 'stop following the source named, or all of them')
    .option('--match <match>', "the number of a spreadsheet's match, if it does not say")
    .addOption(competitionOption())
    .addOption(columnOption())
    .addOption(tournamentOption())
    .action((location: string | undefined, options: FollowOptions) => {
      if (options.stop) return stop(location, options);
      if (location && !options.status) return follow(location, options);
      return withContext((context) => (options.now ? checkAll : printStatus)(context, options));
    });
}

function follow(location: string, options: FollowOptions): Promise<void> {
  return withTournament(options, async (context, tournament) => {
    const source = await addSource(context, tournament.id, location, options);
    console.log(`${titleOf(tournament)} follows ${source.location} whenever the server is running.`);
    if (!(await check(context, source)))
      remark('The server will keep trying. To give it up, run this again with --stop.');
    await printAdvice(context, tournament.id);
  });
}

/** Answers whether it went well. */
async function check(context: Context, source: SourceRow): Promise<boolean> {
  const result = await checkSource(context, { ...source, seen: '{}' });
  const { intake, news, error } = result ?? { news: 'The server is checking it at this moment.' };
  remark(...(intake?.notes ?? []));
  if (news || !error) console.log(news ?? 'It has nothing new for this tournament.');
  if (intake?.passedOver.length)
    console.log(
      `Passed over ${listOf(describeCompetitions(intake.passedOver))}. If that is wrong, add --competition NAME.`,
    );
  if (error) remark(error);
  return !error;
}

async function loadSources({ db }: Context, { tournament }: TournamentOptions) {
  const chosen = tournament && (await chooseTournament(db, tournament, ANY_TOURNAMENT));
  const sources = (await selectSources(db).execute()).filter(
    ({ tournamentId }) => !chosen || tournamentId === chosen.id,
  );
  if (sources.length === 0) console.log('Nothing is followed. Start with: fcl follow URL-OR-FOLDER');
  return sources;
}

async function checkAll(context: Context, options: TournamentOptions): Promise<void> {
  for (const source of await loadSources(context, options)) {
    console.log(`${titleOf(source)}: ${source.location}`);
    if (!(await check(context, source))) process.exitCode = 1;
  }
}

async function printStatus(context: Context, options: TournamentOptions): Promise<void> {
  const now = context.clock.now();
  for (const source of await loadSources(context, options)) {
    const { location, succeededAt, news, newsAt, error, failedAt, failures } = source;
    const next = Math.max(now, await nextCheckAt(context.db, source, now));
    const lines = [
      `${titleOf(source)}: ${location}`,
      `Last success: ${succeededAt ? utcText(succeededAt) : 'none yet'}`,
      `Last result:  ${newsAt ? `${utcText(newsAt)}. ${news}` : 'none yet'}`,
      `Last error:   ${failedAt ? `${utcText(failedAt)}, ${failures > 0 ? `${failures} in a row` : 'since mended'}. ${error}` : 'none'}`,
      `Next check:   ${next === Infinity ? 'none, as the tournament has ended' : `${utcText(next)}, if the server is running`}`,
    ];
    console.log(lines.join('\n  '));
  }
}

function stop(location: string | undefined, options: TournamentOptions): Promise<void> {
  return withTournament(options, async ({ db }, tournament) => {
    const stopped = await removeSources(db, tournament.id, location);
    if (stopped.length === 0)
      throw new Error(
        `${titleOf(tournament)} does not follow ${location ?? 'anything'}. See "fcl follow --status".`,
      );
    console.log(`${titleOf(tournament)} no longer follows ${listOf(stopped)}. Its results stay.`);
  });
}
