import type { Origin } from '@fcl/core/protocol/cricket';
import { listOf } from '@fcl/core/text/phrases';
import { originOfNationality, readOriginMark } from '@fcl/core/tournament/origins';

/** How to read the cells of a list's Overseas or Nationality column, which only the whole column tells. */
export function originReader(
  column: string[],
  homeCountries: string[] = [],
): { read(cell: string): Origin | undefined; notes: string[] } {
  const values = [...new Set(column.filter(Boolean))];
  const marks = values.map(readOriginMark);
  const examples = listOf(
    values
      .filter((value) => !readOriginMark(value))
      .slice(0, 3)
      .map((value) => `"${value}"`),
  );
  if (!marks.includes(undefined)) {
    // Many lists mark the overseas players and leave the rest blank.
    const ofBlank = values.length > 0 && !marks.includes('home') ? 'home' : undefined;
    return { read: (cell) => (cell ? readOriginMark(cell) : ofBlank), notes: [] };
  }
  if (homeCountries.length === 0) {
    const note = `To tell who is from overseas by values such as ${examples}, add --home-country, as in --home-country India.`;
    return { read: () => undefined, notes: [note] };
  }
  const read = (cell: string) => (cell ? originOfNationality(cell, homeCountries) : undefined);
  if (!values.map(read).includes('home'))
    throw new Error(`Nobody in the list is from ${listOf(homeCountries)}. It has ${examples}.`);
  return { read, notes: [] };
}
