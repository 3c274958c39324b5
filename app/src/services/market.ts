import { getMarket } from '@fcl/core/protocol/market';
import { serverQuery } from '@/api/queries';

export const marketQuery = (leagueId: string) => serverQuery(getMarket, { params: { leagueId } });
