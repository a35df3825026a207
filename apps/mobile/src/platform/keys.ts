/** Keyboard shortcuts, by the name of the key. They exist only in a browser. */
export const useKeys: (actions: Record<string, () => void>) => void = () => {};
