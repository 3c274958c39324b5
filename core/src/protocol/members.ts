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
  body: z.object({
    teamName: teamNameSchema,
    seen: z.string().max(100).optional().describe('The name as you last read it'),
  }),
  response: done,
});

export const renameSeat = endpoint({
  method: 'PUT',
  path: '/leagues/:leagueId/teams/:teamId/name',
  summary: 'Rename a team that has no manager',
  access: 'commissioner',
  params: teamParams,
  body: renameTeam.body,
  response: done,
});

export const addSeat = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/teams',
  summary: "Before the draft, add a team with no manager, in the commissioner's care",
  access: 'commissioner',
  params: leagueParams,
  body: z.object({ teamName: teamNameSchema }),
  response: z.object({ teamId: id }),
});

export const makeSeatCode = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/teams/:teamId/seat-code',
  isRepeatable: true,
  summary: 'Make a single-use code that hands over a team with no manager; any earlier one ends',
  access: 'commissioner',
  params: teamParams,
  response: z.object({ code: z.string() }),
});

export const setCare = endpoint({
  method: 'PUT',
  path: '/leagues/:leagueId/teams/:teamId/care',
  summary: 'Let the commissioner draft for my team; the commissioner chooses for a team with no manager',
  access: 'manager',
  params: teamParams,
  body: z.object({ on: z.boolean() }),
  response: done,
});

export const leaveLeague = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/leave',
  summary: 'Leave a league; once the draft has started, my team stays without a manager',
  access: 'manager',
  params: leagueParams,
  response: done,
});

export const removeTeam = endpoint({
  method: 'DELETE',
  path: '/leagues/:leagueId/teams/:teamId',
  summary:
    'Remove a team or, once the draft has started, only its manager, who needs a new code to come back',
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
