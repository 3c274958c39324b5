import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { NO_SQUAD_RULES, type SquadRules } from '@fcl/core/protocol/rules/squadRules';
import { supplyProblem } from './supply';
import { type Member, tally } from './tally';

// A franchise holds 8 overseas players in 25, and fields 4 in 11.
const OVERSEAS_SHARE = 8 / 25;
const OVERSEAS_STARTER_SHARE = 4 / 11;

type Sizes = Pick<LeagueRules, 'teamCount' | 'rosterSize' | 'starters'>;

/**
 * The IPL's overseas limits and a balanced eleven (3 batters, 3 bowlers, an all-rounder and a keeper), scaled to
 * a league. A limit that its pool could not meet is eased until it can.
 */
export function iplStyle({ teamCount, rosterSize, starters }: Sizes, pool: readonly Member[]): SquadRules {
  const squads = Array.from({ length: teamCount }, () => tally([]));
  const supply = tally(pool).roles;
  const atLeast = (inEleven: number, inPool: number) => ({
    least: Math.min(Math.round((inEleven * Math.min(11, starters)) / 11), Math.floor(inPool / teamCount)),
    most: null,
  });
  const mostOverseasStarters = Math.max(1, Math.round(starters * OVERSEAS_STARTER_SHARE));
  const balanced: SquadRules = {
    ...NO_SQUAD_RULES,
    roles: {
      bat: atLeast(3, supply.bat),
      bowl: atLeast(3, supply.bowl),
      ar: atLeast(1, supply.ar),
      wk: atLeast(1, supply.wk),
    },
    mostOverseasStarters,
  };
  const usual = Math.max(mostOverseasStarters, Math.round(rosterSize * OVERSEAS_SHARE));
  for (let mostOverseas = usual; mostOverseas < rosterSize; mostOverseas++) {
    const squadRules = { ...balanced, mostOverseas };
    if (!supplyProblem({ squadRules, rosterSize }, squads, pool)) return squadRules;
  }
  return balanced;
}
