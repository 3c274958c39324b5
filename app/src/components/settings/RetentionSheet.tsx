import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import type { Choice } from '@/format/choices';
import { openingMeans } from '@fcl/core/draft/lobby';
import { maximumBid } from '@fcl/core/draft/teams';
import { type Field, retentionProblem } from '@fcl/core/league/retentions';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { type Retention, retentionSchema } from '@fcl/core/protocol/rules/retentionRules';
import { useState } from 'react';

interface Props {
  team: { id: string; name: string };
  rules: LeagueRules;
  field: Field;
  /** The players whom nobody retains. */
  choices: Choice<string>[];
  onAdd: (retention: Retention) => void;
  onClose: () => void;
}

function firstFreeRound({ retentions }: LeagueRules, teamId: string): number {
  let round = 1;
  while (retentions.some((kept) => kept.teamId === teamId && kept.round === round)) round += 1;
  return round;
}

export function RetentionSheet({ team, rules, field, choices, onAdd, onClose }: Props) {
  const isAuction = rules.draftType === 'auction';
  const [playerId, setPlayerId] = useState('');
  const [cost, setCost] = useState(isAuction ? 1 : firstFreeRound(rules, team.id));

  const retention = {
    teamId: team.id,
    playerId,
    price: isAuction ? cost : null,
    round: isAuction ? null : cost,
  };
  const costError =
    retentionSchema.shape[isAuction ? 'price' : 'round'].safeParse(cost).error?.issues[0]?.message;
  const problem = playerId && !costError ? retentionProblem(rules, retention, field) : null;
  const most = isAuction ? maximumBid(openingMeans(rules, team.id)) : rules.rosterSize;
  const add = () => {
    onClose();
    onAdd(retention);
  };

  const footer = (
    <>
      <Notice message={problem ?? undefined} />
      <Button label="Add retention" disabled={!playerId || !!costError || !!problem} onPress={add} />
    </>
  );
  return (
    <Sheet title={`${team.name} retains`} onClose={onClose} footer={footer}>
      <SelectField
        label="Player"
        placeholder="Choose a player"
        choices={choices}
        value={playerId}
        onChange={setPlayerId}
      />
      <NumberField
        label={isAuction ? 'Price' : 'In place of round'}
        min={1}
        max={most}
        unit={`1 to ${most}`}
        error={costError}
        value={cost}
        onChange={setCost}
      />
    </Sheet>
  );
}
