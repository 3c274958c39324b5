import { queryClient } from '@/api/cache';
import { activityQuery } from './activity';
import { leagueQuery } from './leagues';
import { reloadLeague } from './leagueTopics';
import { squadQuery } from './rosters';
import { standingsQuery } from './scoring';
import { tradesQuery } from './trades';

const QUERIES = {
  rules: leagueQuery('mine'),
  standings: standingsQuery('mine'),
  squad: squadQuery('mine', 'team'),
  trades: tradesQuery('mine'),
  activity: activityQuery('mine'),
  otherLeague: tradesQuery('other'),
};
const WHOLE_LEAGUE = ['rules', 'standings', 'squad', 'trades', 'activity'];

afterEach(() => queryClient.clear());

test.each([
  [['lineups'], ['squad']],
  [
    ['trades', 'activity'],
    ['trades', 'activity'],
  ],
  [['rosters'], ['standings', 'squad']],
  [['league'], WHOLE_LEAGUE],
  [['from a later version'], WHOLE_LEAGUE],
  [undefined, WHOLE_LEAGUE],
])('a change to %j reloads only %j', (topics, reloaded) => {
  for (const { queryKey } of Object.values(QUERIES)) queryClient.setQueryData(queryKey, 'old');
  reloadLeague('mine', topics);
  expect(
    Object.keys(QUERIES).filter((name) => queryClient.getQueryState(QUERIES[name].queryKey).isInvalidated),
  ).toEqual(reloaded);
});
