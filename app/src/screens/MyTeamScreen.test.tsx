import { fakeHttp } from '@/testing/fakeHttp';
import { renderScreen } from '@/testing/renderScreen';
import { leaguePlayer, answerForSeason } from '@/testing/seasonExamples';
import { fireEvent, screen } from '@testing-library/react-native';
import { MyTeamScreen } from './MyTeamScreen';

jest.mock('axios', () => jest.requireActual('@/testing/fakeHttp').axiosOnFakeHttp());

function answerSquad(...starterIds) {
  const member = (name) =>
    leaguePlayer(name, { isStarting: starterIds.includes(name), isLocked: name === 'Asha' });
  const data = { canSetLineup: true, players: ['Asha', 'Bela', 'Cara'].map(member) };
  fakeHttp.answers['GET /leagues/league/teams/A/squad'] = { data };
}

function renderTeam(answer) {
  answerForSeason();
  answerSquad('Asha', 'Bela');
  fakeHttp.answers['PUT /leagues/league/teams/A/lineup'] = answer;
  renderScreen(() => <MyTeamScreen leagueId="league" />);
}

test('starting a reserve in a full lineup swaps them for a starter who is not locked', async () => {
  renderTeam({ data: { ok: true } });
  fireEvent.press(await screen.findByLabelText('Start Cara'));
  expect(screen.queryByLabelText('Bench Asha')).toBeNull();
  expect(screen.getByRole('radio')).toHaveTextContent(/Bela/);

  answerSquad('Asha', 'Cara');
  fireEvent.press(screen.getByRole('radio'));
  expect(await screen.findByRole('button', { name: 'Start Bela', disabled: false })).toBeOnTheScreen();
  expect(JSON.parse(fakeHttp.requests.find(({ method }) => method === 'put').data)).toEqual({
    starterIds: ['Asha', 'Cara'],
  });
});

test('a refused change shows its reason and leaves the lineup as it was', async () => {
  renderTeam({
    status: 409,
    data: { code: 'playerLocked', message: 'Bela is locked until the match ends.' },
  });
  fireEvent.press(await screen.findByLabelText('Bench Bela'));

  expect(await screen.findByText('Bela is locked until the match ends.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bench Bela')).toBeEnabled();
});
