import { randomUUID } from 'node:crypto';
import { recordSchema } from '@fcl/core/protocol/cricket';
import type { SquadPlayer } from '@fcl/core/protocol/tournaments';
import { matchesSearch } from '@fcl/core/text/search';
import { lettersOf } from '@fcl/core/text/words';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { TeamDirectory } from './teamDirectory';

export const newPlayer = (given: Pick<PlayerRow, 'tournamentId' | 'realTeamId' | 'name'>): PlayerRow => ({
  id: randomUUID(),
  role: null,
  isRoleInferred: 0,
  origin: null,
  photoUrl: null,
  sourceId: null,
  operatorRank: null,
  past: null,
  ...given,
});

export function loadPlayerRows(db: Db, tournamentId: string): Promise<PlayerRow[]> {
  return db
    .selectFrom('players')
    .selectAll()
    .where('tournamentId', '=', tournamentId)
    .orderBy('name')
    .execute();
}

/** The one player with this id, source id or name, or with these words in their name. */
export async function findPlayer(db: Db, tournamentId: string, reference: string): Promise<PlayerRow> {
  const players = await loadPlayerRows(db, tournamentId);
  const exact = players.filter(
    ({ id, sourceId, name }) =>
      reference === id || reference === sourceId || lettersOf(reference) === lettersOf(name),
  );
  const [player, ...others] =
    exact.length > 0 ? exact : players.filter(({ name }) => matchesSearch(name, reference));
  if (!player) throw new Error(`No player is called "${reference}". See "fcl player list".`);
  if (others.length === 0) return player;
  const teams = await TeamDirectory.load(db, tournamentId);
  const choices = [player, ...others].map(
    ({ id, name, realTeamId }) => `\n  ${id}  ${name} (${teams.codeOf(realTeamId)})`,
  );
  throw new Error(
    `"${reference}" could be several players. Give the whole name, or the id:${choices.join('')}`,
  );
}

const decodeRecord = decoder('playing record', recordSchema);
export const parsePast = (past: string | null) => (past ? decodeRecord(past) : null);

/** Every player of a tournament, by name. */
export async function loadPlayers(db: Db, tournamentId: string): Promise<SquadPlayer[]> {
  const rows = await db
    .selectFrom('players')
    .select(['id', 'name', 'realTeamId', 'role', 'origin', 'photoUrl', 'operatorRank', 'past'])
    .where('tournamentId', '=', tournamentId)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, past: parsePast(row.past) }));
}
