import type { Recording } from '@fcl/core/scorecard/recording';
import { LONGEST_MATCH_MS } from '@fcl/core/tournament/formats';
import { type Listing, placeResults } from '@fcl/core/tournament/placeMatches';
import { asPlayed } from '@fcl/core/tournament/reviseMatch';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { Faults } from '@fcl/server/errorMessages';
import { noteAppearances } from '@fcl/server/tournaments/automaticLinks';
import {
  changeTournament,
  letOthersWrite,
  lockTournament,
  updateTournament,
} from '@fcl/server/tournaments/changeTournament';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { mentionOf } from '@fcl/server/tournaments/links';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { loadMatches, type StoredMatch } from '@fcl/server/tournaments/tournament';
import { loadListedMatches, saveListings } from './fixtureList';
import type { MatchFile } from './matchFiles';

export interface PlacedMatch {
  match: StoredMatch;
  /** With its teams by id, so that it outlasts their renaming. */
  recording: Recording &
    Pick<MatchFile, 'revision' | 'dataVersion' | 'gender' | 'event' | 'season' | 'format'>;
}

/** Finds or adds each file's match, teams and players. It records no figures. */
export async function placeMatchFiles(
  context: Context,
  tournamentId: string,
  files: MatchFile[],
): Promise<PlacedMatch[]> {
  const { db, bus } = context;
  requireWithinLimit('matches', files.length);
  const { placements } = await plan(db, tournamentId, files);
  // Most changes to a watched file are one more ball of a match that we know.
  const begunIds = placements.flatMap(({ match, listing }) =>
    match && match.status !== 'scheduled' && match.sourceId === listing.sourceId ? match.id : [],
  );
  const matchIds =
    begunIds.length === files.length ? begunIds : await saveMatches(context, tournamentId, files);

  const teams = await TeamDirectory.load(db, tournamentId);
  const matches = new Map((await loadMatches(db, tournamentId)).map((match) => [match.id, match]));
  const placed = files.flatMap((file, index): PlacedMatch | [] => {
    const match = matches.get(matchIds[index] ?? '');
    const [first, second] = file.teams;
    return match
      ? { match, recording: { ...file, teams: [teams.require(first).id, teams.require(second).id] } }
      : [];
  });

  // All at once: a name is surer when every rival for it is in view.
  const mentions = placed.flatMap(({ recording }) =>
    recording.people.map((person) => mentionOf(person, [recording.teams[person.side]])),
  );
  await letOthersWrite();
  const hasPoolChanged = await db.transaction().execute(async (tx) => {
    await lockTournament(tx, tournamentId);
    return noteAppearances(tx, tournamentId, mentions);
  });
  if (hasPoolChanged) bus.publish('tournamentChanged', { tournamentId });
  return placed;
}

function saveMatches(context: Context, tournamentId: string, files: MatchFile[]): Promise<string[]> {
  return changeTournament(context, tournamentId, async (tx, tournament) => {
    const { teams, listed, placements } = await plan(tx, tournamentId, files);
    await teams.save(tx);
    // Locks last as long as the tournament's longest kind of match.
    const [format = tournament.format] = files
      .map((file) => file.format)
      .sort((a, b) => LONGEST_MATCH_MS[b] - LONGEST_MATCH_MS[a]);
    if (LONGEST_MATCH_MS[format] >= LONGEST_MATCH_MS[tournament.format])
      await updateTournament(tx, tournamentId, { format });
    return (await saveListings(tx, tournament, listed, placements)).matchIds;
  });
}

/** A league's periods come from the fixtures. With results alone, its season would end after the first. */
async function requireNoLeagueAwaitsFixtures(db: Db, tournamentId: string, files: MatchFile[]) {
  const league = await db
    .selectFrom('leagues')
    .select('id')
    .where('tournamentId', '=', tournamentId)
    .where('draftEndedAt', '<', Math.max(...files.map(({ startAt }) => startAt)))
    .executeTakeFirst();
  if (league)
    throw new Error(
      'A league has drafted and needs the whole fixture list. Run `fcl import fixtures` first.',
    );
}

async function plan(db: Db, tournamentId: string, files: MatchFile[]) {
  const teams = await TeamDirectory.load(db, tournamentId);
  const listed = await loadListedMatches(db, tournamentId);
  if (listed.length === 0) await requireNoLeagueAwaitsFixtures(db, tournamentId, files);
  const faults = new Faults();
  const results = files.map(({ name, teams: sides, startAt, isPlayoff, sourceId }): Listing => {
    const [homeId = null, awayId = null] = sides.map((side) =>
      faults.at(`${name}.json`, () => teams.findSide(side).id),
    );
    return { homeId, awayId, startAt, isPlayoff, sourceId };
  });
  faults.throwIfAny();
  const known = placeResults(results, listed);
  const placements = results.map((result) => {
    const match = known.get(result);
    return { match, listing: match ? asPlayed(match, result) : result };
  });
  return { teams, listed, placements };
}
