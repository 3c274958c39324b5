import { z } from 'zod';
import { MOST_PASTED_PICKS } from './constants';
import { turn } from './draftCommands';
import { draftParams } from './draftRoom';
import { saleSchema } from './draftState';
import { endpoint } from './endpoint';
import { done } from './fields';

export const recordPicks = endpoint({
  method: 'POST',
  path: '/drafts/:draftId/picks',
  summary: 'Record picks made elsewhere, all or none, as the commissioner of a called draft',
  access: 'user',
  params: draftParams,
  body: z.object({
    turn,
    sales: z.array(saleSchema).min(1).max(MOST_PASTED_PICKS, `Send at most ${MOST_PASTED_PICKS} picks.`),
  }),
  response: done,
});

export const finishDraft = endpoint({
  method: 'POST',
  path: '/drafts/:draftId/finish',
  summary: 'Have the rest of a paused draft made at once, as auto mode would, as its commissioner',
  access: 'user',
  params: draftParams,
  body: z.object({ turn }),
  response: done,
});
