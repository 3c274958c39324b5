import { isIP } from 'node:net';
import { MINUTE } from '@fcl/core/time';
import { LRUCache } from 'lru-cache';
import { pino } from 'pino';

const EMAIL = /[^\s"'<>()@/\\]{1,64}@[\w-]{1,63}(\.[\w-]{1,63})+/g;
const IPV4 = /\b\d{1,3}(\.\d{1,3}){3}\b/g;
const LIKE_IPV6 = /(?<![\w:])[\da-f:]{3,45}(?![\w:])/gi;

/** A library's message may quote whatever it was given. */
export const withoutIdentities = (text: string) =>
  text
    .replace(EMAIL, '[email]')
    .replace(IPV4, '[address]')
    .replace(LIKE_IPV6, (word) => (isIP(word) || isIP(word.replace(/:\d+$/, '')) ? '[address]' : word));

/** Only these fields: a driver's errors also carry the row or the connection that they were about. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: withoutIdentities(String(error)) };
  const { message, stack = '', code, cause } = error as NodeJS.ErrnoException;
  return {
    code,
    message: withoutIdentities(message),
    stack: withoutIdentities(stack),
    cause: cause && describeError(cause),
  };
}

/** The server's faults, as lines of JSON on standard error. */
export const log = pino(
  { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
  process.stderr,
);

export const logFailure = (what: string, error: unknown) => log.error({ err: error }, what);

const loggedLately = new LRUCache<string, true>({ max: 100, ttl: MINUTE });

/** Logs the same thing at most once a minute: a database that is down fails every room and socket at once. */
export function logLastingFailure(what: string, error: unknown): void {
  const key = `${what}: ${String(error)}`;
  if (loggedLately.has(key)) return;
  loggedLately.set(key, true);
  logFailure(what, error);
}
