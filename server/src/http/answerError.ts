import type { Refusal } from '@fcl/core/refusal';
import { isLockError } from '@fcl/server/db/sqliteDriver';
import { logFailure } from '@fcl/server/log';
import { Refused, TooMany } from '@fcl/server/refused';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refused = toRefused(error, request);
  return refuse(reply, refused).send(refused.refusal);
}

/** Gives a reply the status and headers of a refusal. */
export function refuse(reply: FastifyReply, refused: Refused): FastifyReply {
  if (refused instanceof TooMany) reply.header('retry-after', Math.ceil(refused.waitMs / 1000));
  return reply.code(refused.statusCode);
}

/** What to tell the caller about any error. Our own faults are logged, and not described to them. */
export function toRefused(error: FastifyError, request: FastifyRequest): Refused {
  if (error instanceof Refused) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error))
    return new Refused(400, describeInvalidFields(error.validation));
  if (statusCode < 500) return new Refused(statusCode, { code: 'badRequest', message });
  if (isLockError(error))
    return new Refused(503, {
      code: 'unavailable',
      message: 'The server is busy, and nothing was saved. Try again.',
    });
  logFailure(`${request.method} ${request.routeOptions.url} failed`, error);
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
