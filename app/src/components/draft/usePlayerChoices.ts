import type { Choice } from '@/format/choices';
import { dotted } from '@/format/dotted';
import type { Player } from '@fcl/core/protocol/cricket';
import { useRoom } from './roomContext';

/** Players to choose between, told apart by franchise. */
export function usePlayerChoices(
  players: readonly Pick<Player, 'id' | 'name' | 'realTeamId'>[],
): Choice<string>[] {
  const { franchise } = useRoom();
  return players.map(({ id, name, realTeamId }) => ({
    value: id,
    label: dotted(name, franchise(realTeamId)),
  }));
}
