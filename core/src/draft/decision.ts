import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { Refusal } from '@fcl/core/refusal';

/** No events means that the command was accepted and changed nothing. */
export type Decision = { kind: 'accepted'; events: DraftEvent[] } | { kind: 'refused'; refusal: Refusal };

export const accept = (...events: DraftEvent[]): Decision => ({ kind: 'accepted', events });

/** Passes a null through, so that a verb reads `refuse(check) ?? accept(event)`. */
export function refuse(refusal: Refusal): Decision;
export function refuse(refusal: Refusal | null): Decision | null;
export function refuse(refusal: Refusal | null): Decision | null {
  return refusal && { kind: 'refused', refusal };
}

/** The events of a move that the server makes itself, and which the rules therefore have to allow. */
export function eventsOf(decision: Decision): DraftEvent[] {
  if (decision.kind === 'refused') throw new Error(`Refused: ${decision.refusal.message}`);
  return decision.events;
}
