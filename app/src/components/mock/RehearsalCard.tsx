import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServerData } from '@/hooks/useServerData';
import { leagueQuery } from '@/services/leagues';
import { startRehearsal } from '@/services/mocks';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { ordinal } from '@fcl/core/text/phrases';
import { useNavigation } from '@react-navigation/native';

function describeSeat({ rules, teams, myTeamId, orderSource }: LeagueDetail): string {
  const slot = teams.findIndex(({ id }) => id === myTeamId) + 1;
  const place = orderSource === 'pending' ? 'order not rolled yet' : `you go ${ordinal(slot)}`;
  return `${DRAFT_TYPE_LABELS[rules.draftType]} · ${rules.teamCount} teams of ${rules.rosterSize} · ${place}`;
}

export function RehearsalCard({ leagueId }: { leagueId: string }) {
  const navigation = useNavigation();
  const query = useServerData(leagueQuery(leagueId));
  const start = useAction(startRehearsal, (mock) => navigation.navigate('DraftRoom', mock));
  return (
    <Loaded query={query}>
      {(league) => (
        <ListCard hero title={`Rehearse ${league.name}`} subline={describeSeat(league)}>
          <Text>
            Bots play the other teams, with the league’s rules, order and loyalties as they stand now.
          </Text>
          <Text variant="detail">
            You get a copy of your queue and limits. The real draft changes only if you copy them back.
          </Text>
          <Notice message={start.error?.message} />
          <Button online label="Start rehearsal" busy={start.isBusy} onPress={() => start.run(leagueId)} />
        </ListCard>
      )}
    </Loaded>
  );
}
