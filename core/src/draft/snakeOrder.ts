/** The round and slot that make a pick. All three count from 1. */
export function snakePosition(pickNo: number, teamCount: number): { round: number; slot: number } {
  const round = Math.ceil(pickNo / teamCount);
  const place = pickNo - (round - 1) * teamCount;
  return { round, slot: round % 2 === 1 ? place : teamCount + 1 - place };
}

/** The numbers of the picks that a slot makes, one a round. */
export const snakePicksOf = (slot: number, teamCount: number, rounds: number) =>
  Array.from(
    { length: rounds },
    (_, done) => done * teamCount + (done % 2 === 0 ? slot : teamCount + 1 - slot),
  );
