import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Listing } from '@fcl/core/tournament/placeMatches';
import { flag } from '@fcl/server/db/columns';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { loadMatches, type StoredMatch } from '@fcl/server/tournaments/tournament';

/** A tournament's matches at the times that their files give, before any shift. */
export async function loadListedMatches(db: Db, tournamentId: string): Promise<StoredMatch[]> {
  const matches = await loadMatches(db, tournamentId);
  return matches.map((match) => ({ ...match, startAt: match.startAt - match.shiftedByMs }));
}

interface Placement {
  listing: Listing;
  /** One of the listed matches; without it, the listing is a new match. */
  match?: StoredMatch;
}

/** Writes each listing over its match, or adds it under the next number. Gives their ids in the same order. */
export async function saveListings(
  tx: Db,
  { id: tournamentId, kind }: TournamentRow,
  listed: StoredMatch[],
  placements: Placement[],
): Promise<{ matchIds: string[]; added: number; changed: number }> {
  const added = placements.filter(({ match }) => !match).length;
  requireWithinLimit('matches', listed.length + added);
  let lastNumber = Math.max(0, ...listed.map(({ number }) => number));
  const newShift = kind === 'real' ? 0 : (listed.at(-1)?.shiftedByMs ?? 0);

  const saved = placements.map(({ listing: { homeId, awayId, startAt, isPlayoff, sourceId }, match }) => {
    const given = { homeId, awayId, startAt, isPlayoff, sourceId };
    const {
      id = randomUUID(),
      number = ++lastNumber,
      status = 'scheduled',
      version = 0,
      shiftedByMs = newShift,
    } = match ?? {};
    return {
      isUnchanged: isDeepStrictEqual(match, { ...match, ...given }),
      row: {
        ...given,
        id,
        tournamentId,
        number,
        status,
        shiftedByMs,
        startAt: startAt + shiftedByMs,
        isPlayoff: flag(isPlayoff),
        version: version + 1,
      },
    };
  });
  const rows = saved.filter(({ isUnchanged }) => !isUnchanged).map(({ row }) => row);
  await saveRows(tx, 'matches', rows);
  return { matchIds: saved.map(({ row }) => row.id), added, changed: rows.length - added };
}
