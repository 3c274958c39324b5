import { counter, partOf, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('bigScreens')
    .addColumn('leagueId', 'text', (column) => partOf('leagues')(column).primaryKey())
    .addColumn('code', 'text', (column) => required(column).unique())
    .addColumn('showsInvite', 'integer', counter)
    .execute();
}
