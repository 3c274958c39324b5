import { limitOn, raiseLimitOf } from '@fcl/core/draft/instructions';
import type { Instructions } from '@fcl/core/protocol/draftInstructions';

/** "Bid up to", "if matched, raise to" and "match up to". */
export type LimitKind = 'ceilings' | 'raises' | 'matchLimits';

export function amountOf(instructions: Instructions, kind: LimitKind, playerId: string): number | undefined {
  if (kind !== 'raises') return limitOn(instructions[kind], playerId)?.amount;
  const ceiling = limitOn(instructions.ceilings, playerId);
  return ceiling && raiseLimitOf(ceiling);
}

/** Null clears a limit. A raise that was chosen stays as its ceiling changes; one that was not follows it. */
export function withLimit(
  instructions: Instructions,
  kind: LimitKind,
  playerId: string,
  amount: number | null,
): Partial<Instructions> {
  if (kind === 'raises') {
    const ceilings = instructions.ceilings.map((ceiling) =>
      ceiling.playerId === playerId ? { ...ceiling, raiseTo: amount ?? undefined } : ceiling,
    );
    return { ceilings };
  }
  const earlier = limitOn(instructions[kind], playerId);
  const others = instructions[kind].filter((limit) => limit !== earlier);
  return { [kind]: amount === null ? others : [...others, { ...earlier, playerId, amount }] };
}
