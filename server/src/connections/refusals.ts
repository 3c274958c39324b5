import type { Refusal } from '@fcl/core/refusal';
import { logLastingFailure } from '@fcl/server/log';
import { Refused } from '@fcl/server/refused';
import { SOCKET_LIMITS } from './limits';

export const UNAVAILABLE = new Refused(503, {
  code: 'unavailable',
  message: 'The server cannot do that just now. Check the room, then try again.',
});

export const NOT_JOINED: Refusal = { code: 'notJoined', message: 'Join the room first.' };

export const TOO_FAST: Refusal = {
  code: 'tooFast',
  message: `Too many messages. Send at most ${SOCKET_LIMITS.messagesPerSecond} a second.`,
};

export const TOO_MANY_LEAGUES = new Refused(429, {
  code: 'tooManyLeagues',
  message: `One socket can watch at most ${SOCKET_LIMITS.leaguesPerSocket} leagues.`,
});

export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refused) return error.refusal;
  logLastingFailure("A socket's request failed", error);
  return UNAVAILABLE.refusal;
}
