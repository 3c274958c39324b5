/** A phone app has no tab to close or reload. */
export function useUnloadWarning(_isAtRisk: boolean): void {}
