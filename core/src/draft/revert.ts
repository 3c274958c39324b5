import type { EventOf } from '@fcl/core/protocol/draftEvents';
import type { DraftPick, DraftState } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { sumOf } from '@fcl/core/statistics';
import { pauseOnFullClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { NO_SUCH_PICK, statusRefusal } from './refusals';
import { skipFullTeam } from './takeTurn';
import { refundFor } from './teams';

/** What one team gives up and gets back. */
interface Refund {
  teamId: string;
  playerIds: string[];
  money: number;
  rtmCards: number;
}

function refundOf(teamId: string, undone: readonly DraftPick[]): Refund {
  const own = undone.filter((pick) => pick.teamId === teamId);
  return {
    teamId,
    playerIds: own.map(({ playerId }) => playerId),
    money: sumOf(own.map(({ price }) => price ?? 0)),
    rtmCards: own.filter(({ viaRtm }) => viaRtm).length,
  };
}

/** What undoing a pick, and every pick after it, would do. */
export function previewRevert({ teams, picks, lot }: DraftState, pickNo: number) {
  const undone = picks.slice(pickNo - 1);
  return {
    pickCount: undone.length,
    refunds: teams.map(({ id }) => refundOf(id, undone)).filter(({ playerIds }) => playerIds.length > 0),
    cancelledLotPlayerId: lot?.playerId ?? null,
    turnTeamId: undone[0]?.turnTeamId ?? null,
  };
}

/** A finished draft can be reverted or reset only until the season has built on it. */
export function undoCutoffRefusal(season: {
  hasCountedMatchStarted: boolean;
  hasRosterChanged: boolean;
}): Refusal | null {
  if (!season.hasCountedMatchStarted && !season.hasRosterChanged) return null;
  const reason = season.hasCountedMatchStarted
    ? 'a match that counts has started'
    : 'a roster has changed since';
  return { code: 'draftIsFinal', message: `The draft is final: ${reason}.` };
}

export function revert(state: DraftState, pickNo: number, at: number): Decision {
  const undone = state.picks.slice(pickNo - 1);
  return (
    refuse(statusRefusal(state, 'paused', 'done')) ??
    (undone.length > 0 ? accept({ type: 'revert', at, pickNo, undone }) : refuse(NO_SUCH_PICK))
  );
}

export const afterRevert = (state: DraftState, { pickNo, undone }: EventOf<'revert'>): DraftState =>
  pauseOnFullClock(
    skipFullTeam({
      ...state,
      picks: state.picks.slice(0, pickNo - 1),
      teams: undone.reduce(refundFor, state.teams),
      turnTeamId: undone[0]?.turnTeamId ?? state.turnTeamId,
      lot: null,
      finishedAt: null,
      // The time that the undone picks took goes with them, which keeps the room's pace true.
      playedMs: Math.round((state.playedMs * (pickNo - 1)) / state.picks.length),
    }),
  );
