import { MINUTE } from '@fcl/core/time';
import { LRUCache } from 'lru-cache';

const reported = new LRUCache<string, true>({ max: 100, ttl: MINUTE });

/** Says the same thing at most once a minute: a database that is down fails every room and socket at once. */
export function reportFailure(what: string, error: unknown): void {
  const line = `${what}: ${String(error)}`;
  if (reported.has(line)) return;
  reported.set(line, true);
  console.error(line);
}
