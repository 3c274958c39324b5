import { ConfirmButton } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { skipMock } from '@/services/mocks';
import { useDraft } from '@/stores/draft';
import { findTeam, teamOnClock } from '@fcl/core/draft/teams';
import type { SkipTarget } from '@fcl/core/protocol/mocks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Line } from './Line';
import { useRoom } from './roomContext';
import { useCanSend } from './selectors';

/** Null unless the room is a mock that is under way. */
function useSkip(to: SkipTarget, onSuccess?: () => void) {
  const { id } = useRoom();
  const refuse = useDraft((draft) => draft.refuse);
  const isUnderWay = useDraft(({ state }) => state.isMock && state.turnTeamId !== null);
  const skip = useMutation({
    mutationFn: () => skipMock(id, to),
    onSuccess,
    onError: ({ message }) => refuse(message),
  });
  return isUnderWay ? skip : null;
}

export function SkipAhead() {
  const { myTeamId } = useRoom();
  const skip = useSkip('myTurn');
  const canSend = useCanSend();
  const hasTurnAhead = useDraft(
    ({ state }) =>
      teamOnClock(state) !== myTeamId &&
      !state.autoTeamIds.includes(myTeamId) &&
      findTeam(state, myTeamId)?.openSpots !== 0,
  );
  if (!skip) return null;
  return (
    <Tappable
      aria-label="Skip to my turn"
      means="skip"
      disabled={!hasTurnAhead || !canSend || skip.isPending}
      onPress={() => skip.mutate()}
      style={styles.skip}
    >
      <Icon name="play-skip-forward-outline" size={18} />
      <Line variant="caption" tone="accent">
        Skip
      </Line>
    </Tappable>
  );
}

export function FinishMock() {
  const navigation = useNavigation();
  const { id: draftId, closeSheet } = useRoom();
  const finish = useSkip('end', () => {
    closeSheet();
    navigation.dispatch(StackActions.replace('DraftRecap', { draftId }));
  });
  if (!finish) return null;
  return (
    <ConfirmButton
      online
      kind="secondary"
      label="Finish now"
      busy={finish.isPending}
      question={{
        title: 'Finish this mock?',
        message:
          'The rest is played at once. Your team follows your queue and limits, then drafts as a bot would.',
        confirmLabel: 'Finish',
      }}
      onPress={() => finish.mutate()}
    />
  );
}

const styles = StyleSheet.create({ skip: { alignItems: 'center' } });
