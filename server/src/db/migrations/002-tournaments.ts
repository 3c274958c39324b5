import { counter, partOf, primaryKey, required } from '@fcl/server/db/columns';
import type { Kysely } from 'kysely';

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

export async function up(db: Kysely<unknown>): Promise<void> {
  await createSquads(db);
  await createMatches(db);
  await createInput(db);
}

async function createSquads({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('tournaments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('slug', 'text', (column) => column.notNull().unique())
    .addColumn('season', 'text', required)
    .addColumn('format', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('startAt', 'bigint')
    .addColumn('endAt', 'bigint')
    .addColumn('closesAt', 'bigint')
    .addColumn('isEndedByOperator', 'integer', counter)
    .addColumn('poolVersion', 'integer', counter)
    .addColumn('matchesVersion', 'integer', counter)
    .execute();
  await schema
    .createTable('realTeams')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('name', 'text', required)
    .addColumn('shortCode', 'text', required)
    .addColumn('hasSquadList', 'integer', counter)
    .execute();
  await schema
    .createTable('players')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('realTeamId', 'text', partOf('realTeams'))
    .addColumn('name', 'text', required)
    .addColumn('role', 'text')
    .addColumn('isRoleInferred', 'integer', counter)
    .addColumn('photoUrl', 'text')
    .addColumn('sourceId', 'text')
    .addColumn('operatorRank', 'integer')
    .addColumn('past', 'text')
    .execute();
  await schema.createIndex('playersByTournament').on('players').column('tournamentId').execute();
  await schema
    .createTable('photos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('contentType', 'text', required)
    .addColumn('base64', 'text', required)
    .execute();
}

async function createMatches({ schema }: Kysely<unknown>): Promise<void> {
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
    .addColumn('number', 'integer', counter)
    .addColumn('shiftedByMs', 'bigint', counter)
    .addColumn('resultAt', 'bigint')
    .addColumn('summary', 'text')
    .addColumn('isAbandonedByOperator', 'integer', counter)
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
    .addColumn('position', 'integer', counter)
    .addPrimaryKeyConstraint('linesKey', ['matchId', 'innings', 'playerId']);
  await FIGURE_COLUMNS.reduce((table, name) => table.addColumn(name, 'integer', required), lines).execute();
  await schema.createIndex('linesByPlayer').on('lines').column('playerId').execute();
}

async function createInput({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('scorecards')
    .addColumn('matchId', 'text', (column) => partOf('matches')(column).primaryKey())
    .addColumn('source', 'text', required)
    .addColumn('report', 'text', required)
    .addColumn('finalPrints', 'text', required)
    .execute();
  await schema
    .createTable('recordings')
    .addColumn('matchId', 'text', (column) => partOf('matches')(column).primaryKey())
    .addColumn('recording', 'text')
    .addColumn('heldReport', 'text')
    .execute();
  await schema
    .createTable('playerLinks')
    .addColumn('tournamentId', 'text', partOf('tournaments'))
    .addColumn('key', 'text', required)
    .addColumn('sourceId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('realTeamIds', 'text', required)
    .addColumn('hasPlayed', 'integer', required)
    .addColumn('past', 'text')
    .addColumn('playerId', 'text', (column) => column.references('players.id').onDelete('set null'))
    .addPrimaryKeyConstraint('playerLinksKey', ['tournamentId', 'key'])
    .execute();
  await schema
    .createTable('feedTokens')
    .addColumn('tournamentId', 'text', (column) => partOf('tournaments')(column).primaryKey())
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .execute();
}
