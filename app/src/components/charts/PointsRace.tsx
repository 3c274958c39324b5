import { distinctNames } from '@/format/distinctNames';
import { usePalette } from '@/theme/surface';
import type { Standings } from '@fcl/core/protocol/scoring';
import { meanOf, sumOf } from '@fcl/core/statistics';
import { G, Line, Polyline } from 'react-native-svg';
import { Chart, Label, LETTER_WIDTH, scale, shortened, spreadApart } from './Chart';

const HEIGHT = 240;
const FLOOR = HEIGHT - 24;
const MOST_TICKS = 6;

interface Props {
  rows: Standings['rows'];
  /** How many periods have begun. */
  periodCount: number;
  teamName: (teamId: string) => string;
  myTeamId: string;
}

/** Totals only ever rise side by side, so the lines show each team's lead over the league's average. */
export function PointsRace({ rows, periodCount, teamName, myTeamId }: Props) {
  const { accent, muted, unavailable } = usePalette();
  const steps = Array.from({ length: periodCount + 1 }, (_, step) => step);
  const totals = rows.map(({ periodPoints }) => steps.map((step) => sumOf(periodPoints.slice(0, step))));
  const averages = steps.map((step) => meanOf(totals.map((own) => own[step] ?? 0)));
  const leads = totals.map((own) => own.map((total, step) => total - (averages[step] ?? 0)));
  const names = rows.map(({ teamId }) => teamName(teamId));
  const spoken = names.map((name, index) => `${name}: ${totals[index]?.slice(1).join(', ')}.`).join(' ');

  const draw = (width: number) => {
    const room = width > 480 ? 20 : 11;
    const labelsAt = width - (room + 6) * LETTER_WIDTH;
    const xOf = scale([0, periodCount], [2, labelsAt - 14]);
    const yOf = scale([Math.min(...leads.flat()), Math.max(...leads.flat())], [FLOOR, 10]);
    const labelYs = spreadApart(
      leads.map((own) => yOf(own.at(-1) ?? 0)),
      14,
      FLOOR,
    );
    const labels = distinctNames(names, room);
    const tickEvery = Math.ceil(periodCount / MOST_TICKS);
    return (
      <>
        <Line
          x1={0}
          x2={xOf(periodCount)}
          y1={yOf(0)}
          y2={yOf(0)}
          stroke={unavailable}
          strokeDasharray="4 4"
        />
        {steps
          .filter((step) => step > 0 && (periodCount - step) % tickEvery === 0)
          .map((step) => (
            <Label key={step} x={xOf(step)} y={HEIGHT - 2} textAnchor="middle">{`P${step}`}</Label>
          ))}
        {rows.map(({ teamId, points }, index) => {
          const isMine = teamId === myTeamId;
          const y = labelYs[index] ?? 0;
          const path = leads[index]?.map((lead, step) => `${xOf(step)},${yOf(lead)}`) ?? [];
          return (
            <G key={teamId}>
              <Polyline
                points={[...path, `${labelsAt - 3},${y}`].join(' ')}
                fill="none"
                stroke={isMine ? accent : muted}
                strokeWidth={isMine ? 3 : 1}
                opacity={isMine ? 1 : 0.6}
                strokeLinejoin="round"
              />
              <Label x={labelsAt} y={y + 4} isMine={isMine}>
                {shortened(labels[index] ?? '', room)}
              </Label>
              <Label x={width} y={y + 4} textAnchor="end" isMine={isMine}>
                {points}
              </Label>
            </G>
          );
        })}
      </>
    );
  };
  return (
    <Chart
      title="The points race"
      hint="Above the dashed line is ahead of the league's average."
      spoken={`Totals after each period. ${spoken}`}
      height={HEIGHT}
      draw={draw}
    />
  );
}
