import { Button } from '@/components/Button';
import { Hint } from '@/components/draft/dock/Hint';
import { useRoom } from '@/components/draft/roomContext';
import { refusalOf, useIsAuction, useSend, useTurn } from '@/components/draft/selectors';
import { RoomSheet } from '@/components/draft/sheets/RoomSheet';
import { Notice } from '@/components/Notice';
import { useDraft } from '@/stores/draft';
import { useEffect, useState } from 'react';
import { PlayerChoice } from './PlayerChoice';
import { SaleFields, type SaleForm, saleIn } from './SaleFields';

const EMPTY: SaleForm = { price: '', viaRtm: false };

/** Opened on a player, it records one pick and closes. Opened empty, it stays for the next, as at a keyboard. */
export function RecordSheet({ playerId }: { playerId?: string }) {
  const room = useRoom();
  const { closeSheet, filterPool, teamName } = room;
  const [send, turn, isAuction] = [useSend(), useTurn(), useIsAuction()];
  const turnTeamId = useDraft(({ state }) => state.turnTeamId);
  const isSending = useDraft(({ unanswered }) => unanswered > 0);
  const [form, setForm] = useState<SaleForm>({ ...EMPTY, playerId });
  const change = (changes: Partial<SaleForm>) => setForm({ ...form, ...changes });
  useEffect(() => {
    if (!turnTeamId) closeSheet();
  }, [turnTeamId, closeSheet]);

  const saleFrom = (filled: SaleForm) =>
    saleIn(isAuction ? filled : { ...filled, teamId: turnTeamId ?? undefined }, isAuction);
  const sale = saleFrom(form);
  const refusal = useDraft((draft) =>
    sale && !isSending ? refusalOf(draft, room, { type: 'record', turn, sale }) : null,
  );

  async function record(made = sale) {
    if (!made || refusal || isSending || !(await send({ type: 'record', turn, sale: made }))) return;
    setForm(EMPTY);
    filterPool({ search: '' });
    if (playerId) closeSheet();
  }

  const label = sale
    ? `${isAuction ? `Sold for ${sale.price} to` : 'Drafted by'} ${teamName(sale.teamId)}`
    : 'Record';
  const footer = (
    <>
      <Notice message={refusal} />
      <Hint />
      <Button
        online
        label={label}
        means={`record ${turn}`}
        busy={isSending}
        disabled={!sale || !!refusal}
        onPress={() => record()}
      />
    </>
  );
  return (
    <RoomSheet title={isAuction ? 'Record a sale' : `Pick for ${teamName(turnTeamId)}`} footer={footer}>
      <PlayerChoice
        onEnter={isAuction ? undefined : (id) => record(saleFrom({ ...form, playerId: id }))}
        playerId={form.playerId}
        onChange={(id) => change({ playerId: id, viaRtm: false })}
      />
      {isAuction && form.playerId && (
        <SaleFields leadsOn form={form} onChange={change} onSubmit={() => record()} />
      )}
    </RoomSheet>
  );
}
