import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { changeCalendar } from '@fcl/server/fixtures/moveTime';
import { decodeRules } from '@fcl/server/leagues/league';
import { recordWaiverActivity } from '@fcl/server/market/claimActivity';
import { selectWaitingWins } from '@fcl/server/market/claims';
import { unbookIdleRun } from '@fcl/server/market/waiverRuns';

const leaguesIn = (db: Db, tournamentId: string, phase: 'setup' | 'drafting' | 'season') =>
  db.selectFrom('leagues').select('id').where('tournamentId', '=', tournamentId).where('phase', '=', phase);

export const isDraftUnderWay = async (db: Db, tournamentId: string) =>
  Boolean(await leaguesIn(db, tournamentId, 'drafting').executeTakeFirst());

/** How some league's history has come to depend on a player, if it has. */
export async function leagueTieOf(db: Db, { id: playerId, tournamentId }: PlayerRow): Promise<string | null> {
  if (await db.selectFrom('rosterSpots').select('id').where('playerId', '=', playerId).executeTakeFirst())
    return 'a league has signed them';
  const lobbies = await leaguesIn(db, tournamentId, 'setup').select('rules').execute();
  if (
    lobbies.flatMap(({ rules }) => decodeRules(rules).retentions).some((kept) => kept.playerId === playerId)
  )
    return 'a league has retained them';
  const win = await selectWaitingWins(db).where('addPlayerId', '=', playerId).executeTakeFirst();
  return win ? 'a team has won them on waivers' : null;
}

async function obstacleTo(db: Db, player: PlayerRow): Promise<string | null> {
  const { id, tournamentId } = player;
  if (await db.selectFrom('lines').select('playerId').where('playerId', '=', id).executeTakeFirst())
    return 'they have figures in this tournament';
  return (
    (await leagueTieOf(db, player)) ??
    ((await isDraftUnderWay(db, tournamentId)) ? 'a draft is under way' : null)
  );
}

/** Removes someone who was listed by mistake, unless a table or a draft relies on them. Gives how many bidders were told. */
export async function removePlayer(context: Context, player: PlayerRow): Promise<number> {
  const { id, name, tournamentId, sourceId } = player;
  let bidders: { userId: string | null; leagueName: string }[] = [];
  await changeCalendar(context, tournamentId, async (tx) => {
    const obstacle = await obstacleTo(tx, player);
    if (obstacle) throw new Error(`${name} cannot be removed: ${obstacle}.`);
    bidders = await tx
      .selectFrom('claims')
      .innerJoin('teams', 'teams.id', 'claims.teamId')
      .innerJoin('leagues', 'leagues.id', 'claims.leagueId')
      .select(['teams.userId', 'leagues.name as leagueName'])
      .distinct()
      .where('addPlayerId', '=', id)
      .where('state', '=', 'pending')
      .execute();
    await tx
      .deleteFrom('playerLinks')
      .where('tournamentId', '=', tournamentId)
      .where('sourceId', '=', sourceId ?? '')
      .execute();
    await tx.deleteFrom('players').where('id', '=', id).execute();
    // Every league hears of it, since an entry only where someone had bid would give away a blind bid.
    for (const league of await leaguesIn(tx, tournamentId, 'season').execute()) {
      await unbookIdleRun(tx, league.id);
      await recordWaiverActivity(tx, league.id, context.clock.now(), { kind: 'playerRemoved', name });
    }
  });
  for (const { userId, leagueName } of bidders) {
    const body = `${name} was taken off the tournament's list of players, so your bid in ${leagueName} is cancelled.`;
    if (userId) context.notifier.notify(userId, 'Bid cancelled', body);
  }
  return bidders.length;
}
