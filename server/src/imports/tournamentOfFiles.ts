import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { DAY } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { decodeRecording } from '@fcl/server/feed/recordings';
import { chooseTournament, onlyOne, OWN_TOURNAMENT } from '@fcl/server/operator/chooseTournament';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { createTournament } from '@fcl/server/tournaments/manageTournaments';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadTournaments } from '@fcl/server/tournaments/tournament';
import { loadListedMatches } from './fixtureList';
import { type MatchFile, seasonsOf } from './matchFiles';

const LONGEST_SEASON_MS = 300 * DAY;
const LONGEST_POSTPONEMENT_MS = 180 * DAY;
const SERIES_NAMES: Record<MatchFormat, string> = {
  t20: 'T20s',
  hundred: 'Hundred',
  odi: 'ODIs',
  test: 'Tests',
};

/** The tournament named, else the one that these matches belong to, else a new one made from them. */
export async function tournamentOfFiles(
  context: Context,
  files: MatchFile[],
  reference?: string,
): Promise<TournamentRow> {
  const { db } = context;
  const [first, last] = [files[0], files.at(-1)];
  if (!first || !last) throw new Error('There are no matches to import.');
  const isOneEvent = files.every(({ event }) => event === first.event);
  if (isOneEvent && first.season !== last.season && last.startAt - first.startAt > LONGEST_SEASON_MS)
    throw new Error(
      `These files hold the seasons ${seasonsOf(files)}. Choose one, as in --season ${last.season}.`,
    );
  requireWithinLimit('matches', files.length);
  requireWithinLimit('teams', new Set(files.flatMap(({ teams }) => teams)).size);
  if (reference) return chooseTournament(db, reference, OWN_TOURNAMENT);

  const own = (await loadTournaments(db)).filter(({ kind }) => kind !== 'practice');
  const fitting: TournamentRow[] = [];
  const empty: TournamentRow[] = [];
  for (const tournament of own) {
    const teams = await TeamDirectory.load(db, tournament.id);
    if (teams.all.length === 0 && tournament.status !== 'ended') empty.push(tournament);
    else if (await couldHold(db, tournament, teams, files)) fitting.push(tournament);
  }
  // One tour's T20s and ODIs share an event and a season.
  const isNameTaken = own.some(({ name, season }) => name === last.event && season === last.season);
  const name = isNameTaken ? `${last.event} ${SERIES_NAMES[last.format]}` : last.event;
  return onlyOne([...fitting, ...empty]) ?? createTournament(context, { ...last, name });
}

async function couldHold(
  db: Db,
  { id }: TournamentRow,
  teams: TeamDirectory,
  files: MatchFile[],
): Promise<boolean> {
  const sample = await db
    .selectFrom('recordings')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select('recording')
    .where('tournamentId', '=', id)
    .where('recording', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  const earlier = sample?.recording ? decodeRecording(sample.recording) : null;
  const matches = await loadListedMatches(db, id);
  const isInSeason = ({ startAt }: MatchFile) =>
    matches.length === 0 ||
    matches.some((match) => Math.abs(match.startAt - startAt) < LONGEST_POSTPONEMENT_MS);
  const inSeason = files.filter(isInSeason);
  if (earlier)
    return inSeason.some(({ event, format }) => event === earlier.event && format === earlier.format);
  const sides = inSeason.flatMap((file) => file.teams);
  const knownSides = sides.filter((label) => teams.find(label));
  return sides.length > 0 && knownSides.length >= sides.length / 2;
}
