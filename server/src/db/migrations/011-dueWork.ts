import { counter } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

interface Tables {
  leagues: { id: string; changedAt: number };
  activity: { leagueId: string; at: number };
}

export async function up(db: Kysely<Tables>): Promise<void> {
  await db.schema.alterTable('leagues').addColumn('changedAt', 'bigint', counter).execute();
  await db.schema.alterTable('leagues').addColumn('titleVersion', 'integer', counter).execute();
  await db
    .updateTable('leagues')
    .set(({ selectFrom }) => ({
      changedAt: selectFrom('activity')
        .select(({ fn, lit }) => fn.coalesce(fn.max('at'), lit(0)).as('latest'))
        .whereRef('activity.leagueId', '=', 'leagues.id'),
    }))
    .execute();
}
