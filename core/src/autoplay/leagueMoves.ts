import { type RoomFacts, SERVER } from '@fcl/core/draft/room';
import { findTeam } from '@fcl/core/draft/teams';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { TimedMove } from './nextMove';

/** A draft whose league ended under it stays paused for good. */
export const stopMove = ({ status }: DraftState): TimedMove | null =>
  status === 'live' ? { at: 0, actor: SERVER, command: { type: 'pause' } } : null;

interface LeagueSeat {
  id: string;
  userId: string | null;
  isInCare?: boolean;
}

/** Tells the draft of a team that has lost or gained a manager, or gone into or out of the commissioner's care. */
export function seatMove(state: DraftState, seats: readonly LeagueSeat[]): TimedMove | undefined {
  if (state.status === 'done') return undefined;
  for (const { id: teamId, userId, isInCare = false } of seats) {
    const team = findTeam(state, teamId);
    const isBot = userId === null;
    if (!team || (team.isBot === isBot && !!team.isInCare === isInCare)) continue;
    const isLeftToBot = isBot && !isInCare && !team.isInCare;
    return {
      at: 0,
      actor: SERVER,
      command: isLeftToBot ? { type: 'seatBot', teamId } : { type: 'changeSeat', teamId, isBot, isInCare },
    };
  }
  return undefined;
}

/** Late players wait for an open lot to close. */
export const latePlayersMove = (
  { status, lot }: DraftState,
  { latePlayers }: RoomFacts,
): TimedMove | undefined =>
  latePlayers?.length && !lot && (status === 'live' || status === 'paused')
    ? { at: 0, actor: SERVER, command: { type: 'addPlayers' } }
    : undefined;
