import { Avatar } from '@/components/Avatar';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { type InstructionsChange, setQueued } from '@/components/draft/useInstructions';
import { describeHolding, describePast } from '@/components/draft/wording';
import { Icon } from '@/components/Icon';
import { OverseasMark } from '@/components/OverseasMark';
import { Tappable } from '@/components/Tappable';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { useIsOnline } from '@/stores/connection';
import { colors, fonts, space } from '@/theme/tokens';
import type { CategoryId } from '@fcl/core/cricket/categories';
import type { Holding } from '@fcl/core/draft/availablePlayers';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { capitalized } from '@fcl/core/text/phrases';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

export const POOL_ROW_HEIGHT = 46;

interface Props {
  player: PoolPlayer;
  /** Where the row stands in the list. */
  place: number;
  sortBy: CategoryId | null;
  /** The suggested price, in an auction. */
  price: number | undefined;
  /** Set once he is on a team. */
  holding: Holding | undefined;
  /** The squad rule that keeps him from this user's team. */
  barredBy: string | undefined;
  isQueued: boolean;
  onChangeInstructions: (change: InstructionsChange) => void;
}

export const PoolRow = memo(function PoolRow({
  player,
  place,
  sortBy,
  price,
  holding,
  barredBy,
  isQueued,
  onChangeInstructions,
}: Props) {
  const { franchise, teamOrYou, openSheet } = useRoom();
  const { id, name, rank, role, realTeamId } = player;
  const isOnline = useIsOnline();
  const means = `${place} ${id}`;
  return (
    <View style={styles.row}>
      <Tappable
        means={means}
        onPress={() => openSheet({ name: 'player', playerId: id })}
        style={styles.player}
      >
        <Avatar player={player} size={34} greyed={!!barredBy} />
        <View style={styles.lines}>
          <View style={styles.nameLine}>
            <Line variant="label" tone={barredBy ? 'muted' : undefined} style={!!barredBy && styles.plain}>
              {name}
            </Line>
            <OverseasMark origin={player.origin} />
            {price !== undefined && !barredBy && (
              <Line variant="label" tone="accent" figures style={styles.price}>{`~${price}`}</Line>
            )}
          </View>
          {barredBy ? (
            <Line variant="caption" style={styles.plain}>
              {capitalized(barredBy)}
            </Line>
          ) : (
            <View style={styles.line}>
              <Line variant="caption" style={[styles.plain, holding && styles.figure]}>
                {dotted(
                  !holding && `${player.past ? `#${rank} ` : ''}${roleLabel(role)}`,
                  franchise(realTeamId),
                )}
              </Line>
              <Line
                variant="caption"
                tone={sortBy || holding ? 'accent' : 'muted'}
                style={!holding && [styles.figure, !sortBy && styles.plain]}
              >
                {holding
                  ? describeHolding(holding, teamOrYou(holding.teamId, 'you'))
                  : describePast(player, sortBy)}
              </Line>
            </View>
          )}
        </View>
      </Tappable>
      {!holding && (
        <Tappable
          style={styles.star}
          aria-label={isQueued ? `Remove ${name} from your queue` : `Queue ${name}`}
          means={means}
          disabled={!isOnline}
          onPress={() => onChangeInstructions(setQueued(id, !isQueued))}
        >
          <Icon name={isQueued ? 'star' : 'star-outline'} tone={isQueued ? 'accent' : 'muted'} />
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: POOL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.plumBorder,
  },
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  plain: { fontFamily: fonts.regular },
  star: { alignItems: 'center' },
  figure: { flexShrink: 0 },
  price: { flexShrink: 0, marginLeft: 'auto' },
});
