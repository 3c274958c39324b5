import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const KEEP_MS = 14 * 24 * 3_600_000;

// `always`: a request made offline fails with its reason, and is never held to be sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_MS, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'cache' });

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: KEEP_MS,
  buster: Constants.expoConfig?.version,
  // By default a failed reload would drop the very data that is wanted offline.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && (state.error as ApiError | null)?.kind !== 'refused',
  },
};

export function clearCache(): void {
  queryClient.clear();
  void persister.removeClient();
}
