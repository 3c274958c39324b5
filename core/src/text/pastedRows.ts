import Papa from 'papaparse';

const MOST_PASTED_CHARACTERS = 100_000;
const SEPARATORS = ['\t', ';', '|', ','];

export interface PastedRow {
  /** From 1, counting empty rows, as a spreadsheet does. */
  number: number;
  cells: string[];
}

/** Says why a text is too long to read; null if it is not. */
export const pasteTooLong = (text: string) =>
  text.length > MOST_PASTED_CHARACTERS ? 'That is too much text. Paste at most 100,000 characters.' : null;

const tidy = (cell: string) =>
  cell
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

function splitAt(text: string, delimiter: string): PastedRow[] {
  return Papa.parse<string[]>(text, { delimiter })
    .data.map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** The rows that are not empty, split at whichever usual separator divides the most of them. */
export function pastedRows(text: string): PastedRow[] {
  const lines = text.replace(/\r+\n?/g, '\n');
  const divided = (rows: PastedRow[]) => rows.filter(({ cells }) => cells.length > 1).length;
  return SEPARATORS.map((separator) => splitAt(lines, separator)).reduce((best, rows) =>
    divided(rows) > divided(best) ? rows : best,
  );
}
