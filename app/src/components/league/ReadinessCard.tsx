import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useServerData } from '@/hooks/useServerData';
import { tournamentPlayersQuery } from '@/services/tournaments';
import { space } from '@/theme/tokens';
import { checkReadiness } from '@fcl/core/league/readiness';
import { limitsSquads } from '@fcl/core/rosters/squadRules/brokenRule';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { LeagueSetup } from './useLeagueSetup';

const MARKS = {
  blocker: { name: 'close-circle-outline', tone: 'bad' },
  advice: { name: 'warning-outline', tone: 'accent' },
  note: { name: 'time-outline', tone: 'muted' },
} as const;

/** What stands between the league and its draft. Each line opens the settings that mend it. */
export function ReadinessCard({ league, cricket }: LeagueSetup) {
  const navigation = useNavigation();
  const isShown = league.phase === 'setup' && league.isCommissioner;
  const { data: players } = useServerData({
    ...tournamentPlayersQuery(league.tournament.id),
    enabled: isShown && (limitsSquads(league.rules.squadRules) || league.rules.retentions.length > 0),
  });
  if (!isShown) return null;
  const findings = checkReadiness(league, { ...cricket, players });
  const isBlocked = findings.some(({ level }) => level === 'blocker');
  return (
    <ListCard
      title="Before the draft"
      trailing={<Badge label={isBlocked ? 'Not ready' : 'Ready'} mood={isBlocked ? 'bad' : 'good'} />}
    >
      <Column gap={0}>
        {findings.map(({ level, message, fix }) => (
          <Tappable
            key={message}
            style={styles.finding}
            onPress={() =>
              navigation.navigate('LeagueSettingsSection', { leagueId: league.id, section: fix })
            }
          >
            <Icon {...MARKS[level]} />
            <Text variant="detail" tone={level === 'blocker' ? 'bad' : 'text'} grow>
              {message}
            </Text>
            <Icon name="chevron-forward-outline" tone="muted" size={18} />
          </Tappable>
        ))}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
