import { setImmediate as yieldToRooms } from 'node:timers/promises';
import { fastForward } from '@fcl/core/mocks/fastForward';
import type { SkipTarget } from '@fcl/core/protocol/mocks';
import type { Rooms } from '../drafts/rooms';
import { Refused } from '../http/errors';

/** Plays a mock a slice at a time, storing each and serving other rooms in between. */
export async function skipAhead(
  rooms: Rooms,
  draftId: string,
  userId: string,
  to: SkipTarget,
): Promise<void> {
  await rooms.visit(draftId, userId, async ({ state: { turn } }, { teamId }) => {
    for (let hasArrived = false; !hasArrived; await yieldToRooms()) {
      await rooms.play(draftId, userId, ({ state, room, now }) => {
        const slice = fastForward(state, { teamId, to, fromTurn: turn }, now, room);
        if (!Array.isArray(slice)) throw new Refused(409, slice);
        hasArrived = slice.length === 0;
        return slice;
      });
    }
  });
}
