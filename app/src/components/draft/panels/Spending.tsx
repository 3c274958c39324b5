import { Button } from '@/components/Button';
import { SpendByRole } from '@/components/charts/onDemand';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction } from '@/components/draft/selectors';
import { useDraft } from '@/stores/draft';
import { oncePerPick } from '@fcl/core/draft/advice/oncePerPick';
import { recapDraft } from '@fcl/core/draft/recap';
import { useState } from 'react';

const recapSoFar = oncePerPick(recapDraft);

export function Spending() {
  const [isOpen, setIsOpen] = useState(false);
  const isAuction = useIsAuction();
  return (
    <>
      <Button
        compact
        kind="secondary"
        icon={isOpen ? 'chevron-up-outline' : 'chevron-down-outline'}
        label={isAuction ? 'Spend by role' : 'Picks by role'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <SpendingChart isAuction={isAuction} />}
    </>
  );
}

function SpendingChart({ isAuction }: { isAuction: boolean }) {
  const { pool, teamName, myTeamId } = useRoom();
  const { squads } = useDraft(({ state }) => recapSoFar(state, pool));
  return <SpendByRole {...{ squads, teamName, myTeamId, isAuction }} />;
}
