import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import type { Player } from '@fcl/core/protocol/cricket';
import { playerTraits } from './cricket';
import { dotted } from './dotted';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export const choicesOf = <Value extends string>(labels: Record<Value, string>): Choice<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export const namedChoice = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export const categoryChoice = (category: CategoryId) => ({
  value: category,
  label: CATEGORIES[category].label,
});

export const playerChoice = (
  player: Pick<Player, 'id' | 'name' | 'role' | 'origin'> & { rank: number },
  franchise: string | undefined,
) => ({ ...namedChoice(player), detail: dotted(playerTraits(player, franchise), `Rank ${player.rank}`) });

/** Puts first a choice of none of them. */
export const orNone = <Value>(label: string, choices: Choice<Value>[]): Choice<Value | null>[] => [
  { value: null, label },
  ...choices,
];
