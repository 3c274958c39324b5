import { randomUUID } from 'node:crypto';
import { lineupAfterMove } from '@fcl/core/rosters/lineup';
import type { Db } from '@fcl/server/db/database';
import type { League } from '@fcl/server/leagues/league';
import { loadOverseasLimit, loadStarterIds, replaceStarters } from './lineups';
import { loadLockedLineup, writeSubstitution } from './periodLock';

/** From nobody is a waiver signing, to nobody is a drop, and between teams is a trade. */
export interface PlayerMove {
  playerId: string;
  fromTeamId: string | null;
  toTeamId: string | null;
}

/** Makes the moves together, keeping roster and lineup history. The caller has checked sizes and locks. */
export async function movePlayers(
  tx: Db,
  league: League,
  moves: readonly PlayerMove[],
  now: number,
): Promise<void> {
  for (const move of moves) await changeOwner(tx, league.id, move, now);
  for (const teamId of new Set(moves.flatMap(({ fromTeamId, toTeamId }) => [fromTeamId, toTeamId]))) {
    if (teamId === null) continue;
    const outgoing = moves.filter((move) => move.fromTeamId === teamId).map((move) => move.playerId);
    const incoming = moves.filter((move) => move.toTeamId === teamId).map((move) => move.playerId);
    const after = async (starterIds: string[]) => {
      const overseas = await loadOverseasLimit(tx, league.rules, [...starterIds, ...incoming]);
      return lineupAfterMove(starterIds, { outgoing, incoming }, league.rules.starters, overseas);
    };
    const locked = await loadLockedLineup(tx, league, teamId, now);
    if (locked) await writeSubstitution(tx, teamId, { at: now, starterIds: await after(locked.starterIds) });
    const chosen = await loadStarterIds(tx, teamId);
    await replaceStarters(tx, teamId, chosen, await after(chosen), now);
  }
}

async function changeOwner(
  tx: Db,
  leagueId: string,
  { playerId, fromTeamId, toTeamId }: PlayerMove,
  now: number,
) {
  if (fromTeamId) {
    await tx
      .updateTable('rosterSpots')
      .set({ toAt: now, leftVia: toTeamId ? 'trade' : 'drop' })
      .where('teamId', '=', fromTeamId)
      .where('playerId', '=', playerId)
      .where('toAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`Player ${playerId} is not on team ${fromTeamId}.`));
  }
  if (toTeamId) {
    const acquiredVia = fromTeamId ? 'trade' : 'waiver';
    await tx
      .insertInto('rosterSpots')
      .values({ id: randomUUID(), leagueId, teamId: toTeamId, playerId, acquiredVia, fromAt: now })
      .execute();
  }
}
