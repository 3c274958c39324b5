import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import type { RequestOf } from '@fcl/core/protocol/endpoint';
import * as api from '@fcl/core/protocol/leagues';

export const leaguesQuery = () => serverQuery(api.listLeagues, {});
export const leagueQuery = (leagueId: string) => serverQuery(api.getLeague, { params: { leagueId } });

export const createLeague = (body: api.NewLeague) => call(api.createLeague, { body });
export const previewInvite = (code: string) => call(api.previewInvite, { body: { code } });
export const joinLeague = (body: RequestOf<typeof api.joinLeague>['body']) => call(api.joinLeague, { body });
export const deleteLeague = (leagueId: string) => call(api.deleteLeague, { params: { leagueId } });
