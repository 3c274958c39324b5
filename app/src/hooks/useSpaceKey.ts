/** A phone presses any focused control on Space by itself. */
export function useSpaceKey(): void {}
