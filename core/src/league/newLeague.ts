import { MIN_TEAMS } from '@fcl/core/protocol/constants';
import type { Tournament } from '@fcl/core/protocol/cricket';
import { INITIAL_RULES, type LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { NewLeague } from '@fcl/core/protocol/leagues';
import { fieldsRefusal, type Refusal } from '@fcl/core/refusal';
import { HOUR } from '@fcl/core/time';
import { hasMatchesAhead } from '@fcl/core/tournament/lifecycle';
import { poolShortfall, poolSize, type Squads, suggestSizes } from './sizes';

export const DEFAULT_PICK_SECONDS = 60;

/** With four teams only two vote, and half of them would let one rival block any trade. */
const defaultVetoThreshold = (teamCount: number) => (teamCount === MIN_TEAMS ? 1 : 0.5);

export function defaultRules(
  {
    teamCount,
    draftType,
    draftAt,
    pickSeconds,
    timeZone,
  }: Omit<NewLeague, 'tournamentId' | 'name' | 'teamName'>,
  realTeams: Squads,
): LeagueRules {
  return {
    ...INITIAL_RULES,
    teamCount,
    draftType,
    draftAt,
    pickSeconds,
    timeZone,
    ...suggestSizes({ teamCount, excludedRealTeamIds: [] }, realTeams),
    vetoThreshold: defaultVetoThreshold(teamCount),
  };
}

/** A veto threshold that was left at its default follows the team count. */
export function resize(
  rules: LeagueRules,
  teamCount: number,
): Pick<LeagueRules, 'teamCount' | 'vetoThreshold'> {
  const isDefault = rules.vetoThreshold === defaultVetoThreshold(rules.teamCount);
  return { teamCount, vetoThreshold: isDefault ? defaultVetoThreshold(teamCount) : rules.vetoThreshold };
}

// The hour's grace is for friends who choose "now" and then fill in the rest of the form.
export const draftDateProblem = (draftAt: number, now: number) =>
  draftAt < now - HOUR ? 'Choose a time that has not passed.' : null;

export function newLeagueRefusal(
  rules: LeagueRules,
  { tournament, realTeams }: { tournament: Tournament; realTeams: Squads },
  now: number,
): Refusal | null {
  return fieldsRefusal({
    tournamentId: hasMatchesAhead(tournament, now) ? null : 'That tournament has no match left to play.',
    teamCount: poolShortfall(rules, poolSize(realTeams)),
    draftAt: draftDateProblem(rules.draftAt, now),
  });
}
