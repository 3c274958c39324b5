import { Button } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmDialog';
import { useRoom } from '@/components/draft/roomContext';
import { useRefusalOf } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { useDraft } from '@/stores/draft';
import { teamOnClock } from '@fcl/core/draft/teams';
import { lastBid } from '@fcl/core/draft/voidBid';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import type { Lot } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { StyleSheet } from 'react-native';
import { RoomSheet, useSendAndClose } from './RoomSheet';

const EXTRA_SECONDS = 30;

export function ToolsSheet() {
  const { teamName, openSheet } = useRoom();
  const { state, presentTeamIds, send } = useDraft((draft) => draft);
  const { status, turn, lot, picks, rules, teams, autoTeamIds } = state;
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
      {lot && (
        <Tool
          title="Void the last bid"
          effect={describeVoid(lot, teamName(lot.highBid.teamId))}
          verb="Void"
          command={{ type: 'voidBid', turn }}
          destructive
        />
      )}
      {!isOver && (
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
        effect={`Undoes ${countOf(picks.length, 'pick')} and returns to the lobby.`}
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

interface ToolProps {
  title: string;
  effect: string;
  verb: string;
  command: DraftCommand;
  destructive?: boolean;
  /** In place of sending the command, for a tool with a sheet of its own. */
  onPress?: () => void;
}

/** A tool that the rules would refuse is disabled, and says why in place of its effect. */
function Tool({ title, effect, verb, command, destructive, onPress }: ToolProps) {
  const sendAndClose = useSendAndClose();
  const refusal = useRefusalOf(command);
  // Tools come and go with these, which moves the others.
  const layout = useDraft(({ state, presentTeamIds }) =>
    [state.status, state.turn, state.autoTeamIds.length, presentTeamIds.size].join(),
  );
  const button = {
    means: `${title} ${layout}`,
    label: verb,
    spoken: title,
    disabled: refusal !== null,
    onPress: onPress ?? (() => sendAndClose(command)),
    style: styles.button,
  };

  return (
    <Row>
      <RowText label={title} detail={refusal ?? effect} />
      {destructive ? (
        <ConfirmButton
          compact
          online
          kind="secondary"
          {...button}
          question={{ title: `${title}?`, message: effect, confirmLabel: verb, destructive }}
        />
      ) : (
        <Button compact online kind="secondary" {...button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 84 } });
