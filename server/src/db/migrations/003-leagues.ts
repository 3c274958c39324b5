import { counter, partOf, primaryKey, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('leagues')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tournamentId', 'text', (column) => column.notNull().references('tournaments.id'))
    .addColumn('commissionerId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .addColumn('rules', 'text', required)
    .addColumn('phase', 'text', required)
    .addColumn('orderSource', 'text', (column) => column.notNull().defaultTo('pending'))
    .addColumn('schedulePlan', 'text')
    .addColumn('fixturesKey', 'text')
    .addColumn('draftEndedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('version', 'integer', counter)
    .execute();
  await schema
    .createIndex('leaguesByFixtures')
    .on('leagues')
    .columns(['tournamentId', 'fixturesKey'])
    .execute();
  await schema
    .createTable('teams')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('name', 'text', required)
    .addColumn('draftSlot', 'integer', required)
    .addColumn('loyalRealTeamId', 'text', (column) => column.references('realTeams.id'))
    .addColumn('lostLoyaltyId', 'text')
    .addColumn('faabSpent', 'integer', counter)
    .addColumn('joinedAt', 'bigint', required)
    .addUniqueConstraint('oneTeamPerUser', ['leagueId', 'userId'])
    .execute();
  await schema.createIndex('teamsByUser').on('teams').column('userId').execute();
  await schema
    .createTable('periods')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .execute();
  await schema.createIndex('periodsByLeague').on('periods').columns(['leagueId', 'startAt']).execute();
  await schema
    .createTable('formerTeams')
    .addColumn('id', 'text', required)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('name', 'text', required)
    .addColumn('barredCode', 'text')
    .addPrimaryKeyConstraint('formerTeamsKey', ['leagueId', 'id'])
    .execute();
  await schema
    .createTable('activity')
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('topic', 'text', required)
    .addColumn('entry', 'text', required)
    .addPrimaryKeyConstraint('activityKey', ['leagueId', 'id'])
    .execute();
}
