import { setReachable, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { FakeSocket } from '@/testing/fakeSocket';
import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import { AppState } from 'react-native';
import { clockOffset, serverNow } from './serverClock';
import { sendCommand, subscribe } from './socket';

const BID = { type: 'bid', turn: 1, amount: 5 };
const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

let heard;
let leave;

function connect() {
  const socket = FakeSocket.latest;
  socket.accept();
  socket.pong();
  socket.deliver({ type: 'state', draftId: 'draft', serverTime: Date.now() });
  return socket;
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.install();
  clockOffset.setState(0);
  setReachable('network', true);
  useSession.setState({ token: 'secret' });
  heard = [];
  leave = subscribe({ draftId: 'draft' }, ({ type }) => heard.push(type));
});

afterEach(() => leave());

test('the token goes in a header, never in the address', () => {
  expect(FakeSocket.latest.headers).toEqual({ Authorization: 'Bearer secret' });
  expect(FakeSocket.latest.url).toMatch(/\/socket$/);
});

test('a room and a league share one socket, which closes when neither is followed', () => {
  const socket = connect();
  const onLeague = jest.fn();
  const unwatch = subscribe({ leagueId: 'league' }, onLeague);
  socket.deliver({ type: 'leagueChanged', leagueId: 'league' });
  expect(onLeague).toHaveBeenCalledTimes(1);
  expect(heard).toEqual(['state']);

  leave();
  expect(socket.isClosed).toBe(false);
  unwatch();
  expect(socket.sent.map(({ type }) => type)).toEqual(['ping', 'join', 'watch', 'leave', 'unwatch']);
  expect(socket.isClosed).toBe(true);
});

test('each command gets its own answer', async () => {
  const socket = connect();
  const answers = [sendCommand('draft', BID), sendCommand('draft', BID)];
  const [first, second] = socket.sentOf('bid');
  socket.deliver({ type: 'refused', id: second.id, draftId: 'draft', code: 'bidTooLow' });
  socket.deliver({ type: 'accepted', id: first.id });
  expect(await Promise.all(answers)).toMatchObject([null, { code: 'bidTooLow' }]);
  expect(heard).toEqual(['state']);
});

test('a command is never kept to be sent after a reconnection', async () => {
  const socket = connect();
  const unanswered = sendCommand('draft', BID);
  socket.drop();
  expect(await unanswered).toMatchObject({ code: 'unanswered' });
  expect(await sendCommand('draft', BID)).toMatchObject({ code: 'offline' });
  expect(useConnection.getState().socket).toBe(false);

  jest.advanceTimersByTime(250);
  expect(connect().sent.map(({ type }) => type)).toEqual(['ping', 'join']);
  expect(useConnection.getState().socket).toBe(true);
});

test('the wait between attempts doubles, up to 5 s', () => {
  connect();
  for (const longest of [250, 500, 1000, 2000, 4000, 5000, 5000]) {
    const failed = FakeSocket.latest;
    failed.drop();
    jest.advanceTimersByTime(longest / 2 - 1);
    expect(FakeSocket.latest).toBe(failed);
    jest.advanceTimersByTime(longest / 2 + 1);
    expect(FakeSocket.latest).not.toBe(failed);
  }
});

test('a line that stops answering is given up', () => {
  const socket = connect();
  jest.advanceTimersByTime(9999);
  expect(socket.isClosed).toBe(false);
  jest.advanceTimersByTime(1);
  expect(socket.isClosed).toBe(true);
});

test('without a network the socket closes, hears nothing more, and returns at once with it', () => {
  const socket = connect();
  setReachable('network', false);
  socket.deliver({ type: 'presence', draftId: 'draft' });
  jest.advanceTimersByTime(60_000);
  expect([socket.isClosed, heard, FakeSocket.opened.length]).toEqual([true, ['state'], 1]);
  setReachable('network', true);
  expect(FakeSocket.opened).toHaveLength(2);
});

test('on waking, the room is asked for again and a dead line is replaced within 2 s', () => {
  const socket = connect();
  for (const listener of appStateListeners) listener('active');
  expect(socket.sentOf('join')).toHaveLength(2);
  jest.advanceTimersByTime(2000);
  expect(FakeSocket.opened).toHaveLength(2);
});

test('an ended session signs out, and does not reconnect', () => {
  connect().drop(CLOSE_CODES.signedOut);
  jest.advanceTimersByTime(60_000);
  expect(useSession.getState().token).toBeNull();
  expect(FakeSocket.opened).toHaveLength(1);
});

describe.each([420_000, -420_000])('with the server %d ms ahead of the device', (aheadMs) => {
  const serverTime = () => Date.now() + aheadMs;

  function answerAfter(socket, upMs, downMs) {
    jest.advanceTimersByTime(upMs);
    const writtenAt = serverTime();
    jest.advanceTimersByTime(downMs);
    socket.pong(writtenAt);
  }

  test.each([
    [5000, 20],
    [20, 5000],
  ])('a ping that takes %d ms up and %d ms down does not move the clock', (upMs, downMs) => {
    const socket = FakeSocket.latest;
    socket.accept();
    answerAfter(socket, 20, 20);
    jest.advanceTimersByTime(4000);
    answerAfter(socket, upMs, downMs);
    expect(Math.abs(serverNow() - serverTime())).toBeLessThanOrEqual(20);
  });

  test('a stall in the very first ping is put right by another, sent at once', () => {
    const socket = FakeSocket.latest;
    socket.accept();
    answerAfter(socket, 2500, 2500);
    answerAfter(socket, 20, 20);
    expect(socket.sentOf('ping')).toHaveLength(2);
    expect(Math.abs(serverNow() - serverTime())).toBeLessThanOrEqual(20);
  });
});

test('being removed is not being offline', async () => {
  connect().drop(CLOSE_CODES.accessChanged);
  expect(useConnection.getState().socket).toBe(true);

  await jest.advanceTimersByTimeAsync(1000);
  FakeSocket.latest.drop();
  await jest.advanceTimersByTimeAsync(1000);
  FakeSocket.latest.accept();
  FakeSocket.latest.deliver({ type: 'refused', draftId: 'draft', code: 'notFound' });
  expect(useConnection.getState().socket).toBe(true);
});
