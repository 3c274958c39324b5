import type { Refusal } from '@fcl/core/refusal';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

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

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof TooMany) reply.header('retry-after', Math.ceil(error.waitMs / 1000));
  const { statusCode, refusal } = toRefused(error, request);
  return reply.code(statusCode).send(refusal);
}

/** What to tell the caller about any error. Our own faults are logged, and not described to them. */
export function toRefused(error: FastifyError, request: FastifyRequest): Refused {
  if (error instanceof Refused) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error))
    return new Refused(400, describeInvalidFields(error.validation));
  if (statusCode < 500) return new Refused(statusCode, { code: 'badRequest', message });
  console.error(`${request.method} ${request.routeOptions.url} failed:`, error.stack);
  return new Refused(500, { code: 'serverError', message: 'The server had a problem. Please try again.' });
}

function describeInvalidFields(problems: { instancePath: string; message?: string }[]): Refusal {
  const fields = new Map(
    problems
      .slice(0, 20)
      .map(({ instancePath, message = 'Not valid.' }) => [
        instancePath.slice(1).replaceAll('/', '.'),
        message,
      ]),
  );
  const message = [...fields].map(([field, problem]) => (field ? `${field}: ${problem}` : problem)).join(' ');
  return { code: 'invalid', message, fields: Object.fromEntries(fields) };
}
