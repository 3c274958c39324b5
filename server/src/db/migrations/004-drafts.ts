import type { Kysely } from 'kysely';
import { primaryKey, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('drafts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', (column) => column.unique().references('leagues.id').onDelete('cascade'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
