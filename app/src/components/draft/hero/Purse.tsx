import { Figure } from '@/components/draft/Figure';
import { useMyTeam } from '@/components/draft/selectors';
import { maximumBid } from '@fcl/core/draft/teams';

export function Purse() {
  const team = useMyTeam();
  return (
    <>
      <Figure label="Budget" value={team?.budget ?? 0} />
      <Figure label="Max bid" value={maximumBid(team)} />
    </>
  );
}
