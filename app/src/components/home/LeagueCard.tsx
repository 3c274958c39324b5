import { Badge, type Mood } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { describeGathering } from '@/format/league';
import type { LeagueSummary } from '@fcl/core/protocol/leagues';
import { titleOf } from '@fcl/core/tournament/title';
import { useNavigation } from '@react-navigation/native';

const PHASES: Record<LeagueSummary['phase'], { label: string; mood: Mood }> = {
  setup: { label: 'Pre-draft', mood: 'neutral' },
  drafting: { label: 'Drafting', mood: 'attention' },
  season: { label: 'In season', mood: 'good' },
  ended: { label: 'Ended', mood: 'neutral' },
};

export function LeagueCard({ league }: { league: LeagueSummary }) {
  const navigation = useNavigation();
  return (
    <ListCard
      title={league.name}
      subline={titleOf(league.tournament)}
      trailing={<Badge {...PHASES[league.phase]} />}
      onPress={() => navigation.navigate('LeagueHome', { leagueId: league.id })}
    >
      <Text variant="detail">
        {league.phase === 'setup' ? describeGathering(league) : `Your team: ${league.myTeamName}`}
      </Text>
    </ListCard>
  );
}
