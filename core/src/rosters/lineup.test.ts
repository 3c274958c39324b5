import { INITIAL_RULES } from '@fcl/core/protocol/leagueRules';
import { describe, expect, test } from 'vitest';
import { defaultLineup, lineupAfterMove, lineupRefusal, lineupRightsRefusal } from './lineup';

test('the best-ranked players start after the draft, whenever they were picked', () => {
  const squad = Object.entries({ a: 30, b: 2, c: 11 }).map(([playerId, rank]) => ({ playerId, rank }));
  expect(defaultLineup(squad, 2)).toEqual(['b', 'c']);
});

test.each([
  ['a newcomer takes a starter’s place', 'ab', 'a', 'x', 'bx'],
  ['a newcomer takes a reserve’s place, even if there is room to start', 'a', 'c', 'x', 'a'],
  ['a starting place is filled first', 'ab', 'ca', 'x', 'bx'],
  ['an extra newcomer starts only if there is room', 'a', '', 'xy', 'ax'],
  ['two starters for one leaves a place open', 'ab', 'ab', 'x', 'x'],
])('%s', (_, starting, outgoing, incoming, expected) => {
  expect(lineupAfterMove([...starting], { outgoing: [...outgoing], incoming: [...incoming] }, 2)).toEqual([
    ...expected,
  ]);
});

describe('a lineup of at most two', () => {
  const roster = [
    { id: 'a', name: 'Asha', isStarting: true, isLocked: true },
    { id: 'b', name: 'Bela', isStarting: true, isLocked: false },
    { id: 'c', name: 'Cara', isStarting: false, isLocked: true },
    { id: 'd', name: 'Devi', isStarting: false, isLocked: false },
  ];

  test.each([
    ['may swap players who are not locked', 'ad', undefined],
    ['may leave a place open', 'a', undefined],
    ['cannot hold three', 'abd', 'lineupFull'],
    ['cannot bench a locked starter', 'bd', 'playerLocked'],
    ['cannot start a locked reserve', 'ac', 'playerLocked'],
    ['cannot hold someone from outside the roster', 'ax', 'notOnRoster'],
  ])('%s', (_, starterIds, code) => {
    expect(lineupRefusal(roster, [...starterIds], { ...INITIAL_RULES, starters: 2 })?.code).toBe(code);
  });
});

test.each([
  ['season', 'manager', 'manager', undefined],
  ['season', 'manager', 'commissioner', 'notYourTeam'],
  ['season', null, 'commissioner', undefined],
  ['season', null, 'manager', 'notYourTeam'],
  ['drafting', 'manager', 'manager', 'notInSeason'],
  ['ended', 'manager', 'manager', 'leagueEnded'],
])('in phase %s, the lineup of %s set by %s is refused as %s', (phase, ownerId, userId, code) => {
  expect(
    lineupRightsRefusal({ phase, commissionerId: 'commissioner' }, { userId: ownerId }, userId)?.code,
  ).toBe(code);
});
