import { useHasFinalRaise, useMyBars } from '@/components/draft/houseRules';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, useSuggestedPrices } from '@/components/draft/selectors';
import { setQueued, useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { useTypedLimit } from '@/components/draft/useTypedLimit';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { TextBox } from '@/components/TextField';
import { roleLabel } from '@/format/cricket';
import { dotted } from '@/format/dotted';
import { useIsOnline } from '@/stores/connection';
import { colors, TOUCH_TARGET } from '@/theme/tokens';
import { removeFromPlan } from '@fcl/core/draft/plan/editPlan';
import { amountOf } from '@fcl/core/draft/plan/limits';
import { capitalized } from '@fcl/core/text/phrases';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_HEIGHT } from './DragList';

interface Props {
  playerId: string;
  place: number;
  isQueued?: boolean;
  aboveId?: string;
  belowId?: string;
  onMove: (playerId: string, placeOfId: string) => void;
}

export const PlanRow = memo(function PlanRow({ playerId, place, isQueued, aboveId, belowId, onMove }: Props) {
  const { pool, franchise, openSheet, playerName } = useRoom();
  const isAuction = useIsAuction();
  const isOnline = useIsOnline();
  const change = useChangeInstructions();
  const suggested = useSuggestedPrices()?.get(playerId);
  const instructions = useInstructions();
  const matchLimit = amountOf(instructions, 'matchLimits', playerId);
  const raiseLimit = useHasFinalRaise() && amountOf(instructions, 'raises', playerId);
  const barredBy = useMyBars().rules.get(playerId);
  const { role = null, realTeamId = null } = pool.byId.get(playerId) ?? {};
  const name = playerName(playerId);
  const means = `${place} ${playerId}`;

  const mover = (direction: 'up' | 'down', neighbourId: string | undefined) => (
    <IconButton
      bare
      icon={direction === 'up' ? 'chevron-up-outline' : 'chevron-down-outline'}
      label={`Move ${name} ${direction}`}
      means={`${means} ${neighbourId}`}
      disabled={!neighbourId || !isOnline}
      onPress={() => neighbourId && onMove(playerId, neighbourId)}
    />
  );

  return (
    <Row gap={0} style={styles.row}>
      <Tappable means={means} onPress={() => openSheet({ name: 'player', playerId })} style={styles.player}>
        <Line variant="label" tone={barredBy ? 'muted' : undefined}>
          {name}
        </Line>
        <Line variant="caption">
          {barredBy
            ? capitalized(barredBy)
            : dotted(
                !!matchLimit && `Match to ${matchLimit}`,
                !!raiseLimit && `Raise to ${raiseLimit}`,
                suggested !== undefined && `~${suggested}`,
                franchise(realTeamId),
                roleLabel(role),
              )}
        </Line>
      </Tappable>
      {isAuction && <LimitBox playerId={playerId} label={`${name}: bid up to`} disabled={!isOnline} />}
      {isQueued && mover('up', aboveId)}
      {/* A phone has no room for both beside a limit, and the next row's Up does the same. */}
      {isQueued && !isAuction && mover('down', belowId)}
      <IconButton
        bare
        icon={isQueued ? 'close-outline' : 'star-outline'}
        label={isQueued ? `Remove ${name} from your plan` : `Queue ${name}`}
        means={`${means} ${isQueued}`}
        disabled={!isOnline}
        onPress={() =>
          change(isQueued ? (plan) => removeFromPlan(plan, playerId) : setQueued(playerId, true))
        }
      />
    </Row>
  );
});

function LimitBox({ playerId, label, disabled }: { playerId: string; label: string; disabled: boolean }) {
  const { text, fault, type, keep } = useTypedLimit('ceilings', playerId, label);
  return (
    <TextBox
      label={label}
      placeholder="Limit"
      error={text === '' ? undefined : fault}
      disabled={disabled}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={text}
      onChangeText={type}
      onBlur={keep}
      style={styles.limit}
    />
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, borderBottomWidth: 1, borderColor: colors.plumBorder },
  player: { flex: 1 },
  limit: { width: 56, minHeight: TOUCH_TARGET, paddingLeft: 0, paddingRight: 0, textAlign: 'center' },
});
