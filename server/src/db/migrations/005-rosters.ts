import { partOf, primaryKey, required } from '@fcl/server/db/columns';
import { type Kysely, sql } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('rosterSpots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('leagueId', 'text', partOf('leagues'))
    .addColumn('teamId', 'text', partOf('teams'))
    .addColumn('playerId', 'text', (column) => column.notNull().references('players.id'))
    .addColumn('acquiredVia', 'text', required)
    .addColumn('fromAt', 'bigint', required)
    .addColumn('toAt', 'bigint')
    .addColumn('leftVia', 'text')
    .execute();
  await schema.createIndex('rosterSpotsByLeague').on('rosterSpots').column('leagueId').execute();
  await schema
    .createIndex('oneOwnerPerPlayer')
    .unique()
    .on('rosterSpots')
    .columns(['leagueId', 'playerId'])
    .where(sql.ref('toAt'), 'is', null)
    .execute();
  await schema.createIndex('rosterSpotsByTeam').on('rosterSpots').column('teamId').execute();
  await schema
    .createTable('lineupSpots')
    .addColumn('id', 'text', primaryKey)
    .addColumn('teamId', 'text', partOf('teams'))
    .addColumn('playerId', 'text', (column) => column.notNull().references('players.id'))
    .addColumn('fromAt', 'bigint', required)
    .addColumn('toAt', 'bigint')
    .execute();
  await schema.createIndex('lineupSpotsByTeam').on('lineupSpots').column('teamId').execute();
}
