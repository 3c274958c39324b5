import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { expect, test } from 'vitest';
import { rankPlayers } from './rankPlayers';
import { player, record } from './testing/pools';

const order = (players, categories = CATEGORY_IDS) => rankPlayers(players, categories).map(({ id }) => id);
const withPast = (id, figures) => player(id, { past: record(figures) });

test('only the enabled categories count', () => {
  const players = [withPast('batter', { runs: 500 }), withPast('bowler', { wickets: 20 })];
  expect(order(players, ['runs'])).toEqual(['batter', 'bowler']);
  expect(order(players, ['wickets'])).toEqual(['bowler', 'batter']);
});

test('figures count per match, shrunk for small samples', () => {
  const players = [
    withPast('plodder', { matches: 28, runs: 600 }),
    withPast('oneGame', { matches: 1, runs: 90 }),
    withPast('star', { matches: 12, runs: 550 }),
  ];
  expect(order(players, ['runs'])).toEqual(['star', 'plodder', 'oneGame']);
});

test('rates are weighted by balls, and a lower economy is better', () => {
  const batters = [
    withPast('cameo', { runs: 12, ballsFaced: 3 }),
    withPast('hitter', { runs: 540, ballsFaced: 300 }),
    withPast('anchor', { runs: 360, ballsFaced: 300 }),
  ];
  expect(order(batters, ['strikeRate'])).toEqual(['hitter', 'cameo', 'anchor']);
  const bowlers = [
    withPast('costly', { runsConceded: 500, ballsBowled: 300 }),
    withPast('miser', { runsConceded: 300, ballsBowled: 300 }),
  ];
  expect(order(bowlers, ['economy'])).toEqual(['miser', 'costly']);
});

test("the operator's ranks come first, and value never rises down the ranking", () => {
  const ranked = rankPlayers(
    [
      withPast('star', { runs: 700 }),
      player('second', { operatorRank: 20 }),
      { ...withPast('first', { runs: 10 }), operatorRank: 3 },
    ],
    ['runs'],
  );
  expect(ranked.map(({ id, rank }) => `${rank} ${id}`)).toEqual(['1 first', '2 second', '3 star']);
  expect(ranked[0].value).toBeGreaterThan(ranked[1].value);
  expect(ranked[1].value).toBeGreaterThan(ranked[2].value);
});

test('ranks without figures still make better players worth more', () => {
  const [first, second] = rankPlayers(
    [player('b', { operatorRank: 2 }), player('a', { operatorRank: 1 })],
    ['runs'],
  );
  expect(first.value).toBeGreaterThan(second.value);
});

test('with no history, players go by role and then name', () => {
  const players = [
    player('Abe', { role: 'bowl' }),
    player('Zed', { role: 'ar' }),
    player('Cal'),
    player('bo'),
  ];
  expect(order(players)).toEqual(['Zed', 'bo', 'Cal', 'Abe']);
});
