import { ListCard } from '@/components/ListCard';
import { MockActions } from '@/components/mock/MockActions';
import { MockBadge } from '@/components/mock/MockCard';
import { Text } from '@/components/Text';
import { formatPlace } from '@/format/scoring';
import { useServerData } from '@/hooks/useServerData';
import { mocksQuery } from '@/services/mocks';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import type { RecapSquad } from '@fcl/core/draft/recap';
import type { DraftRoom } from '@fcl/core/protocol/draftRoom';
import { StackActions, useNavigation } from '@react-navigation/native';

interface Props {
  room: DraftRoom;
  /** Empty when there are no past figures to project from. */
  projected: RecapSquad[];
  categories: CategoryId[];
}

function describeStrengths({ results }: RecapSquad, categories: CategoryId[]): string | null {
  const bestFirst = categories
    .map((category, index) => ({ label: CATEGORIES[category].label, rank: results[index]?.rank ?? 0 }))
    .sort((a, b) => a.rank - b.rank);
  const [best, worst] = [bestFirst[0], bestFirst.at(-1)];
  return best && worst && best.rank < worst.rank
    ? `Your squad is strongest in ${best.label} and weakest in ${worst.label}.`
    : null;
}

export function RecapHero({ room, projected, categories }: Props) {
  const navigation = useNavigation();
  const mocks = useServerData({ ...mocksQuery(), enabled: room.leagueId === null });
  const mock = mocks.data?.find(({ draftId }) => draftId === room.id);
  const mine = projected.find(({ teamId }) => teamId === room.myTeamId);
  const strengths = mine && describeStrengths(mine, categories);
  const backToMocks = () => navigation.dispatch(StackActions.popTo('MockDraft', undefined, { merge: true }));

  return (
    <ListCard
      hero
      title={
        mine
          ? `Projected ${formatPlace(mine.points, projected).replace('=', 'joint ')} of ${projected.length}`
          : 'The squads are in'
      }
      subline={room.name}
      trailing={mock?.isKept && <MockBadge mock={mock} />}
    >
      {strengths ? <Text variant="detail">{strengths}</Text> : null}
      {mock && <MockActions mock={mock} onDiscarded={backToMocks} />}
    </ListCard>
  );
}
