import { MOST_PASTED_PICKS } from '@fcl/core/protocol/constants';
import { type PastedRow, pastedRows, pasteTooLong } from '@fcl/core/text/pastedRows';
import { lettersOf } from '@fcl/core/text/words';

/** One row as it was typed. */
export interface TypedSale {
  row: number;
  player: string;
  franchise: string;
  team: string;
  price: number | null;
  viaRtm: boolean;
}

export type Reading = { sales: TypedSale[]; problem?: undefined } | { sales?: undefined; problem: string };

/** Each column's headings, surest first: beside "Sold to", "Team" is the franchise. */
const HEADINGS = {
  player: ['player', 'playername', 'cricketer', 'name'],
  team: ['soldto', 'boughtby', 'buyer', 'draftedby', 'fantasyteam', 'owner', 'manager', 'team', 'teamname'],
  price: [
    'pricepaid',
    'soldfor',
    'soldprice',
    'finalprice',
    'winningbid',
    'price',
    'paid',
    'amount',
    'cost',
    'bid',
  ],
  rtm: ['rtm', 'righttomatch', 'viartm', 'rtmused'],
  franchise: ['franchise'],
};
type Columns = Record<keyof typeof HEADINGS, number>;

const WITHOUT_HEADINGS: Columns = { player: 0, team: 1, price: 2, rtm: 3, franchise: -1 };
const YES = /^(y|yes|true|1|x|rtm|✓|✔)$/i;
const NO = /^(|n|no|false|0|-|–|—|n\/?a)$/i;
/** A spreadsheet may show 120 as 120.00 or ₹120. "1,000" and "12.5" are not guessed at. */
const WHOLE_NUMBER = /^\p{Sc}? ?([1-9]\d{0,5})([.,]00?)?$/u;

/** Null unless the row is one of headings: two of the usual ones, at least. */
function columnsOf({ cells }: PastedRow): Columns | null {
  const headings = cells.map((cell) => lettersOf(cell.replace(/\(.*\)/, '')));
  const find = (name: keyof Columns) =>
    HEADINGS[name].map((heading) => headings.indexOf(heading)).find((at) => at >= 0) ?? -1;
  const columns = {
    player: find('player'),
    team: find('team'),
    price: find('price'),
    rtm: find('rtm'),
    franchise: find('franchise'),
  };
  return Object.values(columns).filter((at) => at >= 0).length >= 2 ? columns : null;
}

function isNoPick({ cells }: PastedRow, columns: Columns): boolean {
  const [first, team] = [cells.find(Boolean), cells[columns.team]].map((cell) => lettersOf(cell ?? ''));
  return team === 'unsold' || first === 'total';
}

/** Gives the row, or what is wrong with it. */
function readRow(
  { number: row, cells }: PastedRow,
  columns: Columns,
  isAuction: boolean,
): TypedSale | string {
  const cell = (name: keyof Columns) => cells[columns[name]] ?? '';
  const names = { row, player: cell('player'), franchise: cell('franchise'), team: cell('team') };
  if (!names.player || !names.team) return `Row ${row} names no ${names.player ? 'team' : 'player'}.`;
  if (!isAuction) return { ...names, price: null, viaRtm: false };

  const [price, rtm] = [cell('price'), cell('rtm')];
  const amount = WHOLE_NUMBER.exec(price.normalize('NFKC'))?.[1];
  if (!price) return `Row ${row} has no price.`;
  if (!amount) return `Row ${row}: the price “${price}” is not a whole number of 1 or more.`;
  if (!YES.test(rtm) && !NO.test(rtm)) return `Row ${row}: for Right to Match write yes or no, not “${rtm}”.`;
  return { ...names, price: Number(amount), viaRtm: YES.test(rtm) };
}

/** Reads rows of player, team, price and Right to Match: in that order, or under headings in any order. */
export function readSales(text: string, isAuction: boolean): Reading {
  const tooLong = pasteTooLong(text);
  if (tooLong) return { problem: tooLong };
  const all = pastedRows(text);
  const header = all.find(columnsOf);
  let columns = (header && columnsOf(header)) ?? WITHOUT_HEADINGS;
  const needed = { Player: columns.player, Team: columns.team, ...(isAuction && { Price: columns.price }) };
  const [missing] = Object.entries(needed).find(([, at]) => at < 0) ?? [];
  if (missing) return { problem: `Row ${header?.number} has no heading “${missing}”.` };

  // Above the headings is a title. Whole rows there are not: they are read, so that none is lost.
  const isTitle = (row: PastedRow) =>
    row.number < (header?.number ?? 0) && row.cells.filter(Boolean).length < 3;
  const sales = [];
  for (const row of all) {
    const headings = columnsOf(row);
    columns = headings ?? columns;
    if (headings || isTitle(row) || isNoPick(row, columns)) continue;
    const sale = readRow(row, columns, isAuction);
    if (typeof sale === 'string') return { problem: sale };
    if (sales.push(sale) > MOST_PASTED_PICKS) return { problem: `Paste at most ${MOST_PASTED_PICKS} rows.` };
  }
  return sales.length > 0 ? { sales } : { problem: 'There are no picks in that text.' };
}
