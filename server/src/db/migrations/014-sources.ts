import { counter, partOf, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up(db: Kysely<{ tournaments: { kind: string; pastSeasons: string } }>): Promise<void> {
  await db.schema
    .createTable('sources')
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('location', 'text', required)
    .addColumn('options', 'text', required)
    .addColumn('seen', 'text', required)
    .addColumn('addedAt', 'bigint', required)
    .addColumn('checkedAt', 'bigint', counter)
    .addColumn('busyUntil', 'bigint', counter)
    .addColumn('succeededAt', 'bigint')
    .addColumn('news', 'text')
    .addColumn('newsAt', 'bigint')
    .addColumn('failures', 'integer', counter)
    .addColumn('error', 'text')
    .addColumn('failedAt', 'bigint')
    .addPrimaryKeyConstraint('sourcesKey', ['tournamentId', 'location'])
    .execute();
  await db.schema.alterTable('tournaments').addColumn('pastSeasons', 'text').execute();
  await db
    .updateTable('tournaments')
    .set({ pastSeasons: 'IPL 2025 and 2026' })
    .where('kind', '=', 'practice')
    .execute();
}
