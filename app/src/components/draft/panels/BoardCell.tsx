import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, useTeam } from '@/components/draft/selectors';
import { Tappable } from '@/components/Tappable';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { useDraft } from '@/stores/draft';
import { colors, fonts, roleColor, space } from '@/theme/tokens';
import { isRetention } from '@fcl/core/draft/availablePlayers';
import type { BoardPlace } from '@fcl/core/draft/board';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

export const CELL_HEIGHT = 60;
const MARGIN = 1;
const KEPT = { label: 'KEPT', spoken: 'retained' };
const MATCHED = { label: 'RTM', spoken: 'by Right to Match' };

export function BoardHeading({ teamId, name }: { teamId: string; name?: string }) {
  const { myTeamId, openSheet } = useRoom();
  const isAuction = useIsAuction();
  const team = useTeam(teamId);
  return (
    <Tappable
      onPress={() => openSheet({ name: 'team', teamId })}
      style={[styles.box, styles.heading, teamId === myTeamId && styles.marked]}
    >
      <Line variant="caption" tone="heading" center numberOfLines={2}>
        {name}
      </Line>
      {isAuction && <Line variant="caption" tone="accent" center>{`${team?.budget} left`}</Line>}
    </Tappable>
  );
}

interface Props extends BoardPlace {
  isAwaited: boolean;
}

export const BoardCell = memo(function BoardCell({ holding, pickNo, isAwaited }: Props) {
  const { pool, franchise, teamName, canControl, reopenRefusal, openSheet } = useRoom();
  const isOpenToChange = useDraft(
    ({ state: { status } }) => canControl && (status === 'paused' || (status === 'done' && !reopenRefusal)),
  );
  const player = holding && pool.byId.get(holding.playerId);
  if (!player) {
    return (
      <View style={[styles.box, styles.cell, isAwaited && styles.marked]}>
        <Line variant="caption" center tone={isAwaited ? 'accent' : 'muted'}>
          {isAwaited ? 'Picking' : pickNo}
        </Line>
      </View>
    );
  }

  const { name, role, realTeamId } = player;
  const { teamId, price } = holding;
  const mark = isRetention(holding) ? KEPT : holding.viaRtm ? MATCHED : null;
  const surnameAt = name.indexOf(' ') + 1;
  const cost = [price ?? (pickNo && `pick ${pickNo}`), mark?.spoken].filter(Boolean).join(' ');
  const look = [styles.box, styles.cell, { backgroundColor: roleColor(role) }];
  const cell = (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${roleLabel(role)}, ${teamName(teamId)}, ${cost}`}
      style={styles.filled}
    >
      <View>
        <Line variant="caption" color={colors.plum} style={styles.small}>
          {name.slice(0, surnameAt)}
        </Line>
        <Line color={colors.plum} style={styles.name}>
          {name.slice(surnameAt)}
        </Line>
      </View>
      <View style={styles.foot}>
        <Line
          variant="caption"
          color={mark ? colors.brightGold : colors.plum}
          style={[styles.small, mark && styles.mark]}
        >
          {mark?.label ?? dotted(role?.toUpperCase(), price === null && franchise(realTeamId))}
        </Line>
        {price !== null && (
          <Line color={colors.plum} style={[styles.name, styles.whole]}>
            {price}
          </Line>
        )}
      </View>
    </View>
  );
  if (!isOpenToChange || isRetention(holding)) return <View style={look}>{cell}</View>;
  return (
    <Tappable
      accessibilityHint="Corrects this pick"
      onPress={() => openSheet({ name: 'correct', playerId: player.id })}
      style={look}
    >
      {cell}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  box: {
    flex: 1,
    margin: MARGIN,
    paddingHorizontal: 3,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  heading: { justifyContent: 'space-between', backgroundColor: colors.bar },
  cell: { height: CELL_HEIGHT - 2 * MARGIN, justifyContent: 'center', backgroundColor: colors.plumCard },
  filled: { flex: 1, justifyContent: 'space-evenly' },
  marked: { borderColor: colors.brightGold },
  name: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  small: { fontSize: 10, lineHeight: 14 },
  mark: { flexShrink: 0, paddingHorizontal: 2, borderRadius: 3, backgroundColor: colors.plum },
  whole: { flexShrink: 0 },
});
