import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, instant, leagueParams } from './fields';

export const claimTermsSchema = z.object({
  addPlayerId: id,
  dropPlayerId: id.nullable().default(null).describe('May be left out while the roster has an open spot'),
  bid: z.int('Bid a whole number.'),
});
export type ClaimTerms = z.infer<typeof claimTermsSchema>;

const claimSchema = claimTermsSchema.extend({
  id,
  dropPlayerId: id.nullable(),
  state: z.enum(['pending', 'won', 'lost', 'cancelled', 'invalid']),
  reason: z.string().nullable().describe('Why it did not win'),
  createdAt: instant,
  decidedAt: instant.nullable(),
  movedAt: instant.nullable().describe('Null while a won claim waits for a live match to end'),
});
export type Claim = z.infer<typeof claimSchema>;

export const listClaims = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/waivers',
  summary: 'My pending claims, in the order that a run tries them, and my latest results',
  access: 'manager',
  params: leagueParams,
  response: z.object({ pending: z.array(claimSchema), results: z.array(claimSchema) }),
});

export const placeClaim = endpoint({
  method: 'POST',
  path: '/waivers',
  summary: 'Place a blind bid for a free agent, or change my bid for the same add and drop',
  access: 'manager',
  body: claimTermsSchema.extend({ leagueId: id }),
  response: claimSchema,
});

export const cancelClaim = endpoint({
  method: 'DELETE',
  path: '/waivers/:id',
  summary: 'Cancel a pending claim of mine',
  access: 'user',
  params: z.object({ id }),
  response: done,
});
