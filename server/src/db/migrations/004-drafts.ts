import { counter, partOf, primaryKey, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('draftPools')
    .addColumn('id', 'text', primaryKey)
    .addColumn('usedAt', 'bigint', required)
    .addColumn('players', 'text', required)
    .execute();
  await schema
    .createTable('drafts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', (column) => column.unique().references('leagues.id').onDelete('cascade'))
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('mockSeating', 'text')
    .addColumn('poolId', 'text', (column) => column.references('draftPools.id'))
    .addColumn('seed', 'bigint', counter)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('draftsByOwner').on('drafts').column('ownerId').execute();
  await schema.createIndex('draftsByPool').on('drafts').column('poolId').execute();
  await schema
    .createTable('draftLog')
    .addColumn('draftId', 'text', partOf('drafts'))
    .addColumn('seq', 'integer', required)
    .addColumn('entries', 'text', required)
    .addPrimaryKeyConstraint('draftLogKey', ['draftId', 'seq'])
    .execute();
  await schema
    .createTable('draftInstructions')
    .addColumn('draftId', 'text', partOf('drafts'))
    .addColumn('teamId', 'text', required)
    .addColumn('instructions', 'text', required)
    .addPrimaryKeyConstraint('draftInstructionsKey', ['draftId', 'teamId'])
    .execute();
}
