import { fakeHttp } from '@/testing/fakeHttp';
import { AppState, Platform } from 'react-native';
import { reachServer } from './reachServer';

jest.mock('axios', () => jest.requireActual('@/testing/fakeHttp').axiosOnFakeHttp());
jest.useFakeTimers();

const SERVER = 'http://192.168.1.20:3000';

beforeEach(() => {
  fakeHttp.answers = {};
  AppState.currentState = 'active';
});

test('only iOS waits, for as long as its question about the local network is up', async () => {
  AppState.currentState = 'inactive';
  const isReached = reachServer(SERVER);
  await jest.advanceTimersByTimeAsync(60_000);
  AppState.currentState = 'active';
  fakeHttp.answers['GET /health'] = { data: { ok: true } };
  await jest.advanceTimersByTimeAsync(1000);
  expect(await isReached).toBe(Platform.OS === 'ios');
});

test('a wrong address is refused within seconds', async () => {
  const isReached = reachServer(SERVER);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await isReached).toBe(false);
});
