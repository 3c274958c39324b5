import { z } from 'zod';
import { MAX_ROSTER } from './constants';
import { endpoint } from './endpoint';
import { id, instant, leagueParams, typedText } from './fields';

const playerIds = z.array(id).max(MAX_ROSTER);
const tradeParams = z.object({ id });

const drops = playerIds.default([]).describe('Whom I drop if the trade would overfill my roster');

export const offerSchema = z.object({ toTeamId: id, give: playerIds, get: playerIds, drops });
export type Offer = z.infer<typeof offerSchema>;

export const acceptanceSchema = z.object({ drops });
export const overrideSchema = z.object({ verdict: z.enum(['approve', 'veto']), reason: typedText(3, 200) });

export const rulingSchema = z.object({
  verdict: overrideSchema.shape.verdict,
  reason: z.string(),
  isOwnTrade: z.boolean().describe("The commissioner's team is a party"),
});
export type Ruling = z.infer<typeof rulingSchema>;

export const tradeSchema = z.object({
  id,
  fromTeamId: id,
  toTeamId: id,
  give: playerIds.describe('From the proposer'),
  get: playerIds.describe('To the proposer'),
  fromDrops: playerIds,
  toDrops: playerIds,
  state: z
    .enum(['proposed', 'inReview', 'accepted', 'done', 'vetoed', 'rejected', 'cancelled'])
    .describe('`accepted` has passed its review and waits for a live match to end'),
  reviewEndsAt: instant.nullable().describe('Null for an offer that was never accepted'),
  vetoesNeeded: z.int().describe('Fixed when the review opens; 0 until then'),
  ruling: rulingSchema.nullable().describe("The commissioner's override"),
  cancelReason: z.string().nullable(),
  updatedAt: instant,
});
export type Trade = z.infer<typeof tradeSchema>;

const tradeViewSchema = tradeSchema.extend({
  vetoes: z.int(),
  myVote: z.enum(['veto', 'allow']).nullable(),
});
export type TradeView = z.infer<typeof tradeViewSchema>;

export const listTrades = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/trades',
  summary: 'Open trades and the latest closed ones. Only its two teams see an offer before it is accepted',
  access: 'manager',
  params: leagueParams,
  response: z.array(tradeViewSchema),
});

export const proposeTrade = endpoint({
  method: 'POST',
  path: '/trades',
  summary: 'Offer a trade',
  access: 'manager',
  body: offerSchema.extend({ leagueId: id }),
  response: tradeViewSchema,
});

const onTrade = { method: 'POST', access: 'user', params: tradeParams, response: tradeViewSchema } as const;

export const acceptTrade = endpoint({
  ...onTrade,
  path: '/trades/:id/accept',
  summary: 'Accept an offer and open its review',
  body: acceptanceSchema,
});

export const rejectTrade = endpoint({
  ...onTrade,
  path: '/trades/:id/reject',
  summary: 'Turn down an offer made to me',
});

export const cancelTrade = endpoint({
  ...onTrade,
  path: '/trades/:id/cancel',
  summary: 'Withdraw an offer of mine that has not been accepted',
});

export const voteOnTrade = endpoint({
  ...onTrade,
  path: '/trades/:id/vote',
  summary: 'Cast or change my vote on a trade in review',
  body: z.object({ veto: z.boolean() }),
});

export const overrideTrade = endpoint({
  ...onTrade,
  path: '/trades/:id/override',
  summary: 'As commissioner, approve or veto a trade with a public reason',
  body: overrideSchema,
});
