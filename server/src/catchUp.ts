import type { Context, Leagues } from './context';
import { doDueWork } from './dueWork/doDueWork';
import { findDueLeagues, findLeaguesWithOpenMoves } from './dueWork/findDueLeagues';
import { forEachLeague } from './leagues/forEachLeague';
import { playDueMatches } from './practice/selfPlay';

/** Does whatever has fallen due in these leagues: first in the cricket that plays itself, then in their markets. */
export async function catchUp(context: Context, among: Leagues): Promise<void> {
  const { db, clock } = context;
  const leagueIds = among.leagueId
    ? await findLeaguesWithOpenMoves(db, among)
    : await findDueLeagues(db, among, clock.now());
  if (leagueIds.length === 0) return;
  const now = clock.now();
  await playDueMatches(context, among);
  await forEachLeague(leagueIds, (leagueId) =>
    doDueWork(context, leagueId, { now: clock.now(), until: now }),
  );
}
