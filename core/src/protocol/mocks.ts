import { z } from 'zod';
import { draftParams } from './draftRoom';
import { draftRulesSchema } from './draftState';
import { endpoint } from './endpoint';
import { done, id, instant, leagueParams, wholeNumber } from './fields';

export const MOCK_TEAMS = 10;

const mockSchema = z.object({
  draftId: id,
  name: z.string(),
  draftType: draftRulesSchema.shape.draftType,
  createdAt: instant,
  picksMade: z.int(),
  picksLeft: z.int(),
  isRunning: z.boolean().describe('Neither paused nor finished, so its counts may be about to change'),
  isKept: z.boolean(),
  rehearsedLeagueId: id.nullable(),
});
export type Mock = z.infer<typeof mockSchema>;

export const newMockSchema = z.object({
  tournamentId: id,
  draftType: draftRulesSchema.shape.draftType,
  slot: wholeNumber(1, MOCK_TEAMS).nullable().describe('Null for a random one'),
  loyalRealTeamId: id.nullable(),
});
export type NewMock = z.infer<typeof newMockSchema>;

const skipTargetSchema = z.enum(['myTurn', 'end']);
export type SkipTarget = z.infer<typeof skipTargetSchema>;

export const listMocks = endpoint({
  method: 'GET',
  path: '/mocks',
  summary: 'My mock drafts, newest first',
  access: 'user',
  response: z.array(mockSchema),
});

export const startMock = endpoint({
  method: 'POST',
  path: '/mocks',
  summary: 'Start a mock draft against nine bots',
  access: 'user',
  body: newMockSchema,
  response: draftParams,
});

export const startRehearsal = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/rehearsals',
  summary: "Start a mock with a league's rules, order and loyalties, and a copy of my instructions",
  access: 'manager',
  params: leagueParams,
  response: draftParams,
});

const ofMyMock = { access: 'user', params: draftParams, response: done } as const;

export const skipMock = endpoint({
  ...ofMyMock,
  method: 'POST',
  path: '/mocks/:draftId/skip',
  summary: 'Play a mock at once, up to my next turn or to its end',
  body: z.object({ to: skipTargetSchema }),
});

export const copyInstructionsBack = endpoint({
  ...ofMyMock,
  method: 'POST',
  path: '/mocks/:draftId/copy-back',
  summary: "Replace my instructions for a league's draft with those of its rehearsal",
});

export const keepMock = endpoint({
  ...ofMyMock,
  method: 'POST',
  path: '/mocks/:draftId/keep',
  summary: 'Keep a mock, so that it never makes way for a new one',
});

export const discardMock = endpoint({
  ...ofMyMock,
  method: 'DELETE',
  path: '/mocks/:draftId',
  summary: 'Delete a mock',
});
