import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { SelectField } from '@/components/SelectField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { playerChoice } from '@/format/choices';
import { useForm } from '@/hooks/useForm';
import { placeClaim } from '@/services/waivers';
import { holdRefusal } from '@fcl/core/market/holds';
import { isFreeAgent, openSpots, teamOf } from '@fcl/core/market/market';
import type { MarketPlayer, MarketView } from '@fcl/core/protocol/market';
import { type Claim, type ClaimTerms, claimTermsSchema } from '@fcl/core/protocol/waivers';
import { claimRefusal, isSameSwap } from '@fcl/core/waivers/claim';
import { useState } from 'react';
import { z } from 'zod';
import { NoMatchesLeft } from './NoMatchesLeft';
import { movablePlayers, playersOf } from './players';
import { describeForm } from './wording';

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

function choiceOf(player: MarketPlayer) {
  const choice = playerChoice(player, player.franchise);
  return { ...choice, detail: `${choice.detail}\n${describeForm(player)}` };
}

/** The chosen player's form or, if they can no longer be chosen, why. */
function describeChosen(market: MarketView, playerId: string | null, offered: MarketPlayer[]) {
  const [player] = playersOf(market, [playerId]);
  if (!player) return undefined;
  if (offered.includes(player)) return describeForm(player);
  return `${player.name}: ${holdRefusal(market, player.id)?.message ?? 'No longer available'}.`;
}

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
  const freeAgents = market.players.filter(({ id }) => isFreeAgent(market, id));
  const drops = movablePlayers(market, myTeamId);
  const isJustPlaced = form.isSaved && pending.some(({ id }) => id === placedId);
  const isChange = pending.some((claim) => isSameSwap(claim, form.values));

  return (
    <>
      <SelectField
        label="Add"
        placeholder="Choose a free agent"
        choices={freeAgents.map(choiceOf)}
        hint={describeChosen(market, form.values.addPlayerId, freeAgents)}
        {...form.field('addPlayerId')}
      />
      <SelectField
        label="Drop, if you win"
        placeholder="Choose one of your players"
        choices={[...(openSpots(market, myTeamId) > 0 ? [NO_DROP] : []), ...drops.map(choiceOf)]}
        hint={describeChosen(market, form.values.dropPlayerId, drops)}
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
      <NoMatchesLeft market={market} playerIds={[form.values.addPlayerId]} />
      <Notice message={form.message} />
      <Button online label={isChange ? 'Change bid' : 'Place bid'} busy={form.isBusy} onPress={form.submit} />
      {isJustPlaced && <Notice mood="good" message="Your bid is in for the next run." />}
      <UnsavedChanges form={form} />
    </>
  );
}
