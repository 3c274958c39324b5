import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { Row } from '@/components/Layout';
import { useDraft } from '@/stores/draft';
import { rtmHolders } from '@fcl/core/draft/hammer';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { STRIP_HEIGHT, TeamPill } from './HeroRows';

/** Who could take this player from the winner, in the order that they would be asked. */
export function RtmLineUp() {
  const { myTeamId, teamOrYou } = useRoom();
  // It keeps the most height that it has had, or each holder who took the lead would shake the panels.
  const [minHeight, setMinHeight] = useState(STRIP_HEIGHT);
  const askedId = useDraft(({ state }) => state.lot?.rtm?.holderId);
  const limits = useDraft(
    useShallow(
      ({ state: { teams, lot } }) =>
        new Map(lot && rtmHolders(teams, lot).map(({ teamId, upTo }) => [teamId, upTo])),
    ),
  );
  return (
    <Row
      gap="xs"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      <Line variant="caption">{limits.size > 0 ? 'RTM' : 'Nobody can use Right to Match on this bid'}</Line>
      <Row grow wrap gap="xs">
        {[...limits].map(([teamId, upTo], index) => (
          <TeamPill
            key={teamId}
            name={`${index + 1}. ${teamOrYou(teamId)}`}
            note={`${limits.size > 1 ? 'max' : 'up to'} ${upTo}`}
            isMarked={teamId === (askedId ?? myTeamId)}
            isCrowded={limits.size > 1}
          />
        ))}
      </Row>
    </Row>
  );
}
