import { lineupPaceRefusal, lineupRefusal, lineupRightsRefusal } from '@fcl/core/rosters/lineup';
import { DAY } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeLeague, type League, loadTeam } from '@fcl/server/leagues/league';
import { enforce } from '@fcl/server/refused';
import { writeLineup } from './lineups';
import { loadSquad } from './players';

interface LineupRequest {
  leagueId: string;
  teamId: string;
  userId: string;
  starterIds: string[];
}

export function setLineup(
  context: Context,
  { leagueId, teamId, userId, starterIds }: LineupRequest,
): Promise<void> {
  async function change(tx: Db, league: League, now: number) {
    enforce(lineupRightsRefusal(league, await loadTeam(tx, leagueId, teamId), userId));
    const { players } = await loadSquad(tx, league, teamId, userId, now);
    enforce(lineupRefusal(players, starterIds, league.rules));
    enforce(lineupPaceRefusal(await countPromotionsSince(tx, teamId, now - DAY)));
    await writeLineup(tx, teamId, starterIds, now);
  }
  return changeLeague(context, leagueId, change, ['lineups']);
}

async function countPromotionsSince(db: Db, teamId: string, since: number): Promise<number> {
  const { count } = await db
    .selectFrom('lineupSpots')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('teamId', '=', teamId)
    .where('fromAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}
