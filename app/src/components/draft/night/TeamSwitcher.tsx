import { STAY_IN_WIDTH } from '@/components/draft/dock/StayInButton';
import { useTeamTag } from '@/components/draft/hero/useTeamTag';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useColumnWidth, useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { colors, radius, space, TOUCH_TARGET } from '@/theme/tokens';
import { teamOnClock } from '@fcl/core/draft/teams';
import { ScrollView, StyleSheet } from 'react-native';
import { useTeamsInCare } from './PlayingFor';

const WIDTH = { least: TOUCH_TARGET, iconBeside: 76, most: 132 };
/** What a choice's icon and edges take. */
const MARGINS = 26;
const LETTER_WIDTH = 8;

/** Chooses for whom the dock's buttons act. It never switches by itself, so nothing changes under a thumb. */
export function TeamSwitcher() {
  const { commissionerTeamId, myTeamId, teamName, view } = useRoom();
  const inCare = useTeamsInCare();
  const awaitedId = useDraft(({ state }) => teamOnClock(state));
  const isWide = useIsWide();
  // The place of Stay in is kept even without it, so that no choice moves from lot to turn.
  const share = (useColumnWidth() - 2 * space.sm - STAY_IN_WIDTH) / (inCare.length + 1) - space.xs;
  const width = Math.min(WIDTH.most, Math.max(WIDTH.least, share));
  const letters = Math.floor((width - MARGINS) / LETTER_WIDTH);
  const tagOf = useTeamTag(letters);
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
            style={[
              styles.team,
              { width },
              width >= WIDTH.iconBeside && styles.row,
              isAwaited && styles.awaited,
              isChosen && styles.chosen,
            ]}
          >
            <Icon name={isAwaited ? 'alarm-outline' : 'person-outline'} size={16} color={color} />
            <Line variant="label" color={color}>
              {[...name].length <= letters ? name : tagOf(id)}
            </Line>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  teams: { gap: space.xs },
  // A mouse cannot scroll sideways.
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  team: {
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  row: { flexDirection: 'row', gap: 2 },
  awaited: { borderColor: colors.brightGold },
  chosen: { backgroundColor: colors.cream },
});
