import { Button } from '@/components/Button';
import { CalledActions } from '@/components/draft/night/CalledActions';
import { useTeamsInCare } from '@/components/draft/night/PlayingFor';
import { TeamSwitcher } from '@/components/draft/night/TeamSwitcher';
import { useRoom } from '@/components/draft/roomContext';
import { useSend } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { colors, radius, space } from '@/theme/tokens';
import { teamOnClock } from '@fcl/core/draft/teams';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BidActions } from './BidActions';
import { Hint } from './Hint';
import { PausedActions } from './PausedActions';
import { QueueButton } from './QueueButton';
import { RtmPrompt } from './RtmPrompt';
import { StayInButton } from './StayInButton';
import { TurnActions } from './TurnActions';

const ACTIONS = {
  pending: LobbyActions,
  paused: PausedActions,
  called: CalledActions,
  done: DoneActions,
  auto: AutoActions,
  turn: TurnActions,
  bid: BidActions,
  rtm: RtmPrompt,
};

function situationOf(state: DraftState, myTeamId: string): keyof typeof ACTIONS {
  if (state.status === 'paused' && state.isCalled) return 'called';
  if (state.status !== 'live') return state.status;
  if (state.autoTeamIds.includes(myTeamId)) return 'auto';
  if (!state.lot) return 'turn';
  return teamOnClock(state) === myTeamId ? 'rtm' : 'bid';
}

/** The one thing to do now. Its buttons stand on its bottom edge, so no message above can move them. */
export function Dock() {
  const { myTeamId } = useRoom();
  const isWide = useIsWide();
  const hasSwitcher = useTeamsInCare().length > 0;
  const situation = useDraft(({ state }) => situationOf(state, myTeamId));
  const Actions = ACTIONS[situation];
  return (
    <View
      role="region"
      aria-label="Your move"
      style={[styles.dock, hasSwitcher && styles.steady, isWide && styles.card]}
    >
      {hasSwitcher && (
        <Row gap="xs" style={styles.switcher}>
          <TeamSwitcher />
          {situation === 'bid' && <StayInButton />}
        </Row>
      )}
      <Actions key={myTeamId} />
    </View>
  );
}

function LobbyActions() {
  const { canControl, openSheet } = useRoom();
  return (
    <>
      <Hint
        text={canControl ? 'Nothing starts until you say so.' : 'Waiting for the commissioner to start.'}
      />
      <Row>
        {canControl ? (
          <Button grow online label="Start draft" onPress={() => openSheet({ name: 'start' })} />
        ) : (
          <QueueButton />
        )}
      </Row>
    </>
  );
}

function AutoActions() {
  const send = useSend();
  const { myTeamId, teamOrYou } = useRoom();
  return (
    <>
      <Hint text={`Auto mode is drafting for ${teamOrYou(myTeamId, 'you')}.`} />
      <Button
        online
        label="Leave auto mode"
        means="leave auto"
        onPress={() => send({ type: 'setAuto', teamId: myTeamId, on: false })}
      />
    </>
  );
}

function DoneActions() {
  const navigation = useNavigation();
  const { id: draftId, leagueId } = useRoom();
  return (
    <>
      <Hint />
      <Row>
        {leagueId && (
          <Button
            kind="secondary"
            label="My Team"
            means="my team"
            onPress={() => navigation.navigate('LeagueHome', { leagueId, screen: 'MyTeam' }, { pop: true })}
          />
        )}
        <Button
          grow
          label="See the recap"
          means="recap"
          onPress={() => navigation.navigate('DraftRecap', { draftId })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  dock: {
    justifyContent: 'flex-end',
    gap: 6,
    padding: space.sm,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.plumBorder,
    backgroundColor: colors.plumCard,
  },
  // As tall as when bidding, so that the switcher on its top edge stays put from team to team and lot to lot.
  steady: { minHeight: 126, gap: 1, paddingTop: space.xs },
  switcher: { alignItems: 'flex-start', marginBottom: 'auto' },
  card: { flex: 1, minHeight: 164, padding: space.md, borderWidth: 1, borderRadius: radius.card },
});
