import { call } from '@/api/client';
import type { LeagueTeam } from '@fcl/core/protocol/leagues';
import * as api from '@fcl/core/protocol/members';

export const setLoyalty = (leagueId: string, team: LeagueTeam, realTeamId: string | null) =>
  call(api.setLoyalty, {
    params: { leagueId, teamId: team.id },
    body: { realTeamId, seen: team.loyalRealTeamId },
  });

export const renameTeam = (leagueId: string, teamName: string) =>
  call(api.renameTeam, { params: { leagueId }, body: { teamName } });

export const leaveLeague = (leagueId: string) => call(api.leaveLeague, { params: { leagueId } });

export const removeTeam = (leagueId: string, teamId: string) =>
  call(api.removeTeam, { params: { leagueId, teamId } });

export const replaceInviteCode = (leagueId: string) => call(api.replaceInviteCode, { params: { leagueId } });

export const handOverLeague = (leagueId: string, teamId: string) =>
  call(api.handOverLeague, { params: { leagueId }, body: { teamId } });
