import { AttentionCard } from '@/components/AttentionCard';
import { Button } from '@/components/Button';
import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

function describeProgress(state: DraftState, myTeamId: string): string {
  if (state.status === 'pending') return 'The draft is in its lobby, and has no picks.';
  if (teamOnClock(state) !== myTeamId) return 'The draft has not finished. This is how it stands.';
  return state.status === 'live'
    ? 'The draft has not finished, and you are on the clock.'
    : 'The draft has not finished. You are on the clock as soon as it resumes.';
}

/** Leads back to the room from the recap of a draft that is unfinished, or that was rewound or reset while it was read. */
export function Reopened({ room, state }: { room: DraftRoom; state: DraftState }) {
  const navigation = useNavigation();
  return (
    <View role="alert" aria-live="assertive">
      <AttentionCard message={describeProgress(state, room.myTeamId)}>
        <Button
          label="Go to the draft room"
          onPress={() => navigation.dispatch(StackActions.popTo('DraftRoom', { draftId: room.id }))}
        />
      </AttentionCard>
    </View>
  );
}
