import { type Listing, placeFixtures } from '@fcl/core/tournament/placeMatches';
import { asRelisted } from '@fcl/core/tournament/reviseMatch';
import type { Context } from '@fcl/server/context';
import { Faults } from '@fcl/server/errorMessages';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import type { FixtureRow } from './fixtureFile';
import { loadListedMatches, saveListings } from './fixtureList';

/** Adds and moves the listed matches in one transaction. Matches that the list leaves out stay. */
export function importFixtures(context: Context, tournamentId: string, rows: FixtureRow[]) {
  requireWithinLimit('matches', rows.length);
  return changeTournament(context, tournamentId, async (tx, tournament) => {
    const teams = await TeamDirectory.load(tx, tournamentId);
    const faults = new Faults();
    const listings = rows.map((row) => toListing(row, teams, faults));
    faults.throwIfAny();
    const listed = await loadListedMatches(tx, tournamentId);
    const known = placeFixtures(listings, listed);
    const placements = listings.map((listing) => {
      const match = known.get(listing);
      return { match, listing: match ? asRelisted(match, listing) : listing };
    });
    await teams.save(tx);
    const { matchIds, added, changed } = await saveListings(tx, tournament, listed, placements);
    const unlisted = listed.filter(({ id, status }) => status === 'scheduled' && !matchIds.includes(id));
    const moved = placements.flatMap(({ match, listing }) =>
      match && match.startAt !== listing.startAt
        ? {
            number: match.number,
            pairing: teams.pairingOf(listing),
            from: match.startAt,
            to: listing.startAt,
          }
        : [],
    );
    return { added, changed, moved, unlisted: unlisted.map(({ number }) => number) };
  });
}

function toListing(
  { row, home, away, startAt, isPlayoff, sourceId }: FixtureRow,
  teams: TeamDirectory,
  faults: Faults,
): Listing {
  const [homeId = null, awayId = null] = [home, away].map(
    (label) => label && faults.at(`Row ${row}`, () => teams.findSide(label).id),
  );
  if (homeId && homeId === awayId) faults.add(`Row ${row}`, `"${home}" and "${away}" are the same team.`);
  return { homeId, awayId, startAt, isPlayoff, sourceId };
}
