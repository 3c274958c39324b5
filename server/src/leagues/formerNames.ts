import { randomUUID } from 'node:crypto';
import type { Db } from '@fcl/server/db/database';
import type { LeagueTables } from '@fcl/server/db/tables/leagues';
import { type League, type Team, updateLeague } from './league';

async function keep(tx: Db, formerName: Omit<LeagueTables['formerNames'], 'id'>): Promise<string> {
  const id = randomUUID();
  await tx
    .insertInto('formerNames')
    .values({ id, ...formerName })
    .execute();
  return id;
}

/** Keeps a team's name under its manager or, if they have gone, under the one who left it behind. Gives its id. */
export async function keepTeamName(tx: Db, { id: teamId, leagueId, userId, name }: Team): Promise<string> {
  const leftBehind =
    userId === null
      ? await tx
          .selectFrom('formerNames')
          .select('id')
          .where((eb) => eb.and({ leagueId, teamId, name }))
          .executeTakeFirst()
      : undefined;
  return leftBehind?.id ?? keep(tx, { leagueId, teamId, userId, name });
}

/** Gives the league a name that its commissioner typed, and gives the id of the old one. */
export async function renameLeague(tx: Db, league: League, name: string): Promise<string> {
  await updateLeague(tx, league.id, { name, namedBy: null });
  const userId = league.namedBy ?? league.commissionerId;
  return keep(tx, { leagueId: league.id, teamId: null, userId, name: league.name });
}
