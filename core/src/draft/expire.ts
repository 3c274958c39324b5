import { LAG_MS } from '@fcl/core/protocol/constants';
import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { MadeBy } from '@fcl/core/protocol/draftEvents';
import type { DraftState, Lot } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { answerRtm, finalRaise } from './answerRtm';
import { accept, type Decision, refuse } from './decision';
import { legalPlayers } from './eligibility';
import { hammer } from './hammer';
import { firstQueuedPlayerId, limitOn, raiseLimitOf } from './instructions';
import { MANAGER_PRESENT, NO_SUCH_TEAM, statusRefusal } from './refusals';
import type { RoomFacts } from './room';
import { markPlayedFor } from './seats';
import { takeTurn } from './takeTurn';
import { findTeam, isPlayedByServer, teamOnClock } from './teams';

/** Whether the holder being asked has told the server to match at this price. */
export function isWithinMatchLimit({ playerId, rtm }: Lot, { instructions }: RoomFacts): boolean {
  if (!rtm || rtm.stage === 'raise') return false;
  return rtm.price <= (limitOn(instructions.get(rtm.holderId)?.matchLimits, playerId)?.amount ?? 0);
}

/** Picks the player or, in an auction, nominates him at 1. */
export const turnCommand = ({ rules, turn }: DraftState, playerId: string): CommandOf<'pick' | 'nominate'> =>
  rules.draftType === 'snake'
    ? { type: 'pick', turn, playerId }
    : { type: 'nominate', turn, playerId, amount: 1 };

/** What follows when nobody acts. */
function takeDefault(state: DraftState, madeBy: MadeBy, at: number, room: RoomFacts): Decision {
  const { lot, turn } = state;
  if (lot && !lot.rtm) return accept(hammer(state, lot, at));
  const team = findTeam(state, teamOnClock(state));
  if (!team) return refuse(NO_SUCH_TEAM);
  if (lot?.rtm?.stage === 'raise') {
    const ceiling = limitOn(room.instructions.get(team.id)?.ceilings, lot.playerId);
    return answerRtm(state, team, finalRaise(state, team, ceiling ? raiseLimitOf(ceiling) : 0), at);
  }
  if (lot)
    return answerRtm(state, team, { type: isWithinMatchLimit(lot, room) ? 'match' : 'decline', turn }, at);
  const playerId =
    firstQueuedPlayerId(state, team.id, room) ?? legalPlayers(state, room.pool, team.id)[0]?.id ?? '';
  return takeTurn(state, { team, command: turnCommand(state, playerId), madeBy }, at, room.pool);
}

export function expire(state: DraftState, now: number, room: RoomFacts): Decision {
  if (state.clock && now < state.clock.deadlineAt + LAG_MS) {
    return refuse({ code: 'clockRunning', message: 'The clock is still running.' });
  }
  return takeDefault(state, 'clock', now, room);
}

function actForRefusal(state: DraftState, presentTeamIds: ReadonlySet<string>): Refusal | null {
  const notLive = statusRefusal(state, 'live');
  if (notLive) return notLive;
  const team = findTeam(state, teamOnClock(state));
  if (!team || isPlayedByServer(state, team)) {
    return { code: 'nobodyAwaited', message: 'The room is not waiting for any one manager.' };
  }
  return presentTeamIds.has(team.id) ? MANAGER_PRESENT : null;
}

/** For a disconnected manager, the commissioner can only bring forward what the clock would do. */
export function actFor(state: DraftState, now: number, room: RoomFacts): Decision {
  const decision =
    refuse(actForRefusal(state, room.presentTeamIds)) ?? takeDefault(state, 'commissioner', now, room);
  // A pick or a nomination says who made it. An answer to Right to Match would not.
  const answeringId = state.lot && teamOnClock(state);
  return answeringId ? markPlayedFor(decision, answeringId) : decision;
}
