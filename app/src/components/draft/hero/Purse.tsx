import { maximumBid } from '@fcl/core/draft/teams';
import { Figure } from '../Figure';
import { useMyTeam } from '../selectors';

export function Purse() {
  const team = useMyTeam();
  return (
    <>
      <Figure label="Budget" value={team?.budget ?? 0} />
      <Figure label="Max bid" value={maximumBid(team)} />
    </>
  );
}
