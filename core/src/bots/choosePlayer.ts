import { availablePlayers, squadOf } from '@fcl/core/draft/availablePlayers';
import { isBarred, legalPlayers } from '@fcl/core/draft/eligibility';
import type { PoolPlayer, Role } from '@fcl/core/protocol/cricket';
import { ROLES } from '@fcl/core/protocol/rules/squadRules';
import { demandOf } from '@fcl/core/rosters/squadRules/demand';
import { tally } from '@fcl/core/rosters/squadRules/tally';
import { shortlist } from './appraise';
import type { Bot } from './bot';

/** Rivals who do not need a role may still take this many of it before the bot's next turn. */
const SPARE_PLAYERS = 4;

/** The roles that the bot is short of, and of which hardly more are left than all the teams need. */
function rolesRunningOut({ state, pool, team }: Bot): (Role | null)[] {
  const tallyFor = ({ id }: { id: string }) => tally(squadOf(state, pool, id));
  const own = tallyFor(team).roles;
  const needed = ROLES.filter((role) => own[role] < state.rules.squadRules.roles[role].least);
  if (needed.length === 0) return [];
  const demand = demandOf(state.rules, state.teams.map(tallyFor)).squadRules.roles;
  const supply = tally(
    availablePlayers(state, pool).filter(
      ({ id, role }) => role && needed.includes(role) && !isBarred(state, pool, team.id, id),
    ),
  ).roles;
  return needed.filter((role) => supply[role] > 0 && supply[role] <= demand[role].least + SPARE_PLAYERS);
}

/** Whom a bot picks or nominates: the most useful player, unless a least must be met while it still can be. */
export function choosePlayer(bot: Bot): PoolPlayer | undefined {
  const urgent = rolesRunningOut(bot);
  const isWanted = ({ role }: PoolPlayer) => urgent.length === 0 || urgent.includes(role);
  return (
    shortlist(bot, 1, isWanted)[0]?.player ?? legalPlayers(bot.state, bot.pool, bot.team.id).find(isWanted)
  );
}
