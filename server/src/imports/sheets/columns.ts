import { listOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';

export type Places<Column> = Map<Column, number>;
/** The places of the headings that fit a pattern, from the left. */
export type PlacesOf = (spelling: string) => number[];
/** The operator's word on columns, as in `{ role: 'Designation' }`. */
export type ColumnChoices = Record<string, string>;

/** What one kind of file looks like. */
export interface Layout<Column extends string> {
  /** Each column's usual headings, likeliest first, matched without case, spaces, punctuation or (notes). */
  headings: Record<Column, string[]>;
  /** The needed columns that are absent, in words for the operator. */
  missing(has: (column: Column) => boolean): (string | false)[];
  /** Corrects the columns whose meaning depends on their neighbours. */
  settle?(places: Places<Column>, placesOf: PlacesOf): void;
}

export interface Heading {
  text: string;
  /** What it may be read as, fullest first. */
  readings: string[];
}

const keyOf = (text: string) => lettersOf(text.replace('#', 'no'));
const withoutNote = (text: string) => text.replace(/[([].*/s, '');
const patterns = new Map<string, RegExp>();

export function headingOf(upper: string, lower = ''): Heading {
  const text = `${upper} ${lower}`.replace(/\s+/g, ' ').trim();
  const short = withoutNote(lower) ? lower : upper;
  return { text, readings: [text, withoutNote(text), withoutNote(short)].map(keyOf) };
}

function fits(reading: string, spelling: string): boolean {
  const pattern = patterns.get(spelling) ?? new RegExp(`^(${spelling})$`);
  patterns.set(spelling, pattern);
  return pattern.test(reading);
}

/** "balls faced" for ballsFaced. */
export const wordsFor = (column: string) => column.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
const letterOf = (place: number) =>
  (place < 26 ? '' : String.fromCharCode(64 + Math.floor(place / 26))) +
  String.fromCharCode(65 + (place % 26));

/** The choices under our own names for the columns, which may be given by any of their usual headings. */
export function resolveChoices<Column extends string>(
  { headings }: Layout<Column>,
  choices: ColumnChoices = {},
) {
  const columns = Object.keys(headings) as Column[];
  return new Map(
    Object.entries(choices).map(([name, heading]) => {
      const column =
        columns.find((one) => keyOf(one) === keyOf(name)) ??
        columns.find((one) => headings[one].some((spelling) => fits(keyOf(name), spelling)));
      if (column) return [column, heading];
      const known = columns.map((one) => wordsFor(one).replaceAll(' ', '-'));
      throw new Error(`--column ${name}: That is not a column of ours. They are ${listOf(known)}.`);
    }),
  );
}

/** By its heading or, where headings repeat, by its letter. */
function chosenPlace(headings: Heading[], choice: string): number {
  if (!choice) return -1;
  const places = [
    headings.findIndex(({ text }) => keyOf(text) === keyOf(choice)),
    headings.findIndex(({ readings }) => readings.includes(keyOf(choice))),
    headings.findIndex((_, place) => `@${letterOf(place)}` === choice.toUpperCase()),
  ];
  return places.find((place) => place >= 0) ?? -1;
}

const anySpelling = ({ headings }: Pick<Layout<string>, 'headings'>) =>
  Object.values(headings).flat().join('|');

/** Tells whether a cell is one of the usual headings, or one that the operator named. */
export function headingTest<Column extends string>(layout: Layout<Column>, choices: Map<Column, string>) {
  const spelling = [anySpelling(layout), ...[...choices.values()].map(keyOf)].filter(Boolean).join('|');
  return (cell: string) => fits(keyOf(withoutNote(cell)), spelling);
}

/** The headings that could each be a column's. */
export const candidatesAmong = (headings: Heading[], spellings: string[]) =>
  headings.filter(({ readings }) => readings.some((reading) => fits(reading, spellings.join('|'))));

export function placeColumns<Column extends string>(
  headings: Heading[],
  layout: Layout<Column>,
  choices: Map<Column, string>,
): Places<Column> {
  const entries = Object.entries(layout.headings) as [Column, string[]][];
  const chosen = [...choices].map(([column, choice]) => [column, chosenPlace(headings, choice)] as const);
  const anyKnown = anySpelling(layout);
  // "Runs (conceded)" is known in full, so it is not also "Runs".
  const keys = headings.map(({ readings }, place) => {
    const column = chosen.find(([, at]) => at === place)?.[0];
    return column
      ? keyOf(column)
      : (readings.find((reading) => fits(reading, anyKnown)) ?? readings.at(-1) ?? '');
  });
  const placesOf: PlacesOf = (spelling) => keys.flatMap((key, place) => (fits(key, spelling) ? place : []));

  const places: Places<Column> = new Map();
  for (const [column, spellings] of entries) {
    const [place] = spellings.flatMap(placesOf);
    if (place !== undefined) places.set(column, place);
  }
  layout.settle?.(places, placesOf);
  for (const [column, place] of places)
    if (choices.get(column) === '' || chosen.some(([, at]) => at === place)) places.delete(column);
  for (const [column, place] of chosen) if (place >= 0) places.set(column, place);
  return places;
}

/** Says what each column was read as. A column with no heading is named only if it holds something. */
export function describeColumns<Column extends string>(
  headings: Heading[],
  places: Places<Column>,
  rows: string[][],
): string {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), headings.length);
  const read: string[] = [];
  const ignored: string[] = [];
  for (let place = 0; place < width; place++) {
    const text = headings[place]?.text;
    const name = text ? `"${text}"` : `column ${letterOf(place)}`;
    const column = [...places].find(([, at]) => at === place)?.[0];
    if (column) read.push(`${name} as ${wordsFor(column)}`);
    else if (text || rows.some((row) => row[place])) ignored.push(name);
  }
  return `Read ${listOf(read)}.${ignored.length > 0 ? ` Ignored ${listOf(ignored)}.` : ''}`;
}
