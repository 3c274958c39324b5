import { zeroFigures } from '@fcl/core/cricket/figures';
import { expect, test } from 'vitest';
import { completeLines } from './completeLines';

const line = (key, figures, innings = 1) => ({ key, innings, ...zeroFigures(), ...figures });
const scope = (figures, hasInnings = true) => ({ figures, hasInnings, hasStatus: false });

test("a bowling card keeps the batting, an all-rounder's included, and replaces the bowling", () => {
  const stored = [line('a', { runs: 41 }), line('b', { runs: 7, wickets: 1 }), line('slip', { wickets: 2 })];
  expect(completeLines([line('b', { wickets: 3 })], stored, scope(['wickets']))).toEqual([
    line('a', { runs: 41 }),
    line('b', { runs: 7, wickets: 3 }),
  ]);
});

test("the second innings' card keeps the first", () => {
  const [first, second] = [line('a', { runs: 41 }), line('b', { runs: 9 }, 2)];
  expect(completeLines([second], [first], scope(['runs', 'wickets']))).toEqual([first, second]);
});

test('a whole card replaces every innings, and keeps only what it has no column for', () => {
  const card = [line('a', { runs: 41 })];
  expect(completeLines(card, [line('a', { runs: 41 }, 2)], scope(['runs', 'wickets']))).toBeNull();
  expect(completeLines(card, [line('b', { runs: 1, catches: 2 }, 2)], scope(['runs', 'wickets']))).toEqual([
    line('b', { catches: 2 }, 2),
    ...card,
  ]);
});

test("each side's card finds an innings of its own when neither names one", () => {
  const batting = scope(['runs'], false);
  const hosts = [line('a', { runs: 1 }), line('b', { runs: 2 })];
  const visitors = (runs, innings) => [line('c', { runs }, innings), line('d', { runs: 4 }, innings)];
  const both = completeLines(visitors(3), hosts, batting);
  expect(both).toEqual([...hosts, ...visitors(3, 2)]);
  expect(completeLines(visitors(30), both, batting)).toEqual([...hosts, ...visitors(30, 2)]);
});
