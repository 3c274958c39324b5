import { z } from 'zod';
import { poolPlayerSchema, realTeamSchema } from './cricket';
import { endpoint } from './endpoint';
import { done, id, instant, leagueParams } from './fields';

export const SPECTATOR_SOCKET_PATH = '/screen/socket';

const bigScreenLinkSchema = z.object({
  code: z
    .string()
    .describe('The secret. The link is /screen#code, so that no browser sends it in an address'),
  showsInvite: z.boolean(),
});
export type BigScreenLink = z.infer<typeof bigScreenLinkSchema>;

export const getBigScreenLink = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/big-screen',
  summary: "The link to the draft's read-only view, if there is one",
  access: 'commissioner',
  params: leagueParams,
  response: z.object({ link: bigScreenLinkSchema.nullable() }),
});

export const makeBigScreenLink = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/big-screen',
  summary: 'Make the link, unless there is one already',
  access: 'commissioner',
  params: leagueParams,
  response: done,
});

export const changeBigScreenLink = endpoint({
  method: 'PATCH',
  path: '/leagues/:leagueId/big-screen',
  summary: "Choose whether its lobby shows the league's invite",
  access: 'commissioner',
  params: leagueParams,
  body: bigScreenLinkSchema.pick({ showsInvite: true }),
  response: done,
});

export const withdrawBigScreenLink = endpoint({
  method: 'DELETE',
  path: '/leagues/:leagueId/big-screen',
  summary: 'Withdraw the link, and put out everyone who is watching by it',
  access: 'commissioner',
  params: leagueParams,
  response: done,
});

const spectatorRoomSchema = z.object({
  name: z.string(),
  draftAt: instant,
  teamCount: z.int().describe('Seats, empty ones included'),
  teams: z.array(z.object({ id, name: z.string() })).describe('In slot order'),
  isOrderSet: z.boolean(),
  realTeams: z.array(realTeamSchema),
  players: z.array(poolPlayerSchema),
  invite: z
    .object({ code: z.string(), link: z.string(), qrImage: z.string().describe('A data: URL') })
    .nullable()
    .describe('Only if the commissioner chose so, and only while teams can join'),
});
export type SpectatorRoom = z.infer<typeof spectatorRoomSchema>;

export const getSpectatorRoom = endpoint({
  method: 'GET',
  path: '/screen/room',
  summary: "A draft's names and players, for whoever sends its big screen's code as a bearer token",
  access: 'public',
  response: spectatorRoomSchema,
});
