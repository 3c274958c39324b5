import { setImmediate as yieldToRooms } from 'node:timers/promises';
import { pause } from '@fcl/core/draft/pause';
import { fastForward } from '@fcl/core/mocks/fastForward';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { SkipTarget } from '@fcl/core/protocol/mocks';
import { Refused } from '@fcl/server/refused';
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
    .visit(draftId, userId, async (room, { teamId }) => {
      const skip = { teamId, to, fromTurn: room.state.turn };
      for (let isStored = false; !isStored;) {
        const from = room.state;
        const events = await collectInSlices(fastForward(from, skip, context.clock.now(), room.facts));
        await rooms.play(draftId, userId, ({ state, now }) => {
          isStored = state === from;
          // If a bot moved meanwhile, a pause holds the room still for the next try.
          const outcome = isStored ? events : pause(state, now);
          return Array.isArray(outcome) ? outcome : [];
        });
      }
    })
    .finally(() => skippingUserIds.delete(userId));
}
