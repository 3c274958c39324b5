import { fakeHttp } from '@/testing/fakeHttp';
import { renderScreen } from '@/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { MockDraftScreen } from './MockDraftScreen';

jest.mock('axios', () => jest.requireActual('@/testing/fakeHttp').axiosOnFakeHttp());
jest.mock('@/api/serverUrl', () => ({ serverUrl: () => 'http://localhost' }));

function openWithPoolOf(playerCount) {
  const tournament = { id: 'cup', name: 'Cup', season: '2027', status: 'upcoming' };
  fakeHttp.answers = {
    'GET /mocks': { data: [] },
    'GET /tournaments': { data: [tournament] },
    'GET /tournaments/cup': { data: { tournament, realTeams: [{ id: 'mi', name: 'Mumbai', playerCount }] } },
    'POST /mocks': { status: 409, data: { code: 'tooManyMocks', message: 'Discard one first.' } },
  };
  renderScreen(MockDraftScreen);
}

test('it sends my choices, and shows a refusal inline', async () => {
  openWithPoolOf(200);
  fireEvent.press(await screen.findByText('Auction'));
  await screen.findByText('Bid for 15 players with a budget of 999.');
  fireEvent.press(screen.getByLabelText('Loyal franchise: None'));
  fireEvent.press(screen.getByText('Mumbai'));
  fireEvent.press(screen.getByText('Start mock draft'));
  expect(await screen.findByText('Discard one first.')).toBeOnTheScreen();
  expect(JSON.parse(fakeHttp.requests.find(({ method }) => method === 'post').data)).toEqual({
    tournamentId: 'cup',
    draftType: 'auction',
    slot: null,
    loyalRealTeamId: 'mi',
  });
});

test('it says why a tournament is too small for ten teams', async () => {
  openWithPoolOf(28);
  expect(await screen.findByText(/need 30 players, but the pool has 28/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Start mock draft')).toBeDisabled();
});
