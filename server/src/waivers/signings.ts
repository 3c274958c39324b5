import { involvesAny } from '@fcl/core/market/market';
import { claimDeal } from '@fcl/core/waivers/claim';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { forEachLeague } from '@fcl/server/leagues/forEachLeague';
import { changeLeague, type League } from '@fcl/server/leagues/league';
import { carryOut } from '@fcl/server/market/carryOut';
import { selectWaitingWins } from '@fcl/server/market/claims';
import { lockedPlayerIds } from '@fcl/server/rosters/locks';

/** Makes the roster moves of the league's won claims, except those with a locked player. */
export async function completeSignings(
  tx: Db,
  league: League,
  locked: ReadonlySet<string>,
  now: number,
): Promise<void> {
  const wins = await selectWaitingWins(tx).where('leagueId', '=', league.id).execute();
  const deals = wins.map(claimDeal).filter((deal) => !involvesAny(deal, locked));
  if (deals.length === 0) return;
  await carryOut(tx, league, deals, now);
  const claimIds = deals.map(({ id }) => id);
  await tx.updateTable('claims').set({ movedAt: now }).where('id', 'in', claimIds).execute();
}

/** Completes the signings that were waiting for a match that has now ended. */
export async function completeFreedSignings(context: Context): Promise<void> {
  await forEachLeague(await leaguesWithFreedWins(context), (leagueId) =>
    changeLeague(context, leagueId, async (tx, league) => {
      const now = context.clock.now();
      await completeSignings(tx, league, await lockedPlayerIds(tx, league.tournamentId, now), now);
    }),
  );
}

/** After a run during a match, thousands of wins may be waiting; so the database sifts them. */
async function leaguesWithFreedWins({ db, clock }: Context): Promise<string[]> {
  const waiting = selectWaitingWins(db)
    .clearSelect()
    .innerJoin('leagues', 'leagues.id', 'claims.leagueId')
    .distinct();
  const leagueIds: string[] = [];
  for (const { tournamentId } of await waiting.select('tournamentId').execute()) {
    const locked = [...(await lockedPlayerIds(db, tournamentId, clock.now()))];
    const freed = await waiting
      .select('leagueId')
      .where('tournamentId', '=', tournamentId)
      .$if(locked.length > 0, (query) =>
        query
          .where('addPlayerId', 'not in', locked)
          .where((eb) => eb('dropPlayerId', 'is', null).or('dropPlayerId', 'not in', locked)),
      )
      .execute();
    leagueIds.push(...freed.map(({ leagueId }) => leagueId));
  }
  return leagueIds;
}
