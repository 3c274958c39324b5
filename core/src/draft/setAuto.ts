import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { EventOf } from '@fcl/core/protocol/draftEvents';
import type { DraftState, DraftTeam } from '@fcl/core/protocol/draftState';
import { accept, type Decision, refuse } from './decision';
import { commissionerOnlyRefusal, MANAGER_PRESENT, NO_SUCH_TEAM, statusRefusal } from './refusals';
import type { Move } from './room';
import { changeTeam, findTeam } from './teams';

const MISSED_TURNS_BEFORE_OFFER = 2;

/** The disconnected teams for which the commissioner is offered auto mode. */
export const teamsToOfferAuto = (state: DraftState, presentTeamIds: ReadonlySet<string>): DraftTeam[] =>
  state.teams.filter(
    ({ id, missedTurns, openSpots }) =>
      missedTurns >= MISSED_TURNS_BEFORE_OFFER &&
      openSpots > 0 &&
      !presentTeamIds.has(id) &&
      !state.autoTeamIds.includes(id),
  );

export function setAuto(
  state: DraftState,
  { actor, command: { teamId, on } }: Move<CommandOf<'setAuto'>>,
  at: number,
  presentTeamIds: ReadonlySet<string>,
): Decision {
  const byCommissioner = actor.teamId !== teamId;
  const refusal =
    (byCommissioner ? commissionerOnlyRefusal(actor) : null) ??
    // A finished draft can be reopened, so auto mode can still be left.
    (on ? statusRefusal(state, 'pending', 'live', 'paused') : null);
  if (refusal) return refuse(refusal);
  const team = findTeam(state, teamId);
  if (!team) return refuse(NO_SUCH_TEAM);
  if (byCommissioner && !on && !team.isBot)
    return refuse({ code: 'managerOnly', message: 'Only its manager takes a team out of auto mode.' });
  if (byCommissioner && presentTeamIds.has(teamId)) return refuse(MANAGER_PRESENT);
  return state.autoTeamIds.includes(teamId) === on
    ? accept()
    : accept({ type: 'auto', at, teamId, on, byCommissioner });
}

export const afterAuto = (state: DraftState, { teamId, on }: EventOf<'auto'>): DraftState => ({
  ...state,
  teams: changeTeam(state.teams, teamId, () => ({ missedTurns: 0 })),
  autoTeamIds: on ? [...state.autoTeamIds, teamId] : state.autoTeamIds.filter((id) => id !== teamId),
});
