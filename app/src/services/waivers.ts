import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import * as api from '@fcl/core/protocol/waivers';

export const claimsQuery = (leagueId: string) => serverQuery(api.listClaims, { params: { leagueId } });

export const placeClaim = (leagueId: string, terms: api.ClaimTerms) =>
  call(api.placeClaim, { body: { leagueId, ...terms } });
export const cancelClaim = (id: string) => call(api.cancelClaim, { params: { id } });
