import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import { saveFile } from '@/api/saveFile';
import type { EmptySeats } from '@fcl/core/league/startRefusal';
import { getDraftCalendar } from '@fcl/core/protocol/calendar';
import type { InstructionsEdit } from '@fcl/core/protocol/draftInstructions';
import { getDraftResults } from '@fcl/core/protocol/draftResults';
import * as drafts from '@fcl/core/protocol/draftRoom';
import { MINUTE } from '@fcl/core/time';

export const draftRoomQuery = (draftId: string) => serverQuery(drafts.getDraftRoom, { params: { draftId } });

export const draftStateQuery = (draftId: string) =>
  serverQuery(drafts.getDraftState, { params: { draftId } });

export const rulingsQuery = (draftId: string) => serverQuery(drafts.getRulings, { params: { draftId } });

/** Every mock has a pool of its own, and keeping them all would fill the device's cache. */
export const draftPoolQuery = (draftId: string) => ({
  ...serverQuery(drafts.getDraftPool, { params: { draftId } }),
  gcTime: MINUTE,
});

export const instructionsQuery = (draftId: string) =>
  serverQuery(drafts.getInstructions, { params: { draftId } });

export const saveInstructions = (draftId: string, body: InstructionsEdit) =>
  call(drafts.putInstructions, { params: { draftId }, body });

export const startDraft = (draftId: string, emptySeats: EmptySeats, isCalled?: boolean) =>
  call(drafts.startDraft, { params: { draftId }, body: { emptySeats, isCalled } });

export async function exportResults(draftId: string): Promise<void> {
  const { fileName, csv } = await call(getDraftResults, { params: { draftId } });
  await saveFile(fileName, 'text/csv', csv);
}

export async function exportCalendar(leagueId: string): Promise<void> {
  const { fileName, ics } = await call(getDraftCalendar, { params: { leagueId } });
  await saveFile(fileName, 'text/calendar', ics);
}
