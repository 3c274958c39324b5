import { renderScreen } from '@/testing/renderScreen';
import { answerForSeason } from '@/testing/seasonExamples';
import { matchOn, runsBy } from '@fcl/core/scoring/testing/examples';
import { screen } from '@testing-library/react-native';
import { StandingsScreen } from './StandingsScreen';

jest.mock('axios', () => jest.requireActual('@/testing/fakeHttp').axiosOnFakeHttp());

function renderStandings(phase) {
  answerForSeason({ phase }, [matchOn(1, runsBy({ b: 40, d: 40, a: 9 }))]);
  renderScreen(() => <StandingsScreen leagueId="league" />);
}

test('a running period is shown as provisional', async () => {
  renderStandings('season');
  expect(await screen.findByLabelText('Place 3, Team A, A, 2 points')).toBeOnTheScreen();
  expect(screen.getByText('Provisional')).toBeOnTheScreen();
});

test('an ended league names everyone who shares the title', async () => {
  renderStandings('ended');
  expect(await screen.findByText('Team B and Team D shared the title.')).toBeOnTheScreen();
});
