import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { dotted } from '@/format/dotted';
import { formatTime } from '@/format/time';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerNow } from '@/hooks/useServerNow';
import { useDraft, useDraftStore } from '@/stores/draft';
import { toggleMute, useDraftSound } from '@/stores/draftSound';
import { space } from '@/theme/tokens';
import { estimateFinish } from '@fcl/core/draft/estimateFinish';
import { MINUTE } from '@fcl/core/time';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from './Line';
import { SkipAhead } from './MockControls';
import { useRoom } from './roomContext';
import { useCanSend, useIsCalled, usePicks, useRules, useSend, useStatus } from './selectors';
import { describeAttendance, describeStep } from './wording';

export function TopBar() {
  const navigation = useNavigation();
  const { name, leagueId, canControl, openSheet } = useRoom();
  const { isMuted } = useDraftSound();
  const status = useStatus();
  const canSend = useCanSend();
  const send = useSend();

  return (
    <Row gap={0} style={styles.bar}>
      <IconButton bare icon="chevron-back-outline" label="Leave the room" onPress={navigation.goBack} />
      {status === 'live' || status === 'paused' ? (
        <Progress />
      ) : (
        <Title title={name} subline={leagueId ? 'Draft Room' : 'Mock draft'} />
      )}
      {canControl && status === 'live' && (
        <IconButton
          bare
          icon="pause-outline"
          label="Pause"
          means="pause"
          disabled={!canSend}
          onPress={() => send({ type: 'pause' })}
        />
      )}
      <SkipAhead />
      <IconButton
        bare
        icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={isMuted ? 'Turn sound on' : 'Mute'}
        onPress={toggleMute}
      />
      <IconButton bare icon="menu-outline" label="Room menu" onPress={() => openSheet({ name: 'menu' })} />
    </Row>
  );
}

function Progress() {
  const { name, leagueId } = useRoom();
  const isWide = useIsWide();
  const step = useDraft(describeStep);
  const isCalled = useIsCalled();
  const attendance = useDraft(describeAttendance);
  const finishAt = useServerNow(MINUTE) + useTimeLeft();
  return (
    <Title
      title={dotted(isWide && name, step)}
      // Skipping ahead leaves a mock with no pace to go by.
      subline={
        leagueId
          ? dotted(isCalled ? 'Called draft' : `Ends ~${formatTime(finishAt)}`, attendance)
          : 'Mock draft'
      }
    />
  );
}

/** Judged once a pick: an open lot's time counts toward no pick yet, and would push the end back at every bid. */
function useTimeLeft(): number {
  const [store, picks, rules] = [useDraftStore(), usePicks(), useRules()];
  return useMemo(() => estimateFinish({ ...store.getState().state, picks, rules }, 0), [store, picks, rules]);
}

function Title({ title, subline }: { title: string; subline: string }) {
  return (
    <Column gap={0} grow>
      <Line variant="label" role="heading" aria-level={1}>
        {title}
      </Line>
      <Line variant="caption">{subline}</Line>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingRight: space.xs } });
