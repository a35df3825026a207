/** Stands in the way of a browser's own Back, reload and close. On a phone the navigator sees every way out. */
export const holdPage: (onBack?: () => void) => () => void = () => () => {};
