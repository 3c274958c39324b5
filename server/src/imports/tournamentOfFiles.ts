import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { DAY } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { chooseTournament, onlyOne, OWN_TOURNAMENT } from '@fcl/server/operator/chooseTournament';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { createTournament } from '@fcl/server/tournaments/manageTournaments';
import { loadTournaments } from '@fcl/server/tournaments/tournament';
import { competitionOf, gendersOf, ofCompetitions, whichCompetition } from './competitions';
import { type MatchFile, seasonsOf } from './matchFiles';
import {
  followsEarlier,
  isInSeason,
  loadProfile,
  objectionTo,
  ownFiles,
  type Profile,
} from './tournamentProfile';

const LONGEST_SEASON_MS = 300 * DAY;
const SERIES_NAMES: Record<MatchFormat, string> = {
  t20: 'T20s',
  hundred: 'Hundred',
  odi: 'ODIs',
  test: 'Tests',
};

export interface FileChoice {
  tournament?: string;
  competition?: string[];
}

/** The tournament named, else the one that these matches belong to, else a new one; and those of them that it takes. */
export async function tournamentOfFiles(
  context: Context,
  given: MatchFile[],
  { tournament: reference, competition }: FileChoice = {},
): Promise<{ tournament: TournamentRow; files: MatchFile[] }> {
  const profiles = await loadCandidates(context.db, reference);
  const files = competition ? ofCompetitions(given, competition) : given;
  if (competition && files.length === 0) throw whichCompetition(given, 'No match is from that competition.');
  if (!competition && new Set(files.map(competitionOf)).size > 1) return pickFromMixed(profiles, files);
  if (gendersOf(files).length > 1) throw whichCompetition(files);

  const last = requireOneSeason(files);
  const objectionOf = (profile: Profile) => objectionTo(profile, files, Boolean(competition));
  const [named] = reference ? profiles : [];
  const objection = named && objectionOf(named);
  if (objection) throw new Error(objection);
  const fitting = profiles.filter((profile) => couldHold(profile, files));
  const found =
    named?.tournament ?? onlyOne(fitting.filter((one) => !objectionOf(one)).map((one) => one.tournament));
  if (found) return { tournament: found, files };

  // Squads that are merely spelt otherwise must not lead to a second tournament.
  const doubted = fitting.find((profile) => !objectionTo(profile, files, true));
  if (doubted && !doubted.earlier)
    throw new Error(`${objectionOf(doubted)} If not, create their tournament first.`);
  return { tournament: await createTournament(context, { ...last, name: freeName(profiles, last) }), files };
}

async function loadCandidates(db: Db, reference?: string): Promise<Profile[]> {
  const tournaments = reference
    ? [await chooseTournament(db, reference, OWN_TOURNAMENT)]
    : (await loadTournaments(db)).filter(OWN_TOURNAMENT.fits);
  return Promise.all(tournaments.map((tournament) => loadProfile(db, tournament)));
}

function pickFromMixed(profiles: Profile[], mixed: MatchFile[]) {
  const shares = new Map(profiles.map((profile) => [profile.tournament, ownFiles(profile, mixed)]));
  const tournament = onlyOne([...shares].flatMap(([one, own]) => (own.length > 0 ? one : [])));
  const files = tournament && shares.get(tournament);
  if (!tournament || !files) throw whichCompetition(mixed);
  requireOneSeason(files);
  return { tournament, files };
}

/** Gives the last match. */
function requireOneSeason(files: MatchFile[]): MatchFile {
  const [first, last] = [files[0], files.at(-1)];
  if (!first || !last) throw new Error('There are no matches to import.');
  const isOneEvent = files.every(({ event }) => event === first.event);
  if (isOneEvent && first.season !== last.season && last.startAt - first.startAt > LONGEST_SEASON_MS)
    throw new Error(
      `These files hold the seasons ${seasonsOf(files)}. Choose one, as in --season ${last.season}.`,
    );
  requireWithinLimit('matches', files.length);
  requireWithinLimit('teams', new Set(files.flatMap(({ teams }) => teams)).size);
  return last;
}

function couldHold(profile: Profile, files: MatchFile[]): boolean {
  const { teams, tournament, earlier } = profile;
  if (teams.all.length === 0) return tournament.status !== 'ended';
  const inSeason = files.filter((file) => isInSeason(profile, file));
  if (earlier) return inSeason.some((file) => followsEarlier(profile, file));
  const sides = inSeason.flatMap((file) => file.teams);
  return sides.length > 0 && sides.filter((label) => teams.find(label)).length >= sides.length / 2;
}

/** One event and season may cover a tour's T20s and ODIs, or both men and women. */
function freeName(profiles: Profile[], { event, season, format, gender }: MatchFile): string {
  const namesake = profiles.find(
    ({ tournament }) => tournament.name === event && tournament.season === season,
  );
  if (!namesake) return event;
  const isOtherGender = gender && namesake.gender !== gender && namesake.tournament.format === format;
  return `${event} ${isOtherGender ? { male: 'Men', female: 'Women' }[gender] : SERIES_NAMES[format]}`;
}
