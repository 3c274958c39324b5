import { randomUUID } from 'node:crypto';
import type { Refusal } from '@fcl/core/refusal';
import { UNAVAILABLE } from '@fcl/server/connections/refusals';
import { enforce } from '@fcl/server/refused';
import type { Submission } from './mailbox';
import type { Room } from './room';

/** Gives a room a user's command from a route. Resolves once it is stored, and throws its refusal. */
export async function submit(room: Room, userId: string, command: Submission['command']): Promise<void> {
  const refusal = await new Promise<Refusal | null>((answer) =>
    room.post({ type: 'command', userId, commandId: randomUUID(), command, answer }),
  );
  if (refusal === UNAVAILABLE.refusal) throw UNAVAILABLE;
  enforce(refusal);
}
