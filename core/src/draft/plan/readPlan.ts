import { AUCTION_BUDGET } from '@fcl/core/protocol/constants';
import type { PoolPlayer, RealTeam } from '@fcl/core/protocol/cricket';
import { type PastedRow, pastedRows, pasteTooLong } from '@fcl/core/text/pastedRows';
import { lettersOf } from '@fcl/core/text/words';
import { playersNamed } from '@fcl/core/tournament/playersNamed';

const MOST_CELLS = 5000;
const MOST_ROWS = 500;
const TOO_LARGE = `That is too large. Paste at most ${MOST_ROWS} rows and ${MOST_CELLS} cells.`;
const PRICE_HEADING = /^(my)?(price|limit|max|maximum|maxbid|bid|bidupto|upto|ceiling|budget|value)$/;
const NAME_HEADING = /^(player|players|name|playername)$/;
const LIST_MARK = /^(\d+[.)]\s*|\d+\s+(?=\p{L})|[-–•*]\s*)/u;
const AMOUNT = /^[^\p{L}\d]*\d[\d.,\s]*$/u;
/** "Kohli (RCB) - 150", as in a note. */
const NOTE = /^(.*?)\s*(?:\((\D*)\))?[\s:=@~–-]*(?:(?:up to|max)\s*)?([^\p{L}\d\s]?\d[\d.,]*)?$/iu;

export interface PlanLine {
  /** As it was written, to show beside a doubt. */
  text: string;
  /** One player, unless the line fits nobody or several. */
  players: PoolPlayer[];
  limit: number | null;
  /** Why its price was not read. */
  priceFault: string | null;
}

function partsOf(cell: string): string[] {
  if (AMOUNT.test(cell)) return [cell];
  const [, ...parts] = NOTE.exec(cell.replace(LIST_MARK, '').slice(0, 120)) ?? [];
  return parts.filter(Boolean);
}

function readLimit(amounts: string[]): Pick<PlanLine, 'limit' | 'priceFault'> {
  const [amount] = amounts;
  if (amount === undefined) return { limit: null, priceFault: null };
  if (amounts.length > 1)
    return { limit: null, priceFault: 'It has several numbers. Keep one, or head its column "Price".' };
  const limit = Number(/^[^\d.,-]*(\d+)(?:[.,]0{1,2})?\s*$/.exec(amount)?.[1]);
  return limit >= 1 && limit <= AUCTION_BUDGET
    ? { limit, priceFault: null }
    : { limit: null, priceFault: `${amount} is not a whole number from 1 to ${AUCTION_BUDGET}.` };
}

const columnOf = (heading: RegExp, row: PastedRow | undefined) =>
  row?.cells.findIndex((cell) => heading.test(lettersOf(cell))) ?? -1;

/** A list of names with optional prices, from a spreadsheet or a note. Nothing is guessed. */
export function readPlan(
  text: string,
  pool: readonly PoolPlayer[],
  realTeams: readonly RealTeam[],
): { lines: PlanLine[]; tooLarge: string | null } {
  const tooLong = pasteTooLong(text);
  if (tooLong) return { lines: [], tooLarge: tooLong };
  const rows = pastedRows(text);
  if (rows.length > MOST_ROWS || rows.flatMap(({ cells }) => cells).length > MOST_CELLS)
    return { lines: [], tooLarge: TOO_LARGE };
  return { lines: readLines(rows, pool, realTeams), tooLarge: null };
}

function readLines(
  rows: PastedRow[],
  pool: readonly PoolPlayer[],
  realTeams: readonly RealTeam[],
): PlanLine[] {
  const fits = playersNamed(pool);
  const known = new Map<string, PoolPlayer[]>();
  const named = (name: string) =>
    known.get(name) ?? known.set(name, AMOUNT.test(name) ? [] : fits(name)).get(name) ?? [];
  const franchiseOf = (part: string) =>
    realTeams.find(({ name, shortCode }) => [name, shortCode].map(lettersOf).includes(lettersOf(part)));

  function lineOf(parts: string[]): PlanLine {
    const nameAt = parts.findIndex((part) => !AMOUNT.test(part) && !franchiseOf(part));
    const after = parts.slice(nameAt + 1);
    // "Sharma, Rohit" is split at its comma.
    const whole = named(`${parts[nameAt]} ${after[0] ?? ''}`);
    const fitting =
      whole.length === 1 && after[0] && named(after[0]).length > 0 ? whole : named(parts[nameAt] ?? '');
    const franchise = parts.map(franchiseOf).find(Boolean);
    const players = fitting.filter(({ realTeamId }) => !franchise || realTeamId === franchise.id);
    return { text: parts.join(' '), players, ...readLimit(after.filter((part) => AMOUNT.test(part))) };
  }

  /** "Kohli 150, Bumrah 120" holds two. */
  function linesOf(cells: string[]): PlanLine[] {
    const groups: string[][] = [[]];
    for (const part of cells.flatMap(partsOf)) {
      const group = groups.at(-1) ?? [];
      const [earlier, fitting] = [group.flatMap(named), named(part)];
      const isAnother =
        earlier.length > 0 && fitting.length > 0 && !fitting.some((one) => earlier.includes(one));
      if (isAnother) groups.push([part]);
      else group.push(part);
    }
    return groups.filter((parts) => parts.length > 0).map(lineOf);
  }

  const headingAt = rows.findIndex((row) => columnOf(NAME_HEADING, row) >= 0);
  const [nameColumn, priceColumn] = [NAME_HEADING, PRICE_HEADING].map((heading) =>
    columnOf(heading, rows[headingAt]),
  );
  return rows.slice(headingAt + 1).flatMap(({ cells }) => {
    if (headingAt < 0) return linesOf(cells);
    const [name = '', price = ''] = [cells[nameColumn ?? 0], cells[priceColumn ?? -1]];
    const line = lineOf([...partsOf(name), ...cells.filter(franchiseOf)]);
    return name ? { ...line, ...(price && readLimit([price])) } : [];
  });
}
