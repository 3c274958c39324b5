import { mockRefusal, planMock } from '@fcl/core/mocks/planMock';
import { DONE } from '@fcl/core/protocol/fields';
import {
  copyInstructionsBack,
  discardMock,
  keepMock,
  listMocks,
  skipMock,
  startMock,
  startRehearsal,
} from '@fcl/core/protocol/mocks';
import { deleteMockDraft } from '@fcl/server/drafts/mockDrafts';
import { route } from '@fcl/server/http/route';
import { loadMocks, requireMock } from '@fcl/server/mocks/loadMocks';
import { openMock } from '@fcl/server/mocks/openMock';
import { copyBack, rehearse } from '@fcl/server/mocks/rehearsals';
import { skipAhead } from '@fcl/server/mocks/skipAhead';
import { enforce } from '@fcl/server/refused';
import { loadRealTeams, loadTournament } from '@fcl/server/tournaments/tournament';
import type { FastifyInstance } from 'fastify';

export function mockRoutes(app: FastifyInstance): void {
  const { db } = app.context;

  route(app, listMocks, ({ userId }) => loadMocks(db, userId));

  route(app, startMock, async ({ body, userId }) => {
    const { id: tournamentId } = await loadTournament(db, body.tournamentId);
    const realTeams = await loadRealTeams(db, tournamentId);
    enforce(mockRefusal(body, realTeams));
    return openMock(app, { ...planMock(body, realTeams, Math.random), userId, tournamentId });
  });

  route(app, startRehearsal, ({ league, userId }) => rehearse(app, league, userId));

  route(app, skipMock, async ({ params: { draftId }, body, userId }) => {
    await requireMock(db, draftId, userId);
    await skipAhead(app, draftId, userId, body.to);
    return DONE;
  });

  route(app, copyInstructionsBack, async ({ params: { draftId }, userId }) => {
    await copyBack(app.context, draftId, userId);
    return DONE;
  });

  route(app, keepMock, async ({ params: { draftId }, userId }) => {
    await requireMock(db, draftId, userId);
    await db.updateTable('mocks').set({ isKept: 1 }).where('draftId', '=', draftId).execute();
    return DONE;
  });

  route(app, discardMock, async ({ params: { draftId }, userId }) => {
    await requireMock(db, draftId, userId);
    await deleteMockDraft(app.context, draftId);
    return DONE;
  });
}
