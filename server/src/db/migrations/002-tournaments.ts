import type { Kysely } from 'kysely';
import { counter, partOf, primaryKey, required } from '../columns';

const FIGURE_COLUMNS = [
  'runs',
  'ballsFaced',
  'fours',
  'sixes',
  'wickets',
  'ballsBowled',
  'runsConceded',
  'dotBalls',
  'catches',
  'stumpings',
  'runOuts',
];

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('tournaments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('season', 'text', required)
    .addColumn('format', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('startAt', 'bigint')
    .addColumn('endAt', 'bigint')
    .addColumn('poolVersion', 'integer', counter)
    .addColumn('matchesVersion', 'integer', counter)
    .execute();
  await schema
    .createTable('realTeams')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('name', 'text', required)
    .addColumn('shortCode', 'text', required)
    .execute();
  await schema
    .createTable('players')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('realTeamId', 'text', partOf('realTeams'))
    .addColumn('name', 'text', required)
    .addColumn('role', 'text')
    .addColumn('photoUrl', 'text')
    .addColumn('sourceId', 'text')
    .addColumn('operatorRank', 'integer')
    .addColumn('past', 'text')
    .execute();
  await schema.createIndex('playersByTournament').on('players').column('tournamentId').execute();
  await schema
    .createTable('matches')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('homeId', 'text', (column) => column.references('realTeams.id'))
    .addColumn('awayId', 'text', (column) => column.references('realTeams.id'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('isPlayoff', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('sourceId', 'text')
    .addColumn('version', 'integer', counter)
    .execute();
  await schema
    .createIndex('matchesByTournament')
    .on('matches')
    .columns(['tournamentId', 'startAt'])
    .execute();
  const lines = schema
    .createTable('lines')
    .addColumn('matchId', 'text', partOf('matches'))
    .addColumn('innings', 'integer', required)
    .addColumn('playerId', 'text', partOf('players'))
    .addPrimaryKeyConstraint('linesKey', ['matchId', 'innings', 'playerId']);
  await FIGURE_COLUMNS.reduce((table, name) => table.addColumn(name, 'integer', required), lines).execute();
}
