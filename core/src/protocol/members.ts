import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, leagueParams, teamParams } from './fields';
import { teamNameSchema } from './leagues';

export const setLoyalty = endpoint({
  method: 'PUT',
  path: '/leagues/:leagueId/teams/:teamId/loyalty',
  summary: "Choose my team's loyal franchise; the commissioner may choose for any team",
  access: 'manager',
  params: teamParams,
  body: z.object({
    realTeamId: id.nullable(),
    seen: id.nullable().describe('The loyalty as you last read it'),
  }),
  response: done,
});

export const renameTeam = endpoint({
  method: 'PUT',
  path: '/leagues/:leagueId/team-name',
  summary: 'Rename my team',
  access: 'manager',
  params: leagueParams,
  body: z.object({ teamName: teamNameSchema }),
  response: done,
});

export const leaveLeague = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/leave',
  summary: 'Leave a league before its draft',
  access: 'manager',
  params: leagueParams,
  response: done,
});

export const removeTeam = endpoint({
  method: 'DELETE',
  path: '/leagues/:leagueId/teams/:teamId',
  summary: 'Remove a team before the draft; its manager needs a new invite code to come back',
  access: 'commissioner',
  params: teamParams,
  response: done,
});

export const replaceInviteCode = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/invite-code',
  summary: 'Replace the invite code',
  access: 'commissioner',
  params: leagueParams,
  response: done,
});

export const handOverLeague = endpoint({
  method: 'PUT',
  path: '/leagues/:leagueId/commissioner',
  summary: "Make another team's manager the commissioner",
  access: 'commissioner',
  params: leagueParams,
  body: z.object({ teamId: id }),
  response: done,
});
