import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { formatDateTime } from '@/format/time';
import { useServerData } from '@/hooks/useServerData';
import { leaguesQuery } from '@/services/leagues';
import { isFinished } from '@fcl/core/mocks/mockLimit';
import type { Mock } from '@fcl/core/protocol/mocks';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { useNavigation } from '@react-navigation/native';
import { MockActions } from './MockActions';

export function MockBadge({ mock }: { mock: Mock }) {
  const { picksMade, picksLeft, isKept } = mock;
  if (!isFinished(mock))
    return <Badge mood="attention" label={`Pick ${picksMade + 1} of ${picksMade + picksLeft}`} />;
  return isKept ? <Badge mood="good" label="Kept" /> : <Badge label="Finished" />;
}

export function MockCard({ mock }: { mock: Mock }) {
  const navigation = useNavigation();
  const { draftId, name, draftType, createdAt } = mock;
  const league = useServerData(leaguesQuery()).data?.find(({ id }) => id === mock.rehearsedLeagueId);
  return (
    <ListCard
      title={league ? `${league.name} rehearsal` : name}
      subline={`${DRAFT_TYPE_LABELS[draftType]} · ${formatDateTime(createdAt)}`}
      trailing={<MockBadge mock={mock} />}
    >
      <MockActions mock={mock}>
        <Button
          grow
          compact
          kind="secondary"
          label={isFinished(mock) ? 'Recap' : 'Continue'}
          onPress={() => navigation.navigate(isFinished(mock) ? 'DraftRecap' : 'DraftRoom', { draftId })}
        />
      </MockActions>
    </ListCard>
  );
}
