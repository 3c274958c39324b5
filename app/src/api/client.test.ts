import { isOnline, useConnection } from '@/stores/connection';
import { beginSession, useSession } from '@/stores/session';
import { fakeHttp } from '@/testing/fakeHttp';
import { getMe, putMe } from '@fcl/core/protocol/accounts';
import { STILL_WORKING } from '@fcl/core/protocol/endpoint';
import NetInfo from '@react-native-community/netinfo';
import { call } from './client';
import { watchConnection } from './reachability';

jest.mock('axios', () => jest.requireActual('@/testing/fakeHttp').axiosOnFakeHttp());
jest.useFakeTimers();

const OK = { data: { ok: true } };
const refusal = (status, code = 'no') => ({ status, data: { code, message: 'No.' } });
const online = () => isOnline(useConnection.getState());

function load(answer) {
  fakeHttp.answers['GET /me'] = answer;
  return call(getMe, {}).catch((error) => error);
}

async function keyOfRename(answer, displayName = 'Asha') {
  fakeHttp.answers['PUT /me'] = answer;
  await call(putMe, { body: { displayName } }).catch(() => undefined);
  return fakeHttp.requests.findLast(({ method }) => method === 'put').headers['Idempotency-Key'];
}

beforeEach(() => {
  Object.assign(fakeHttp, { requests: [], answers: { 'GET /health': OK } });
  useSession.setState({ token: 'first', serverAddress: 'https://cricket.test' });
  useConnection.setState(useConnection.getInitialState());
});

test('a request carries the token, and is given 15 seconds', async () => {
  await load(OK);
  expect(fakeHttp.requests).toMatchObject([{ timeout: 15_000, headers: { Authorization: 'Bearer first' } }]);
});

test.each([
  [refusal(409), 'refused', true],
  [refusal(429), 'failed', true],
  [refusal(500), 'failed', true],
  ['timeout', 'slow', true],
  ['unreachable', 'offline', false],
  [{ status: 502, data: '<h1>Bad Gateway</h1>' }, 'offline', false],
])('%j is a "%s" error, and the app is online: %s', async (answer, kind, staysOnline) => {
  expect(await load(answer)).toMatchObject({ kind });
  expect(online()).toBe(staysOnline);
});

test('a 401 ends the session that it answers, and no later one', async () => {
  const late = load(new Promise((resolve) => setTimeout(resolve, 100, refusal(401))));
  await jest.advanceTimersByTimeAsync(50);
  beginSession('second');
  await jest.advanceTimersByTimeAsync(50);
  await late;
  expect(useSession.getState().token).toBe('second');

  await load(refusal(401));
  expect(useSession.getState().token).toBeNull();
});

test('a change keeps its key for as long as its outcome is in doubt', async () => {
  const key = await keyOfRename('timeout');
  for (const answer of ['unreachable', refusal(500), refusal(409, STILL_WORKING.code), OK])
    expect(await keyOfRename(answer)).toBe(key);
  expect(await keyOfRename(OK)).not.toBe(key);
});

test('a change is meant afresh after a refusal, or after another change', async () => {
  expect(await keyOfRename(refusal(409))).not.toBe(await keyOfRename(OK));
  const inDoubt = await keyOfRename('timeout');
  await keyOfRename(OK, 'Someone else');
  expect(await keyOfRename(OK)).not.toBe(inDoubt);
});

test('the app finds its own way back online, asking only our server and only while offline', async () => {
  const stop = watchConnection();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  fakeHttp.answers = {};
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(online()).toBe(false);

  fakeHttp.answers = { 'GET /health': OK };
  fakeHttp.requests = [];
  await jest.advanceTimersByTimeAsync(60_000);
  expect(online()).toBe(true);
  expect(fakeHttp.requests.map(({ url }) => url)).toEqual(['https://cricket.test/health']);
  stop();
});

test('a change whose answer was lost is asked about again under its key, and then counts as done', async () => {
  const answers = ['unreachable', OK];
  Object.defineProperty(fakeHttp.answers, 'PUT /me', { get: () => answers.shift() });
  expect(await call(putMe, { body: { displayName: 'Lost' } })).toEqual(OK.data);
  const [first, second] = fakeHttp.requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(second).toBe(first);
});

test('a change that is never answered is not reported as failed', async () => {
  await expect(call(putMe, { body: { displayName: 'Never' } })).rejects.toMatchObject({
    code: 'unconfirmed',
  });
});
