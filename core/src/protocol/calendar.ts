import { z } from 'zod';
import { endpoint } from './endpoint';
import { leagueParams } from './fields';

export const getDraftCalendar = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId/calendar',
  summary: "The league's draft as an event, as the name and text of an iCalendar file",
  access: 'manager',
  params: leagueParams,
  response: z.object({ fileName: z.string(), ics: z.string() }),
});
