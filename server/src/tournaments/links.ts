import { randomUUID } from 'node:crypto';
import type { ScorecardLine } from '@fcl/core/protocol/feed';
import { linkNames, resemblesAny } from '@fcl/core/tournament/linkNames';
import { lettersOf } from '@fcl/core/tournament/playerNames';
import type { Db } from '../db/database';
import { lockTournament } from './changeTournament';
import { saveRows } from './saveRows';
import type { PlayerRow, TournamentTables } from './tables';
import { TeamDirectory } from './teamDirectory';

export type Link = Omit<TournamentTables['playerLinks'], 'realTeamIds'> & { realTeamIds: string[] };
/** Someone as a scorecard or a history names them. */
export type Mention = Pick<Link, 'key' | 'sourceId' | 'name' | 'realTeamIds'>;

export const playerKey = (playerId: string) => `player:${playerId}`;

export function mentionOf(
  { sourceId, name = '' }: Pick<ScorecardLine, 'sourceId' | 'name'>,
  realTeamIds: string[],
): Mention {
  const key = sourceId ?? `name:${lettersOf(name)}:${realTeamIds.toSorted().join()}`;
  return { key, sourceId: sourceId ?? null, name, realTeamIds };
}

export const newPlayer = (given: Pick<PlayerRow, 'tournamentId' | 'realTeamId' | 'name'>): PlayerRow => ({
  id: randomUUID(),
  role: null,
  isRoleInferred: 0,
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

export async function loadLinks(db: Db, tournamentId: string): Promise<Link[]> {
  const query = db.selectFrom('playerLinks').selectAll().where('tournamentId', '=', tournamentId);
  const rows = await query.orderBy('name').execute();
  return rows.map((row) => ({ ...row, realTeamIds: JSON.parse(row.realTeamIds) as string[] }));
}

export function saveLinks(tx: Db, links: readonly Link[]): Promise<void> {
  const rows = links.map((link) => ({ ...link, realTeamIds: JSON.stringify(link.realTeamIds) }));
  return saveRows(tx, 'playerLinks', rows);
}

/** The player behind each key that is linked. */
export async function loadPlayerIds(db: Db, tournamentId: string): Promise<Map<string, string>> {
  const players = await db
    .selectFrom('players')
    .select(['id', 'sourceId'])
    .where('tournamentId', '=', tournamentId)
    .execute();
  const byName = await db
    .selectFrom('playerLinks')
    .select(['key', 'playerId'])
    .where('tournamentId', '=', tournamentId)
    .where('playerId', 'is not', null)
    .$narrowType<{ playerId: string }>()
    .execute();
  const playerIds = new Map(byName.map(({ key, playerId }) => [key, playerId]));
  for (const { id, sourceId } of players) {
    playerIds.set(playerKey(id), id);
    if (sourceId) playerIds.set(sourceId, id);
  }
  return playerIds;
}

/** Notes who has played, and links those who are new. Answers whether the pool changed. */
export async function noteAppearances(
  tx: Db,
  tournamentId: string,
  mentions: readonly Mention[],
): Promise<boolean> {
  const newcomers = new Map(mentions.map((mention) => [mention.key, mention]));
  if (newcomers.size === 0) return false;
  const known = await tx
    .selectFrom('playerLinks')
    .select(['key', 'hasPlayed', 'past', 'playerId'])
    .where('tournamentId', '=', tournamentId)
    .where('key', 'in', [...newcomers.keys()])
    .execute();
  const knownByKey = new Map(known.map((link) => [link.key, link]));
  const links = [...newcomers.values()].flatMap((mention): Link | [] => {
    const { hasPlayed = 0, past = null, playerId = null } = knownByKey.get(mention.key) ?? {};
    return hasPlayed ? [] : { ...mention, tournamentId, hasPlayed: 1, past, playerId };
  });
  await saveLinks(tx, links);
  return links.length > 0 && linkWhoeverIsSure(tx, tournamentId);
}

/** Links everyone whose name leaves no doubt, and hands linked players their history. Answers whether the pool changed. */
export async function linkWhoeverIsSure(tx: Db, tournamentId: string): Promise<boolean> {
  const players = await loadPlayerRows(tx, tournamentId);
  const links = await loadLinks(tx, tournamentId);
  const playerIds = await loadPlayerIds(tx, tournamentId);
  const teams = await TeamDirectory.load(tx, tournamentId);
  const playersById = new Map(players.map((player) => [player.id, player]));
  const byName = pairByName(links, players, playerIds);

  const changedPlayers = new Map<string, PlayerRow>();
  const changedLinks: Link[] = [];
  for (const link of links) {
    const linked = playersById.get(playerIds.get(link.key) ?? '');
    const player = linked ?? byName.get(link) ?? debutant(link, players, teams);
    if (!player) continue;
    if (!linked && !link.sourceId) changedLinks.push({ ...link, playerId: player.id });
    const taken = { sourceId: link.sourceId ?? player.sourceId, past: link.past ?? player.past };
    if (!playersById.has(player.id) || taken.sourceId !== player.sourceId || taken.past !== player.past)
      changedPlayers.set(player.id, Object.assign(player, taken));
  }
  await saveRows(tx, 'players', [...changedPlayers.values()]);
  await saveLinks(tx, changedLinks);
  if (changedPlayers.size > 0) await lockTournament(tx, tournamentId, 'poolVersion');
  return changedPlayers.size > 0;
}

function pairByName(
  links: Link[],
  players: PlayerRow[],
  playerIds: Map<string, string>,
): Map<Link, PlayerRow> {
  // Names already linked take part too, so that a look-alike cannot claim their player.
  const pairs = linkNames(
    links.filter((link) => !link.sourceId),
    players,
  );
  const open = links.filter((link) => link.sourceId && !playerIds.has(link.key));
  const free = new Set(players.filter((player) => !player.sourceId));
  // This season's people go first: someone in the history may have left the team since.
  for (const hasPlayed of [1, 0]) {
    const group = open.filter((link) => link.hasPlayed === hasPlayed);
    for (const [link, player] of linkNames(group, [...free])) {
      pairs.set(link, player);
      free.delete(player);
    }
  }
  return pairs;
}

/** A team with no squad list is made up of whoever plays for it. */
function debutant(link: Link, players: PlayerRow[], teams: TeamDirectory): PlayerRow | undefined {
  const {
    tournamentId,
    name,
    sourceId,
    realTeamIds: [realTeamId, otherTeamId],
  } = link;
  if (!link.hasPlayed || !name || !realTeamId || otherTeamId || teams.require(realTeamId).hasSquadList)
    return;
  const possible = players.filter(
    (player) => player.realTeamId === realTeamId && !(sourceId && player.sourceId),
  );
  return resemblesAny(name, possible) ? undefined : newPlayer({ tournamentId, realTeamId, name });
}
