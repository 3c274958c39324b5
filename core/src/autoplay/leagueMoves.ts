import { SERVER } from '@fcl/core/draft/room';
import { findTeam } from '@fcl/core/draft/teams';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { TimedMove } from './nextMove';

/** A draft whose league ended under it stays paused for good. */
export const stopMove = ({ status }: DraftState): TimedMove | null =>
  status === 'live' ? { at: 0, actor: SERVER, command: { type: 'pause' } } : null;

/** Tells the draft of a team whose manager has gone since the start. */
export function seatBotMove(
  state: DraftState,
  teams: readonly { id: string; userId: string | null }[],
): TimedMove | undefined {
  if (state.status === 'done') return undefined;
  const orphan = teams.find(({ id, userId }) => userId === null && findTeam(state, id)?.isBot === false);
  return orphan && { at: 0, actor: SERVER, command: { type: 'seatBot', teamId: orphan.id } };
}
