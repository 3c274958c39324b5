/** The phone app is already on the phone. */
export function keepAppOffline(): void {}
