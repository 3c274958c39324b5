import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { type Random, shuffled } from '@fcl/core/random';
import { teamNameRefusal } from './membership';
import type { Squads } from './sizes';

const BOT_NAMES = 'Yorker Googly Bouncer Doosra Slog Gully Scoop Flipper Maiden Cutter Sweep Seam'
  .split(' ')
  .map((word) => `${word} Bot`);

/** Teams for the empty places. In an auction each backs a franchise that no manager does, while any is left. */
export function botTeams(
  rules: LeagueRules,
  teams: readonly { name: string; loyalRealTeamId: string | null }[],
  realTeams: Squads,
  random: Random,
) {
  const taken = [...rules.excludedRealTeamIds, ...teams.map((team) => team.loyalRealTeamId)];
  const unbacked = realTeams.filter(({ id, playerCount }) => playerCount > 0 && !taken.includes(id));
  const franchises = rules.draftType === 'auction' ? shuffled(unbacked, random) : [];
  return BOT_NAMES.filter((name) => !teamNameRefusal(name, teams))
    .slice(0, rules.teamCount - teams.length)
    .map((name, index) => ({
      name,
      draftSlot: teams.length + index + 1,
      loyalRealTeamId: franchises[index]?.id ?? null,
    }));
}
