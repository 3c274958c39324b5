import { holdingsOf } from '@fcl/core/draft/availablePlayers';
import { firstFault } from '@fcl/core/draft/call';
import type { DraftPool } from '@fcl/core/draft/room';
import { turnsOf } from '@fcl/core/draft/snakeOrder';
import { groupBy } from '@fcl/core/groupBy';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { RowSale } from './matchNames';

/** Deals each team's rows into its turns, so that they may come squad by squad. Rows with no turn go last. */
function inSnakeOrder(state: DraftState, sales: RowSale[]): RowSale[] {
  const waiting = groupBy(sales, ({ teamId }) => teamId);
  const dealt = new Set<RowSale>();
  for (const { teamId } of turnsOf(state).slice(state.picks.length)) {
    const sale = waiting.get(teamId)?.shift();
    if (!sale) break;
    dealt.add(sale);
  }
  return [...new Set([...dealt, ...sales])];
}

/** The picks that pasted rows would add, and the first row at fault. Rows already on the board are passed over. */
export function planSales(state: DraftState, pool: DraftPool, rows: readonly RowSale[]) {
  const held = new Map(holdingsOf(state).map((holding) => [holding.playerId, holding]));
  const fresh = rows.filter(({ playerId, teamId, price, viaRtm }) => {
    const holding = held.get(playerId);
    if (holding?.teamId !== teamId || (holding.price ?? null) !== price) return true;
    return 'viaRtm' in holding && holding.viaRtm !== viaRtm;
  });
  const sales = state.rules.draftType === 'snake' ? inSnakeOrder(state, fresh) : fresh;
  const fault = firstFault(state, pool, sales);
  const faulty = fault && sales[fault.index];
  return {
    sales,
    alreadyRecorded: rows.length - fresh.length,
    fault: fault && faulty ? { ...faulty, message: fault.refusal.message } : null,
  };
}
