import { AttentionCard } from '@/components/AttentionCard';
import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useSend } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { useDraft } from '@/stores/draft';
import { teamsToOfferAuto } from '@fcl/core/draft/setAuto';
import type { DraftTeam } from '@fcl/core/protocol/draftState';
import { useState } from 'react';

/** An offer that was turned down comes back when the team misses another turn. */
const offerKey = ({ id, missedTurns }: DraftTeam) => `${id} ${missedTurns}`;

/** Asks the commissioner whether to stop waiting for a manager who has gone. */
export function AutoOffer() {
  const { teamName } = useRoom();
  const send = useSend();
  const [declined, setDeclined] = useState<string[]>([]);
  const team = useDraft(({ state, presentTeamIds }) =>
    teamsToOfferAuto(state, presentTeamIds).find((absent) => !declined.includes(offerKey(absent))),
  );
  if (!team) return null;
  return (
    <AttentionCard message={`${teamName(team.id)} is away and has missed ${team.missedTurns} turns.`}>
      <Row>
        <Button
          compact
          kind="secondary"
          label="Not now"
          means={team.id}
          onPress={() => setDeclined([...declined, offerKey(team)])}
        />
        <Button
          compact
          grow
          online
          label="Switch on auto mode"
          means={team.id}
          onPress={() => send({ type: 'setAuto', teamId: team.id, on: true })}
        />
      </Row>
    </AttentionCard>
  );
}
