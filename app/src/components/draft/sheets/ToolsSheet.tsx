import { Button } from '@/components/Button';
import { NightTools } from '@/components/draft/night/NightTools';
import { useRoom } from '@/components/draft/roomContext';
import { useSend } from '@/components/draft/selectors';
import { Text } from '@/components/Text';
import { useDraft } from '@/stores/draft';
import { teamOnClock } from '@fcl/core/draft/teams';
import { lastBid } from '@fcl/core/draft/voidBid';
import type { Lot } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { RoomSheet } from './RoomSheet';
import { Tool } from './Tool';

const EXTRA_SECONDS = 30;

export function ToolsSheet() {
  const { leagueId, teamName, openSheet, closeSheet, showPanel } = useRoom();
  const { state, presentTeamIds } = useDraft((draft) => draft);
  const send = useSend();
  const { status, isCalled, turn, lot, picks, rules, teams, autoTeamIds } = state;
  const awaitedId = teamOnClock(state);
  const absent = teams.filter(
    ({ id, isBot }) => !isBot && !presentTeamIds.has(id) && !autoTeamIds.includes(id),
  );
  const isOver = status === 'done';

  return (
    <RoomSheet title="Commissioner tools">
      <Text variant="detail">The room is told of whatever you do here.</Text>
      {status === 'live' && (
        <Button
          compact
          online
          icon="pause-outline"
          label="Pause the draft"
          means="pause"
          onPress={() => send({ type: 'pause' })}
        />
      )}
      {absent.some(({ id }) => id === awaitedId) && (
        <Tool
          title={`Act for ${teamName(awaitedId)}`}
          effect="Does now what their clock would do at zero."
          verb="Act"
          command={{ type: 'actFor', turn }}
        />
      )}
      <Tool
        title="Rewind to any pick"
        effect="Shows what comes back before you confirm."
        verb="Rewind"
        command={{ type: 'revert', turn }}
        onPress={() => openSheet({ name: 'rewind', pickNo: picks.length })}
      />
      <Tool
        title="Correct one pick"
        effect="Tap its cell on the board. Later picks stand."
        verb="Correct"
        command={{ type: 'revert', turn }}
        onPress={() => {
          showPanel('Board');
          closeSheet();
        }}
      />
      {lot && (
        <Tool
          title="Void the last bid"
          effect={describeVoid(lot, teamName(lot.highBid.teamId))}
          verb="Void"
          command={{ type: 'voidBid', turn }}
          destructive
        />
      )}
      {leagueId && !isOver && <NightTools />}
      {!isOver && !isCalled && (
        <>
          <Tool
            title={`Add ${EXTRA_SECONDS} seconds`}
            effect="To the clock that is paused."
            verb="Add"
            command={{ type: 'addTime', seconds: EXTRA_SECONDS }}
          />
          <Tool
            title="Change the clocks"
            effect="For the rest of the draft."
            verb="Change"
            command={{ type: 'setClocks', clocks: rules }}
            onPress={() => openSheet({ name: 'clocks' })}
          />
          {absent.map(({ id }) => (
            <Tool
              key={id}
              title={`Auto mode for ${teamName(id)}`}
              effect="They are away. One tap takes it back."
              verb="Auto"
              command={{ type: 'setAuto', teamId: id, on: true }}
            />
          ))}
        </>
      )}
      <Tool
        title="Reset the draft"
        effect={`Undoes ${countOf(picks.length, 'pick')} and returns to the lobby. Clocks and retentions stay.`}
        verb="Reset"
        command={{ type: 'reset', turn }}
        destructive
      />
    </RoomSheet>
  );
}

function describeVoid(lot: Lot, bidder: string): string {
  const { amount } = lastBid(lot);
  const isOnlyBid = lot.earlierBids.length === 0 && amount === lot.highBid.amount;
  return `Takes back ${amount} from ${bidder}${isOnlyBid ? ', and cancels the lot' : ''}.`;
}
