import { z } from 'zod';
import { poolPlayerSchema, realTeamSchema, tournamentSchema } from './cricket';
import { draftEventSchema } from './draftEvents';
import { instructionsEditSchema, instructionsSchema } from './draftInstructions';
import { draftStateSchema } from './draftState';
import { endpoint } from './endpoint';
import { done, id, instant, refusalSchema } from './fields';

export const draftParams = z.object({ draftId: id });

const roomTeamSchema = z.object({
  id,
  name: z.string(),
  managerName: z.string().nullable(),
  isBot: z.boolean(),
});
export type RoomTeam = z.infer<typeof roomTeamSchema>;

const draftRoomSchema = z.object({
  id,
  name: z.string(),
  leagueId: id.nullable().describe('Null for a mock'),
  tournamentId: id,
  pastSeasons: tournamentSchema.shape.pastSeasons,
  draftAt: instant,
  teamCount: z.int().describe('Seats, empty ones included'),
  teams: z.array(roomTeamSchema).describe('In slot order'),
  realTeams: z.array(realTeamSchema).describe('Those with players in the pool'),
  myTeamId: id,
  commissionerTeamId: id,
  canControl: z.boolean(),
  reopenRefusal: refusalSchema.nullable().describe('Why a finished draft can no longer be reverted or reset'),
});
export type DraftRoom = z.infer<typeof draftRoomSchema>;

export const getDraftRoom = endpoint({
  method: 'GET',
  path: '/drafts/:draftId',
  summary: "A draft room's names, seats and who controls it",
  access: 'user',
  params: draftParams,
  response: draftRoomSchema,
});

export const getDraftState = endpoint({
  method: 'GET',
  path: '/drafts/:draftId/state',
  summary: 'A draft as it stands, for reading without a socket',
  access: 'user',
  params: draftParams,
  response: z.object({ seq: z.int(), state: draftStateSchema }),
});

const rulingSchema = z.object({
  event: draftEventSchema,
  afterPicks: z.int().describe('How many picks stood once it was made'),
});
export type Ruling = z.infer<typeof rulingSchema>;

export const getRulings = endpoint({
  method: 'GET',
  path: '/drafts/:draftId/rulings',
  summary: "A draft's pauses, rewinds and other rulings, oldest first",
  access: 'user',
  params: draftParams,
  response: z.array(rulingSchema),
});

export const getDraftPool = endpoint({
  method: 'GET',
  path: '/drafts/:draftId/pool',
  summary: "A draft's players, best first; frozen when the draft starts",
  access: 'user',
  params: draftParams,
  response: z.array(poolPlayerSchema),
});

export const startDraft = endpoint({
  method: 'POST',
  path: '/drafts/:draftId/start',
  summary: 'Start the draft, as its commissioner',
  access: 'user',
  params: draftParams,
  body: z.object({
    emptySeats: z.enum(['shrink', 'bots']),
    isCalled: z.boolean().optional().describe('Start it as a called draft'),
  }),
  response: done,
});

export const getInstructions = endpoint({
  method: 'GET',
  path: '/drafts/:draftId/instructions',
  summary: 'My private queue and limits',
  access: 'user',
  params: draftParams,
  response: instructionsSchema,
});

export const putInstructions = endpoint({
  method: 'PUT',
  path: '/drafts/:draftId/instructions',
  summary: 'Replace my private queue and limits',
  access: 'user',
  params: draftParams,
  body: instructionsEditSchema,
  response: instructionsSchema,
});
