import type { Market } from '@fcl/core/protocol/market';
import { limitsSquads } from '@fcl/core/rosters/squadRules/brokenRule';
import { tradeDeal } from '@fcl/core/trades/terms';
import { claimDeal } from '@fcl/core/waivers/claim';
import type { Db } from '@fcl/server/db/database';
import { type League, loadTeams } from '@fcl/server/leagues/league';
import { loadLeaguePool } from '@fcl/server/rosters/leaguePool';
import { loadRosters } from '@fcl/server/rosters/rosters';
import { selectWaitingWins } from './claims';
import { AGREED, loadTrades } from './trades';

export async function loadMarket(db: Db, league: League): Promise<Market> {
  const { id: leagueId, phase, rules } = league;
  const teams = await loadTeams(db, leagueId);
  const rosters = await loadRosters(db, leagueId);
  const wins = await selectWaitingWins(db).where('leagueId', '=', leagueId).execute();
  const trades = await loadTrades(db, leagueId, AGREED);
  return {
    phase,
    rules,
    teams: teams.map(({ id, name, draftSlot, userId, faabSpent }) => ({
      id,
      name,
      draftSlot,
      isManaged: userId !== null,
      faabLeft: rules.faabBudget - faabSpent,
      playerIds: rosters.get(id) ?? [],
    })),
    deals: [...wins.map(claimDeal), ...trades.map(tradeDeal)],
    players: limitsSquads(rules.squadRules)
      ? await loadLeaguePool(db, league, [...rosters.values()].flat())
      : [],
  };
}
