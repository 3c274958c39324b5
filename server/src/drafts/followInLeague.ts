import { holdingsOf } from '@fcl/core/draft/availablePlayers';
import { paceToKeep } from '@fcl/core/draft/pace';
import { undoCutoffRefusal } from '@fcl/core/draft/revert';
import type { DraftPool } from '@fcl/core/draft/room';
import { hasPlayStarted } from '@fcl/core/league/locks';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import type { Db } from '@fcl/server/db/database';
import { type League, updateLeague } from '@fcl/server/leagues/league';
import { loadProgress } from '@fcl/server/leagues/locks';
import { selectWaitingWins } from '@fcl/server/market/claims';
import { clearRosters, fillRosters } from '@fcl/server/phases/fillRosters';
import { enforce } from '@fcl/server/refused';
import { hasRosterChanged } from '@fcl/server/rosters/rosters';
import { loadPlayers } from '@fcl/server/tournaments/players';
import { withdrawRemovedPlayers } from './pools';

interface Change {
  before: DraftState;
  after: DraftState;
}

const draftedIn = (state: DraftState, pool: DraftPool) =>
  holdingsOf(state).map((holding) => ({
    ...pool.byId.get(holding.playerId),
    rank: pool.byId.get(holding.playerId)?.rank ?? Infinity,
    ...holding,
  }));

/** Brings a league's phase and rosters into line with its draft. */
export async function followInLeague(
  tx: Db,
  league: League,
  { before, after }: Change,
  pool: DraftPool,
  now: number,
) {
  if (before.status === 'done') {
    enforce(await reopenRefusal(tx, league, now));
    if (after.status === 'done') return correctRosters(tx, league, { before, after }, pool);
    await clearRosters(tx, league.id, now);
    await withdrawRemovedPlayers(tx, league, pool, now);
  }
  if (after.status === 'done') await fillRosters(tx, league, draftedIn(after, pool), now);
  if (after.status === 'pending' && before.status !== 'pending') {
    const rules = { ...league.rules, ...paceToKeep(before.rules) };
    await updateLeague(tx, league.id, { phase: 'setup', rules: JSON.stringify(rules) });
    await tx.updateTable('drafts').set({ poolId: null }).where('leagueId', '=', league.id).execute();
  }
}

/** A correction to a finished draft leaves alone every team whose players it does not change. */
async function correctRosters(
  tx: Db,
  league: League,
  { before, after }: Change,
  pool: DraftPool,
): Promise<void> {
  const owners = new Map(before.picks.map(({ playerId, teamId }) => [playerId, teamId]));
  const moved = after.picks.filter(({ playerId, teamId }) => owners.get(playerId) !== teamId);
  if (moved.length === 0) return;
  const playerIds = new Set((await loadPlayers(tx, league.tournamentId)).map(({ id }) => id));
  if (moved.some(({ playerId }) => !playerIds.has(playerId)))
    enforce({ code: 'notInPool', message: 'That player has left the tournament.' });
  await requireUncommitted(tx, league, { before, after });

  const teamIds = moved.map(({ teamId }) => teamId);
  await tx.deleteFrom('lineupSpots').where('teamId', 'in', teamIds).execute();
  await tx.deleteFrom('rosterSpots').where('teamId', 'in', teamIds).execute();
  const squads = draftedIn(after, pool).filter(({ teamId }) => teamIds.includes(teamId));
  await fillRosters(tx, league, squads, league.draftEndedAt ?? 0);
}

/** A waiver win that waits for a match to end is paid for, and must still be possible then. */
async function requireUncommitted(tx: Db, league: League, { before, after }: Change): Promise<void> {
  const ownerIn = ({ picks }: DraftState, playerId: string | null) =>
    picks.find((pick) => pick.playerId === playerId)?.teamId;
  const wins = await selectWaitingWins(tx).where('leagueId', '=', league.id).execute();
  const committed = wins.flatMap(({ addPlayerId, dropPlayerId }) => [addPlayerId, dropPlayerId]);
  if (committed.some((playerId) => ownerIn(before, playerId) !== ownerIn(after, playerId)))
    enforce({ code: 'playerCommitted', message: 'A player in this correction is in a winning waiver bid.' });
}

/** Why a league's finished draft can no longer be corrected, reverted or reset. */
export async function reopenRefusal(db: Db, league: League, now: number): Promise<Refusal | null> {
  return undoCutoffRefusal({
    hasCountedMatchStarted: league.phase === 'ended' || hasPlayStarted(await loadProgress(db, league, now)),
    hasRosterChanged: await hasRosterChanged(db, league.id),
  });
}
