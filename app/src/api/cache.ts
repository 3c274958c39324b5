import { DAY } from '@fcl/core/time';
import { QueryClient } from '@tanstack/react-query';
import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const KEEP_MS = 14 * DAY;

// `always`: a request made offline fails with its reason, and is never held to be sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_MS, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
