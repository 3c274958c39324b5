import { useRoom } from '@/components/draft/roomContext';
import { Tool } from '@/components/draft/sheets/Tool';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { finishDraft } from '@/services/draftNight';
import { useDraft } from '@/stores/draft';
import { totalOpenSpots } from '@fcl/core/draft/teams';
import { countOf } from '@fcl/core/text/phrases';

/** The commissioner's ways of drafting without the clock. */
export function NightTools() {
  const { id, openSheet, closeSheet, playerName } = useRoom();
  const { isCalled, lot, turn, teams } = useDraft(({ state }) => state);
  const finish = useAction((fromTurn: number) => finishDraft(id, fromTurn), closeSheet);
  return (
    <>
      {isCalled ? (
        <>
          <Tool
            title="Go back to a live draft"
            effect="The next clock starts at once."
            verb="Go live"
            command={{ type: 'resume' }}
          />
          <Tool
            title="Paste a draft"
            effect="Picks made elsewhere, from a spreadsheet."
            verb="Paste"
            command={{ type: 'call' }}
            onPress={() => openSheet({ name: 'pasteDraft' })}
          />
        </>
      ) : (
        <Tool
          title="Switch to a called draft"
          effect={`No clocks: you record or paste the picks.${lot ? ` Bidding for ${playerName(lot.playerId)} is cancelled.` : ''}`}
          verb="Switch"
          command={{ type: 'call' }}
        />
      )}
      <Tool
        title="Finish the draft now"
        effect={`Makes the last ${countOf(totalOpenSpots(teams), 'pick')} as auto mode would, by each team’s queue and limits. You can rewind it.`}
        verb="Finish"
        command={{ type: 'call' }}
        busy={finish.isBusy}
        onPress={() => finish.run(turn)}
        destructive
      />
      <Notice message={finish.error?.message} />
    </>
  );
}
