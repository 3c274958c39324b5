import type { Refusal } from '@fcl/core/refusal';
import { z } from 'zod';
import { type DraftCommand, draftCommandSchema } from './draftCommands';
import type { DraftEvent } from './draftEvents';
import type { DraftState } from './draftState';
import { id } from './fields';
import type { LeagueTopic } from './leagueTopics';
import type { ScoreChange, ScoreMessage } from './scoreMessages';

export const SOCKET_PATH = '/socket';

/** Browsers cannot set a header on a socket, so they offer two subprotocols: this word, then the token. */
export const BEARER_PROTOCOL = 'bearer';

export const CLOSE_CODES = {
  /** The server is stopping, or cannot reach its database. */
  unavailable: 1012,
  /** The token is missing or has ended. After any other code, connect again. */
  signedOut: 4401,
  accessChanged: 4403,
  overLimit: 4429,
} as const;

const address = {
  id: id.describe('Chosen by the sender, and never reused: a repeated command applies once'),
  draftId: id,
};

const requestSchemas = [
  z.object({ type: z.literal('join'), draftId: id }),
  z.object({ type: z.literal('leave'), draftId: id }),
  z.object({ type: z.literal('watch'), leagueId: id, changes: z.boolean().optional() }),
  z.object({ type: z.literal('unwatch'), leagueId: id }),
  z.object({ type: z.literal('ping'), id }),
] as const;

export type CommandMessage = DraftCommand & { id: string; draftId: string };
export type ClientMessage = z.infer<(typeof requestSchemas)[number]> | CommandMessage;

export const clientMessageSchema = z.discriminatedUnion('type', [
  ...requestSchemas,
  ...draftCommandSchema.options.map((command) => command.extend(address)),
]);

export type EventMessage = DraftEvent & { draftId: string; seq: number };

export type ServerMessage =
  | EventMessage
  | {
      type: 'state';
      draftId: string;
      /** The last event that the state includes. */
      seq: number;
      serverTime: number;
      state: DraftState;
      presentTeamIds: string[];
    }
  | { type: 'presence'; draftId: string; presentTeamIds: string[] }
  /** Names, seats, rules, the pool or the commissioner changed: read the room and its pool again. */
  | { type: 'roomChanged'; draftId: string }
  /** Sent only to the team whose instructions they are. */
  | { type: 'instructionsChanged'; draftId: string }
  /** Follows the command's events, which are on disk by then. */
  | { type: 'accepted'; id: string }
  /** Repeats whichever ids the refused message had. With a `draftId` and no `id`, the socket is out of that room. */
  | ({ type: 'refused'; id?: string; draftId?: string; leagueId?: string } & Refusal)
  | { type: 'pong'; id: string; serverTime: number }
  | { type: 'watching'; leagueId: string }
  | { type: 'leagueChanged'; leagueId: string; topics: LeagueTopic[] }
  | ScoreMessage
  | ScoreChange;

export type MessageOf<Type extends ServerMessage['type']> = Extract<ServerMessage, { type: Type }>;

export const isEventMessage = (message: ServerMessage): message is EventMessage =>
  'seq' in message && message.type !== 'state';
