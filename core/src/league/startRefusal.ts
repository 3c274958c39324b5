import { MIN_TEAMS } from '@fcl/core/protocol/constants';
import type { Match } from '@fcl/core/protocol/cricket';
import type { LeaguePhase, LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { Span } from '@fcl/core/protocol/schedule';
import { LEAGUE_ENDED, type Refusal } from '@fcl/core/refusal';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import { isCovered } from '@fcl/core/tournament/periods';
import { poolShortfall } from './sizes';

/** What becomes of the places that nobody took. */
export type EmptySeats = 'shrink' | 'bots';

export function startRefusal(
  { phase, rules }: { phase: LeaguePhase; rules: Pick<LeagueRules, 'teamCount' | 'rosterSize'> },
  { teamsJoined, pool, emptySeats }: { teamsJoined: number; pool: number; emptySeats: EmptySeats },
): Refusal | null {
  if (phase === 'ended') return LEAGUE_ENDED;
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

/** Such a league would end as soon as it had drafted. One whose fixtures are not yet known may start. */
export function scorelessLeagueRefusal(
  periods: readonly Span[],
  matches: readonly Match[],
  now: number,
): Refusal | null {
  const ahead = matches.filter((match) => match.startAt > now && !isFinished(match));
  if (matches.length === 0 || ahead.some((match) => isCovered(periods, match))) return null;
  const cause = ahead.length > 0 ? 'The schedule holds no match still to come' : 'No match is left to play';
  return { code: 'nothingToScore', message: `${cause}, so nothing would score.` };
}
