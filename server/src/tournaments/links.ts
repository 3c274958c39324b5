import type { ScorecardLine } from '@fcl/core/protocol/feed';
import { lettersOf } from '@fcl/core/text/words';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { TournamentTables } from '@fcl/server/db/tables/tournaments';
import { z } from 'zod';
import { saveRows } from './saveRows';

export type Link = Omit<TournamentTables['playerLinks'], 'realTeamIds'> & { realTeamIds: string[] };
/** Someone as a scorecard or a history names them. */
export const mentionSchema = z.object({
  key: z.string(),
  sourceId: z.string().nullable(),
  name: z.string(),
  realTeamIds: z.array(z.string()),
});
export type Mention = z.infer<typeof mentionSchema>;

const decodeTeamIds = decoder("link's teams", mentionSchema.shape.realTeamIds);

export const playerKey = (playerId: string) => `player:${playerId}`;

export function mentionOf(
  { sourceId, name = '' }: Pick<ScorecardLine, 'sourceId' | 'name'>,
  realTeamIds: string[],
): Mention {
  const key = sourceId ?? `name:${lettersOf(name)}:${realTeamIds.toSorted().join()}`;
  return { key, sourceId: sourceId ?? null, name, realTeamIds };
}

export async function loadLinks(db: Db, tournamentId: string): Promise<Link[]> {
  const query = db.selectFrom('playerLinks').selectAll().where('tournamentId', '=', tournamentId);
  const rows = await query.orderBy('name').execute();
  return rows.map((row) => ({ ...row, realTeamIds: decodeTeamIds(row.realTeamIds) }));
}

export function saveLinks(tx: Db, links: readonly Link[]): Promise<void> {
  const rows = links.map((link) => ({ ...link, realTeamIds: JSON.stringify(link.realTeamIds) }));
  return saveRows(tx, 'playerLinks', rows);
}

/** The player behind each key that is linked, or behind those of one scorecard's lines. */
export async function loadPlayerIds(
  db: Db,
  tournamentId: string,
  lines?: readonly { key: string }[],
): Promise<Map<string, string>> {
  if (lines?.length === 0) return new Map();
  const keys = [...new Set(lines?.map(({ key }) => key))];
  const ids = keys.map((key) => key.replace(playerKey(''), ''));
  const players = await db
    .selectFrom('players')
    .select(['id', 'sourceId'])
    .where('tournamentId', '=', tournamentId)
    .$if(Boolean(lines), (query) => query.where((eb) => eb('sourceId', 'in', keys).or('id', 'in', ids)))
    .execute();
  const byName = await db
    .selectFrom('playerLinks')
    .select(['key', 'playerId'])
    .where('tournamentId', '=', tournamentId)
    .where('playerId', 'is not', null)
    .$if(Boolean(lines), (query) => query.where('key', 'in', keys))
    .$narrowType<{ playerId: string }>()
    .execute();
  const playerIds = new Map(byName.map(({ key, playerId }) => [key, playerId]));
  for (const { id, sourceId } of players) {
    playerIds.set(playerKey(id), id);
    if (sourceId) playerIds.set(sourceId, id);
  }
  return playerIds;
}
