import { groupBy } from '@fcl/core/groupBy';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { type Holding, holdingsOf } from './availablePlayers';
import { snakeTurns } from './snakeOrder';

export interface BoardPlace {
  holding: Holding | undefined;
  /** Known in advance only in a snake draft. A retention has none. */
  pickNo: number | undefined;
}

/** A row a round and a column a team. In an auction a column holds its team's retentions, then what it buys. */
export function boardOf(
  teamIds: readonly string[],
  state: Pick<DraftState, 'picks' | 'rules'>,
): BoardPlace[][] {
  const { picks, rules } = state;
  const turns = rules.draftType === 'snake' ? snakeTurns(teamIds, rules) : null;
  const squads = groupBy(holdingsOf(state), ({ teamId }) => teamId);
  function placeOf(round: number, teamId: string): BoardPlace {
    if (!turns) return { holding: squads.get(teamId)?.[round - 1], pickNo: undefined };
    const isHere = (place: { round: number | null; teamId: string }) =>
      place.round === round && place.teamId === teamId;
    const index = turns.findIndex(isHere);
    return index === -1
      ? { holding: rules.retentions.find(isHere), pickNo: undefined }
      : { holding: picks[index], pickNo: index + 1 };
  }
  return Array.from({ length: rules.rosterSize }, (_, row) =>
    teamIds.map((teamId) => placeOf(row + 1, teamId)),
  );
}
