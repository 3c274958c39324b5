import type { DraftState } from '../protocol/draftState';
import { ceilingBids } from './bidCeilings';
import { LAG_MS } from './constants';
import { isWithinMatchLimit } from './expire';
import { isReadyToResume } from './pause';
import { SERVER, type Move, type RoomFacts } from './room';

export interface TimedMove extends Move {
  /** When it falls due; a time that has passed means at once. */
  at: number;
}

/** What the server does next by itself, and when, unless someone acts first. */
export function nextMove(state: DraftState, room: RoomFacts): TimedMove | null {
  const { clock, pause, lot, turn } = state;
  if (pause?.resumeAt) return { at: pause.resumeAt, actor: SERVER, command: { type: 'resume' } };
  if (isReadyToResume(state, room.presentTeamIds))
    return { at: 0, actor: SERVER, command: { type: 'scheduleResume' } };
  if (!clock) return null;
  const at = Math.min(clock.startedAt + 1000, clock.deadlineAt);
  if (lot?.rtm && isWithinMatchLimit(lot, room)) {
    return { at, actor: { role: 'server', teamId: lot.rtm.holderId }, command: { type: 'match', turn } };
  }
  if (lot && !lot.rtm && ceilingBids(state, lot, room).length > 0) {
    return { at, actor: SERVER, command: { type: 'bidCeilings', turn } };
  }
  return { at: clock.deadlineAt + LAG_MS, actor: SERVER, command: { type: 'expire', turn } };
}
