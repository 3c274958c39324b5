import type { Match, MatchSummary } from '@fcl/core/protocol/cricket';
import { DAY, HOUR } from '@fcl/core/time';

const PLAYOFF_COUNT = 3;
const START_OF_PLAY = 14 * HOUR;

type Pairing = Pick<Match, 'homeId' | 'awayId'>;

/** A match a day from a week ahead: everyone meets once, then two semi-finals and a final. */
export function practiceFixtures(teamIds: readonly string[], now: number): Omit<Match, 'id' | 'status'>[] {
  const firstAt = (Math.floor(now / DAY) + 7) * DAY + START_OF_PLAY;
  const playoffs = Array.from({ length: PLAYOFF_COUNT }, () => ({ homeId: null, awayId: null }));
  return [...roundRobin(teamIds), ...playoffs].map((pairing, day) => ({
    ...pairing,
    startAt: firstAt + day * DAY,
    isPlayoff: pairing.homeId === null,
  }));
}

/** The circle method, for an even number of teams: one stays put and the rest rotate past it. */
function roundRobin(teamIds: readonly string[]): Pairing[] {
  const rotating = teamIds.slice(1);
  return rotating.flatMap((_, round) => {
    const circle = [...teamIds.slice(0, 1), ...rotating.slice(round), ...rotating.slice(0, round)];
    if (round % 2 === 1) circle.reverse();
    return circle
      .slice(0, circle.length / 2)
      .map((homeId, seat) => ({ homeId, awayId: circle.at(-1 - seat) ?? null }));
  });
}

type PlayedMatch = Pick<Match, 'id' | 'isPlayoff'> & Pairing & { summary: MatchSummary | null };

/** First meets fourth and second meets third; their winners meet in the final. */
export function playoffPairing(matchId: string, matches: readonly PlayedMatch[]): Pairing {
  const group = matches.filter((match) => !match.isPlayoff);
  const playoffs = matches.filter((match) => match.isPlayoff);
  const wins = (teamId: string | null) => group.filter((match) => winnerOf(match) === teamId).length;
  const table = [...new Set(group.flatMap(({ homeId, awayId }) => [homeId, awayId]))];
  const [first = null, second = null, third = null, fourth = null] = table.sort((a, b) => wins(b) - wins(a));
  if (matchId === playoffs[0]?.id) return { homeId: first, awayId: fourth };
  if (matchId === playoffs[1]?.id) return { homeId: second, awayId: third };
  return { homeId: winnerOf(playoffs[0]) ?? first, awayId: winnerOf(playoffs[1]) ?? second };
}

function winnerOf(match: PlayedMatch | undefined): string | null {
  const [set, chase] = match?.summary?.innings ?? [];
  if (!set || !chase || set.runs === chase.runs) return null;
  return (set.runs > chase.runs ? set : chase).realTeamId;
}
