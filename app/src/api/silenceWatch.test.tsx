import { FakeSocket } from '@/testing/fakeSocket';
import { elapse, renderRoom } from '@/testing/renderRoom';
import { fireEvent, screen } from '@testing-library/react-native';

const bidButton = () => screen.getByRole('button', { name: 'Bid 6' });
const reconnecting = () => screen.queryByText(/^Reconnecting/);

async function openLot() {
  jest.useFakeTimers();
  const server = await renderRoom();
  await server.play('Lions', { type: 'nominate', playerId: 'player1', amount: 5 });
  return server;
}

function killLine() {
  FakeSocket.latest.pong();
  FakeSocket.latest.answersPings = false;
}

test('a move that gets no answer shows "Reconnecting" within 2 s, and the line is replaced within 5', async () => {
  await openLot();
  killLine();
  fireEvent.press(bidButton());
  await elapse(2000);
  expect(reconnecting()).toBeOnTheScreen();
  expect(bidButton()).toBeDisabled();
  await elapse(3000);
  expect(FakeSocket.opened).toHaveLength(2);
});

test('an idle live room says so within 3 s, and carries on if the line was only slow', async () => {
  await openLot();
  killLine();
  await elapse(3000);
  expect(reconnecting()).toBeOnTheScreen();
  FakeSocket.latest.pong();
  expect(bidButton()).toBeEnabled();
  expect(FakeSocket.opened).toHaveLength(1);
});

test('a paused room asks no more often than the heartbeat', async () => {
  const server = await openLot();
  await server.play('Lions', { type: 'pause' });
  const before = FakeSocket.latest.sentOf('ping').length;
  await elapse(12_000);
  expect(FakeSocket.latest.sentOf('ping').length - before).toBe(3);
});
