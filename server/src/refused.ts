import type { Refusal } from '@fcl/core/refusal';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** A request turned down for a reason that its sender can act on. Throwing it rolls back the transaction. */
export class Refused extends Error {
  constructor(
    readonly statusCode: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }
}

export class TooMany extends Refused {
  constructor(
    what: string,
    readonly waitMs: number,
  ) {
    const wait = formatDistanceStrict(0, waitMs, { roundingMethod: 'ceil' });
    super(429, { code: 'tooMany', message: `Too many ${what}. Try again in ${wait}.` });
  }
}

export const notFound = (what: string) =>
  new Refused(404, { code: 'notFound', message: `That ${what} was not found.` });

/** Throws what a rule in core answered, if it said no. */
export function enforce(refusal: Refusal | null | undefined): void {
  if (refusal) throw new Refused(refusal.fields ? 400 : 409, refusal);
}
