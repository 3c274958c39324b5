import type { EventOf } from '@fcl/core/protocol/draftEvents';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { accept, type Decision } from './decision';
import { NO_SUCH_TEAM } from './refusals';
import { changeTeam, findTeam } from './teams';

export function notInCareRefusal(team: DraftTeam | undefined): Refusal | null {
  if (!team) return NO_SUCH_TEAM;
  return team.isBot || team.isInCare
    ? null
    : { code: 'notInCare', message: 'That team is not in your care. Its manager can put it there.' };
}

/** Marks the move itself, and not the hammer that may follow it. */
export function markPlayedFor(decision: Decision, teamId: string): Decision {
  if (decision.kind === 'refused') return decision;
  return accept(
    ...decision.events.map((event, index) => (index === 0 ? { ...event, playedFor: teamId } : event)),
  );
}

/** Whoever takes a team over starts afresh, out of auto mode. */
export function afterSeatChanged(
  state: DraftState,
  { teamId, isBot, isInCare }: EventOf<'seatChanged'>,
): DraftState {
  const isSameManager = !isBot && !findTeam(state, teamId)?.isBot;
  return {
    ...state,
    teams: changeTeam(state.teams, teamId, () => ({ isBot, isInCare, missedTurns: 0 })),
    autoTeamIds: isSameManager ? state.autoTeamIds : state.autoTeamIds.filter((id) => id !== teamId),
  };
}
