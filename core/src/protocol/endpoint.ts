import { z } from 'zod';

/**
 * Who may call. `manager` and `commissioner` are judged against the `leagueId` in the path or body;
 * a `user` route that reaches a league through another id checks membership itself. `feed` is for
 * programs that send scores, with a token from the operator.
 */
export type Access = 'public' | 'feed' | 'user' | 'manager' | 'commissioner';

/** One REST route. The server validates and documents it, and the app calls it, from this alone. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** A repeat is harmless, so no answer is kept for one. Needed if the answer holds a secret or another's name. */
  isRepeatable?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part<E> = keyof E & ('params' | 'query' | 'body');
export type RequestOf<E extends Endpoint> = { [P in Part<E>]: z.input<E[P]> };
export type ParsedRequestOf<E extends Endpoint> = { [P in Part<E>]: z.output<E[P]> };
export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

/** Answers a repeat that overtook its first try. Unlike other refusals, it is retried under the same key. */
export const STILL_WORKING = {
  code: 'stillWorking',
  message: 'The server is still working on your first try. Give it a moment.',
};

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
