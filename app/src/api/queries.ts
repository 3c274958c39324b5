import type { Endpoint, RequestOf, ResponseOf } from '@fcl/core/protocol/endpoint';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { call } from './client';

export type ServerQuery<Data> = UseQueryOptions<Data>;
export type Loading<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch: () => unknown;
};

/** A cached GET. Its key starts with its league's id, so that all of a league can be reloaded at once. */
export function serverQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): ServerQuery<ResponseOf<E>> {
  const { params } = request as { params?: { leagueId?: string } };
  return {
    queryKey: [params?.leagueId ?? null, endpoint.path, request],
    queryFn: () => call(endpoint, request),
  };
}

/** Several queries as one. It has data once they all do, and until then stands for the first that has none. */
export function together<Data extends object>(queries: {
  [Name in keyof Data]: Loading<Data[Name]>;
}): Loading<Data> {
  const named = Object.entries<Loading<unknown>>(queries);
  const lacking = named.find(([, { data, error }]) => data === undefined || error?.kind === 'refused');
  if (lacking) {
    const [, query] = lacking;
    const { error, refetch } = query;
    return { data: undefined, error, isFetching: error !== null && query.isFetching, refetch };
  }
  const data = Object.fromEntries(named.map(([name, query]) => [name, query.data])) as Data;
  return { data, error: null, isFetching: false, refetch: () => named.map(([, query]) => query.refetch()) };
}
