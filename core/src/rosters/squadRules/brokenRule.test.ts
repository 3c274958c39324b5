import { members, squadRules } from '@fcl/core/rosters/testing/squads';
import { expect, test } from 'vitest';
import { brokenRule } from './brokenRule';
import { tally } from './tally';

test.each([
  ['one too many from overseas', { mostOverseas: 1 }, 'bat*', 'bowl*', '', 'at most 1 from overseas'],
  ['one overseas player for another', { mostOverseas: 1 }, 'bat*', 'bowl*', 'bat*', null],
  ['one too many of a role', { wk: [0, 1] }, 'wk', 'wk', '', 'at most 1 keeper'],
  [
    'one too many of a franchise',
    { mostFromFranchise: 2 },
    'bat wk',
    'ar',
    '',
    'at most 2 from one franchise',
  ],
  ['a player of another franchise', { mostFromFranchise: 2 }, 'bat wk', 'ar@U', '', null],
  ['a player of unknown role and origin', { bat: [0, 0], mostOverseas: 0 }, '', '?', '', null],
  ['a spot that no least needs', { wk: [1], bowl: [1] }, 'bat', 'bat', '', null],
  [
    'a spot that a least needs',
    { wk: [1], bowl: [1] },
    'bat bat',
    '?',
    '',
    'room must be kept for 1 bowler and 1 keeper',
  ],
  ['a needed player in a needed spot', { wk: [1], bowl: [1] }, 'bat bat', 'wk', '', null],
  ['parting with a needed player', { wk: [1] }, 'wk bat', 'bat', 'wk', 'at least 1 keeper'],
  [
    'a swap that leaves a broken rule no worse',
    { mostOverseas: 1, wk: [1] },
    'bat* bat* ar ar',
    'ar*',
    'bat*',
    null,
  ],
  ['a swap that makes it worse', { mostOverseas: 1 }, 'bat* bat* ar', 'ar*', 'ar', 'at most 1 from overseas'],
])('in a roster of four, %s', (_, limits, squad, incoming, outgoing, rule) => {
  const change = tally(members(incoming), members(outgoing));
  expect(brokenRule({ squadRules: squadRules(limits), rosterSize: 4 }, tally(members(squad)), change)).toBe(
    rule,
  );
});
