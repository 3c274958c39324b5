import type { LeaguePhase, LeagueRules } from '@fcl/core/protocol/leagueRules';
import { fieldsRefusal, type Refusal } from '@fcl/core/refusal';
import { LEAGUE_ENDED } from '@fcl/core/refusal';
import { foldText } from '@fcl/core/text/search';

export const MAX_LEAGUES_PER_USER = 30;

export const BAD_CODE: Refusal = {
  code: 'badCode',
  message: 'No league has that invite code. Check it with your commissioner.',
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

export function removalRefusal(phase: LeaguePhase, team: { isCommissioner: boolean }): Refusal | null {
  if (phase !== 'setup')
    return { code: 'locked', message: 'Teams cannot leave or be removed once the draft has started.' };
  if (!team.isCommissioner) return null;
  return { code: 'isCommissioner', message: 'Make another manager the commissioner before you leave.' };
}

export const handOverRefusal = (heir: { name: string; userId: string | null }): Refusal | null =>
  heir.userId === null
    ? { code: 'unmanaged', message: `${heir.name} has no manager to take the role.` }
    : null;
