import { seededRandom } from '@fcl/core/random';
import { expect, test } from 'vitest';
import { stayInChoices } from './stayInChoices';

test.for([
  [1, 122, 900, [75, 100, 122, 145, 185, 245]],
  [200, 122, 900, [205, 210, 240, 300, 400]],
  [1, 1, 900, [5, 10]],
  [30, 122, 80, [75, 80]],
  [40, 122, 40, []],
])('at %d, suggested %d, with a maximum of %d', ([price, suggested, maximum, choices]) => {
  expect(stayInChoices(price, suggested, maximum)).toEqual(choices);
});

test('a team that can still bid always has a choice, and each beats the price within its maximum', () => {
  const random = seededRandom(7);
  for (let run = 0; run < 2000; run++) {
    const [price, suggested, room] = [300, 300, 600].map((most) => 1 + Math.floor(random() ** 3 * most));
    const choices = stayInChoices(price, suggested, price + room);
    expect(choices.length).toBeGreaterThan(0);
    expect(choices.filter((amount) => amount <= price || amount > price + room)).toEqual([]);
  }
});
