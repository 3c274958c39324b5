import { useRoom } from '@/components/draft/roomContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useDraft } from '@/stores/draft';
import { rtmHolders } from '@fcl/core/draft/hammer';
import { useShallow } from 'zustand/react/shallow';
import { Strip, TeamPill } from './HeroRows';
import { useTeamTag } from './useTeamTag';

/** Who could take this player from the winner, in the order that they would be asked. */
export function RtmLineUp() {
  const { myTeamId, teamOrYou } = useRoom();
  const tagOf = useTeamTag();
  const askedId = useDraft(({ state }) => state.lot?.rtm?.holderId);
  const limits = useDraft(
    useShallow(
      ({ state: { teams, lot } }) =>
        new Map(lot && rtmHolders(teams, lot).map(({ teamId, upTo }) => [teamId, upTo])),
    ),
  );
  const isCrowded = limits.size > (useIsWide() ? 3 : 1);
  return (
    <Strip caption={limits.size > 0 ? 'RTM' : 'Nobody can use Right to Match on this bid'}>
      {[...limits].map(([teamId, upTo], index) => (
        <TeamPill
          key={teamId}
          name={`${index + 1}. ${isCrowded ? tagOf(teamId) : teamOrYou(teamId)}`}
          note={isCrowded ? `≤${upTo}` : `up to ${upTo}`}
          isMarked={teamId === (askedId ?? myTeamId)}
        />
      ))}
    </Strip>
  );
}
