import { getDraftResults } from '@fcl/core/protocol/draftResults';
import { call } from '../api/client';
import { saveCsv } from '../api/saveCsv';

export const exportResults = async (draftId: string) =>
  saveCsv(await call(getDraftResults, { params: { draftId } }));
