import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import type { RequestOf } from '@fcl/core/protocol/endpoint';
import * as api from '@fcl/core/protocol/trades';

export const tradesQuery = (leagueId: string) => serverQuery(api.listTrades, { params: { leagueId } });

export const proposeTrade = (leagueId: string, offer: api.Offer) =>
  call(api.proposeTrade, { body: { leagueId, ...offer } });
export const acceptTrade = (id: string, drops: string[]) =>
  call(api.acceptTrade, { params: { id }, body: { drops } });
export const rejectTrade = (id: string) => call(api.rejectTrade, { params: { id } });
export const cancelTrade = (id: string) => call(api.cancelTrade, { params: { id } });
export const voteOnTrade = (id: string, veto: boolean) =>
  call(api.voteOnTrade, { params: { id }, body: { veto } });
export const overrideTrade = (id: string, body: RequestOf<typeof api.overrideTrade>['body']) =>
  call(api.overrideTrade, { params: { id }, body });
