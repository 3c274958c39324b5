import { z } from 'zod';
import { MAX_TEAMS } from './constants';
import { endpoint } from './endpoint';
import { done, id, leagueParams } from './fields';
import { RULES } from './leagueRules';
import { leagueNameSchema } from './leagues';
import { shapeOf } from './rules/declare';
import { scheduleSchema } from './schedule';

const orderSchema = z
  .array(id)
  .max(MAX_TEAMS)
  .nullable()
  .describe('Team ids from the first slot; null while the order is left to be rolled at the start');

export const leagueSettingsSchema = z.object({
  ...shapeOf(RULES),
  name: leagueNameSchema,
  order: orderSchema,
  schedule: scheduleSchema,
});
export type LeagueSettings = z.infer<typeof leagueSettingsSchema>;
export type SettingName = keyof LeagueSettings;

export const saveSettings = endpoint({
  method: 'PATCH',
  path: '/leagues/:leagueId/settings',
  summary: 'Change some settings, all or none',
  access: 'commissioner',
  params: leagueParams,
  body: z
    .strictObject({
      ...leagueSettingsSchema.partial().shape,
      seen: leagueSettingsSchema
        .partial()
        .describe('The same settings as you last read them; a change made since then is never overwritten'),
    })
    .refine(({ seen, ...changes }) => Object.keys(changes).every((name) => name in seen), {
      path: ['seen'],
      error: 'Give the value that you last read for each setting that you change.',
    }),
  response: done,
});

export const rollDraftOrder = endpoint({
  method: 'POST',
  path: '/leagues/:leagueId/order/roll',
  summary: 'Randomize the draft order and publish the result',
  access: 'commissioner',
  params: leagueParams,
  body: z.object({ seen: orderSchema }),
  response: done,
});
