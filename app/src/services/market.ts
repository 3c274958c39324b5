import { serverQuery } from '@/api/queries';
import { getMarket } from '@fcl/core/protocol/market';

export const marketQuery = (leagueId: string) => serverQuery(getMarket, { params: { leagueId } });
