import { EmptyState } from '@/components/EmptyState';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';
import type { LeagueSummary } from '@fcl/core/protocol/leagues';
import { describeTitle } from '@fcl/core/scoring/leagueEnd';
import { ordinal } from '@fcl/core/text/phrases';
import { titleOf } from '@fcl/core/tournament/title';
import { StyleSheet, View } from 'react-native';

interface Props {
  name?: string | null;
  leagues?: LeagueSummary[];
}

export function OffSeasonScreen({ name, leagues = [] }: Props) {
  // A tournament may be ended on the night of its final, and this page opens no league.
  const decided = leagues.filter(({ phase, winnerNames }) => phase === 'ended' && winnerNames.length > 0);
  return (
    <Screen surface="dark">
      <HomeHeader name={name} />
      <View style={styles.middle}>
        <EmptyState
          icon="moon-outline"
          title="Off-season"
          hint="That's stumps. Fantasy Cricket League will return for the next season."
        />
        {decided.map((league) => (
          <ListCard
            key={league.id}
            leading={<Icon name="trophy-outline" size={28} />}
            title={describeTitle(league.winnerNames)}
            subline={`${league.name} · ${titleOf(league.tournament)}`}
          >
            {league.myPlace && (
              <Text variant="label">
                You finished {ordinal(league.myPlace)} of {league.teamsJoined}.
              </Text>
            )}
          </ListCard>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { marginVertical: 'auto', gap: space.md } });
