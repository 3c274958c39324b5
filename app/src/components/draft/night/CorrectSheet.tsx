import { Button } from '@/components/Button';
import { Hint } from '@/components/draft/dock/Hint';
import { useRoom } from '@/components/draft/roomContext';
import { useIsAuction, useRefusalOf } from '@/components/draft/selectors';
import { RoomSheet, useSendAndClose } from '@/components/draft/sheets/RoomSheet';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useDraft, useDraftStore } from '@/stores/draft';
import { correct } from '@fcl/core/draft/correct';
import { describeSale } from '@fcl/core/draft/describeSale';
import { evolve } from '@fcl/core/draft/evolve';
import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import type { DraftPick } from '@fcl/core/protocol/draftState';
import { useState } from 'react';
import { PlayerChoice } from './PlayerChoice';
import { SaleFields, type SaleForm, saleIn } from './SaleFields';

/** It corrects the pick as it stood when the sheet opened, so a change made elsewhere since is never overwritten. */
export function CorrectSheet({ playerId }: { playerId: string }) {
  const [{ turn, picks }] = useState(useDraftStore().getState().state);
  const index = picks.findIndex((pick) => pick.playerId === playerId);
  const was = picks[index];
  return was ? <CorrectionForm turn={turn} pickNo={index + 1} was={was} /> : null;
}

function CorrectionForm({ turn, pickNo, was }: { turn: number; pickNo: number; was: DraftPick }) {
  const [isAuction, sendAndClose] = [useIsAuction(), useSendAndClose()];
  const [form, setForm] = useState<SaleForm>({ ...was, price: String(was.price) });
  const [isUndone, setIsUndone] = useState(false);
  const change = (changes: Partial<SaleForm>) => setForm({ ...form, ...changes });

  const sale = isUndone ? null : saleIn(form, isAuction);
  const command = { type: 'correct', turn, pickNo, sale: sale === undefined ? was : sale } as const;
  const refusal = useRefusalOf(command);
  const isOvertaken = useDraft(({ state, unanswered }) => state.turn !== turn && unanswered === 0);
  const effects = useEffects(command);
  const save = () => effects && !refusal && sendAndClose(command);

  const footer = (
    <>
      <Notice
        message={
          isOvertaken ? 'The draft has changed since you opened this. Close it and check the board.' : refusal
        }
      />
      {!refusal && <Notice mood="attention" message={effects} />}
      <Hint />
      <Button
        online
        label="Save the correction"
        means={JSON.stringify(command)}
        disabled={!effects || !!refusal}
        onPress={save}
      />
    </>
  );
  return (
    <RoomSheet title={`Correct pick ${pickNo}`} footer={footer}>
      {!isUndone && (
        <PlayerChoice
          offersDrafted={!isAuction}
          playerId={form.playerId}
          onChange={(id) => change({ playerId: id, viaRtm: false })}
        />
      )}
      {isAuction && !isUndone && <SaleFields form={form} onChange={change} onSubmit={save} />}
      {isAuction && (
        <SwitchRow
          label="Undo this sale alone"
          hint="He goes back in the pool, and later sales stand."
          value={isUndone}
          onChange={setIsUndone}
        />
      )}
    </RoomSheet>
  );
}

/** What a correction would do, in words; null if nothing. */
function useEffects(command: CommandOf<'correct'>): string | null {
  const { pool, teamName, playerName, leagueId } = useRoom();
  const before = useDraft(({ state }) => state);
  const decision = correct(before, command, 0, pool);
  const event = decision.kind === 'accepted' && decision.events[0];
  if (!event || event.type !== 'corrected') return null;

  const after = evolve(before, event);
  const picks = event.changes.map(({ pickNo, was, now }) =>
    now
      ? `Pick ${pickNo}: ${describeSale(now, { team: teamName, player: playerName })}.`
      : `${playerName(was.playerId)} goes back in the pool.`,
  );
  const purses = after.teams.flatMap(({ id, budget }, index) => {
    const had = before.teams[index]?.budget;
    return budget === had ? [] : `${teamName(id)} has ${budget} left, not ${had}.`;
  });
  const isRosterChanged = event.changes.some(({ was, now }) => was.playerId !== now?.playerId);
  const season =
    after.status === 'done'
      ? isRosterChanged && 'A team whose players change starts its lineup afresh.'
      : 'The draft reopens: lineups will start afresh, and open waiver bids and trades are cancelled.';
  return [
    ...picks,
    ...purses,
    before.lot && `Bidding for ${playerName(before.lot.playerId)} is cancelled.`,
    leagueId && before.status === 'done' && season,
  ]
    .filter(Boolean)
    .join(' ');
}
