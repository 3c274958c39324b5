import type { Trade } from '@fcl/core/protocol/trades';
import type { Flag } from '@fcl/server/db/columns';

type TradePlayers = Pick<Trade, 'give' | 'get' | 'fromDrops' | 'toDrops'>;

export interface TradeTables {
  trades: Omit<Trade, keyof TradePlayers | 'ruling'> & {
    leagueId: string;
    /** JSON: `TradePlayers`. */
    players: string;
    /** JSON: a `Ruling`. */
    ruling: string | null;
    /** The user who typed the ruling's reason. Null stands for the present commissioner. */
    ruledBy?: string | null;
  };
  tradeVotes: { tradeId: string; teamId: string; veto: Flag };
}
