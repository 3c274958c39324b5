import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { SelectField } from '@/components/SelectField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useForm } from '@/hooks/useForm';
import { placeClaim } from '@/services/waivers';
import { isFreeAgent, openSpots, teamOf } from '@fcl/core/market/market';
import type { MarketView } from '@fcl/core/protocol/market';
import { type Claim, type ClaimTerms, claimTermsSchema } from '@fcl/core/protocol/waivers';
import { claimRefusal, isSameSwap } from '@fcl/core/waivers/claim';
import { useState } from 'react';
import { z } from 'zod';
import { movablePlayers, playerChoice } from './players';

interface Props {
  market: MarketView;
  pending: Claim[];
  /** The players that the screen was opened with. */
  addPlayerId?: string;
  dropPlayerId?: string;
}

const schema = claimTermsSchema.extend({ addPlayerId: z.string().min(1, 'Choose a player to add.') });
const BLANK: ClaimTerms = { addPlayerId: '', dropPlayerId: null, bid: 0 };
const NO_DROP = { value: null, label: 'Nobody', detail: 'You have an open spot' };

export function ClaimForm({ market, pending, addPlayerId = '', dropPlayerId }: Props) {
  const { leagueId, myTeamId } = market;
  const [placedId, setPlacedId] = useState<string>();
  const form = useForm({
    initial: placedId ? BLANK : { ...BLANK, addPlayerId, dropPlayerId: dropPlayerId ?? null },
    schema,
    check: (terms) => claimRefusal(market, myTeamId, terms, pending),
    send: (terms) => placeClaim(leagueId, terms),
    onDone: (claim) => setPlacedId(claim.id),
  });

  const { faabLeft } = teamOf(market, myTeamId);
  const freeAgents = market.players.filter(({ id }) => isFreeAgent(market, id)).map(playerChoice);
  const drops = movablePlayers(market, myTeamId).map(playerChoice);
  const isJustPlaced = form.isSaved && pending.some(({ id }) => id === placedId);
  const isChange = pending.some((claim) => isSameSwap(claim, form.values));

  return (
    <>
      <SelectField
        label="Add"
        placeholder="Choose a free agent"
        choices={freeAgents}
        {...form.field('addPlayerId')}
      />
      <SelectField
        label="Drop, if you win"
        placeholder="Choose one of your players"
        choices={openSpots(market, myTeamId) > 0 ? [NO_DROP, ...drops] : drops}
        {...form.field('dropPlayerId')}
      />
      <NumberField
        label="Bid"
        min={0}
        max={faabLeft}
        unit={`0 to ${faabLeft}`}
        hint="Nobody else sees it. You pay only if you win."
        {...form.field('bid')}
      />
      <Notice message={form.message} />
      <Button online label={isChange ? 'Change bid' : 'Place bid'} busy={form.isBusy} onPress={form.submit} />
      {isJustPlaced && <Notice mood="good" message="Your bid is in for the next run." />}
      <UnsavedChanges form={form} />
    </>
  );
}
