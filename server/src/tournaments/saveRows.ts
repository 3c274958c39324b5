import type { Db } from '@fcl/server/db/database';
import type { TournamentTables } from '@fcl/server/db/tables/tournaments';
import { type Insertable, sql } from 'kysely';

const KEYS = {
  realTeams: ['id'],
  players: ['id'],
  photos: ['id'],
  matches: ['id'],
  scorecards: ['matchId'],
  recordings: ['matchId'],
  playerLinks: ['tournamentId', 'key'],
  feedTokens: ['tournamentId'],
} as const;
/** Keeps a statement below either database's limit on parameters. */
const ROWS_A_STATEMENT = 500;

/** Inserts rows, or overwrites the given columns of those that exist. Every row must name the same columns. */
export async function saveRows<Table extends keyof typeof KEYS>(
  tx: Db,
  table: Table,
  rows: readonly Insertable<TournamentTables[Table]>[],
): Promise<void> {
  const keys: readonly string[] = KEYS[table];
  const overwrites = Object.keys(rows[0] ?? {})
    .filter((column) => !keys.includes(column))
    .map((column) => [column, sql.ref(`excluded.${column}`)]);
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await tx
      .insertInto<keyof typeof KEYS>(table)
      .values(rows.slice(start, start + ROWS_A_STATEMENT) as never)
      .onConflict((conflict) => conflict.columns(KEYS[table]).doUpdateSet(Object.fromEntries(overwrites)))
      .execute();
  }
}
