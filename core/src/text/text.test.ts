import { expect, test } from 'vitest';
import { countOf, listOf, ordinal } from './phrases';
import { matchesSearch } from './search';

test('a search ignores case, accents and word order', () => {
  expect(matchesSearch('Anrich Nortjé', 'NORTJE an')).toBe(true);
  expect(matchesSearch('Anrich Nortje', ' nortjé ')).toBe(true);
  expect(matchesSearch('Anrich Nortje', 'nortje k')).toBe(false);
});

test('a search keeps the vowel signs of Indic scripts', () => {
  expect(matchesSearch('विराट कोहली', 'कोहली')).toBe(true);
  expect(matchesSearch('विराट कोहली', 'काहली')).toBe(false);
});

test('numbers and lists read as English', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(ordinal).join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 21st 113th');
  expect([countOf(1, 'card'), countOf(0, 'match', 'matches')]).toEqual(['1 card', '0 matches']);
  expect([[], ['a'], ['a', 'b', 'c']].map(listOf)).toEqual(['', 'a', 'a, b and c']);
});
