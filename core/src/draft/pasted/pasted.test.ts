import { indexPool } from '@fcl/core/draft/room';
import { player } from '@fcl/core/draft/testing/pools';
import { auction, called, snake } from '@fcl/core/draft/testing/table';
import { expect, test } from 'vitest';
import { askAbout, matchNames } from './matchNames';
import { planSales } from './planSales';
import { readSales } from './readSales';

const KOHLI = { player: 'Virat Kohli', team: 'Long Hops', price: 120, viaRtm: true };

test.each([
  'Virat Kohli\tLong Hops\t120\tY',
  'Virat Kohli\tLong Hops\t₹120\tY\nTotal\t\t120',
  'Virat Kohli;Long Hops;120,00;yes\r\n\r\n',
  'Auction night\n\nRTM,Price (cr),Sold to,Team,PLAYER NAME\nTRUE,120.0,Long Hops,RCB,Virat Kohli\n,,Unsold,MI,Someone',
  '\ufeffPick,Team,Player,Role,Franchise,Rank,Price,List price,Right to Match\n1,Long Hops,Virat Kohli,bat,RCB,3,120,99,yes',
])('%j is one sale', (text) => {
  expect(readSales(text, true).sales).toMatchObject([KOHLI]);
});

test.each([
  [
    'Kohli,Long Hops,10\n\nBumrah,Long Hops,12.5',
    'Row 3: the price “12.5” is not a whole number of 1 or more.',
  ],
  ['Kohli\tLong Hops\t1,000', 'Row 1: the price “1,000” is not a whole number of 1 or more.'],
  ['Kohli,Long Hops,10,maybe', 'Row 1: for Right to Match write yes or no, not “maybe”.'],
  ['Kohli,,10', 'Row 1 names no team.'],
  ['Kohli,Long Hops', 'Row 1 has no price.'],
  ['Player,Team\nKohli,Long Hops', 'Row 1 has no heading “Price”.'],
  ['Team,Price\nLong Hops,5', 'Row 1 has no heading “Player”.'],
  ['Player,Team,Price', 'There are no picks in that text.'],
  ['Kohli,Long Hops,1\n'.repeat(501), 'Paste at most 500 rows.'],
])('bad text %# is refused with its cause', (text, problem) => {
  expect(readSales(text, true)).toEqual({ problem });
});

const cast = {
  pool: indexPool([
    player('kohli', { name: 'Virat Kohli' }),
    player('rohit', { name: 'Rohit Sharma' }),
    player('ishant', { name: 'Ishant Sharma', realTeamId: 'U' }),
  ]),
  teams: [{ id: 'A', name: 'Long Hops', managerName: 'Asha' }],
  realTeams: [{ id: 'U', name: 'Udaipur', shortCode: 'UDR' }],
};
const match = (text, answers = {}) => matchNames(askAbout(readSales(text, false).sales, cast), answers);

test('a name that fits several players or none is asked about, and an unknown team only once', () => {
  const text = 'kohli,asha\nSharma,Hoppers\nNobody,hoppers';
  const { sales, questions } = match(text);
  expect(sales).toMatchObject([{ playerId: 'kohli', teamId: 'A' }]);
  expect(questions).toMatchObject([
    { about: 'team', row: 2, fittingIds: [] },
    { about: 'player', row: 2, fittingIds: ['rohit', 'ishant'] },
    { about: 'player', row: 3, fittingIds: [] },
  ]);
  const [team, sharma, nobody] = questions.map(({ key }) => key);
  expect(match(text, { [team]: 'A', [sharma]: 'rohit', [nobody]: null }).sales).toMatchObject([
    { playerId: 'kohli' },
    { playerId: 'rohit' },
  ]);
});

test('a franchise tells namesakes apart', () => {
  expect(match('Player,Team,Franchise\nSharma,Long Hops,UDR').sales).toMatchObject([{ playerId: 'ishant' }]);
});

const rows = (...sales) =>
  sales.map(([teamId, playerId, price = null], index) => ({
    row: index + 1,
    teamId,
    playerId,
    price,
    viaRtm: false,
  }));

test('snake rows that come squad by squad are dealt into their turns', () => {
  const { state, room } = called(snake());
  const squads = rows(['A', 'p1'], ['B', 'p2'], ['D', 'p4'], ['D', 'p5'], ['C', 'p3']);
  expect(planSales(state, room.pool, squads)).toMatchObject({
    fault: null,
    sales: [1, 2, 5, 3, 4].map((row) => ({ row })),
  });
  expect(planSales(state, room.pool, squads.slice(0, 4)).fault).toMatchObject({
    row: 3,
    message: 'Pick 3 belongs to another team.',
  });
});

test('rows that are on the board already are passed over, and one that differs is at fault', () => {
  const table = called(auction());
  table.send('A', 'record', { sale: { teamId: 'A', playerId: 'p1', price: 10, viaRtm: false } });
  const plan = (...sales) => planSales(table.state, table.room.pool, rows(...sales));
  expect(plan(['A', 'p1', 10], ['B', 'p2', 5])).toMatchObject({
    alreadyRecorded: 1,
    sales: [{ row: 2 }],
    fault: null,
  });
  expect(plan(['B', 'p2', 5], ['A', 'p1', 11]).fault).toMatchObject({
    row: 2,
    message: 'Player 1 is already taken.',
  });
});
