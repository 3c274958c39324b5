import { together } from './queries';

const loaded = (data, error = null) => ({ data, error, isFetching: false, refetch: jest.fn() });

test('queries taken together have data once they all do, even saved data while offline', () => {
  expect(together({ league: loaded(1), trades: loaded(2, { kind: 'offline' }) }).data).toEqual({
    league: 1,
    trades: 2,
  });
});

test.each([
  ['has not loaded', loaded(undefined, { kind: 'offline' })],
  ['was refused since it was saved', loaded(2, { kind: 'refused' })],
])('they report and retry the one that %s', (_, trades) => {
  expect(together({ league: loaded(1), trades })).toEqual({ ...trades, data: undefined });
});
