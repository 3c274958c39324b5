import { call } from '@/api/client';
import * as api from '@fcl/core/protocol/draftNight';
import type { Sale } from '@fcl/core/protocol/draftState';

export const recordPicks = (draftId: string, turn: number, sales: Sale[]) =>
  call(api.recordPicks, { params: { draftId }, body: { turn, sales } });

export const finishDraft = (draftId: string, turn: number) =>
  call(api.finishDraft, { params: { draftId }, body: { turn } });
