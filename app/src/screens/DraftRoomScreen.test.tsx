import { ApiError } from '@/api/ApiError';
import { Text } from '@/components/Text';
import { setReachable } from '@/stores/connection';
import { FakeSocket } from '@/testing/fakeSocket';
import { elapse, renderRoom } from '@/testing/renderRoom';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from 'react-native';

const mockPlay = jest.fn();
jest.mock('expo-audio', () => ({
  useAudioPlayer: () => ({ play: mockPlay, seekTo: async () => undefined }),
  setAudioModeAsync: async () => undefined,
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: async () => undefined,
}));
jest.mock('@/components/Text', () => ({ Text: jest.fn(jest.requireActual('@/components/Text').Text) }));

const button = (name) => screen.getByRole('button', { name });
const amountsBid = () => FakeSocket.latest.sentOf('bid').map(({ amount }) => amount);

async function textsDrawnBy(change) {
  Text.mockClear();
  await change();
  return Text.mock.calls.map(([{ children }]) => children);
}

async function openLot(amount = 50) {
  const server = await renderRoom();
  await server.play('Lions', { type: 'nominate', playerId: 'player1', amount });
  return server;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00:00Z') });
  jest.clearAllMocks();
});

test('the likely finish holds still while a lot is bid on', async () => {
  const server = await openLot();
  const { children } = screen.getByText(/^Ends ~/).props;
  await elapse(12_000);
  await server.play('Owls', { type: 'bid', amount: 51 });
  await elapse(12_000);
  await server.play('Rams', { type: 'bid', amount: 52 });
  expect(screen.getByText(children)).toBeOnTheScreen();
});

test('my next choice is not passed off as a rival’s, and a called auction waits for nobody', async () => {
  const server = await renderRoom();
  expect(screen.getByText(/^Your next: Player 1/)).toBeOnTheScreen();
  await server.play('Lions', { type: 'pause' });
  fireEvent.press(screen.getByRole('tab', { name: 'Teams' }));
  expect(await screen.findByText('On the clock')).toBeOnTheScreen();
  await server.play('Lions', { type: 'call' });
  expect(screen.queryByText('On the clock')).toBeNull();
});

test('a league without Right to Match cards is not told of it on every lot', async () => {
  const server = await renderRoom({ rtmCards: 0 });
  await server.play('Lions', { type: 'nominate', playerId: 'player1', amount: 5 });
  expect(screen.getByText(/^You have 4 spots to fill$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Right to Match/)).toBeNull();
});

test('a pasted list outlasts its sheet', async () => {
  await renderRoom();
  fireEvent.press(screen.getByRole('tab', { name: 'Queue' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Paste a list' }));
  fireEvent.changeText(screen.getByLabelText(/^Names/), 'Player 7');
  fireEvent.press(button('Close'));
  await elapse(1000);
  fireEvent.press(button('Paste a list'));
  expect(screen.getByDisplayValue('Player 7')).toBeOnTheScreen();
});

describe('bidding', () => {
  test('with stepped raises, Stay in offers no limit that is too low to bid', async () => {
    const server = await renderRoom({ raises: 'stepped' });
    await server.play('Lions', { type: 'nominate', playerId: 'player20', amount: 156 });
    fireEvent.press(button('Stay in…'));
    const offered = screen.getAllByRole('button', { name: /^Stay in up to \d+/ });
    const amounts = offered.map(({ props }) => Number(/\d+/.exec(props.accessibilityLabel)));
    expect(Math.min(...amounts)).toBe(170);
  });

  test('a tap bids the amount shown when the thumb came down, and its refusal is shown', async () => {
    const server = await openLot();
    fireEvent(button('Bid 51'), 'pressIn');
    await server.play('Owls', { type: 'bid', amount: 51 });
    fireEvent.press(button('Bid 52'));
    expect(amountsBid()).toEqual([51]);

    const [{ id }] = FakeSocket.latest.sentOf('bid');
    FakeSocket.latest.deliver({ type: 'refused', id, message: 'The high bid is already 51.' });
    expect(await screen.findByRole('alert')).toHaveTextContent('The high bid is already 51.');
  });

  test('a tap just after a rival’s leap asks first', async () => {
    const server = await openLot();
    server.apply('Owls', { type: 'bid', amount: 900 }).forEach(FakeSocket.latest.deliver);
    await elapse(500);
    fireEvent.press(button('Bid 901'));
    expect(amountsBid()).toEqual([]);
    fireEvent.press(button('Yes, 901'));
    expect(amountsBid()).toEqual([901]);
  });

  test('a raise past the maximum is disabled', async () => {
    await openLot(990);
    expect(button('Bid 995 (+5)')).toBeEnabled();
    expect(button('Bid 1010 (+20)')).toBeDisabled();
  });

  test('the last seconds are called', async () => {
    await openLot();
    await elapse(8000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:06Going once');
    await elapse(3000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:03Going twice');
  });
});

describe('staying in step', () => {
  test('acceptance check 11: offline, a banner shows and nothing can be bid', async () => {
    await openLot();
    act(() => setReachable('network', false));
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    for (const name of ['Pass', 'Bid 51', 'Bid 55 (+5)', 'Bid 70 (+20)']) expect(button(name)).toBeDisabled();
  });

  test('a gap in the events stops bidding until a snapshot mends it', async () => {
    const server = await openLot();
    server.apply('Owls', { type: 'bid', amount: 60 });
    await server.play('Rams', { type: 'bid', amount: 70 });
    expect(button('Bid 51')).toBeDisabled();
    expect(FakeSocket.latest.sentOf('join')).toHaveLength(2);
    await server.sendState();
    expect(button('Bid 71')).toBeEnabled();
  });

  test('an event that arrives twice counts once', async () => {
    const server = await renderRoom({ draftType: 'snake' });
    const [event] = server.apply('Lions', { type: 'pick', playerId: 'player1' });
    [event, event].forEach(FakeSocket.latest.deliver);
    expect(screen.getByText('Pick 2 of 16')).toBeOnTheScreen();
  });

  test('a manager who was away is told what was picked and undone', async () => {
    const server = await renderRoom({ draftType: 'snake' });
    await server.play('Lions', { type: 'pick', playerId: 'player1' });
    for (const type of ['pause', 'revert', 'resume']) server.apply('Lions', { type });
    server.apply('Lions', { type: 'pick', playerId: 'player2' });
    server.apply('Mine', { type: 'pick', playerId: 'player3' });
    await server.sendState();
    expect(screen.getByText(/^While you were away/)).toHaveTextContent(
      'While you were away: 1 pick was undone. You got Player 3. Rivals took Player 2.',
    );
  });

  test('after an outage, the room says why it is paused and counts down to play', async () => {
    const server = await openLot();
    await server.play(null, { type: 'outage' });
    expect(screen.getByText(/^The server was away/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:15Paused');
    await server.play(null, { type: 'scheduleResume' });
    expect(screen.getByText(/Play resumes in 0:59/)).toBeOnTheScreen();
  });

  test('a queue that could not be saved says so and goes back to what is saved', async () => {
    const server = await renderRoom({ draftType: 'snake' });
    fireEvent.press(button('Queue Player 3'));
    await elapse(100);
    server.save.mockRejectedValueOnce(new ApiError('failed', { code: 'failed', message: 'Try again.' }));
    fireEvent.press(button('Queue Player 2'));
    await elapse(100);
    expect(screen.getByRole('alert')).toHaveTextContent('That was not saved. Try again.');
    expect(button('Queue Player 2')).toBeOnTheScreen();
    expect(button('Remove Player 3 from your queue')).toBeOnTheScreen();
  });
});

describe('drawing', () => {
  test('with the keyboard open, the hero folds to a line and the search and the bid stay in view', async () => {
    await openLot();
    const keyboard = { endCoordinates: { screenY: 340, height: 300 } };
    act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
    fireEvent.changeText(screen.getByLabelText('Search players'), '17');
    expect(screen.queryByRole('timer')).toBeNull();
    for (const text of ['50 for Player 1 · Lions', 'Max 995', 'Player 17', 'Bid 51'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  });

  test('the ticking clock redraws only itself', async () => {
    await openLot();
    expect(await textsDrawnBy(() => elapse(1000))).toEqual(['0:13', 'to bid']);
  });

  test.each([
    ['Pool', 'Player 2'],
    ['Board', 'Rams'],
  ])('a bid does not redraw the %s', async (name, itsText) => {
    const server = await openLot();
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(screen.getByText(itsText)).toBeOnTheScreen();
    const drawn = await textsDrawnBy(() => server.play('Owls', { type: 'bid', amount: 60 }));
    expect(drawn).toContain('Bid 61');
    expect(drawn).not.toContain(itsText);
  });
});

describe('feel', () => {
  test('my turn sounds, vibrates and is spoken, on a screen kept awake', async () => {
    const server = await renderRoom({ draftType: 'snake' });
    expect(mockPlay).not.toHaveBeenCalled();
    await server.play('Lions', { type: 'pick', playerId: 'player1' });
    expect(mockPlay).toHaveBeenCalledTimes(1);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Lions picked Player 1. It is your turn.',
    );
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  test('a sale has its moment, and so does a ruling', async () => {
    const server = await openLot();
    await server.play('Mine', { type: 'bid', amount: 60 });
    for (const teamId of ['Lions', 'Owls', 'Rams']) await server.play(teamId, { type: 'pass' });
    expect(screen.getByText('Player 1 to you for 60.')).toBeOnTheScreen();
    await elapse(3000);
    expect(screen.queryByText('SOLD')).toBeNull();
    await server.play('Lions', { type: 'pause' });
    expect(screen.getByText('The commissioner paused the draft.')).toBeOnTheScreen();
  });

  test('muted, being outbid still vibrates', async () => {
    const server = await openLot();
    fireEvent.press(button('Mute'));
    await server.play('Mine', { type: 'bid', amount: 51 });
    await server.play('Owls', { type: 'bid', amount: 52 });
    await server.play('Rams', { type: 'bid', amount: 53 });
    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(mockPlay).not.toHaveBeenCalled();
    fireEvent.press(button('Turn sound on'));
  });
});

test('on iOS a sheet takes over the window of the one that it replaces, and a choice opens above it', async () => {
  await renderRoom();
  fireEvent.press(button('Room menu'));
  const windowOf = () => screen.UNSAFE_getByType(Modal).instance;
  const menuWindow = windowOf();
  fireEvent.press(screen.getByText('My squad'));
  expect(screen.getByText('No players yet')).toBeOnTheScreen();
  expect(windowOf() === menuWindow).toBe(Platform.OS === 'ios');

  for (const name of ['Close', 'Filter and sort', 'Sort by: Rank']) fireEvent.press(button(name));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
});
