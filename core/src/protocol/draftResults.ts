import { z } from 'zod';
import { draftParams } from './draftRoom';
import { endpoint } from './endpoint';

const csvFileSchema = z.object({ fileName: z.string(), csv: z.string() });
export type CsvFile = z.infer<typeof csvFileSchema>;

export const getDraftResults = endpoint({
  method: 'GET',
  path: '/drafts/:draftId/results',
  summary: "A draft's picks so far, as the name and text of a CSV file",
  access: 'user',
  params: draftParams,
  response: csvFileSchema,
});
