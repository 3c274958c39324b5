import { Button } from '@/components/Button';
import { Hint } from '@/components/draft/dock/Hint';
import { useRoom } from '@/components/draft/roomContext';
import { usePicks, useTurn } from '@/components/draft/selectors';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { dotted } from '@/format/dotted';
import { useDraft } from '@/stores/draft';
import { previewRevert } from '@fcl/core/draft/revert';
import { wholeNumber } from '@fcl/core/protocol/fields';
import { countOf, listOf } from '@fcl/core/text/phrases';
import { useState } from 'react';
import { RoomSheet, useSendAndClose } from './RoomSheet';

export function RewindSheet({ firstPickNo }: { firstPickNo: number }) {
  const sendAndClose = useSendAndClose();
  const turn = useTurn();
  const lastPickNo = usePicks().length;
  const [pickNo, setPickNo] = useState(firstPickNo);
  const error = wholeNumber(1, lastPickNo).safeParse(pickNo).error?.issues[0]?.message;

  const rewind = () => sendAndClose({ type: 'revert', turn, pickNo });
  const footer = (
    <>
      <Hint />
      <Button
        online
        kind="danger"
        label={error ? 'Revert' : `Revert ${countOf(lastPickNo - pickNo + 1, 'pick')}`}
        means={`${turn} ${lastPickNo}`}
        disabled={error !== undefined}
        onPress={rewind}
      />
    </>
  );

  return (
    <RoomSheet title="Rewind the draft" footer={footer}>
      <NumberField
        label="Back to pick"
        unit={`of ${lastPickNo}`}
        min={1}
        max={lastPickNo}
        value={pickNo}
        onChange={setPickNo}
        error={error}
      />
      {!error && <Preview pickNo={pickNo} />}
    </RoomSheet>
  );
}

function Preview({ pickNo }: { pickNo: number }) {
  const { leagueId, teamName, playerName } = useRoom();
  const state = useDraft((draft) => draft.state);
  const { refunds, cancelledLotPlayerId, turnTeamId } = previewRevert(state, pickNo);
  return (
    <>
      <Text variant="detail">
        {cancelledLotPlayerId && `Bidding for ${playerName(cancelledLotPlayerId)} is cancelled. `}
        {`${teamName(turnTeamId)} goes on a full clock, and the draft waits until you resume.`}
      </Text>
      {leagueId && state.status === 'done' && (
        <Notice
          mood="attention"
          message="Lineups will start afresh, and open waiver bids and trades are cancelled."
        />
      )}
      {refunds.map(({ teamId, playerIds, money, rtmCards }) => (
        <ListCard
          key={teamId}
          title={teamName(teamId)}
          subline={dotted(money > 0 && `Gets back ${money}`, rtmCards > 0 && countOf(rtmCards, 'RTM card'))}
        >
          <Text variant="detail">{`Gives up ${listOf(playerIds.map(playerName))}.`}</Text>
        </ListCard>
      ))}
    </>
  );
}
