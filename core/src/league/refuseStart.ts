import type { LeaguePhase, LeagueRules } from '../protocol/leagueRules';
import type { Refusal } from '../refusal';
import { MIN_TEAMS, poolShortfall } from './sizes';

/** What becomes of the places that nobody took. */
export type EmptySeats = 'shrink' | 'bots';

export function refuseStart(
  { phase, rules }: { phase: LeaguePhase; rules: Pick<LeagueRules, 'teamCount' | 'rosterSize'> },
  { teamsJoined, pool, emptySeats }: { teamsJoined: number; pool: number; emptySeats: EmptySeats },
): Refusal | null {
  if (phase !== 'setup') return { code: 'alreadyStarted', message: 'The draft has already started.' };
  const teamCount = emptySeats === 'shrink' ? teamsJoined : rules.teamCount;
  if (teamCount < MIN_TEAMS) {
    return {
      code: 'tooFewTeams',
      message: `A draft needs ${MIN_TEAMS} teams and this league has ${teamsJoined}. Invite more friends, or seat bots.`,
    };
  }
  const shortfall = poolShortfall({ ...rules, teamCount }, pool);
  return shortfall ? { code: 'poolTooSmall', message: shortfall } : null;
}
