import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import * as mocks from '@fcl/core/protocol/mocks';

export const mocksQuery = () => serverQuery(mocks.listMocks, {});

export const startMock = (body: mocks.NewMock) => call(mocks.startMock, { body });

export const startRehearsal = (leagueId: string) => call(mocks.startRehearsal, { params: { leagueId } });

export const skipMock = (draftId: string, to: mocks.SkipTarget) =>
  call(mocks.skipMock, { params: { draftId }, body: { to } });

export const copyInstructionsBack = (draftId: string) =>
  call(mocks.copyInstructionsBack, { params: { draftId } });

export const keepMock = (draftId: string) => call(mocks.keepMock, { params: { draftId } });

export const discardMock = (draftId: string) => call(mocks.discardMock, { params: { draftId } });
