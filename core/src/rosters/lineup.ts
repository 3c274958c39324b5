import type { Player } from '@fcl/core/protocol/cricket';
import type { LeaguePhase, LeagueRules } from '@fcl/core/protocol/leagueRules';
import { LEAGUE_ENDED, type Refusal } from '@fcl/core/refusal';
import { countOf } from '@fcl/core/text/phrases';

/** Every change is kept for the season, so their number has a limit. */
const MOST_PROMOTIONS_A_DAY = 100;

interface RosterMember extends Pick<Player, 'id' | 'name' | 'origin'> {
  isStarting: boolean;
  isLocked: boolean;
}

export const starterIdsOf = (roster: readonly RosterMember[]) =>
  roster.filter((player) => player.isStarting).map((player) => player.id);

/** The most overseas players that may start, and who they are. */
export interface OverseasLimit {
  most: number;
  playerIds: ReadonlySet<string>;
}

const NO_LIMIT: OverseasLimit = { most: Infinity, playerIds: new Set() };

export const overseasLimitOf = (
  { squadRules }: Pick<LeagueRules, 'squadRules'>,
  players: readonly Pick<Player, 'id' | 'origin'>[],
): OverseasLimit => ({
  most: squadRules.mostOverseasStarters ?? Infinity,
  playerIds: new Set(players.filter(({ origin }) => origin === 'overseas').map(({ id }) => id)),
});

const countOverseas = (starterIds: readonly string[], { playerIds }: OverseasLimit) =>
  starterIds.filter((playerId) => playerIds.has(playerId)).length;

/** Starts each candidate in turn while there is room, leaving on the bench any who would break the overseas limit. */
function fillLineup(lineup: string[], candidates: readonly string[], size: number, overseas: OverseasLimit) {
  return candidates.reduce((filled, playerId) => {
    const isOneTooMany = overseas.playerIds.has(playerId) && countOverseas(filled, overseas) >= overseas.most;
    return filled.length < size && !isOneTooMany ? [...filled, playerId] : filled;
  }, lineup);
}

export function defaultLineup(
  squad: readonly { playerId: string; rank: number }[],
  starters: number,
  overseas = NO_LIMIT,
): string[] {
  const bestFirst = [...squad].sort((a, b) => a.rank - b.rank).map(({ playerId }) => playerId);
  return fillLineup([], bestFirst, starters, overseas);
}

/** Newcomers take the places of those who leave, starting places first. Any extra ones start if there is room. */
export function lineupAfterMove(
  starterIds: readonly string[],
  { outgoing, incoming }: { outgoing: readonly string[]; incoming: readonly string[] },
  starters: number,
  overseas = NO_LIMIT,
): string[] {
  const staying = starterIds.filter((playerId) => !outgoing.includes(playerId));
  const places = starterIds.length + Math.max(0, incoming.length - outgoing.length);
  return fillLineup(staying, incoming, Math.min(starters, places), overseas);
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
  rules: Pick<LeagueRules, 'starters' | 'squadRules' | 'lineupLock'>,
): Refusal | null {
  const { starters, lineupLock } = rules;
  const wanted = new Set(starterIds);
  if (starterIds.some((playerId) => !roster.some((player) => player.id === playerId)))
    return { code: 'notOnRoster', message: 'That lineup holds a player who is no longer on this team.' };
  const locked = roster.find((player) => player.isLocked && player.isStarting !== wanted.has(player.id));
  // Under a lock by period no change reaches a match under way.
  if (locked && lineupLock === 'match')
    return { code: 'playerLocked', message: `${locked.name} is locked until the match ends.` };
  if (wanted.size > starters)
    return { code: 'lineupFull', message: `Only ${countOf(starters, 'player')} can start.` };
  const overseas = overseasLimitOf(rules, roster);
  // A lineup that an operator's correction put over the limit may still be changed, but not for the worse.
  const most = Math.max(overseas.most, countOverseas(starterIdsOf(roster), overseas));
  return countOverseas([...wanted], overseas) > most
    ? { code: 'tooManyOverseas', message: `Only ${overseas.most} from overseas can start.` }
    : null;
}

export function lineupPaceRefusal(promotionsInLastDay: number): Refusal | null {
  if (promotionsInLastDay < MOST_PROMOTIONS_A_DAY) return null;
  return {
    code: 'tooManyLineups',
    message: `A team can move ${MOST_PROMOTIONS_A_DAY} players into its lineup in 24 hours. Try again later.`,
  };
}
