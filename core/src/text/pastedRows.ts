import { splitText } from './splitText';

const MOST_PASTED_CHARACTERS = 100_000;

export interface PastedRow {
  /** From 1, counting empty rows, as a spreadsheet does. */
  number: number;
  cells: string[];
}

/** Says why a text is too long to read; null if it is not. */
export const pasteTooLong = (text: string) =>
  text.length > MOST_PASTED_CHARACTERS ? 'That is too much text. Paste at most 100,000 characters.' : null;

/** The rows that are not empty, split at whichever usual separator divides the most of them. */
export function pastedRows(text: string): PastedRow[] {
  const [rows = []] = splitText(text);
  return rows
    .map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.replace(/\s+/g, ' ')) }))
    .filter(({ cells }) => cells.some(Boolean));
}
