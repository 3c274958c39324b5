import Papa from 'papaparse';

const SEPARATORS = ['\t', ';', '|', ','];

/** Without invisible marks or stray spaces. Line breaks are kept, since they betray an unclosed quote. */
export const tidyCell = (cell: string) =>
  cell
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();

const dividedCount = (rows: string[][]) => rows.filter((row) => row.length > 1 && row.some(Boolean)).length;

/** A text's rows of cells, split at each usual separator in turn. The one that divides the most rows comes first. */
export function splitText(text: string, mostRows?: number): string[][][] {
  const lines = text.replace(/\r+\n?/g, '\n');
  return SEPARATORS.map((delimiter) =>
    Papa.parse<string[]>(lines, { delimiter, preview: mostRows }).data.map((row) => row.map(tidyCell)),
  ).sort((a, b) => dividedCount(b) - dividedCount(a));
}
