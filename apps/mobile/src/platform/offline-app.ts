/** A phone app is already on the phone. */
export function keepAppForOffline(): void {}
