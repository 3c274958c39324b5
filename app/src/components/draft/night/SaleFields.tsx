import { useRoom } from '@/components/draft/roomContext';
import { useTeam } from '@/components/draft/selectors';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { typedWholeNumber } from '@/format/typedNumber';
import { useIsWide } from '@/hooks/useIsWide';
import { rtmAskingOrder } from '@fcl/core/draft/hammer';
import { type Sale, saleSchema } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { BuyerChoice } from './BuyerChoice';

/** A sale as far as it has been filled in. */
export interface SaleForm {
  playerId?: string;
  teamId?: string;
  price: string;
  viaRtm: boolean;
}

export const saleIn = (form: SaleForm, isAuction: boolean): Sale | undefined =>
  saleSchema.safeParse({ ...form, price: isAuction ? typedWholeNumber(form.price) : null }).data;

interface Props {
  form: SaleForm;
  onChange: (change: Partial<SaleForm>) => void;
  onSubmit: () => void;
  /** Moves the focus on to each empty field in turn. */
  leadsOn?: boolean;
}

/** An auction's buyer, price and Right to Match. */
export function SaleFields({ form, onChange, onSubmit, leadsOn }: Props) {
  const { pool } = useRoom();
  const team = useTeam(form.teamId ?? '');
  const realTeamId = pool.byId.get(form.playerId ?? '')?.realTeamId ?? '';
  const couldMatch = team && team.rtmLeft > 0 && rtmAskingOrder([team], realTeamId).length > 0;
  const fault =
    form.price && !(typedWholeNumber(form.price) > 0) ? 'Give a whole number, 1 or more.' : undefined;
  return (
    <>
      <BuyerChoice
        teamId={form.teamId}
        isTyped={useIsWide() && leadsOn}
        onChange={(teamId) => onChange({ teamId, viaRtm: false })}
      />
      {/* Before the price, where neither a keyboard nor the sheet's foot hides it. */}
      {(couldMatch || form.viaRtm) && (
        <SwitchRow
          label="By Right to Match"
          value={form.viaRtm}
          onChange={(viaRtm) => onChange({ viaRtm })}
        />
      )}
      <TextField
        key={form.teamId}
        label="Price"
        inputMode="numeric"
        autoFocus={leadsOn && !!team}
        // A browser selects a moment after the focus, which would swallow a quick typist's first digit.
        selectTextOnFocus={!leadsOn}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={form.price}
        error={fault}
        hint={
          leadsOn && team ? `${team.budget} left, and ${countOf(team.openSpots, 'spot')} to fill.` : undefined
        }
        onChangeText={(price) => onChange({ price })}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
