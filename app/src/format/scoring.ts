import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import type { Figures } from '@fcl/core/cricket/figures';
import type { MatchFormat, MatchSummary, PlayingRecord } from '@fcl/core/protocol/cricket';
import { placeOf } from '@fcl/core/scoring/rankPoints';
import { countOf, ordinal } from '@fcl/core/text/phrases';
import { dotted } from './dotted';

/** "2nd", or "=2nd" when the place is shared. */
export function formatPlace(points: number, field: readonly { points: number }[]): string {
  const allPoints = field.map((rival) => rival.points);
  const isShared = allPoints.indexOf(points) !== allPoints.lastIndexOf(points);
  return `${isShared ? '=' : ''}${ordinal(placeOf(points, allPoints))}`;
}

export const formatStanding = (points: number, field: readonly { points: number }[]) =>
  dotted(formatPlace(points, field), countOf(points, 'pt'));

export const categoryColumn = (category: CategoryId, width: number) => ({
  label: CATEGORIES[category].shortLabel,
  spoken: CATEGORIES[category].label,
  width,
});

export const formatOvers = (balls: number) => `${Math.floor(balls / 6)}${balls % 6 ? `.${balls % 6}` : ''}`;

export function formatInningsTotal(
  { runs, wickets, balls }: MatchSummary['innings'][number],
  format: MatchFormat,
) {
  const length = format === 'hundred' ? countOf(balls, 'ball') : `${formatOvers(balls)} ov`;
  return `${runs}${wickets < 10 ? `/${wickets}` : ''} (${length})`;
}

export const hasBatted = ({ runs, ballsFaced }: Figures) => runs + ballsFaced > 0;
export const hasBowled = ({ ballsBowled, runsConceded, wickets }: Figures) =>
  ballsBowled + runsConceded + wickets > 0;

/** A player's match in a line, such as "45 (30), 2/28, 1 ct". */
export function formatLine(figures: Figures): string {
  const { runs, ballsFaced, wickets, runsConceded, catches, stumpings, runOuts } = figures;
  return [
    hasBatted(figures) && `${runs}\u00A0(${ballsFaced})`,
    hasBowled(figures) && `${wickets}/${runsConceded}`,
    catches > 0 && `${catches}\u00A0ct`,
    stumpings > 0 && `${stumpings}\u00A0st`,
    runOuts > 0 && countOf(runOuts, 'run-out'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A player's season in a line, such as "312 runs, 9 wkts in 7 matches"; empty before their first. */
export function formatSeason(record: PlayingRecord): string {
  if (record.matches === 0) return '';
  const figures = [
    (hasBatted(record) || !hasBowled(record)) && countOf(record.runs, 'run'),
    hasBowled(record) && countOf(record.wickets, 'wkt'),
  ];
  return `${figures.filter(Boolean).join(', ')} in ${countOf(record.matches, 'match', 'matches')}`;
}
