import { createStore } from 'zustand';

/** A second tap on the same spot within this long is the other half of the first. */
const DOUBLE_TAP_MS = 600;
const SAME_SPOT_POINTS = 30;

export interface Tap {
  at: number;
  /** Null for a key, or for a screen reader's own gesture. */
  spot: { x: number; y: number } | null;
  control: object;
  label: string | undefined;
}

export const tapMemory = createStore<{ last: Tap | null; uncoveredAt: number; shiftedAt: number }>(() => ({
  last: null,
  uncoveredAt: -Infinity,
  shiftedAt: -Infinity,
}));

export const noteTap = (tap: Tap) => tapMemory.setState({ last: tap });

/** A closing sheet puts the whole screen newly under the finger. */
export const noteUncovering = () => tapMemory.setState({ uncoveredAt: performance.now() });

export const wasCoveredAt = (instant: number) => instant < tapMemory.getState().uncoveredAt;

export const noteShift = () => tapMemory.setState({ shiftedAt: performance.now() });

/** A key aims at no spot. A shift that follows a touch, as when the touch itself closes the keyboard, misled nobody. */
export function wasAimedAmiss({ at, spot }: Tap, aimedAt: number): boolean {
  const { shiftedAt } = tapMemory.getState();
  return spot !== null && aimedAt < shiftedAt && shiftedAt <= at;
}

/**
 * Whether a tap is the second half of a double tap, and must do nothing.
 * Only a control that makes no move and still says the same, such as a stepper, takes both halves.
 */
export function isSecondHalf({ at, spot, control, label }: Tap, isMove: boolean): boolean {
  const { last } = tapMemory.getState();
  if (!last || at - last.at > DOUBLE_TAP_MS) return false;
  if (control === last.control && isMove) return true;
  if (!spot || !last.spot) return false;
  const isRepeat = control === last.control && label === last.label;
  return !isRepeat && Math.hypot(spot.x - last.spot.x, spot.y - last.spot.y) <= SAME_SPOT_POINTS;
}
