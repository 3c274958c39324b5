import { expect, test } from 'vitest';
import { findTeam, learnLabel, makeShortCode } from './teamNames';

const teamsOf = (...names) =>
  names.reduce(
    (teams, name, id) => [...teams, { id: `team-${id}`, name, shortCode: makeShortCode(name, teams) }],
    [],
  );
const PAIRS = [
  ['CSK', 'Chennai Super Kings'],
  ['PBKS', 'Punjab Kings'],
  ['SRH', 'Sunrisers Hyderabad'],
  ['IND', 'India'],
  ['IRE', 'Ireland'],
  ['NED', 'Netherlands'],
  ['NEP', 'Nepal'],
  ['SA', 'South Africa'],
  ['SL', 'Sri Lanka'],
  ['USA', 'United States of America'],
];

test.each(PAIRS)('%s and %s find each other', (code, name) => {
  expect(findTeam(code, teamsOf(...PAIRS.map((pair) => pair[1]))).name).toBe(name);
  expect(findTeam(name, teamsOf(...PAIRS.map((pair) => pair[0]))).name).toBe(code);
});

test('a renamed city and a "Women" suffix are the same team', () => {
  expect(findTeam('Royal Challengers Bangalore', teamsOf('Royal Challengers Bengaluru'))).toBeDefined();
  expect(findTeam('india', teamsOf('India Women'))).toBeDefined();
});

test.each([
  ['Ireland', ['IND']],
  ['India A', ['India']],
  ['Sydney Thunder', ['Sydney Sixers']],
  ['Southern Stars', ['Sydney Sixers']],
])('%s is not among %j', (label, names) => {
  expect(findTeam(label, teamsOf(...names))).toBeUndefined();
});

test('teams with the same initials get different codes', () => {
  expect(teamsOf('Sydney Sixers', 'Southern Stars').map(({ shortCode }) => shortCode)).toEqual(['SS', 'SOS']);
});

test('a team learns its name and its code from whichever file gives each', () => {
  const learnt = { name: 'Punjab Kings', shortCode: 'PBKS' };
  expect(learnLabel(teamsOf('PBKS')[0], 'Punjab Kings')).toEqual(learnt);
  expect(learnLabel(teamsOf('Punjab Kings')[0], 'PBKS')).toEqual(learnt);
});

test("a team's code after its name is no part of the name, but a second eleven is another team", () => {
  const [coded] = teamsOf('HH');
  expect(findTeam('Harbour Hawks (HH)', [coded])).toBe(coded);
  expect(learnLabel(coded, 'Harbour Hawks (HH)').name).toBe('Harbour Hawks');
  expect(findTeam('Harbour Hawks (II)', teamsOf('Harbour Hawks'))).toBeUndefined();
});
