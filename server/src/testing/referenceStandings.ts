// A second opinion on scoring, from the published lines. It must import nothing from the product.
import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { sharedData } from './sharedData';

type Line = Record<string, string>;

interface PlayedMatch {
  sourceId: string;
  startAt: number;
  /** Each team's starters, by Cricsheet id. */
  lineups: string[][];
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** A team's nine figures, turned so that more is always better. */
function nineFigures(lines: Line[]) {
  const total = (column: string) => sum(lines.map((line) => Number(line[column])));
  return [
    total('runs'),
    total('ballsFaced') >= 30 ? total('runs') / total('ballsFaced') : -Infinity,
    total('fours') + total('sixes'),
    lines.filter((line) => Number(line.runs) >= 40).length,
    total('wickets'),
    total('dotBalls'),
    total('ballsBowled') >= 24 ? -total('runsConceded') / total('ballsBowled') : -Infinity,
    lines.filter((line) => Number(line.wickets) >= 3).length,
    total('catches') + total('stumpings') + total('runOuts'),
  ];
}

function pointsFor(figure: number, field: number[]) {
  const worstFirst = [...field].sort((a, b) => (a === b ? 0 : a - b));
  return (worstFirst.indexOf(figure) + worstFirst.lastIndexOf(figure)) / 2 + 1;
}

/** Each team's total over a season. */
export function referenceStandings(
  archive: string,
  periods: { startAt: number; endAt: number }[],
  matches: PlayedMatch[],
) {
  const files = unzipSync(readFileSync(sharedData(`cricsheet/${archive}.zip`)));
  const outcomeOf = ({ sourceId }: PlayedMatch) =>
    JSON.parse(strFromU8(files[`${sourceId}.json`]!)).info.outcome;
  const csv = readFileSync(sharedData(`expected/${archive}-lines.csv`), 'utf8');
  const lines = Papa.parse<Line>(csv, { header: true }).data;
  const linesOf = ({ sourceId, lineups }: PlayedMatch, team: number) =>
    lines.filter((line) => line.matchSourceId === sourceId && lineups[team]!.includes(line.playerSourceId!));

  const totals = matches[0]!.lineups.map(() => 0);
  for (const period of periods) {
    const counted = matches
      .filter(({ startAt }) => startAt >= period.startAt && startAt < period.endAt)
      .filter((match) => outcomeOf(match).result !== 'no result');
    if (counted.length === 0) continue;
    const table = totals.map((_, team) => nineFigures(counted.flatMap((match) => linesOf(match, team))));
    const field = (category: number) => table.map((row) => row[category]!);
    table.forEach(
      (row, team) =>
        (totals[team]! += sum(row.map((figure, category) => pointsFor(figure, field(category))))),
    );
  }
  return totals;
}
