import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError, UNREACHABLE } from './ApiError';
import { queryClient } from './cache';
import { clearCache, MAX_SAVED_CHARACTERS, restoreCache } from './savedCache';

jest.useFakeTimers();

const settle = () => jest.advanceTimersByTimeAsync(5000);

async function load(key, outcome) {
  const queryFn = () => (outcome instanceof Error ? Promise.reject(outcome) : Promise.resolve(outcome));
  await queryClient.prefetchQuery({ queryKey: [key], queryFn });
}

async function afterColdStart(...keys) {
  await settle();
  queryClient.clear();
  await restoreCache();
  return keys.map((key) => queryClient.getQueryData([key]));
}

beforeAll(restoreCache);
beforeEach(clearCache);

test('saved data outlives a failed reload, but not a refusal', async () => {
  await Promise.all([load('kept', 'table'), load('left', 'table')]);
  await settle();
  await load('kept', new ApiError('offline', UNREACHABLE));
  await load('left', new ApiError('refused', { code: 'notFound', message: 'Gone.' }));
  expect(await afterColdStart('kept', 'left')).toEqual(['table', undefined]);
});

test('a burst of changes is written once, and a reload that changes nothing is not written', async () => {
  AsyncStorage.setItem.mockClear();
  for (const runs of [1, 2, 3]) await load('score', { runs });
  await settle();
  await load('score', { runs: 3 });
  await settle();
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('past the size limit, the newest data is kept, with whatever still fits', async () => {
  const large = 'x'.repeat(0.6 * MAX_SAVED_CHARACTERS);
  for (const [key, data] of Object.entries({ small: 'name', older: large, newer: large })) {
    await load(key, data);
    await settle();
  }
  expect((await afterColdStart('small', 'older', 'newer')).map(Boolean)).toEqual([true, false, true]);
});

test('clearing also stops a save that was still waiting', async () => {
  await load('league', 'private');
  clearCache();
  await settle();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a damaged copy is ignored', async () => {
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation();
  await AsyncStorage.setItem('cache', '{"queries": [');
  expect(await afterColdStart('league')).toEqual([undefined]);
});
