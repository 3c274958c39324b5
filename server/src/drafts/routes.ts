import { reviseInstructions } from '@fcl/core/draft/instructions';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import {
  getDraftPool,
  getDraftRoom,
  getDraftState,
  getInstructions,
  putInstructions,
  startDraft,
} from '@fcl/core/protocol/draftRoom';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { describeRoom } from './describeRoom';
import { changeInstructions, loadInstructions } from './instructions';
import { loadDraftPool } from './pools';
import { loadSeating, requireSeat } from './seating';
import { beginDraft } from './start';

export function draftRoutes(app: FastifyInstance): void {
  const { db, bus, clock } = app.context;

  async function findSeat({ params, userId }: { params: { draftId: string }; userId: string }) {
    const seating = await loadSeating(db, params.draftId);
    return { seating, draftId: params.draftId, teamId: requireSeat(seating, userId).teamId };
  }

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

  route(app, startDraft, async ({ params, userId, body }) => {
    await beginDraft(app, { ...params, ...body, userId });
    return { ok: true as const };
  });

  route(app, getInstructions, async (call) => {
    const { draftId, teamId } = await findSeat(call);
    return (await loadInstructions(db, draftId)).get(teamId) ?? NO_INSTRUCTIONS;
  });

  route(app, putInstructions, async (call) => {
    const { seating, ...seat } = await findSeat(call);
    const pool = await loadDraftPool(db, seating);
    const saved = await db
      .transaction()
      .execute((tx) =>
        changeInstructions(tx, seat, (stored) => reviseInstructions(stored, call.body, pool, clock.now())),
      );
    bus.publish('instructionsChanged', seat);
    return saved;
  });
}
