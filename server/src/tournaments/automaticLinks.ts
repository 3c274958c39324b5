import { linkNames, resemblesAny } from '@fcl/core/tournament/linkNames';
import type { Db } from '@fcl/server/db/database';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { lockTournament } from './changeTournament';
import { type Link, type Mention, loadLinks, saveLinks, loadPlayerIds } from './links';
import { loadPlayerRows, newPlayer } from './players';
import { saveRows } from './saveRows';
import { TeamDirectory } from './teamDirectory';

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
