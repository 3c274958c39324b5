import { hasFigures } from '@fcl/core/scorecard/countFigures';
import type { MatchHeading } from '@fcl/core/scorecard/cricsheet';
import { listOf } from '@fcl/core/text/phrases';
import { DAY } from '@fcl/core/time';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { Context } from '@fcl/server/context';
import { messageOf } from '@fcl/server/errorMessages';
import { ofCompetitions } from '@fcl/server/imports/competitions';
import { importMatches, type Outcome } from '@fcl/server/imports/importMatches';
import { latestEditions, type MatchFile, readMatchFiles } from '@fcl/server/imports/matchFiles';
import { importScorecardFile } from '@fcl/server/imports/scorecards/importScorecards';
import { isInSeason, ownFiles, type Profile } from '@fcl/server/imports/tournamentProfile';
import type { SourceOptions } from './sources';

export interface Intake {
  outcomes: Outcome[];
  /** Matches of our teams and dates that are another competition's. */
  passedOver: MatchFile[];
  /** How each spreadsheet was read. */
  notes: string[];
  /** By path. Those files are to be read again. */
  faults: Map<string, string>;
}

const isCricsheet = (path: string) => /\.(json|zip)$/i.test(path);

/** Records the tournament's matches in these files. A faulty file changes nothing, and holds up no other. */
export async function recordFiles(
  context: Context,
  profile: Profile,
  paths: string[],
  options: SourceOptions,
): Promise<Intake> {
  const intake: Intake = { outcomes: [], passedOver: [], notes: [], faults: new Map() };
  const noteFault = (path: string) => (error: unknown) => void intake.faults.set(path, messageOf(error));

  const pathOf = new Map<MatchFile, string>();
  for (const path of paths.filter(isCricsheet)) {
    const files = await readMatchFiles([path], {
      isWanted: (heading) => couldBeOurs(profile, heading),
    }).catch(noteFault(path));
    for (const file of files ?? []) pathOf.set(file, path);
  }
  const found = latestEditions([...pathOf.keys()]);
  const own = ownFiles(
    profile,
    options.competition ? ofCompetitions(found, options.competition) : found,
    Boolean(options.competition),
  );
  intake.passedOver = found.filter((file) => !own.includes(file));
  const { teams } = profile;
  const strangersIn = (file: MatchFile) =>
    file.teams.filter((label) => teams.hasSquads && !teams.find(label));
  const strangers = listOf([...new Set(own.flatMap(strangersIn))]);
  for (const [file, path] of pathOf)
    if (own.includes(file) && strangersIn(file).length > 0)
      intake.faults.set(path, `The matches of ${strangers} wait for "fcl team add" or "fcl team edit".`);
  const playable = own.filter((file) => strangersIn(file).length === 0);
  if (playable.length > 0) intake.outcomes = await importMatches(context, profile.tournament, playable);

  for (const path of paths.filter((one) => !isCricsheet(one))) {
    const sheet = await recordSheet(context, profile, path, options).catch(noteFault(path));
    intake.outcomes.push(...(sheet?.outcomes ?? []));
    intake.notes.push(...(sheet?.notes ?? []));
  }
  return intake;
}

/** Most of a large archive is ruled out by its date or its teams, before its deliveries are read. */
function couldBeOurs(profile: Profile, heading: MatchHeading): boolean {
  const { matches, teams, tournament } = profile;
  const [first] = matches;
  const isInTime = first
    ? heading.startAt > first.startAt - 2 * DAY && isInSeason(profile, heading)
    : heading.season.includes(tournament.season) ||
      tournament.season.includes(String(new Date(heading.startAt).getUTCFullYear()));
  return isInTime && (!teams.hasSquads || heading.teams.some((label) => teams.find(label)));
}

/** A season's spreadsheet goes on listing matches that Cricsheet has settled, and may list those still to come. */
async function recordSheet(context: Context, { tournament }: Profile, path: string, options: SourceOptions) {
  const official = await context.db
    .selectFrom('scorecards')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['matchId', 'status'])
    .where('tournamentId', '=', tournament.id)
    .where('source', '=', 'cricsheet')
    .execute();
  const settled = new Set(official.filter(isFinished).map(({ matchId }) => matchId));
  return importScorecardFile(context, tournament.id, path, {
    ...options,
    isWanted: (match, card) => !settled.has(match.id) && (isFinished(card) || card.lines.some(hasFigures)),
  });
}
