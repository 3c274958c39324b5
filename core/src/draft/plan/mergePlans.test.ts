import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { expect, test } from 'vitest';
import { mergePlans } from './mergePlans';

const merge = (name, ...values) => {
  const [seen, wanted, stored] = values.map((value) => ({ ...NO_INSTRUCTIONS, [name]: value }));
  return mergePlans({ seen, wanted, stored })[name];
};
const limits = (amounts) => Object.entries(amounts).map(([playerId, amount]) => ({ playerId, amount }));

test.each([
  ['with nothing changed meanwhile, the queue is as wanted', 'abc', 'cad', 'abc', 'cad'],
  ['an addition keeps an order made elsewhere', 'abc', 'abcd', 'cba', 'cbad'],
  ['a new order keeps an addition and a removal made elsewhere', 'abc', 'cab', 'acd', 'cad'],
  ['a removal and an addition both hold', 'ab', 'b', 'abc', 'bc'],
])('%s', (_title, seen, wanted, stored, merged) => {
  expect(merge('queue', [...seen], [...wanted], [...stored])).toEqual([...merged]);
});

test.each(['ceilings', 'matchLimits'])('of the %s, only those that were edited are changed', (name) => {
  const seen = limits({ lowered: 90, passed: 50, edited: 10, cleared: 5 });
  const wanted = limits({ lowered: 90, passed: 50, edited: 20, added: 7 });
  const stored = limits({ lowered: 40, edited: 10, cleared: 5, theirs: 3 });
  expect(merge(name, seen, wanted, stored)).toEqual(limits({ lowered: 40, edited: 20, theirs: 3, added: 7 }));
});

test('a switch that was not touched stays as another device left it', () => {
  expect(merge('passOutsidePlan', true, true, false)).toBe(false);
  expect(merge('passOutsidePlan', undefined, true, false)).toBe(true);
});
