import { call } from '@/api/client';
import type { LeagueTeam } from '@fcl/core/protocol/leagues';
import * as api from '@fcl/core/protocol/members';

export const setLoyalty = (leagueId: string, team: LeagueTeam, realTeamId: string | null) =>
  call(api.setLoyalty, {
    params: { leagueId, teamId: team.id },
    body: { realTeamId, seen: team.loyalRealTeamId },
  });

type Renaming = { teamName: string; seen?: string };

export const renameTeam = (leagueId: string, body: Renaming) =>
  call(api.renameTeam, { params: { leagueId }, body });

export const renameSeat = (leagueId: string, teamId: string, body: Renaming) =>
  call(api.renameSeat, { params: { leagueId, teamId }, body });

export const addSeat = (leagueId: string, teamName: string) =>
  call(api.addSeat, { params: { leagueId }, body: { teamName } });

export const makeSeatCode = (leagueId: string, teamId: string) =>
  call(api.makeSeatCode, { params: { leagueId, teamId } });

export const setCare = (leagueId: string, teamId: string, on: boolean) =>
  call(api.setCare, { params: { leagueId, teamId }, body: { on } });

export const leaveLeague = (leagueId: string) => call(api.leaveLeague, { params: { leagueId } });

export const removeTeam = (leagueId: string, teamId: string) =>
  call(api.removeTeam, { params: { leagueId, teamId } });

export const replaceInviteCode = (leagueId: string) => call(api.replaceInviteCode, { params: { leagueId } });

export const handOverLeague = (leagueId: string, teamId: string) =>
  call(api.handOverLeague, { params: { leagueId }, body: { teamId } });
