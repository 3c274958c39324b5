import { counter, partOf, required } from '@fcl/server/db/columns';
import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('teams').addColumn('isInCare', 'integer', counter).execute();
  await schema.alterTable('teams').addColumn('seatCode', 'text').execute();
  await schema.createIndex('teamsBySeatCode').on('teams').column('seatCode').unique().execute();
  await schema.alterTable('trades').addColumn('ruledBy', 'text').execute();
  await schema.alterTable('leagues').addColumn('namedBy', 'text').execute();
  await schema
    .createTable('formerNames')
    .addColumn('id', 'text', required)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('teamId', 'text')
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addPrimaryKeyConstraint('formerNamesKey', ['leagueId', 'id'])
    .execute();

  // A league that was never renamed bears the name that its founder typed.
  await sql`
    update leagues set "namedBy" = (
      select founder."userId" from activity
      join (select id, "userId" from teams union all select id, "userId" from "formerTeams") as founder
        on activity.entry = '{"kind":"created","teamId":"' || founder.id || '"}'
      where activity."leagueId" = leagues.id
    )
    where not exists (select 1 from activity where "leagueId" = leagues.id and entry = '{"kind":"renamed"}')
  `.execute(db);
}
