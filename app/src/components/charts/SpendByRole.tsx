import { roleLabel } from '@/format/cricket';
import { colors, roleColor } from '@/theme/tokens';
import type { RecapSquad } from '@fcl/core/draft/recap';
import { roleSchema } from '@fcl/core/protocol/cricket';
import { sumOf } from '@fcl/core/statistics';
import { G, Rect } from 'react-native-svg';
import { Chart, Label, LETTER_WIDTH, scale, shortened } from './Chart';

const ROW = 44;
const BAR = 20;

interface Props {
  squads: readonly RecapSquad[];
  teamName: (teamId: string) => string;
  myTeamId: string;
  isAuction: boolean;
}

/** In a snake draft, where nothing is paid, it counts picks. */
export function SpendByRole({ squads, teamName, myTeamId, isAuction }: Props) {
  const rows = squads.map(({ teamId, signings }) => {
    const parts = [...roleSchema.options, null]
      .map((role) => ({
        role,
        amount: sumOf(signings.filter(({ player }) => player.role === role).map(({ price }) => price ?? 1)),
      }))
      .filter(({ amount }) => amount > 0);
    return { teamId, parts, total: sumOf(parts.map(({ amount }) => amount)) };
  });
  const spoken = rows
    .map(
      ({ teamId, parts }) =>
        `${teamName(teamId)}: ${parts.map(({ role, amount }) => `${roleLabel(role)}s ${amount}`).join(', ') || 'none'}.`,
    )
    .join(' ');

  const draw = (width: number) => {
    const lengthOf = scale([0, Math.max(...rows.map(({ total }) => total))], [0, width]);
    return rows.map(({ teamId, parts, total }, row) => (
      <G key={teamId} transform={`translate(0 ${row * ROW})`}>
        <Label y={12} isMine={teamId === myTeamId}>
          {shortened(teamName(teamId), Math.floor(width / LETTER_WIDTH) - 5)}
        </Label>
        <Label x={width} y={12} textAnchor="end" isMine={teamId === myTeamId}>
          {total}
        </Label>
        {parts.map(({ role, amount }, index) => {
          const x = lengthOf(sumOf(parts.slice(0, index).map((part) => part.amount)));
          const length = Math.max(1, lengthOf(amount) - 2);
          const code = role?.toUpperCase() ?? '?';
          const label = [`${code} ${amount}`, code].find(
            (text) => text.length * (LETTER_WIDTH + 1) + 4 < length,
          );
          return (
            <G key={code}>
              <Rect x={x} y={17} width={length} height={BAR} rx={3} fill={roleColor(role)} />
              <Label x={x + length / 2} y={31} textAnchor="middle" fill={colors.plum}>
                {label}
              </Label>
            </G>
          );
        })}
      </G>
    ));
  };
  return (
    <Chart
      title={isAuction ? 'Spend by role' : 'Picks by role'}
      hint="Batters, bowlers, all-rounders, then keepers."
      spoken={spoken}
      height={rows.length * ROW}
      draw={draw}
    />
  );
}
