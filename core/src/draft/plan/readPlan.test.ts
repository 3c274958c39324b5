import { player } from '@fcl/core/draft/testing/pools';
import { expect, test } from 'vitest';
import { readPlan } from './readPlan';

const FRANCHISES = [
  { id: 'n', name: 'Northland', shortCode: 'NOR' },
  { id: 's', name: 'Southland', shortCode: 'SOU' },
];
const POOL = [
  player('asha', { name: 'Asha Rao', realTeamId: 'n' }),
  player('mira', { name: 'Mira Rao', realTeamId: 's' }),
  player('tara', { name: 'Tara Quill', realTeamId: 's' }),
  player('zoe', { name: 'Zoë Sciver-Brunt', realTeamId: 'n' }),
];
const read = (text) => readPlan(text, POOL, FRANCHISES).lines;
const plain = (text) =>
  read(text).map(({ players, limit }) => [players.map(({ id }) => id).join('/'), limit]);

test.each([
  ['a note', 'Asha Rao 120\nquill\nzoe sciver-brunt - 7'],
  ['a numbered list', '1. Rao (NOR): 120\n2) T Quill\n\n3 Sciver-Brunt up to 7'],
  ['bullets', '• Asha Rao @ ₹120\r\n- Tara Quill\r\n* Zoë Sciver-Brunt=7'],
  ['one line', 'Asha Rao 120, Quill, Zoe Sciver-Brunt 7'],
  ['surnames first', 'Rao, Asha, 120\nQuill, Tara\nSciver-Brunt, Zoë, 7'],
  ['spreadsheet rows', '1\tRao\tNorthland\t120\n2\tTara Quill\tSOU\t\n3\tZoe Sciver-Brunt\tNOR\t7.00'],
  [
    'a titled sheet',
    'My plan\n;;\nPRICE;Runs;Player\n120;400;Asha Rao\n;12;Tara Quill\n7;88;Zoe Sciver-Brunt',
  ],
])('%s gives the same plan', (_, text) => {
  expect(plain(text)).toEqual([
    ['asha', 120],
    ['tara', null],
    ['zoe', 7],
  ]);
});

test('a name that fits several or nobody is not guessed', () => {
  expect(plain('Rao 50\nQuil 9\nAsha Rao (SOU)')).toEqual([
    ['asha/mira', 50],
    ['', 9],
    ['', null],
  ]);
});

test.each(['Quill 12.5', 'Quill\t1,5', 'Quill,1,5', 'Quill 0', 'Quill 1000', 'Quill\t-5', 'Quill\t400\t12'])(
  'no price is read from %j',
  (text) => {
    expect(read(text)).toMatchObject([
      { players: [{ id: 'tara' }], limit: null, priceFault: expect.any(String) },
    ]);
  },
);

test('a list past the limit is refused with the limit', () => {
  const refusalOf = (text) => readPlan(text, POOL, FRANCHISES).tooLarge;
  expect(refusalOf('Rao\n'.repeat(500))).toBeNull();
  expect(refusalOf('Rao\n'.repeat(501))).toContain('500 rows');
});
