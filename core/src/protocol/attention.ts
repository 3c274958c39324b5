import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant } from './fields';

const inLeague = z.object({ leagueId: id, leagueName: z.string() });

const attentionSchema = z.discriminatedUnion('kind', [
  inLeague.extend({
    kind: z.literal('draft'),
    draftId: id,
    startsAt: instant.nullable().describe('Null once it is under way'),
  }),
  inLeague.extend({ kind: z.enum(['offer', 'vote']), count: z.int() }),
]);
export type Attention = z.infer<typeof attentionSchema>;

export const listAttention = endpoint({
  method: 'GET',
  path: '/me/attention',
  summary: 'What awaits me in each of my leagues: a draft, offers to answer, trades to vote on',
  access: 'user',
  response: z.array(attentionSchema),
});
