import { expect, test } from 'vitest';
import { seededRandom, shuffled } from './random';

test('neighbouring seeds shuffle into every order about equally often', () => {
  const counts = {};
  for (let seed = 0; seed < 6000; seed++) {
    const order = shuffled(['a', 'b', 'c'], seededRandom(seed)).join('');
    counts[order] = (counts[order] ?? 0) + 1;
  }
  expect(Object.keys(counts)).toHaveLength(6);
  for (const count of Object.values(counts)) expect(Math.abs(count - 1000)).toBeLessThan(120);
});
