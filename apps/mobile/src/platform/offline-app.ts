/** A phone app is already on the phone. */
export function keepAppForOffline(): void {}

export function useOpensOffline(): boolean {
  return true;
}
