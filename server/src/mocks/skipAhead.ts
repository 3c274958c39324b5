import { fastForward } from '@fcl/core/mocks/fastForward';
import type { SkipTarget } from '@fcl/core/protocol/mocks';
import { mockTooLongRefusal } from '@fcl/server/drafts/limits';
import { aloneFor, collectInSlices } from '@fcl/server/drafts/playAhead';
import { enforce } from '@fcl/server/refused';
import type { FastifyInstance } from 'fastify';

/** Plays ahead on a copy and stores the outcome whole, so that the app draws it once. */
export async function skipAhead(
  { rooms, context }: FastifyInstance,
  draftId: string,
  userId: string,
  to: SkipTarget,
) {
  await aloneFor(userId, () =>
    rooms.visit(draftId, userId, (room, { teamId }) => {
      enforce(mockTooLongRefusal(room.history.seq));
      const skip = { teamId, to, fromTurn: room.state.turn };
      const play = () => collectInSlices(fastForward(room.state, skip, context.clock.now(), room.facts));
      return room.ask({ type: 'skip', play });
    }),
  );
}
