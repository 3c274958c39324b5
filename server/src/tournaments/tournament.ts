import { type Match, type MatchSummary, matchSummarySchema } from '@fcl/core/protocol/cricket';
import type { CountedRealTeam } from '@fcl/core/protocol/tournaments';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { MatchRow, TournamentRow } from '@fcl/server/db/tables/tournaments';
import { notFound, Refused } from '@fcl/server/refused';

const decodeSummary = decoder('match summary', matchSummarySchema);

export type StoredMatch = Omit<MatchRow, 'isPlayoff' | 'summary'> & Match & { summary: MatchSummary | null };

export async function loadTournament(db: Db, tournamentId: string): Promise<TournamentRow> {
  const row = await db
    .selectFrom('tournaments')
    .selectAll()
    .where('id', '=', tournamentId)
    .executeTakeFirst();
  if (!row) throw notFound('tournament');
  return row;
}

/** Real tournaments and replays before practice, then by start. */
export async function loadTournaments(db: Db): Promise<TournamentRow[]> {
  const rows = await db.selectFrom('tournaments').selectAll().orderBy('slug').execute();
  const isPractice = (row: TournamentRow) => Number(row.kind === 'practice');
  const start = (row: TournamentRow) => row.startAt ?? Number.MAX_SAFE_INTEGER;
  return rows.sort((a, b) => isPractice(a) - isPractice(b) || start(a) - start(b));
}

export function loadRealTeams(db: Db, tournamentId: string): Promise<CountedRealTeam[]> {
  return db
    .selectFrom('realTeams')
    .leftJoin('players', (join) =>
      join.on('players.tournamentId', '=', tournamentId).onRef('players.realTeamId', '=', 'realTeams.id'),
    )
    .select(['realTeams.id', 'realTeams.name', 'shortCode'])
    .select((eb) => eb.fn.count<number>('players.id').as('playerCount'))
    .where('realTeams.tournamentId', '=', tournamentId)
    .groupBy('realTeams.id')
    .orderBy('realTeams.name')
    .execute();
}

/** In order of play. */
export async function loadMatches(db: Db, tournamentId: string): Promise<StoredMatch[]> {
  const rows = await db
    .selectFrom('matches')
    .selectAll()
    .where('tournamentId', '=', tournamentId)
    .orderBy('startAt')
    .orderBy('number')
    .execute();
  return rows.map((row) => ({
    ...row,
    isPlayoff: row.isPlayoff === 1,
    summary: row.summary ? decodeSummary(row.summary) : null,
  }));
}

export const findMatch = async (db: Db, tournamentId: string, reference: string) =>
  matchCalled(await loadMatches(db, tournamentId), reference);

/** The match with this number, source id or id. */
export function matchCalled(matches: StoredMatch[], reference: string): StoredMatch {
  const match =
    matches.find(({ number }) => String(number) === reference) ??
    matches.find(({ id, sourceId }) => reference === id || reference === sourceId);
  if (match) return match;
  throw new Refused(404, {
    code: 'notFound',
    message: `There is no match ${reference}. See "fcl match list".`,
  });
}
