import { maximumBid } from '@fcl/core/draft/teams';
import { Figure } from '@/components/draft/Figure';
import { useMyTeam } from '@/components/draft/selectors';

export function Purse() {
  const team = useMyTeam();
  return (
    <>
      <Figure label="Budget" value={team?.budget ?? 0} />
      <Figure label="Max bid" value={maximumBid(team)} />
    </>
  );
}
