import type { Context } from '@fcl/server/context';
import { nextInstant } from '@fcl/server/fixtures/moveTime';
import { forEachLeague } from '@fcl/server/leagues/forEachLeague';
import { loadMatches } from '@fcl/server/tournaments/tournament';
import { doDueWork } from './doDueWork';
import { findLeaguesWithOpenMoves } from './findDueLeagues';

/** Before a tournament skips ahead to `until`, does now what its leagues would have done by then. */
export async function bringForward(context: Context, tournamentId: string, until: number): Promise<void> {
  const { db, clock } = context;
  const matches = await loadMatches(db, tournamentId);
  await forEachLeague(await findLeaguesWithOpenMoves(db, { tournamentId }), (leagueId) => {
    const now = nextInstant(matches, clock.now()) - 1;
    return doDueWork(context, leagueId, { now, until: Math.max(now, until) });
  });
}
