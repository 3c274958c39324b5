import { formatDateTime } from '@/format/time';
import { useServerData } from '@/hooks/useServerData';
import { attentionQuery } from '@/services/attention';
import type { Attention } from '@fcl/core/protocol/attention';
import { useNavigation } from '@react-navigation/native';
import { AttentionCard } from './AttentionCard';
import { Button } from './Button';

function describe(item: Attention): { message: string; action: string } {
  switch (item.kind) {
    case 'draft':
      return {
        message:
          item.startsAt === null
            ? 'The draft is under way.'
            : `The draft is set for ${formatDateTime(item.startsAt)}.`,
        action: 'Go to the draft',
      };
    case 'offer':
      return item.count === 1
        ? { message: 'A trade offer awaits your answer.', action: 'See the offer' }
        : { message: `${item.count} trade offers await your answer.`, action: 'See the offers' };
    case 'vote':
      return {
        message: item.count === 1 ? 'A trade awaits your vote.' : `${item.count} trades await your vote.`,
        action: 'Vote',
      };
  }
}

/** What awaits me in one league, or in all of mine. */
export function AttentionCards({ leagueId }: { leagueId?: string }) {
  const navigation = useNavigation();
  const { data = [] } = useServerData(attentionQuery(leagueId));

  const open = (item: Attention) =>
    item.kind === 'draft'
      ? navigation.navigate('DraftRoom', { draftId: item.draftId })
      : navigation.navigate('LeagueHome', { leagueId: item.leagueId, screen: 'Trades' });

  return data
    .filter((item) => !leagueId || item.leagueId === leagueId)
    .map((item) => {
      const { message, action } = describe(item);
      return (
        <AttentionCard
          key={item.leagueId + item.kind}
          message={leagueId ? message : `${item.leagueName}: ${message}`}
        >
          <Button compact label={action} onPress={() => open(item)} />
        </AttentionCard>
      );
    });
}
