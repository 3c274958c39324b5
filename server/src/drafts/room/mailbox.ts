import type { EmptySeats } from '@fcl/core/league/startRefusal';
import type { CommandOf, DraftCommand } from '@fcl/core/protocol/draftCommands';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { Refusal } from '@fcl/core/refusal';
import type { Connection } from '@fcl/server/connections/connection';
import type { LogRow } from '@fcl/server/drafts/log/log';
import type { Refused } from '@fcl/server/refused';
import type { Countdown } from './outage';

/** A person's command, from a socket or a route. */
export interface Submission {
  type: 'command';
  userId: string;
  connection?: Connection;
  commandId: string;
  command: DraftCommand | CommandOf<'addPicks'>;
  answer(refusal: Refusal | null): void;
}

export type Request =
  /** Asks nothing but to be answered, by when the room has dealt with all that came before. */
  | { type: 'read' }
  | { type: 'start'; userId: string; emptySeats: EmptySeats; isCalled?: boolean }
  /** A mock's skipping ahead. The room stands still while the events are worked out. */
  | { type: 'skip'; play(): Promise<DraftEvent[]> }
  | { type: 'close' };

type Notice =
  /** Something stored has changed: seats, rules, instructions, the pool or the log. */
  | { type: 'changed'; only?: 'instructions' }
  /** The alarm rang, or someone came or went, so the server may have a move to make. */
  | { type: 'wake' }
  | { type: 'storedElsewhere'; row: LogRow }
  /** Of the whole process, unless a step of this room's hung, or a countdown ran before anyone here was shown it. */
  | { type: 'downtime'; downMs: number; of?: 'step' | 'countdown' }
  | { type: 'interrupted'; countdown: Countdown };

/** Everything that can happen to a room. */
export type Message = Submission | Notice | (Request & { resolve(): void; reject(reason: Refused): void });
export type Posted<Type extends Message['type'] = Message['type']> = Extract<Message, { type: Type }> & {
  at: number;
};

/** These tell of the past, so nothing that is waiting may be decided without them. */
export const isUrgent = ({ type }: Message) =>
  type === 'storedElsewhere' || type === 'downtime' || type === 'interrupted';

export const mayWrite = ({ type }: Message) =>
  type === 'command' || type === 'start' || type === 'skip' || type === 'interrupted';

/** Gives whether anyone was waiting for an answer. */
export function turnDown(message: Message, reason: Refused): boolean {
  if (message.type === 'command') message.answer(reason.refusal);
  else if ('reject' in message) message.reject(reason);
  else return false;
  return true;
}

/** In order of arrival, urgent messages first. A message stays until it has been dealt with, so a failure loses none. */
export class Mailbox {
  private messages: Posted[] = [];

  get first(): Posted | undefined {
    return this.messages[0];
  }

  /** The commands at the front, which can be decided together. */
  get leadingCommands(): Posted<'command'>[] {
    const commands = [];
    for (const message of this.messages) {
      if (message.type !== 'command') break;
      commands.push(message);
    }
    return commands;
  }

  add(message: Posted): void {
    if (isUrgent(message)) this.messages.splice(this.messages.findLastIndex(isUrgent) + 1, 0, message);
    else this.messages.push(message);
  }

  has(matches: (message: Message) => boolean): boolean {
    return this.messages.some(matches);
  }

  all<Type extends Message['type']>(type: Type): Posted<Type>[] {
    return this.messages.filter((message): message is Posted<Type> => message.type === type);
  }

  /** Takes a message out, and tells a request that it is done. */
  finish(message: Posted): void {
    this.messages.splice(this.messages.indexOf(message), 1);
    if ('resolve' in message) message.resolve();
  }

  removeAll(type: Message['type']): void {
    this.messages = this.messages.filter((message) => message.type !== type);
  }

  /** Refuses every command and request, or just one. Notices stay. */
  refuse(reason: Refused, only?: Posted): void {
    this.messages = this.messages.filter(
      (message) => (only && message !== only) || !turnDown(message, reason),
    );
  }
}
