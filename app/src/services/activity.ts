import { call } from '@/api/client';
import { listActivity } from '@fcl/core/protocol/activity';
import { infiniteQueryOptions } from '@tanstack/react-query';

export const activityQuery = (leagueId: string) =>
  infiniteQueryOptions({
    queryKey: [leagueId, listActivity.path],
    queryFn: ({ pageParam }) =>
      call(listActivity, { params: { leagueId }, query: { before: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
  });
