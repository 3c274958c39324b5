import { counter, partOf } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('mocks')
    .addColumn('draftId', 'text', (column) => partOf('drafts')(column).primaryKey())
    .addColumn('rehearsedLeagueId', 'text', (column) => column.references('leagues.id').onDelete('set null'))
    .addColumn('isKept', 'integer', counter)
    .execute();
  await schema.createIndex('mocksByLeague').on('mocks').column('rehearsedLeagueId').execute();
}
