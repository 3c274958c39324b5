import { splitText, tidyCell } from '@fcl/core/text/splitText';
import { MINUTE } from '@fcl/core/time';
import { at } from '@fcl/server/errorMessages';
import { decodeText, MB, readBytes, requireSize, unpackedSize, zipEntries } from '@fcl/server/imports/files';
import { strFromU8, unzipSync } from 'fflate';

const MAX_FILE_BYTES = 5 * MB;
const MAX_UNPACKED_BYTES = 30 * MB;
const MAX_ROWS = 10_000;
const FAR_CELL = /<c r="([A-Z]{3}\d+|[A-Z]+\d{5,})"[^>/]*>/;

export interface Grid {
  sheetName?: string;
  rows: string[][];
}

/** The tables that a file might be: each sheet of a workbook, or a CSV split at each usual separator. */
export async function readGrids(path: string): Promise<Grid[]> {
  if (/\.(xls|ods|numbers|pdf|docx?|zip|json)$/i.test(path))
    throw new Error(`${path}: Save it as CSV or XLSX.`);
  const bytes = await readBytes(path, MAX_FILE_BYTES);
  if (/\.xls[xm]$/i.test(path)) return readWorkbook(path, bytes);
  const text = at(path, () => decodeText(bytes));
  return splitText(text, MAX_ROWS + 1).map((rows) => ({ rows }));
}

export function requireFewRows(path: string, { rows }: Grid): void {
  if (rows.length > MAX_ROWS) throw new Error(`${path} has more than the limit of ${MAX_ROWS} rows.`);
}

async function readWorkbook(path: string, bytes: Buffer): Promise<Grid[]> {
  const entries = at(`${path} is not an XLSX workbook`, () => zipEntries(bytes));
  requireSize(`${path}, unpacked,`, unpackedSize(entries), MAX_UNPACKED_BYTES);
  // The reader makes room for every cell up to the farthest, however empty the sheet is.
  for (const part of Object.values(unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') }))) {
    const farCell = FAR_CELL.exec(strFromU8(part))?.[1];
    if (farCell) throw new Error(`${path} has a value in cell ${farCell}, and the limit is ZZ9999.`);
  }
  const { default: readSheets } = await import('read-excel-file/node');
  const sheets = await readSheets(bytes);
  return sheets.map(({ sheet, data }) => ({ sheetName: sheet, rows: data.map((row) => row.map(cellText)) }));
}

const cellText = (cell: unknown) =>
  cell instanceof Date ? wallClockText(cell) : tidyCell(String(cell ?? ''));

/** A workbook's dates have no zone; the reader hands them over as if in UTC, and a bare time as a day in 1899 or 1904. */
function wallClockText(date: Date): string {
  const iso = new Date(Math.round(date.getTime() / MINUTE) * MINUTE).toISOString();
  const [day, time] = [iso.slice(0, 10), iso.slice(11, 16)];
  if (date.getUTCFullYear() <= 1904) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}
