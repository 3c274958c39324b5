import type { DraftRules, DraftState } from '@fcl/core/protocol/draftState';

/** The round and slot that make a pick. All three count from 1. */
export function snakePosition(pickNo: number, teamCount: number): { round: number; slot: number } {
  const round = Math.ceil(pickNo / teamCount);
  const place = pickNo - (round - 1) * teamCount;
  return { round, slot: round % 2 === 1 ? place : teamCount + 1 - place };
}

/** Every pick of a snake draft, pick 1 first. A team sits out the rounds that its retentions replace. */
export function snakeTurns(
  teamIds: readonly string[],
  { rosterSize, retentions }: Pick<DraftRules, 'rosterSize' | 'retentions'>,
): { round: number; teamId: string }[] {
  const replaced = new Set(retentions.map(({ round, teamId }) => `${round} ${teamId}`));
  return Array.from({ length: teamIds.length * rosterSize }, (_, index) => {
    const { round, slot } = snakePosition(index + 1, teamIds.length);
    return { round, teamId: teamIds[slot - 1] ?? '' };
  }).filter(({ round, teamId }) => !replaced.has(`${round} ${teamId}`));
}

export const turnsOf = ({ teams, rules }: Pick<DraftState, 'teams' | 'rules'>) =>
  snakeTurns(
    teams.map(({ id }) => id),
    rules,
  );
