import { finishDraft, recordPicks } from '@fcl/core/protocol/draftNight';
import {
  getDraftPool,
  getDraftRoom,
  getDraftState,
  getInstructions,
  getRulings,
  putInstructions,
  startDraft,
} from '@fcl/core/protocol/draftRoom';
import { DONE } from '@fcl/core/protocol/fields';
import { addPastedPicks, addRemainingPicks } from '@fcl/server/drafts/addPicks';
import { describeRoom } from '@fcl/server/drafts/describeRoom';
import { loadOwnInstructions, saveOwnInstructions } from '@fcl/server/drafts/instructions';
import { loadDraftPool } from '@fcl/server/drafts/pools';
import { loadOwnSeat, loadSeating } from '@fcl/server/drafts/seating';
import { route } from '@fcl/server/http/route';
import type { FastifyInstance } from 'fastify';

export function draftRoutes(app: FastifyInstance): void {
  const { db } = app.context;

  const findSeat = (call: { params: { draftId: string }; userId: string }) =>
    loadOwnSeat(db, call.params.draftId, call.userId);

  route(app, getDraftRoom, async ({ params, userId }) =>
    describeRoom(app.context, await loadSeating(db, params.draftId), userId),
  );

  route(app, getDraftPool, async (call) => {
    const { players } = await loadDraftPool(db, (await findSeat(call)).seating);
    return [...players];
  });

  route(app, getDraftState, ({ params, userId }) =>
    app.rooms.visit(params.draftId, userId, ({ history: { seq, state } }) => ({ seq, state })),
  );

  route(app, getRulings, ({ params, userId }) =>
    app.rooms.visit(params.draftId, userId, ({ history }) => history.rulings),
  );

  route(app, startDraft, async ({ params, userId, body }) => {
    await app.rooms.start(params.draftId, userId, body.emptySeats, body.isCalled);
    return DONE;
  });

  route(app, recordPicks, async ({ params, userId, body: { turn, sales } }) => {
    await addPastedPicks(app.rooms, { ...params, userId, turn }, sales);
    return DONE;
  });

  route(app, finishDraft, async ({ params, userId, body }) => {
    await addRemainingPicks(app.rooms, { ...params, ...body, userId });
    return DONE;
  });

  route(app, getInstructions, async (call) => loadOwnInstructions(db, await findSeat(call)));

  route(app, putInstructions, async (call) =>
    saveOwnInstructions(app.context, await findSeat(call), call.body),
  );
}
