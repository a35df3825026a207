/** A browser has no link to a car's own screen; it uses `/car`. */
export function serveCarDisplay(): void {}
