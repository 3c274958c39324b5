import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import type { RequestOf } from '@fcl/core/protocol/endpoint';
import * as api from '@fcl/core/protocol/leagues';
import { SECOND } from '@fcl/core/time';

/** It polls, since Home watches no league. */
export const leaguesQuery = () => ({ ...serverQuery(api.listLeagues, {}), refetchInterval: 10 * SECOND });
export const leagueQuery = (leagueId: string) => serverQuery(api.getLeague, { params: { leagueId } });

export const createLeague = (body: api.NewLeague) => call(api.createLeague, { body });
export const previewInvite = (code: string) => call(api.previewInvite, { body: { code } });
export const joinLeague = (body: RequestOf<typeof api.joinLeague>['body']) => call(api.joinLeague, { body });
export const deleteLeague = (leagueId: string) => call(api.deleteLeague, { params: { leagueId } });
