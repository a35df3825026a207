/** Shuts down in order on Ctrl+C or a service manager's stop. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes on a Ctrl+C that the terminal has already delivered, so a second signal is not a second request.
    process.on(signal, () => void (closing ??= close().then(() => process.exit())));
  }
}
