import { z } from 'zod';
import { BID_SECONDS, RTM_SECONDS } from './constants';
import { id, instant, wholeNumber } from './fields';
import { leagueRulesSchema, RULES } from './leagueRules';

export const draftClocksSchema = z.object({
  pickSeconds: RULES.pickSeconds.schema,
  bidSeconds: wholeNumber(5, 60),
  rtmSeconds: wholeNumber(5, 60),
});
export type DraftClocks = z.infer<typeof draftClocksSchema>;

export const draftPaceSchema = draftClocksSchema.extend({
  raises: RULES.raises.schema.optional().describe('Left as it is if absent'),
});
export type DraftPace = z.infer<typeof draftPaceSchema>;

/** The rules that a room plays by. A pause may make its clocks longer than League Settings can. */
export const draftRulesSchema = leagueRulesSchema
  .pick({
    draftType: true,
    pickSeconds: true,
    raises: true,
    rosterSize: true,
    rtmCards: true,
    rtmStyle: true,
    squadRules: true,
    retentions: true,
    retentionsUseRtm: true,
    enabledCategories: true,
    categoryWeights: true,
  })
  .extend({
    bidSeconds: draftClocksSchema.shape.bidSeconds.default(BID_SECONDS),
    rtmSeconds: draftClocksSchema.shape.rtmSeconds.default(RTM_SECONDS),
  });
export type DraftRules = z.infer<typeof draftRulesSchema>;

const seatSchema = z.object({
  id,
  isBot: z.boolean().describe('True for any team without a manager'),
  isInCare: z.boolean().optional().describe('The commissioner drafts for it by hand, and no bot does'),
  loyalRealTeamId: id.nullable(),
});

export const draftSetupSchema = z.object({
  rules: draftRulesSchema,
  seats: z.array(seatSchema).describe('In slot order'),
  isMock: z.boolean().optional(),
});
export type DraftSetup = z.infer<typeof draftSetupSchema>;

const draftTeamSchema = seatSchema.extend({
  budget: z.int(),
  openSpots: z.int(),
  rtmLeft: z.int(),
  missedTurns: z.int().describe('Turns in a row that the clock or the commissioner took for this team'),
});
export type DraftTeam = z.infer<typeof draftTeamSchema>;

export const draftPickSchema = z.object({
  teamId: id,
  playerId: id,
  price: z.int().nullable().describe('Null in a snake draft'),
  viaRtm: z.boolean(),
  turnTeamId: id.describe('Whose turn it was: in an auction, the nominator'),
});
export type DraftPick = z.infer<typeof draftPickSchema>;

/** A pick as the commissioner writes it down. */
export const saleSchema = z.object({
  teamId: id,
  playerId: id,
  price: z
    .int('Give a whole number.')
    .min(1, 'A price is at least 1.')
    .nullable()
    .default(null)
    .describe('Null in a snake draft'),
  viaRtm: z.boolean().default(false),
});
export type Sale = z.infer<typeof saleSchema>;

export const bidSchema = z.object({ teamId: id, amount: z.int() });
export type Bid = z.infer<typeof bidSchema>;

export const rtmWindowSchema = z.object({
  stage: z
    .enum(['match', 'raise', 'rematch'])
    .describe(
      'The holder may match; then, in the final raise style, the winner may raise and the holder match again',
    ),
  holderId: id,
  price: z.int(),
});
export type RtmWindow = z.infer<typeof rtmWindowSchema>;

export const barredIdsSchema = z
  .array(id)
  .optional()
  .describe('Teams whose squad rules keep them from this player');

const lotSchema = z.object({
  playerId: id,
  realTeamId: id,
  barredIds: barredIdsSchema,
  highBid: bidSchema,
  earlierBids: z.array(bidSchema).describe('The last few beaten bids, newest first'),
  bidderIds: z.array(id),
  passedIds: z.array(id),
  rtm: rtmWindowSchema.nullable().describe('Set once the hammer has fallen'),
});
export type Lot = z.infer<typeof lotSchema>;

export const pauseReasonSchema = z.enum(['commissioner', 'outage']);

export const draftStateSchema = z.object({
  status: z.enum(['pending', 'live', 'paused', 'done']),
  isMock: z.boolean(),
  isCalled: z.boolean().optional().describe('While paused: the commissioner is recording the picks'),
  rules: draftRulesSchema,
  teams: z.array(draftTeamSchema).describe('In slot order'),
  autoTeamIds: z.array(id),
  picks: z.array(draftPickSchema).describe('Pick 1 first. Retained players are in the rules, not here'),
  turn: z.int().describe('Names the current pick, lot or Right to Match window; never reused'),
  turnTeamId: id.nullable().describe('Who picks or nominates, or nominated the open lot'),
  lot: lotSchema.nullable(),
  clock: z.object({ startedAt: instant, deadlineAt: instant }).nullable().describe('Set while live'),
  pause: z
    .object({
      reason: pauseReasonSchema,
      remainingMs: z.int(),
      resumeAt: instant.nullable().describe('When the room resumes by itself after an outage'),
    })
    .nullable(),
  finishedAt: instant.nullable(),
  playedMs: z.int().describe('Time spent live before the running clock started'),
});
export type DraftState = z.infer<typeof draftStateSchema>;
