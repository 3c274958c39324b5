import type { Endpoint, RequestOf, ResponseOf } from '@fcl/core/protocol/endpoint';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call } from './client';

export type ServerQuery<Data> = UseQueryOptions<Data>;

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
