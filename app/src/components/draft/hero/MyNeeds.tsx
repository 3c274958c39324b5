import { useSquadStanding } from '@/components/draft/houseRules';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam, useRules } from '@/components/draft/selectors';
import { dotted } from '@/format/dotted';
import { countOf } from '@fcl/core/text/phrases';
import { Strip } from './HeroRows';

export function MyNeeds() {
  const { rtmCards } = useRules();
  const { franchise, myTeamId, playsFor, teamName } = useRoom();
  const team = useMyTeam();
  const standing = useSquadStanding(myTeamId);
  if (!team?.openSpots) return <Strip caption={`${playsFor ? 'Its' : 'Your'} roster is full`} />;
  const spots = countOf(team.openSpots, 'spot');
  const loyalty = franchise(team.loyalRealTeamId);
  const cards = rtmCards > 0 && loyalty && `${countOf(team.rtmLeft, 'RTM card')} for ${loyalty}`;
  return (
    <Strip
      caption={dotted(
        standing ? spots : `${playsFor ? `${teamName(playsFor)} has` : 'You have'} ${spots} to fill`,
        standing,
        cards,
      )}
    />
  );
}
