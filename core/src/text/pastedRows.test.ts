import { expect, test } from 'vitest';
import { pastedRows, pasteTooLong } from './pastedRows';

test.each([',', ';', '\t', '|'])('rows split at %j keep their numbers, under a title', (separator) => {
  const text = `\ufeffOur draft, 2026\r\n\r\nAsha Rao${separator} 12\r\n"Quill, Tara"${separator}7\r\n`;
  expect(pastedRows(text).slice(1)).toEqual([
    { number: 3, cells: ['Asha Rao', '12'] },
    { number: 4, cells: ['Quill, Tara', '7'] },
  ]);
});

test('a text past the limit is refused with the limit', () => {
  expect(pasteTooLong('a'.repeat(100_000))).toBeNull();
  expect(pasteTooLong('a'.repeat(100_001))).toContain('100,000');
});
