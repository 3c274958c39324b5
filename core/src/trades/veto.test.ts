import { expect, test } from 'vitest';
import { describeThreshold, vetoesNeeded, voterCount } from './veto';

test.each([
  [0.5, 6, '2 of 4 votes'],
  [0.5, 7, '3 of 5 votes'],
  [1, 4, '2 of 2 votes'],
  [0.7, 12, '7 of 10 votes'],
  [0, 12, '1 of 10 votes'],
])('a threshold of %d among %d teams reads "%s"', (threshold, teamCount, words) => {
  expect(describeThreshold(threshold, teamCount)).toBe(words);
});

test('a threshold saved as a share of the voters needs exactly that many', () => {
  for (let teamCount = 4; teamCount <= 12; teamCount++)
    for (let vetoes = 1; vetoes <= voterCount(teamCount); vetoes++)
      expect(vetoesNeeded(vetoes / voterCount(teamCount), teamCount)).toBe(vetoes);
});
