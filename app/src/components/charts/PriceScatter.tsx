import { usePalette } from '@/theme/surface';
import type { Signing } from '@fcl/core/draft/recap';
import { Circle, G, Line, Rect } from 'react-native-svg';
import { Chart, Label, LETTER_WIDTH, scale } from './Chart';

const HEIGHT = 260;
const LEFT = 30;
const TOP = 22;
const FLOOR = HEIGHT - 20;
const NAMED_EACH_WAY = 2;

const labelOf = ({ player, paid }: Pick<Signing, 'player'> & { paid: number }) =>
  `${player.name.split(' ').at(-1)} ${paid}`;

export function PriceScatter({ signings, myTeamId }: { signings: readonly Signing[]; myTeamId: string }) {
  const { accent, muted, unavailable } = usePalette();
  const sales = signings
    .filter(({ listPrice }) => listPrice !== null)
    .map(({ player, teamId, price, listPrice, saving }) => ({
      player,
      isMine: teamId === myTeamId,
      paid: price ?? 0,
      suggested: listPrice ?? 0,
      saving,
    }))
    .sort((a, b) => a.saving - b.saving);
  const named = sales.filter(
    ({ saving }, index) => saving !== 0 && (index < NAMED_EACH_WAY || index >= sales.length - NAMED_EACH_WAY),
  );
  const most = Math.ceil(Math.max(1, ...sales.flatMap(({ paid, suggested }) => [paid, suggested])) / 20) * 20;
  const spoken = [
    `${sales.filter(({ saving }) => saving < 0).length} of ${sales.length} sold above the suggested price.`,
    ...sales
      .filter((sale) => sale.isMine || named.includes(sale))
      .map(({ player, paid, suggested }) => `${player.name}: paid ${paid}, suggested ${suggested}.`),
  ].join(' ');

  // Names line up on the side where their lines end, so that no line has to cross a longer name.
  const length = LETTER_WIDTH * Math.max(0, ...named.map((sale) => labelOf(sale).length));

  const draw = (width: number) => {
    const [xOf, yOf] = [scale([0, most], [LEFT, width - 6]), scale([0, most], [FLOOR, TOP])];
    return (
      <>
        <Line x1={LEFT} x2={LEFT} y1={TOP} y2={FLOOR} stroke={unavailable} />
        <Line x1={LEFT} x2={width} y1={FLOOR} y2={FLOOR} stroke={unavailable} />
        <Line x1={xOf(0)} y1={yOf(0)} x2={xOf(most)} y2={yOf(most)} stroke={muted} strokeDasharray="4 4" />
        <Label y={11}>Paid</Label>
        {[0, most / 2, most].map((tick) => (
          <Label key={tick} x={LEFT - 5} y={yOf(tick) + 4} textAnchor="end">
            {tick}
          </Label>
        ))}
        <Label x={xOf(most / 2)} y={HEIGHT - 4} textAnchor="middle">
          {most / 2}
        </Label>
        <Label x={width} y={HEIGHT - 4} textAnchor="end">{`Suggested ${most}`}</Label>
        {sales.map(({ player, isMine, paid, suggested }) =>
          isMine ? null : (
            <Circle
              key={player.id}
              cx={xOf(suggested)}
              cy={yOf(paid)}
              r={2.5}
              fill="none"
              stroke={muted}
              opacity={0.7}
            />
          ),
        )}
        {sales.map(({ player, isMine, paid, suggested }) =>
          isMine ? (
            <Rect
              key={player.id}
              x={xOf(suggested) - 3.5}
              y={yOf(paid) - 3.5}
              width={7}
              height={7}
              fill={accent}
            />
          ) : null,
        )}
        {named.map(({ player, isMine, paid, suggested, saving }, index) => {
          // Names stand in the two empty corners, clear of the crowd along the diagonal.
          const isBargain = saving > 0;
          const text = labelOf({ player, paid });
          const [x, y] = isBargain
            ? [width - length, FLOOR - 16 * (named.length - index)]
            : [LEFT + 8 + length, TOP + 16 * (index + 1)];
          return (
            <G key={player.id}>
              <Line
                x1={xOf(suggested)}
                y1={yOf(paid)}
                x2={isBargain ? x - 3 : x + 3}
                y2={y - 4}
                stroke={muted}
                opacity={0.5}
              />
              <Label x={x} y={y} textAnchor={isBargain ? 'start' : 'end'} isMine={isMine}>
                {text}
              </Label>
            </G>
          );
        })}
      </>
    );
  };
  return (
    <Chart
      title="Price against suggested price"
      hint="Below the dashed line is a bargain. Squares are yours."
      spoken={spoken}
      height={HEIGHT}
      draw={draw}
    />
  );
}
