import { setImmediate as yieldToRooms } from 'node:timers/promises';
import { fastForward } from '@fcl/core/mocks/fastForward';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { SkipTarget } from '@fcl/core/protocol/mocks';
import { mockTooLongRefusal } from '@fcl/server/drafts/limits';
import { enforce, Refused } from '@fcl/server/refused';
import type { FastifyInstance } from 'fastify';

/** One at a time for each user, so that nobody can crowd out the live rooms. */
const skippingUserIds = new Set<string>();

/** The longest that other rooms are kept waiting. */
const SLICE_MS = 1;

async function collectInSlices(source: Iterable<DraftEvent>): Promise<DraftEvent[]> {
  const events: DraftEvent[] = [];
  let sliceStartedAt = performance.now();
  for (const event of source) {
    events.push(event);
    if (performance.now() - sliceStartedAt < SLICE_MS) continue;
    await yieldToRooms();
    sliceStartedAt = performance.now();
  }
  return events;
}

/** Plays ahead on a copy and stores the outcome whole, so that the app draws it once. */
export async function skipAhead(
  { rooms, context }: FastifyInstance,
  draftId: string,
  userId: string,
  to: SkipTarget,
) {
  if (skippingUserIds.has(userId)) {
    throw new Refused(409, {
      code: 'alreadySkipping',
      message: 'A mock of yours is already skipping ahead.',
    });
  }
  skippingUserIds.add(userId);
  await rooms
    .visit(draftId, userId, (room, { teamId }) => {
      enforce(mockTooLongRefusal(room.history.seq));
      const skip = { teamId, to, fromTurn: room.state.turn };
      const play = () => collectInSlices(fastForward(room.state, skip, context.clock.now(), room.facts));
      return room.ask({ type: 'skip', play });
    })
    .finally(() => skippingUserIds.delete(userId));
}
