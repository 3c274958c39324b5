import { listOf } from '@fcl/core/text/phrases';
import { couldBeHeading, filledCount, readHeaders } from '@fcl/server/imports/sheets/headers';
import { type SheetOptions, type SheetRow, type Table, tableUnder } from '@fcl/server/imports/sheets/sheet';
import { type Column, type kindOf, LAYOUT } from './layout';
import { isWanted, kindOfHeader, matchNamedBy } from './sheetChoice';

/** What sites put after a card, up to the next one. */
const AFTER_THE_CARD =
  /^(fall of wickets?|fow|power ?plays?|partnerships?|did not bat|yet to bat|match (info|notes))\b/i;
const NOT_A_PLAYER = /^(extras|totals?|byes)\b|\b(innings|won by|match (tied|drawn))\b/i;
/** A title only where no figure stands beside it, since Bowling is also a surname. */
const CARD_TITLE = /\b(batting|bowling)\b/i;
const SUPER_OVER = /^(?!.*\bwon\b).*\bsuper over\b/i;
const TITLE_ROWS = 4;
const RESULT = /\bwon by\b|\bmatch (tied|drawn)\b/i;

/** One card of a scorecard, under a header of its own. */
export interface Block extends Table<Column> {
  kind: ReturnType<typeof kindOf>;
  /** The match that its sheet's name, or a title above it, gives. */
  match?: string;
  /** Nothing follows its last row, so that row may be half written. */
  endsFile: boolean;
}

const firstCell = (row: string[]) => row.find(Boolean) ?? '';

/** A file's cards, stacked in one sheet or spread over several, and the result if it states one. */
export async function readBlocks(path: string, { column }: SheetOptions) {
  const all = await readHeaders(path, LAYOUT, { column, isStacked: true });
  const unwanted = [...new Set(all.map(({ grid }) => grid))].filter((grid) => !isWanted(grid, all));
  const headers = all.filter(({ grid }) => !unwanted.includes(grid));
  const unread = unwanted.map(({ sheetName }) => `"${sheetName}"`);
  const notes =
    unread.length > 0
      ? [`Did not read the sheet ${listOf(unread)}. Name one such as "Match 12" to have it read.`]
      : [];

  let isSuperOver = false;
  const blocks = headers.flatMap((header, index): Block | [] => {
    const { grid, start } = header;
    const previous = headers[index - 1]?.grid === grid ? headers[index - 1] : undefined;
    const titles = grid.rows
      .slice(Math.max(previous?.end ?? 0, start - TITLE_ROWS), start)
      .filter(couldBeHeading)
      .map(firstCell);
    const match = [...titles, grid.sheetName].map(matchNamedBy).find(Boolean);
    // Only the first of a super over's cards has the title.
    isSuperOver =
      titles.some((title) => SUPER_OVER.test(title)) ||
      (isSuperOver && previous !== undefined && !titles.some(matchNamedBy));
    if (isSuperOver) {
      notes.push(`Passed over the super over at row ${start + 1}, which counts for nothing.`);
      return [];
    }
    const next = headers[index + 1]?.grid === grid ? headers[index + 1]?.start : undefined;
    const { rows, ...table } = tableUnder(path, LAYOUT, header, next);
    const cut = rows.findIndex((row) => AFTER_THE_CARD.test(firstCell(row.all)));
    const [label, ...skipped] = cut < 0 ? [] : rows.splice(cut);
    const tabled = skipped.filter((row) => filledCount(row.all) > 1);
    if (label && tabled.length > 0)
      notes.push(
        `Passed over rows ${label.number} to ${tabled.at(-1)?.number}, under "${firstCell(label.all).slice(0, 20)}".`,
      );
    return {
      ...table,
      rows: rows.filter(couldBePlayer),
      kind: kindOfHeader(header),
      match,
      endsFile: next === undefined && cut < 0,
    };
  });
  const result = [...new Set(headers.map(({ grid }) => grid))]
    .flatMap(({ rows }) => rows)
    .find((row) => filledCount(row) === 1 && RESULT.test(firstCell(row)));
  return { blocks, notes, result: result && firstCell(result) };
}

function couldBePlayer({ cells, all }: SheetRow<Column>): boolean {
  const name = cells.name || firstCell(all);
  return !NOT_A_PLAYER.test(name) && !(CARD_TITLE.test(name) && couldBeHeading(all));
}
