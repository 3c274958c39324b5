import { candidateFinder, likelyMoves, resemblesAny } from '@fcl/core/tournament/linkNames';
import { inferRole, rolesClash } from '@fcl/core/tournament/roles';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { type Link, loadLinks, loadPlayerIds } from '@fcl/server/tournaments/links';
import { loadPlayerRows, parsePast } from '@fcl/server/tournaments/players';
import { changePlayers } from './changePlayers';

interface DoubtfulLink extends Link {
  candidates: PlayerRow[];
  /** Their name fits only their one candidate, who now plays for another team. */
  hasMoved: boolean;
}

/** Everyone who has played and is not linked, and everyone in the history who might be one of our players. */
export async function listDoubtfulLinks(db: Db, tournamentId: string): Promise<DoubtfulLink[]> {
  const players = await loadPlayerRows(db, tournamentId);
  const playerIds = await loadPlayerIds(db, tournamentId);
  const amongAll = candidateFinder(players);
  const free = players.filter((player) => !player.sourceId);
  const amongFree = candidateFinder(free);
  const unlinked = (await loadLinks(db, tournamentId)).filter((link) => !playerIds.has(link.key));
  const onlyInHistory = unlinked.filter((link) => !link.hasPlayed);
  const moves = likelyMoves(onlyInHistory, free);
  return unlinked.flatMap((link): DoubtfulLink | [] => {
    const moved = moves.get(link);
    if (moved && !isNamesake(link, moved)) return { ...link, candidates: [moved], hasMoved: true };
    // Someone who has played may also be a player who was linked wrongly before.
    const linkedAlike = link.hasPlayed
      ? amongAll(link).filter((player) => resemblesAny(link.name, [player]))
      : [];
    const candidates = link.sourceId ? [...new Set([...amongFree(link), ...linkedAlike])] : amongAll(link);
    return link.hasPlayed || candidates.length > 0 ? { ...link, candidates, hasMoved: false } : [];
  });
}

/** A spinner's history is not that of a keeper who has his initial and surname. */
function isNamesake(link: Link, player: PlayerRow): boolean {
  const past = parsePast(link.past);
  return rolesClash(past && inferRole(past), player.role);
}

/** Makes a person this player, in place of any earlier link of theirs, and moves their figures. */
export function linkByHand(context: Context, link: Link, player: PlayerRow): Promise<void> {
  const { tournamentId, sourceId } = link;
  return changePlayers(context, tournamentId, (tx) =>
    sourceId ? giveSourceId(tx, player, sourceId) : linkName(tx, link, player),
  );
}

async function linkName(tx: Db, { tournamentId, key }: Link, player: PlayerRow): Promise<void> {
  await tx
    .updateTable('playerLinks')
    .set({ playerId: player.id })
    .where('tournamentId', '=', tournamentId)
    .where('key', '=', key)
    .execute();
}

/** A history belongs to its source id, so whoever loses an id loses that too. */
export async function giveSourceId(tx: Db, player: PlayerRow, sourceId: string): Promise<void> {
  if (player.sourceId === sourceId) return;
  const players = tx.updateTable('players').where('tournamentId', '=', player.tournamentId);
  await players
    .set({ sourceId: null, past: null })
    .where('sourceId', 'in', [sourceId, player.sourceId ?? sourceId])
    .execute();
  await players.set({ sourceId }).where('id', '=', player.id).execute();
}
