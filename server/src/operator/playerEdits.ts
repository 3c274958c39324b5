import type { Origin, Role } from '@fcl/core/protocol/cricket';
import { lettersOf } from '@fcl/core/text/words';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { loadPlayerRows, newPlayer } from '@fcl/server/tournaments/players';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { changePlayers } from './changePlayers';
import { giveSourceId } from './manualLinks';

export interface PlayerChanges {
  name?: string;
  team?: string;
  role?: Role;
  origin?: Origin | null;
  rank?: number;
  sourceId?: string;
  photoUrl?: string;
}

export function addPlayer(
  context: Context,
  tournamentId: string,
  given: PlayerChanges & { name: string; team: string },
): Promise<void> {
  return changePlayers(context, tournamentId, async (tx) => {
    const team = (await TeamDirectory.load(tx, tournamentId)).require(given.team);
    const players = await loadPlayerRows(tx, tournamentId);
    requireWithinLimit('players', players.length + 1);
    const twin = players.find(({ realTeamId, name, sourceId }) =>
      given.sourceId && sourceId
        ? sourceId === given.sourceId
        : realTeamId === team.id && lettersOf(name) === lettersOf(given.name),
    );
    if (twin) throw new Error(`${twin.name} is already in this tournament. Use "fcl player edit".`);
    const player = newPlayer({ tournamentId, realTeamId: team.id, name: given.name });
    await tx.insertInto('players').values(player).execute();
    await applyChanges(tx, player, given);
  });
}

export function editPlayer(context: Context, player: PlayerRow, changes: PlayerChanges): Promise<void> {
  return changePlayers(context, player.tournamentId, (tx) => applyChanges(tx, player, changes));
}

async function applyChanges(tx: Db, player: PlayerRow, changes: PlayerChanges): Promise<void> {
  const { name = player.name, team, role, origin, rank, sourceId, photoUrl } = changes;
  const realTeamId = team && (await TeamDirectory.load(tx, player.tournamentId)).require(team).id;
  await tx
    .updateTable('players')
    .set({ name, realTeamId, origin, operatorRank: rank, photoUrl, ...(role && { role, isRoleInferred: 0 }) })
    .where('id', '=', player.id)
    .execute();
  if (sourceId) await giveSourceId(tx, player, sourceId);
}
