const SMALLEST_LARGE_JUMP = 25;
const LARGE_SHARE = 0.5;

/** Whether a bid is so far above both the high bid and the suggested price that it may be a slip of the thumb. */
export function isLargeJump(highBid: number, amount: number, suggestedPrice: number): boolean {
  const expected = Math.max(highBid, suggestedPrice);
  return amount - expected > Math.max(SMALLEST_LARGE_JUMP, expected * LARGE_SHARE);
}
