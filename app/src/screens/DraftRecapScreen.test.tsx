import { call } from '@/api/client';
import { renderScreen } from '@/testing/renderScreen';
import { snake } from '@fcl/core/draft/testing/table';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { DraftRecapScreen } from './DraftRecapScreen';

// The pool's cache entry sets a minute's timer, which would keep Jest open.
jest.useFakeTimers();

const mockWrite = jest.fn();
jest.mock('@/api/client');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create: jest.fn(), write: mockWrite })),
}));

function openRecap(changePlayer = (player) => player) {
  const table = snake();
  const teams = [...'ABCD'].map((id) => ({ id, name: `Team ${id}` }));
  const answers = {
    '/drafts/:draftId': {
      id: 'draft',
      name: 'Sunday League',
      leagueId: 'league',
      myTeamId: 'B',
      teams,
      realTeams: [],
    },
    '/drafts/:draftId/state': { state: table.playOut() },
    '/drafts/:draftId/pool': table.room.pool.players.map(changePlayer),
    '/drafts/:draftId/results': { fileName: 'results.csv', csv: 'Pick,Team' },
  };
  call.mockImplementation(async ({ path }) => answers[path]);
  renderScreen(DraftRecapScreen, { draftId: 'draft' });
}

test("a league's recap cannot be discarded, and hands its results to the share sheet", async () => {
  openRecap();
  expect(await screen.findByText('Projected standings')).toBeOnTheScreen();
  expect(screen.queryByText('Discard')).toBeNull();
  fireEvent.press(screen.getByText('Export results as CSV'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'cache/results.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  expect(mockWrite).toHaveBeenCalledWith('Pick,Team');
});

test('with no past figures it projects nothing, and opens on my squad', async () => {
  openRecap((player) => ({ ...player, past: null }));
  expect(await screen.findByText('Player 2')).toBeOnTheScreen();
  expect(screen.queryByText(/Project/)).toBeNull();
});
