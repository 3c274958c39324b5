import { rulingSchema, type Trade, tradeSchema } from '@fcl/core/protocol/trades';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { TradeTables } from '@fcl/server/db/tables/trades';

/** The states in which a trade holds its players. */
export const AGREED: Trade['state'][] = ['inReview', 'accepted'];
export const OPEN: Trade['state'][] = ['proposed', ...AGREED];

const decodePlayers = decoder(
  "trade's players",
  tradeSchema.pick({ give: true, get: true, fromDrops: true, toDrops: true }),
);
const decodeRuling = decoder('ruling', rulingSchema);

export function parseTrade({ players, ruling, ...row }: TradeTables['trades']): Trade {
  return {
    ...row,
    ...decodePlayers(players),
    ruling: ruling ? decodeRuling(ruling) : null,
  };
}

export async function loadTrade(db: Db, tradeId: string): Promise<Trade> {
  return parseTrade(
    await db.selectFrom('trades').selectAll().where('id', '=', tradeId).executeTakeFirstOrThrow(),
  );
}

export async function loadTrades(db: Db, leagueId: string, states: Trade['state'][]): Promise<Trade[]> {
  const rows = await db
    .selectFrom('trades')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .where('state', 'in', states)
    .orderBy('updatedAt')
    .execute();
  return rows.map(parseTrade);
}

export async function saveTrade(tx: Db, leagueId: string, trade: Trade, now: number): Promise<void> {
  const { id, fromTeamId, toTeamId, give, get, fromDrops, toDrops } = trade;
  const changing = {
    players: JSON.stringify({ give, get, fromDrops, toDrops }),
    state: trade.state,
    reviewEndsAt: trade.reviewEndsAt,
    vetoesNeeded: trade.vetoesNeeded,
    ruling: trade.ruling && JSON.stringify(trade.ruling),
    cancelReason: trade.cancelReason,
    updatedAt: now,
  };
  await tx
    .insertInto('trades')
    .values({ id, leagueId, fromTeamId, toTeamId, ...changing })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changing))
    .execute();
}
