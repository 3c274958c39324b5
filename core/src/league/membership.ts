import type { LeaguePhase, LeagueRules } from '@fcl/core/protocol/leagueRules';
import { COMMISSIONER_ONLY, fieldsRefusal, LEAGUE_ENDED, type Refusal } from '@fcl/core/refusal';
import { foldText } from '@fcl/core/text/search';

export const MAX_LEAGUES_PER_USER = 30;

export const BAD_CODE: Refusal = {
  code: 'badCode',
  message: 'No league has that invite code. Check it with your commissioner.',
};
export const BAD_SEAT_CODE: Refusal = {
  code: 'badCode',
  message: 'That link has been used or replaced. Ask your commissioner for a new one.',
};
export const REMOVED: Refusal = {
  code: 'removed',
  message: 'The commissioner removed you from this league. Ask them for a new invite code.',
};

export function anotherLeagueRefusal(runningLeagues: number): Refusal | null {
  if (runningLeagues < MAX_LEAGUES_PER_USER) return null;
  return {
    code: 'tooManyLeagues',
    message: `You can be in ${MAX_LEAGUES_PER_USER} leagues at a time. Leave or delete one first.`,
  };
}

export function joiningRefusal(
  { phase, rules }: { phase: LeaguePhase; rules: LeagueRules },
  teamsJoined: number,
): Refusal | null {
  if (phase === 'ended') return LEAGUE_ENDED;
  if (phase !== 'setup') {
    const state = phase === 'drafting' ? 'is already under way' : 'is over';
    return { code: 'draftUnderWay', message: `That league's draft ${state}, so nobody else can join.` };
  }
  if (teamsJoined < rules.teamCount) return null;
  return { code: 'leagueFull', message: `That league is full: all ${rules.teamCount} places are taken.` };
}

export function teamNameRefusal(name: string, otherTeams: readonly { name: string }[]): Refusal | null {
  const isTaken = otherTeams.some((team) => foldText(team.name) === foldText(name));
  return fieldsRefusal({ teamName: isTaken ? 'Another team in this league has that name.' : null });
}

/** Refuses to replace a name that was changed elsewhere after the sender had `seen` it. */
export const renamedMeanwhileRefusal = ({ name }: { name: string }, seen = name): Refusal | null =>
  seen === name
    ? null
    : { code: 'changedElsewhere', message: `This team was renamed ${name} while you were editing.` };

export const noManagerRefusal = (team: { name: string; isManaged: boolean }): Refusal | null =>
  team.isManaged ? { code: 'hasManager', message: `${team.name} has a manager.` } : null;

/** Before the draft the team goes too. From then on only its manager does. */
export function removalRefusal(
  phase: LeaguePhase,
  team: { isCommissioner: boolean; isManaged: boolean },
): Refusal | null {
  if (phase !== 'setup' && !team.isManaged)
    return { code: 'locked', message: 'A team cannot be taken out once the draft has started.' };
  if (!team.isCommissioner) return null;
  return { code: 'isCommissioner', message: 'Make another manager the commissioner before you leave.' };
}

/** A manager decides for their own team, and the commissioner for one that has none. */
export function careRefusal(
  team: { isMine: boolean; isManaged: boolean },
  isCommissioner: boolean,
): Refusal | null {
  if (team.isMine)
    return isCommissioner ? { code: 'isCommissioner', message: 'You are the commissioner.' } : null;
  if (!isCommissioner) return COMMISSIONER_ONLY;
  return team.isManaged
    ? { code: 'managerOnly', message: 'Only its manager can put a team in your care.' }
    : null;
}

export const handOverRefusal = (heir: { name: string; userId: string | null }): Refusal | null =>
  heir.userId === null
    ? { code: 'unmanaged', message: `${heir.name} has no manager to take the role.` }
    : null;
