import { openingMeans } from '@fcl/core/draft/lobby';
import { maximumBid } from '@fcl/core/draft/teams';
import type { Player } from '@fcl/core/protocol/cricket';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { Retention } from '@fcl/core/protocol/rules/retentionRules';
import { brokenRule } from '@fcl/core/rosters/squadRules/brokenRule';
import { tally } from '@fcl/core/rosters/squadRules/tally';
import { countOf } from '@fcl/core/text/phrases';

export interface Field {
  teams: readonly { id: string; name: string }[];
  /** The whole tournament's, excluded franchises too. */
  players: readonly Player[];
}

function costProblem(
  rules: LeagueRules,
  { teamId, price, round }: Retention,
  teamName: string,
): string | null {
  if (rules.draftType === 'snake') {
    if (round === null || price !== null)
      return 'In a snake draft a retention replaces a round. Remove those with a price.';
    if (round > rules.rosterSize) return `There is no round ${round} in a draft of ${rules.rosterSize}.`;
    const isTaken = rules.retentions.some((other) => other.teamId === teamId && other.round === round);
    return isTaken ? `${teamName} already has a retention in round ${round}.` : null;
  }
  if (price === null || round !== null)
    return 'In an auction a retention has a price. Remove those with a round.';
  const means = openingMeans(rules, teamId);
  if (rules.retentionsUseRtm && means.rtmLeft === 0)
    return `Each retention uses an RTM card, and ${teamName} has only ${rules.rtmCards}.`;
  return price > maximumBid(means)
    ? `${teamName} can pay ${maximumBid(means)} at most: it has ${means.budget} left and ${countOf(means.openSpots, 'spot')} to fill.`
    : null;
}

/** Why a retention cannot join those already in the rules. It is judged as a pick or a sale would be. */
export function retentionProblem(
  rules: LeagueRules,
  retention: Retention,
  { teams, players }: Field,
): string | null {
  const team = teams.find(({ id }) => id === retention.teamId);
  const player = players.find(({ id }) => id === retention.playerId);
  if (!team) return 'A retention names a team that is not in this league.';
  if (!player) return `A player whom ${team.name} retains is not in this tournament. Remove that retention.`;
  if (rules.excludedRealTeamIds.includes(player.realTeamId))
    return `${team.name} retains ${player.name}, so his franchise cannot be excluded.`;
  if (rules.retentions.some(({ playerId }) => playerId === player.id))
    return `${player.name} is already retained.`;
  const squad = retainedSquad(rules, team.id, players);
  if (squad.size + 1 >= rules.rosterSize)
    return `${team.name} can retain ${rules.rosterSize - 1} at most, so that it has someone to draft.`;
  const rule = brokenRule(rules, squad, tally([player]));
  return rule
    ? `${team.name} cannot retain ${player.name}: ${rule}.`
    : costProblem(rules, retention, team.name);
}

export function retainedSquad({ retentions }: LeagueRules, teamId: string, players: readonly Player[]) {
  const ids = new Set(retentions.filter((kept) => kept.teamId === teamId).map(({ playerId }) => playerId));
  return tally(players.filter(({ id }) => ids.has(id)));
}
