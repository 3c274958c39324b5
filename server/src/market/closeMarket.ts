import type { Db } from '@fcl/server/db/database';
import { cancelOpenClaims } from './cancelClaims';
import { cancelOpenTrades } from './cancelTrades';

/**
 * Cancels the open claims and trades of a league that has ended or gone back to its draft,
 * or those of one team that has lost its manager.
 */
export async function closeMarket(tx: Db, leagueId: string, now: number, teamId?: string): Promise<void> {
  const reason = teamId
    ? 'A team in it lost its manager.'
    : 'Waivers and trades closed before it went through.';
  await cancelOpenClaims(tx, leagueId, reason, now, teamId);
  await cancelOpenTrades(tx, leagueId, reason, now, teamId);
}
