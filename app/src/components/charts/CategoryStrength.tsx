import { usePalette } from '@/theme/surface';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import type { CategoryResult } from '@fcl/core/protocol/scoring';
import { ordinal } from '@fcl/core/text/phrases';
import { G, Line, Rect } from 'react-native-svg';
import { Chart, Label, scale } from './Chart';

const ROW = 22;
const NAMES = 92;
const PLACES = 32;
const HEADING = 16;

interface Props {
  title: string;
  categories: readonly CategoryId[];
  results: readonly CategoryResult[];
  teamCount: number;
}

/** A bar a category, from the middle of the league: right for stronger, left for weaker. */
export function CategoryStrength({ title, categories, results, teamCount }: Props) {
  const { selected, unavailable, muted } = usePalette();
  const middle = (teamCount + 1) / 2;
  const rows = categories.map((category, index) => {
    const rank = results[index]?.rank ?? middle;
    return { label: CATEGORIES[category].label, rank, place: ordinal(Math.floor(rank)) };
  });
  const height = HEADING + rows.length * ROW;

  const draw = (width: number) => {
    const xOf = scale([teamCount, 1], [NAMES, width - PLACES]);
    return (
      <>
        <Label x={xOf(middle) - 6} y={10} textAnchor="end">
          Weaker
        </Label>
        <Label x={xOf(middle) + 6} y={10}>
          Stronger
        </Label>
        {rows.map(({ label, rank, place }, row) => (
          <G key={label} transform={`translate(0 ${HEADING + row * ROW})`}>
            <Label y={15}>{label}</Label>
            <Rect
              x={Math.min(xOf(rank), xOf(middle))}
              y={4}
              width={Math.abs(xOf(rank) - xOf(middle))}
              height={ROW - 8}
              rx={3}
              fill={rank < middle ? selected : unavailable}
            />
            <Label x={width} y={15} textAnchor="end" isMine={rank < middle}>
              {place}
            </Label>
          </G>
        ))}
        <Line x1={xOf(middle)} x2={xOf(middle)} y1={0} y2={height} stroke={muted} />
      </>
    );
  };
  return (
    <Chart
      title={title}
      hint="Against the league, if players repeat their past."
      spoken={rows.map(({ label, place }) => `${label}: ${place}`).join(', ')}
      height={height}
      draw={draw}
    />
  );
}
