import { ApiError } from '@/api/ApiError';
import * as client from '@/api/client';
import { setReachable } from '@/stores/connection';
import { FakeSocket } from '@/testing/fakeSocket';
import { elapse, renderRoom } from '@/testing/renderRoom';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const button = (name) => screen.getByRole('button', { name });
const sent = (type) => FakeSocket.latest.sentOf(type);
const amountsBid = () => sent('bid').map(({ amount }) => amount);
const atOnce = (server, teamId, command) => server.apply(teamId, command).forEach(FakeSocket.latest.deliver);

function touch(name, pageY = 600) {
  const [control, event] = [button(name), { nativeEvent: { pageX: 200, pageY } }];
  for (const phase of ['pressIn', 'pressOut', 'press']) fireEvent(control, phase, event);
}

async function openLot(amount = 5) {
  const server = await renderRoom();
  await server.play('Lions', { type: 'nominate', playerId: 'player1', amount });
  return server;
}

async function myPick() {
  const server = await renderRoom({ draftType: 'snake' });
  await server.play('Lions', { type: 'pick', playerId: 'player1' });
  return server;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00:00Z') }));

describe('a tap means what its control said a moment before', () => {
  test.each([0, 60, 280, 390])('a rival’s bid %d ms before it never raises it, and is named', async (ms) => {
    const server = await openLot();
    atOnce(server, 'Owls', { type: 'bid', amount: 600 });
    await elapse(ms);
    touch('Bid 601');
    expect(amountsBid()).toEqual([6]);

    FakeSocket.latest.deliver({ type: 'refused', id: sent('bid')[0].id, code: 'bidTooLow', message: 'No.' });
    await elapse(0);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Owls got there first with 600/);
  });

  test('a price that has stood for half a second is bid', async () => {
    const server = await openLot();
    atOnce(server, 'Owls', { type: 'bid', amount: 12 });
    await elapse(500);
    touch('Bid 13');
    expect(amountsBid()).toEqual([13]);
  });

  test('a late tap on Bid cannot land on Match', async () => {
    const server = await openLot(50);
    for (const teamId of ['Mine', 'Owls', 'Rams']) atOnce(server, teamId, { type: 'pass' });
    touch('Match 50');
    expect(sent('match')).toEqual([]);
    await elapse(700);
    touch('Match 50');
    expect(sent('match')).toHaveLength(1);
  });

  test('a row that has just moved does nothing, and the room says why', async () => {
    const server = await renderRoom({ draftType: 'snake' });
    atOnce(server, 'Lions', { type: 'pick', playerId: 'player1' });
    await elapse(200);
    touch('Queue Player 3', 300);
    await elapse(100);
    expect(server.save).not.toHaveBeenCalled();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Lions has just taken Player 1/);
  });
});

describe('when the whole room shifts', () => {
  const keyboard = (event) =>
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 340, height: 300 } }));
  const resize = (height) =>
    fireEvent(screen.getByTestId(/^frame/), 'layout', { nativeEvent: { layout: { height } } });
  afterEach(() => keyboard('keyboardDidHide'));

  test('a row that the keyboard has just moved, up or down, does nothing until it has stood', async () => {
    const server = await myPick();
    for (const event of ['keyboardDidShow', 'keyboardDidHide']) {
      keyboard(event);
      await elapse(200);
      touch('Queue Player 3', 300);
      await elapse(700);
      expect(server.save).not.toHaveBeenCalled();
    }
    touch('Queue Player 3', 300);
    await elapse(100);
    expect(server.instructions.queue).toEqual(['player3']);
  });

  test('a bid that has just slid under the finger is not made', async () => {
    await openLot();
    resize(640);
    resize(340);
    await elapse(200);
    touch('Bid 6');
    expect(amountsBid()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/our tap did nothing/);
  });

  test('a touch that itself closes the keyboard counts', async () => {
    await openLot();
    keyboard('keyboardDidShow');
    await elapse(500);
    const event = { nativeEvent: { pageX: 200, pageY: 300 } };
    fireEvent(button('Bid 6'), 'pressIn', event);
    await elapse(30);
    keyboard('keyboardDidHide');
    for (const phase of ['pressOut', 'press']) fireEvent(button('Bid 6'), phase, event);
    expect(amountsBid()).toEqual([6]);
  });
});

describe('a double tap makes one move', () => {
  test('on a raise', async () => {
    const server = await openLot();
    touch('Bid 25 (+20)');
    atOnce(server, 'Mine', { type: 'bid', amount: 25 });
    atOnce(server, 'Owls', { type: 'bid', amount: 26 });
    await elapse(550);
    touch('Bid 46 (+20)');
    expect(amountsBid()).toEqual([25]);
  });

  test('on the button that queues the next player', async () => {
    const server = await renderRoom({ draftType: 'snake' });
    touch('Add Player 1 to queue');
    await elapse(480);
    touch('Add Player 2 to queue');
    await elapse(100);
    expect(server.instructions.queue).toEqual(['player1']);
  });

  test.each([100, 550])('its second half, %d ms on, does not fall through a closing sheet', async (ms) => {
    await myPick();
    touch('Filter and sort', 200);
    await elapse(1000);
    touch('Show players');
    await elapse(ms);
    touch('Draft Player 2');
    expect(sent('pick')).toEqual([]);
    await elapse(700);
    touch('Draft Player 2');
    expect(sent('pick')).toHaveLength(1);
  });

  test('what a sheet has just uncovered does nothing, wherever the last tap was', async () => {
    await myPick();
    touch('Filter and sort', 200);
    await elapse(1000);
    touch('Close', 100);
    await elapse(300);
    touch('Draft Player 2');
    expect(sent('pick')).toEqual([]);
  });
});

describe('what is typed', () => {
  test.each(['12.5', '1,5', '1e2', '-7', '0'])('a bid of "%s" is refused as typed', async (text) => {
    await openLot();
    fireEvent.changeText(screen.getByLabelText('Your bid'), text);
    fireEvent(screen.getByLabelText('Your bid'), 'submitEditing');
    expect(screen.getByLabelText('Your bid')).toHaveDisplayValue(text);
    expect(screen.getByRole('alert')).toHaveTextContent(/whole number/);
    expect(amountsBid()).toEqual([]);
  });

  test('a bid outlasts a pause', async () => {
    const server = await openLot();
    fireEvent.changeText(screen.getByLabelText('Your bid'), '40');
    for (const type of ['pause', 'resume']) await server.play('Lions', { type });
    expect(button('Bid 40')).toBeEnabled();
  });

  test.each([
    ['80', [{ playerId: 'player2', amount: 80 }], null],
    ['8.5', [], /was not saved/],
  ])('a limit of "%s" is saved when its sheet closes, or the room says why not', async (text, kept, told) => {
    const server = await openLot();
    fireEvent.press(screen.getByText('Player 2'));
    fireEvent.changeText(screen.getByLabelText('Bid up to'), text);
    touch('Close', 100);
    await elapse(100);
    expect(server.instructions.ceilings).toEqual(kept);
    if (told) expect(screen.getByRole('alert')).toHaveTextContent(told);
  });
});

test('a star that could not be saved empties again though nothing can be reloaded, and is disabled offline', async () => {
  await myPick();
  client.call.mockRejectedValue(new ApiError('offline', { code: 'offline', message: 'You are offline.' }));
  touch('Queue Player 3', 300);
  await elapse(100);
  expect(button('Queue Player 3')).toBeEnabled();
  act(() => setReachable('network', false));
  expect(button('Queue Player 3')).toBeDisabled();
});

describe('the line above the buttons', () => {
  test('says at once that a move is on its way', async () => {
    await openLot();
    touch('Bid 6');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(button('Bid 6')).toBeBusy();
  });

  test.each([
    ['the lot is sold', 0, ['Mine', 'Owls', 'Rams'].map((teamId) => [teamId, { type: 'pass' }])],
    ['it has been read and the price has moved', 3000, [['Owls', { type: 'bid', amount: 9 }]]],
  ])('drops a refusal once %s', async (_when, ms, moves) => {
    const server = await openLot();
    touch('Bid 6');
    FakeSocket.latest.deliver({ type: 'refused', id: sent('bid')[0].id, code: 'no', message: 'No.' });
    await elapse(0);
    expect(screen.getByText('No.')).toBeOnTheScreen();
    for (const [teamId, command] of moves) atOnce(server, teamId, command);
    await elapse(ms);
    expect(screen.queryByText('No.')).toBeNull();
  });

  test('says why a raise is greyed', async () => {
    await openLot(990);
    expect(screen.getByText('Greyed raises are past your maximum of 995')).toBeOnTheScreen();
  });
});

test('an empty search blames a filter only when one hides the player', async () => {
  await myPick();
  fireEvent.changeText(screen.getByLabelText('Search players'), 'Zzyzx');
  expect(screen.getByText(/^Nobody in this draft has that name/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search players'), 'Player 17');
  fireEvent.press(button('Filter and sort'));
  fireEvent.press(screen.getByRole('radio', { name: 'Bowler' }));
  expect(screen.getByText(/^Your filter hides/)).toBeOnTheScreen();
});
