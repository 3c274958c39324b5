import { SpendByRole } from '@/components/charts/onDemand';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction } from '@/components/draft/selectors';
import { useDraft } from '@/stores/draft';
import { oncePerPick } from '@fcl/core/draft/advice/oncePerPick';
import { recapDraft } from '@fcl/core/draft/recap';
import { RoomSheet } from './RoomSheet';

const recapSoFar = oncePerPick(recapDraft);

export function SpendingSheet() {
  const { pool, teamName, myTeamId } = useRoom();
  const isAuction = useIsAuction();
  const { squads } = useDraft(({ state }) => recapSoFar(state, pool));
  return (
    <RoomSheet title="The squads so far">
      <SpendByRole {...{ squads, teamName, myTeamId, isAuction }} />
    </RoomSheet>
  );
}
