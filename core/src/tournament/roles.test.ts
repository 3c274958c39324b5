import { expect, test } from 'vitest';
import { inferRole, readRole, rolesClash } from './roles';

test.each([
  ['bat', ['Batter', 'BATSMAN', 'Top-order batter', 'Opener']],
  ['bowl', ['Bowler', 'bowl', 'Leg spinner', 'Pacer']],
  ['ar', ['All Rounder', 'Batting all-rounder', 'AR']],
  ['wk', ['Wicket Keeper', 'WK-Batsman', 'Wicketkeeper batter', 'Batter (wk)']],
  [undefined, ['', 'Captain']],
])('%s is spelt %j', (role, spellings) => {
  expect(spellings.map(readRole)).toEqual(spellings.map(() => role));
});

test.each([
  [0, 0, 0, null],
  [200, 12, 0, 'bat'],
  [200, 0, 1, 'wk'],
  [120, 200, 0, 'ar'],
  [15, 300, 0, 'bowl'],
])('%i balls faced, %i bowled and %i stumpings suggest %s', (ballsFaced, ballsBowled, stumpings, role) => {
  expect(inferRole({ ballsFaced, ballsBowled, stumpings })).toBe(role);
});

test.each([
  ['bowl', 'wk', true],
  ['bat', 'bowl', true],
  ['bat', 'wk', false],
  ['bowl', 'ar', false],
  ['bowl', null, false],
])('whether %s clashes with %s is %s', (a, b, clashes) => {
  expect(rolesClash(a, b)).toBe(clashes);
});
