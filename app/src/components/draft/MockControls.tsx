import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { Row } from '@/components/Layout';
import { skipMock } from '@/services/mocks';
import { useDraft } from '@/stores/draft';
import { findTeam, teamOnClock } from '@fcl/core/draft/teams';
import type { SkipTarget } from '@fcl/core/protocol/mocks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRoom } from './roomContext';

/** Draws nothing unless the room is a mock that is under way. */
export function MockControls() {
  const navigation = useNavigation();
  const { id: draftId, myTeamId } = useRoom();
  const refuse = useDraft((draft) => draft.refuse);
  const isUnderWay = useDraft(({ state }) => state.isMock && state.turnTeamId !== null);
  const hasTurnAhead = useDraft(
    ({ state }) =>
      teamOnClock(state) !== myTeamId &&
      !state.autoTeamIds.includes(myTeamId) &&
      findTeam(state, myTeamId)?.openSpots !== 0,
  );
  const skip = useMutation({
    mutationFn: (to: SkipTarget) => skipMock(draftId, to),
    onError: ({ message }) => refuse(message),
  });
  const openRecap = () => navigation.dispatch(StackActions.replace('DraftRecap', { draftId }));

  if (!isUnderWay) return null;
  const look = { kind: 'secondary', compact: true, online: true } as const;
  return (
    <Row>
      <Button
        {...look}
        grow
        icon="play-skip-forward-outline"
        label="Skip to my turn"
        means="skip"
        busy={skip.isPending && skip.variables === 'myTurn'}
        disabled={!hasTurnAhead || skip.isPending}
        onPress={() => skip.mutate('myTurn')}
      />
      <ConfirmButton
        {...look}
        label="Finish now"
        busy={skip.isPending && skip.variables === 'end'}
        disabled={skip.isPending}
        question={{
          title: 'Finish this mock?',
          message:
            'The rest is played at once. Your team follows your queue and limits, then drafts as a bot would.',
          confirmLabel: 'Finish',
        }}
        onPress={() => skip.mutate('end', { onSuccess: openRecap })}
      />
    </Row>
  );
}
