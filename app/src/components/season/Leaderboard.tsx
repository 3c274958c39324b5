import { Column } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { usePalette } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import type { Standings } from '@fcl/core/protocol/scoring';
import { countOf } from '@fcl/core/text/phrases';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLeagueView } from './leagueView';

export function Leaderboard({ standings: { rows, periods } }: { standings: Standings }) {
  const { league, leagueId, teamName, managerName } = useLeagueView();
  const navigation = useNavigation();
  const { card, border } = usePalette();

  return rows.map(({ teamId, place, points, periodPoints }) => {
    const provisional = periodPoints
      .filter((_, index) => periods[index]?.status === 'provisional')
      .reduce((sum, part) => sum + part, 0);
    const inPlay = provisional > 0 && provisional < points && `${provisional} in play`;
    // Voice control needs the words as they are shown, unbroken.
    const spoken = [
      points > 0 && `Place ${place}`,
      teamName(teamId),
      managerName(teamId),
      inPlay ? `${points}, ${inPlay}` : countOf(points, 'point'),
    ];
    return (
      <Tappable
        key={teamId}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Squad', { leagueId, teamId })}
        style={[
          styles.row,
          { backgroundColor: card, borderColor: teamId === league.myTeamId ? colors.gold : border },
        ]}
      >
        {points > 0 && (
          <Text variant="section" tone={place === 1 ? 'accent' : 'muted'} center figures style={styles.place}>
            {place}
          </Text>
        )}
        <Column gap={0} grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {teamName(teamId)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {managerName(teamId)}
          </Text>
        </Column>
        <Column gap={0} style={styles.points}>
          <Text variant="section" figures>
            {points}
          </Text>
          {inPlay && (
            <Text variant="caption" tone="accent" figures>
              {inPlay}
            </Text>
          )}
        </Column>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  place: { minWidth: 24 },
  points: { alignItems: 'flex-end' },
});
