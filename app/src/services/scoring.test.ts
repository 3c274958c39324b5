import { queryClient } from '@/api/cache';
import { leagueQuery } from './leagues';
import { applyScore, matchupsQuery, scorecardQuery, standingsQuery } from './scoring';

afterEach(() => queryClient.clear());

test('a score message stores its tables, and makes only its league’s other figures stale', () => {
  const queries = {
    standings: standingsQuery('mine'),
    currentPeriod: matchupsQuery('mine'),
    chosenPeriod: matchupsQuery('mine', 'period'),
    scorecard: scorecardQuery('mine', 'match'),
    rules: leagueQuery('mine'),
    otherLeague: scorecardQuery('other', 'match'),
  };
  for (const { queryKey } of Object.values(queries)) queryClient.setQueryData(queryKey, 'old');
  const stateOf = (name) => queryClient.getQueryState(queries[name].queryKey);

  applyScore({ type: 'score', leagueId: 'mine', standings: 'new', table: 'new' });

  expect([stateOf('standings').data, stateOf('currentPeriod').data]).toEqual(['new', { table: 'new' }]);
  expect(Object.keys(queries).filter((name) => stateOf(name).isInvalidated)).toEqual([
    'chosenPeriod',
    'scorecard',
  ]);
});
