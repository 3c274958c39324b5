import { SECOND } from '@fcl/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ApiError } from './ApiError';
import { KEEP_MS, queryClient } from './cache';

const STORAGE_KEY = 'cache';
const APP_VERSION = Constants.expoConfig?.version;
const SAVE_DELAY_MS = SECOND;
/** Android cannot read back an entry of more than 2 MB. */
export const MAX_SAVED_CHARACTERS = 1_000_000;

let nextSave: ReturnType<typeof setTimeout> | undefined;

/** What is worth having offline: data outlives a failed reload, but not a refusal. */
const dataToSave = ({ state }: { state: { data: unknown; error: unknown } }) =>
  (state.error as ApiError | null)?.kind === 'refused' ? undefined : state.data;

// The saved copy is a convenience: when it is damaged or storage is full, the app works without it.
const carryOn = () => undefined;

/** Fills the cache from storage, then saves it whenever its data really changes: most reloads change nothing. */
export async function restoreCache(): Promise<void> {
  await load().catch(carryOn);
  const saved = new WeakMap<Query, unknown>();
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || query.state.fetchStatus !== 'idle' || saved.get(query) === dataToSave(query))
      return;
    saved.set(query, dataToSave(query));
    nextSave ??= setTimeout(saveNewest, SAVE_DELAY_MS);
  });
}

export function clearCache(): void {
  queryClient.clear();
  clearTimeout(nextSave);
  nextSave = undefined;
  AsyncStorage.removeItem(STORAGE_KEY).catch(carryOn);
}

async function load(): Promise<void> {
  const saved = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  if (saved.version === APP_VERSION) hydrate(queryClient, saved);
}

function saveNewest(): void {
  nextSave = undefined;
  let room = MAX_SAVED_CHARACTERS;
  const queries = dehydrate(queryClient, { shouldDehydrateQuery: (query) => dataToSave(query) !== undefined })
    .queries.filter(({ state }) => Date.now() - state.dataUpdatedAt < KEEP_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: APP_VERSION, queries })).catch(carryOn);
}
