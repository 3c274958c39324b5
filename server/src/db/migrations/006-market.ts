import { partOf, primaryKey, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createWaiverTables(db);
  await createTradeTables(db);
}

async function createWaiverTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('claims')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('teamId', 'text', partOf('teams'))
    .addColumn('addPlayerId', 'text', partOf('players'))
    .addColumn('dropPlayerId', 'text', (column) => column.references('players.id').onDelete('cascade'))
    .addColumn('bid', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('decidedAt', 'bigint')
    .addColumn('movedAt', 'bigint')
    .execute();
  await schema.createIndex('claimsByLeague').on('claims').columns(['leagueId', 'state', 'movedAt']).execute();
  await schema.createIndex('claimsByTeam').on('claims').column('teamId').execute();
  await schema.createIndex('claimsByState').on('claims').columns(['state', 'movedAt']).execute();
  await schema
    .createTable('waiverSchedules')
    .addColumn('leagueId', 'text', (column) => partOf('leagues')(column).primaryKey())
    .addColumn('awaits', 'text')
    .addColumn('midnightAt', 'bigint', required)
    .addColumn('lastDate', 'text', required)
    .addColumn('lastMatchStart', 'bigint', required)
    .execute();
  await schema.createIndex('waiverRunsDue').on('waiverSchedules').columns(['awaits', 'midnightAt']).execute();
}

async function createTradeTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('trades')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('fromTeamId', 'text', partOf('teams'))
    .addColumn('toTeamId', 'text', partOf('teams'))
    .addColumn('players', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('reviewEndsAt', 'bigint')
    .addColumn('vetoesNeeded', 'integer', required)
    .addColumn('ruling', 'text')
    .addColumn('cancelReason', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema.createIndex('tradesByLeague').on('trades').columns(['leagueId', 'state']).execute();
  await schema.createIndex('tradesByProposer').on('trades').column('fromTeamId').execute();
  await schema.createIndex('tradesByReceiver').on('trades').column('toTeamId').execute();
  await schema.createIndex('tradesDue').on('trades').columns(['state', 'reviewEndsAt']).execute();
  await schema
    .createTable('tradeVotes')
    .addColumn('tradeId', 'text', partOf('trades'))
    .addColumn('teamId', 'text', partOf('teams'))
    .addColumn('veto', 'integer', required)
    .addPrimaryKeyConstraint('oneVotePerTeam', ['tradeId', 'teamId'])
    .execute();
  await schema.createIndex('tradeVotesByTeam').on('tradeVotes').column('teamId').execute();
}
