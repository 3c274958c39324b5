import { dirname } from 'node:path';
import { linkNames } from '@fcl/core/tournament/linkNames';
import { lettersOf } from '@fcl/core/tournament/playerNames';
import type { Context } from '../context';
import { changePlayers } from '../tournaments/changePlayers';
import { changeTournament } from '../tournaments/changeTournament';
import { requireWithinLimit } from '../tournaments/limits';
import { loadPlayerRows, newPlayer } from '../tournaments/links';
import { copyPhoto } from '../tournaments/photos';
import { saveRows } from '../tournaments/saveRows';
import type { PlayerRow } from '../tournaments/tables';
import { TeamDirectory } from '../tournaments/teamDirectory';
import { at, messageOf } from './files';
import type { OnProgress } from './matchFiles';
import type { SquadRow } from './squadFile';

type Listed = SquadRow & { realTeamIds: [string] };
export interface WantedPhoto {
  row: number;
  playerId: string;
  source: string;
}

const PHOTOS_AT_ONCE = 8;

/** Adds and updates the listed players in one transaction. Players whom the list leaves out stay. */
export function importSquads(context: Context, tournamentId: string, rows: SquadRow[]) {
  requireWithinLimit('players', rows.length);
  return changePlayers(context, tournamentId, async (tx) => {
    const teams = await TeamDirectory.load(tx, tournamentId);
    const listed = rows.map((row): Listed => {
      const team = at(`Row ${row.row}`, () => teams.findOrAdd(row.team));
      Object.assign(team, { hasSquadList: 1, shortCode: row.teamCode ?? team.shortCode });
      return { ...row, realTeamIds: [team.id] };
    });
    const existing = await loadPlayerRows(tx, tournamentId);
    const { known, unlisted } = recognise(listed, existing);
    requireWithinLimit('players', existing.length + listed.length - known.size);

    const photos: WantedPhoto[] = [];
    const players = listed.map((row) => {
      const given = { tournamentId, realTeamId: row.realTeamIds[0], name: row.name };
      const player = { ...(known.get(row) ?? newPlayer(given)), ...given };
      if (row.role) Object.assign(player, { role: row.role, isRoleInferred: 0 });
      if (row.rank !== undefined) player.operatorRank = row.rank;
      if (row.sourceId && row.sourceId !== player.sourceId)
        Object.assign(player, { sourceId: row.sourceId, past: null });
      if (row.photo) photos.push({ row: row.row, playerId: player.id, source: row.photo });
      return player;
    });
    await teams.save(tx);
    await saveRows(tx, 'players', players);
    const teamCount = new Set(players.map(({ realTeamId }) => realTeamId)).size;
    return { added: listed.length - known.size, teamCount, unlisted, photos };
  });
}

/** Which stored player each row is: by source id, by name within the team, or by name from a team that no longer lists them. */
function recognise(listed: Listed[], existing: PlayerRow[]) {
  const known = new Map<Listed, PlayerRow>();
  const free = new Set(existing);
  const take = (row: Listed, player?: PlayerRow) => player && free.delete(player) && known.set(row, player);
  const open = () => listed.filter((row) => !known.has(row));
  const listedTeamIds = new Set(listed.flatMap((row) => row.realTeamIds));
  const leftOut = () => [...free].filter((player) => listedTeamIds.has(player.realTeamId));

  const bySourceId = new Map(existing.map((player) => [player.sourceId, player]));
  for (const row of listed) if (row.sourceId) take(row, bySourceId.get(row.sourceId));
  for (const [row, player] of linkNames(open(), [...free])) take(row, player);
  const byName = new Map(leftOut().map((player) => [lettersOf(player.name), player]));
  for (const row of open()) if (!row.sourceId) take(row, byName.get(lettersOf(row.name)));
  return { known, unlisted: leftOut().map(({ name }) => name) };
}

/** Copies the photos that a squad list names, and gives a sentence for each that failed. */
export async function importPhotos(
  context: Context,
  tournamentId: string,
  { photos, listPath, onProgress }: { photos: WantedPhoto[]; listPath: string; onProgress?: OnProgress },
): Promise<string[]> {
  const copied = new Map<string, string>();
  const failures: string[] = [];
  const queue = photos.values();
  async function copyFromQueue() {
    for (const { row, playerId, source } of queue) {
      try {
        copied.set(playerId, await copyPhoto(context.db, source, dirname(listPath)));
      } catch (error) {
        failures.push(`Row ${row}: the photo ${source} was not copied. ${messageOf(error)}`);
      }
      onProgress?.(copied.size + failures.length, photos.length);
    }
  }
  await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, copyFromQueue));
  if (copied.size === 0) return failures;
  await changeTournament(context, tournamentId, async (tx) => {
    for (const [id, photoUrl] of copied)
      await tx.updateTable('players').set({ photoUrl }).where('id', '=', id).execute();
  });
  return failures;
}
