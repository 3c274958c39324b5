import { involvesAny } from '@fcl/core/market/market';
import type { Deal } from '@fcl/core/protocol/market';
import { tradeDeal } from '@fcl/core/trades/terms';
import type { Db } from '@fcl/server/db/database';
import type { League } from '@fcl/server/leagues/league';
import { movePlayers } from '@fcl/server/rosters/movePlayers';
import { callOff } from './cancelTrades';
import { loadTrades } from './trades';

/** Moves the deals' players, and calls off the offers that named any of them. */
export async function carryOut(tx: Db, league: League, deals: readonly Deal[], now: number): Promise<void> {
  for (const { transfers } of deals) await movePlayers(tx, league, transfers, now);
  const moved = new Set(deals.flatMap(({ transfers }) => transfers.map(({ playerId }) => playerId)));
  for (const offer of await loadTrades(tx, league.id, ['proposed']))
    if (involvesAny(tradeDeal(offer), moved))
      await callOff(tx, league.id, offer, 'A player in it was dropped or traded.', now);
}
