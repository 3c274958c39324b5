import { id } from '@fcl/core/protocol/fields';
import { type ClientMessage, clientMessageSchema, type MessageOf } from '@fcl/core/protocol/socket';
import type { Refusal } from '@fcl/core/refusal';
import { z } from 'zod';

const anyId = id.optional().catch(undefined);
const idsSchema = z.object({ id: anyId, draftId: anyId, leagueId: anyId }).catch({});

/** A refusal that repeats whichever ids can be read from the message, so that its sender knows what is meant. */
export const refusalOf = (message: unknown, refusal: Refusal): MessageOf<'refused'> => ({
  type: 'refused',
  ...idsSchema.parse(message),
  ...refusal,
});

export function readMessage(text: string): ClientMessage | MessageOf<'refused'> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refusalOf(null, { code: 'invalid', message: 'A message must be JSON.' });
  }
  const { data, error } = clientMessageSchema.safeParse(json);
  if (!error) return data as ClientMessage;
  const problems = error.issues.map(({ path, message }) =>
    [path.join('.'), message].filter(Boolean).join(': '),
  );
  return refusalOf(json, { code: 'invalid', message: problems.join('; ') });
}
