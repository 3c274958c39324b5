import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { colors, radius, space } from '@/theme/tokens';
import { teamOnClock } from '@fcl/core/draft/teams';
import { ScrollView, StyleSheet } from 'react-native';
import { useTeamsInCare } from './PlayingFor';

/** Chooses for whom the dock's buttons act. It never switches by itself, so nothing changes under a thumb. */
export function TeamSwitcher() {
  const { commissionerTeamId, myTeamId, teamName, view } = useRoom();
  const inCare = useTeamsInCare();
  const awaitedId = useDraft(({ state }) => teamOnClock(state));
  const isWide = useIsWide();
  return (
    <ScrollView
      horizontal={!isWide}
      role="radiogroup"
      aria-label="Playing for"
      style={styles.strip}
      contentContainerStyle={[styles.teams, isWide && styles.wrapped]}
    >
      {[commissionerTeamId, ...inCare].map((id) => {
        const name = id === commissionerTeamId ? 'My team' : teamName(id);
        const [isChosen, isAwaited] = [id === myTeamId, id === awaitedId];
        const color = isChosen ? colors.plum : isAwaited ? colors.brightGold : colors.white;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={isChosen}
            aria-label={isAwaited ? `${name}, on the clock` : name}
            onPress={() => view.setState({ playedTeamId: id })}
            style={[styles.team, isAwaited && styles.awaited, isChosen && styles.chosen]}
          >
            <Icon name={isAwaited ? 'alarm-outline' : 'person-outline'} size={16} color={color} />
            <Line variant="label" color={color}>
              {name}
            </Line>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginBottom: 'auto' },
  teams: { flexGrow: 1, gap: space.xs },
  // A mouse cannot scroll sideways.
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  team: {
    flexGrow: 1,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  awaited: { borderColor: colors.brightGold },
  chosen: { backgroundColor: colors.cream },
});
