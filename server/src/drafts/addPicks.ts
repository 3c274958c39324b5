import { playOut } from '@fcl/core/autoplay/playOut';
import { staleRefusal, statusRefusal } from '@fcl/core/draft/refusals';
import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { Sale } from '@fcl/core/protocol/draftState';
import { COMMISSIONER_ONLY } from '@fcl/core/refusal';
import { enforce, Refused } from '@fcl/server/refused';
import { tooManyTurnsRefusal } from './limits';
import { aloneFor, collectInSlices } from './playAhead';
import type { Room } from './room/room';
import { submit } from './room/submit';
import type { Rooms } from './rooms';

interface Request {
  draftId: string;
  userId: string;
  turn: number;
}

function addPicks(
  rooms: Rooms,
  { draftId, userId, turn }: Request,
  source: CommandOf<'addPicks'>['source'],
  salesIn: (room: Room) => Promise<Sale[]>,
): Promise<void> {
  return rooms.visit(draftId, userId, async (room, { role }) => {
    if (role !== 'commissioner') throw new Refused(403, COMMISSIONER_ONLY);
    enforce(
      statusRefusal(room.state, 'paused') ?? staleRefusal(room.state, turn) ?? tooManyTurnsRefusal(turn),
    );
    await submit(room, userId, { type: 'addPicks', turn, source, sales: await salesIn(room) });
  });
}

export const addPastedPicks = (rooms: Rooms, request: Request, sales: Sale[]) =>
  addPicks(rooms, request, 'paste', async () => sales);

/** Only who went where is stored, and not the bidding that led there. */
export const addRemainingPicks = (rooms: Rooms, request: Request) =>
  aloneFor(request.userId, () =>
    addPicks(rooms, request, 'finish', async ({ state, facts }) =>
      (await collectInSlices(playOut(state, facts))).flat(),
    ),
  );
