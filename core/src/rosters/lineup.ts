import type { LeaguePhase } from '@fcl/core/protocol/leagueRules';
import { LEAGUE_ENDED, type Refusal } from '@fcl/core/refusal';
import { countOf } from '@fcl/core/text/phrases';

/** Every change is kept for the season, so their number has a limit. */
const MOST_PROMOTIONS_A_DAY = 100;

interface RosterMember {
  id: string;
  name: string;
  isStarting: boolean;
  isLocked: boolean;
}

export const starterIdsOf = (roster: readonly RosterMember[]) =>
  roster.filter((player) => player.isStarting).map((player) => player.id);

export function defaultLineup(
  squad: readonly { playerId: string; rank: number }[],
  starters: number,
): string[] {
  return [...squad]
    .sort((a, b) => a.rank - b.rank)
    .slice(0, starters)
    .map(({ playerId }) => playerId);
}

/** Newcomers take the places of those who leave, starting places first. Any extra ones start if there is room. */
export function lineupAfterMove(
  starterIds: readonly string[],
  { outgoing, incoming }: { outgoing: readonly string[]; incoming: readonly string[] },
  starters: number,
): string[] {
  const staying = starterIds.filter((playerId) => !outgoing.includes(playerId));
  const replacements = incoming.slice(0, starterIds.length - staying.length);
  return [...staying, ...replacements, ...incoming.slice(outgoing.length)].slice(0, starters);
}

/** A lineup is its manager's to set, or the commissioner's if the team is unmanaged. */
export function lineupRightsRefusal(
  league: { phase: LeaguePhase; commissionerId: string },
  team: { userId: string | null },
  userId: string,
): Refusal | null {
  if ((team.userId ?? league.commissionerId) !== userId)
    return { code: 'notYourTeam', message: 'Only its manager can set this team’s lineup.' };
  if (league.phase === 'ended') return LEAGUE_ENDED;
  if (league.phase !== 'season') return { code: 'notInSeason', message: 'Lineups open after the draft.' };
  return null;
}

export function lineupRefusal(
  roster: readonly RosterMember[],
  starterIds: readonly string[],
  starters: number,
): Refusal | null {
  const wanted = new Set(starterIds);
  if (starterIds.some((playerId) => !roster.some((player) => player.id === playerId)))
    return { code: 'notOnRoster', message: 'That lineup holds a player who is no longer on this team.' };
  const locked = roster.find((player) => player.isLocked && player.isStarting !== wanted.has(player.id));
  if (locked) return { code: 'playerLocked', message: `${locked.name} is locked until the match ends.` };
  if (wanted.size > starters)
    return { code: 'lineupFull', message: `Only ${countOf(starters, 'player')} can start.` };
  return null;
}

export function lineupPaceRefusal(promotionsInLastDay: number): Refusal | null {
  if (promotionsInLastDay < MOST_PROMOTIONS_A_DAY) return null;
  return {
    code: 'tooManyLineups',
    message: `A team can move ${MOST_PROMOTIONS_A_DAY} players into its lineup in 24 hours. Try again later.`,
  };
}
