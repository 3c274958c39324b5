import { groupBy } from '@fcl/core/groupBy';
import type { Gender } from '@fcl/core/scorecard/cricsheetSchema';
import { lettersOf } from '@fcl/core/text/words';
import { DAY } from '@fcl/core/time';
import { linkNames } from '@fcl/core/tournament/linkNames';
import { isSameDay } from '@fcl/core/tournament/placeMatches';
import { titleOf } from '@fcl/core/tournament/title';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { decodeRecording } from '@fcl/server/feed/recordings';
import { loadPlayerRows } from '@fcl/server/tournaments/players';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { competitionOf, gendersOf, PLAYERS_OF, whichCompetition } from './competitions';
import { loadListedMatches } from './fixtureList';
import type { MatchFile } from './matchFiles';

const LONGEST_POSTPONEMENT_MS = 180 * DAY;
/** Of a real side, nine in ten are found in its squad list. Of its namesake in another competition, hardly any. */
const LEAST_SHARE_KNOWN = 0.2;

/** What tells a tournament's matches from those of any other. */
export type Profile = Awaited<ReturnType<typeof loadProfile>>;

export async function loadProfile(db: Db, tournament: TournamentRow) {
  const sample = await db
    .selectFrom('recordings')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select('recording')
    .where('tournamentId', '=', tournament.id)
    .where('recording', 'is not', null)
    .orderBy('startAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const earlier = sample?.recording ? decodeRecording(sample.recording) : null;
  return {
    tournament,
    earlier,
    gender: genderInName(tournament.name) ?? earlier?.gender,
    teams: await TeamDirectory.load(db, tournament.id),
    players: await loadPlayerRows(db, tournament.id),
    matches: await loadListedMatches(db, tournament.id),
  };
}

function genderInName(name: string): Gender | undefined {
  if (/women|ladies|girls|\bW(PL|BBL|CPL)\b/i.test(name)) return 'female';
  return /\bmen(['’]?s)?\b/i.test(name) ? 'male' : undefined;
}

/** Why these matches, of one competition, cannot be the tournament's. An operator who names them is trusted on names. */
export function objectionTo(profile: Profile, files: MatchFile[], isNamed = false): string | null {
  const { tournament, gender } = profile;
  const other = gendersOf(files).find((one) => gender && one !== gender);
  if (gender && other)
    return `${titleOf(tournament)} is for ${PLAYERS_OF[gender]}, and these matches were played by ${PLAYERS_OF[other]}.`;
  const isSure = isNamed || (profile.earlier?.gender && files.every((file) => followsEarlier(profile, file)));
  return !isSure && hasOtherPlayers(profile, files)
    ? `Hardly anyone in these matches is in the squads of ${titleOf(tournament)}. If they are its matches, add --competition "${files.map(competitionOf)[0]}".`
    : null;
}

function hasOtherPlayers({ teams, players }: Profile, files: MatchFile[]): boolean {
  const squads = groupBy(players, ({ realTeamId }) => realTeamId);
  const people = new Map<string, { name: string; sourceId?: string; realTeamIds: string[] }>();
  for (const file of files) {
    for (const { name, sourceId, side } of file.people) {
      const teamId = teams.find(file.teams[side])?.id;
      if (teamId && squads.has(teamId))
        people.set(sourceId ?? name, { name, sourceId, realTeamIds: [teamId] });
    }
  }
  const teamIds = new Set([...people.values()].flatMap(({ realTeamIds }) => realTeamIds));
  const listed = players.filter(({ realTeamId }) => teamIds.has(realTeamId));
  const needed = LEAST_SHARE_KNOWN * Math.min(people.size, listed.length);
  const byId = listed.filter(({ sourceId }) => sourceId && people.has(sourceId));
  return byId.length < needed && byId.length + linkNames([...people.values()], listed).size < needed;
}

export const isInSeason = ({ matches }: Profile, { startAt }: Pick<MatchFile, 'startAt'>) =>
  matches.length === 0 ||
  matches.some((match) => Math.abs(match.startAt - startAt) < LONGEST_POSTPONEMENT_MS);

export const followsEarlier = ({ earlier }: Profile, { event, format }: MatchFile) =>
  event === earlier?.event && format === earlier.format;

function meetingsOf({ matches, teams }: Profile, file: MatchFile) {
  const sides = file.teams.map((label) => teams.find(label)?.id);
  return matches.filter(({ homeId, awayId }) => [homeId, awayId].every((id) => id && sides.includes(id)));
}

const isFixture = (profile: Profile, file: MatchFile) =>
  profile.matches.some(({ sourceId }) => sourceId !== null && sourceId === file.sourceId) ||
  meetingsOf(profile, file).some((match) => isSameDay(match, file));

/** Until a first result has told us the competition's name, a match that was put off is known only by its teams. */
const isPutOffOpener = (profile: Profile, file: MatchFile) =>
  !profile.earlier &&
  file.format === profile.tournament.format &&
  meetingsOf(profile, file).some(
    ({ startAt }) => startAt < file.startAt && file.startAt < startAt + 14 * DAY,
  );

/** The tournament's own matches among many: every series with a match on our list, or with our competition's name. */
export function ownFiles(profile: Profile, files: MatchFile[], isNamed = false): MatchFile[] {
  const hasOurName = (file: MatchFile) =>
    profile.earlier
      ? followsEarlier(profile, file)
      : lettersOf(file.event) === lettersOf(profile.tournament.name);
  const isOurs = (file: MatchFile) =>
    isFixture(profile, file) || (isInSeason(profile, file) && (isNamed || hasOurName(file)));
  const series = groupBy(files, (file) => `${competitionOf(file)} ${file.season} ${file.format}`);
  const possible = [...series.values()].filter((one) => !objectionTo(profile, one, isNamed));
  const sure = possible.filter((one) => one.some(isOurs));
  const likely = possible.filter((one) => one.some((file) => isPutOffOpener(profile, file)));
  const own = new Set((sure.length === 0 && likely.length === 1 ? likely : sure).flat());
  if (gendersOf([...own]).length > 1) throw whichCompetition([...own]);
  return files.filter((file) => own.has(file));
}
