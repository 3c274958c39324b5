import { fakeHttp } from '@/testing/fakeHttp';
import { renderScreen } from '@/testing/renderScreen';
import { leaguePlayer, answerForSeason } from '@/testing/seasonExamples';
import { matchOn, totals } from '@fcl/core/scoring/testing/examples';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScorecardScreen } from './ScorecardScreen';

jest.mock('axios', () => jest.requireActual('@/testing/fakeHttp').axiosOnFakeHttp());

function renderScorecard(status, lines) {
  answerForSeason();
  const data = { match: matchOn(1, [], status), isInSchedule: true, lines };
  fakeHttp.answers['GET /leagues/league/matches/day-1'] = { data };
  renderScreen(ScorecardScreen, { leagueId: 'league', matchId: 'day-1' });
}

test('a live practice match is labelled as simulated and opens at its latest innings', async () => {
  renderScorecard('live', [
    { innings: 1, player: leaguePlayer('Asha'), figures: totals({ runs: 45, ballsFaced: 30 }), teamId: 'A' },
    { innings: 2, player: leaguePlayer('Bela'), figures: totals({ ballsBowled: 21 }), teamId: null },
  ]);
  expect(await screen.findByText(/Simulated/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bela, overs: 3.3')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('1st innings'));
  expect(screen.getByLabelText('Asha, Strike Rate: 150.0')).toBeOnTheScreen();
});

test('an abandoned match says that nothing counts', async () => {
  renderScorecard('abandoned', []);
  expect(await screen.findByText('Nothing from a match with no result counts.')).toBeOnTheScreen();
});
