import { SECOND } from '@fcl/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ApiError } from './ApiError';
import { KEEP_MS, queryClient } from './cache';

const SAVE_DELAY_MS = SECOND;
/** Android cannot read back an entry of more than 2 MB. */
export const MAX_SAVED_CHARACTERS = 1_000_000;

/** What is worth having offline: data outlives a failed reload, but not a refusal. */
const dataToSave = ({ state }: Query) =>
  (state.error as ApiError | null)?.kind === 'refused' ? undefined : state.data;

function serializeNewest(client: PersistedClient): string {
  let room = MAX_SAVED_CHARACTERS;
  const queries = client.clientState.queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < KEEP_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persistence = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'cache',
    serialize: serializeNewest,
    retry: removeOldestQuery,
  }),
  buster: Constants.expoConfig?.version,
  maxAge: KEEP_MS,
  dehydrateOptions: { shouldDehydrateQuery: (query: Query) => dataToSave(query) !== undefined },
};

// The saved copy is a convenience: when it is damaged, the app works without it.
const carryOn = () => undefined;

// The persister's own subscription would write the whole cache as each request starts, which is during a tap.
const saved = new WeakMap<Query, unknown>();
let nextSave: ReturnType<typeof setTimeout> | undefined;

export async function restoreCache(): Promise<void> {
  await persistQueryClientRestore(persistence).catch(carryOn);
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || query.state.fetchStatus !== 'idle' || saved.get(query) === dataToSave(query))
      return;
    saved.set(query, dataToSave(query));
    nextSave ??= setTimeout(() => {
      nextSave = undefined;
      void persistQueryClientSave(persistence);
    }, SAVE_DELAY_MS);
  });
}

export function clearCache(): void {
  queryClient.clear();
  clearTimeout(nextSave);
  nextSave = undefined;
  Promise.resolve(persistence.persister.removeClient()).catch(carryOn);
}
