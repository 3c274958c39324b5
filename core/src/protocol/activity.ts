import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, leagueParams } from './fields';

const activityItemSchema = z.object({
  id,
  at: instant,
  topic: z.enum(['members', 'rules', 'draft', 'waiver', 'trade', 'season']),
  title: z.string(),
  message: z.string(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;
export type ActivityTopic = ActivityItem['topic'];

export const listActivity = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/activity',
  summary: 'What has happened in a league, newest first, a page at a time',
  access: 'manager',
  params: leagueParams,
  query: z.object({ before: id.optional().describe('The `next` of the page before') }),
  response: z.object({ items: z.array(activityItemSchema), next: id.nullable() }),
});
