type Callback = (...args: unknown[]) => void;

const FRAME_MS = 16;
const LONGEST_DELAY_MS = 2 ** 31 - 1;

/** React Native's timers, which Android holds back while the app is off screen and runs no task. */
export class Timers {
  private lastId = 0;
  private isPaused = false;
  private isDead = false;
  private readonly running = new Map<number, ReturnType<typeof setTimeout>>();
  private readonly overdue = new Map<number, () => void>();

  constructor(private readonly onError: (error: unknown) => void) {}

  private readonly clear = (id: number): void => {
    clearTimeout(this.running.get(id));
    this.running.delete(id);
    this.overdue.delete(id);
  };

  readonly globals = {
    setTimeout: (callback: Callback, delayMs = 0, ...args: unknown[]) =>
      this.add(setTimeout, () => callback(...args), delayMs),
    setInterval: (callback: Callback, delayMs = 0) => this.add(setInterval, callback, delayMs),
    requestAnimationFrame: (callback: Callback) =>
      this.add(setTimeout, () => callback(performance.now()), FRAME_MS),
    clearTimeout: this.clear,
    clearInterval: this.clear,
    cancelAnimationFrame: this.clear,
  };

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (!isPaused) for (const [id, callback] of this.overdue) this.fire(id, callback);
  }

  kill(): void {
    this.isDead = true;
    for (const id of this.running.keys()) this.clear(id);
  }

  private add(
    schedule: (callback: () => void, delayMs: number) => ReturnType<typeof setTimeout>,
    callback: () => void,
    delayMs: number,
  ): number {
    const id = ++this.lastId;
    if (!this.isDead)
      this.running.set(
        id,
        schedule(() => this.fire(id, callback), Math.min(delayMs, LONGEST_DELAY_MS)),
      );
    return id;
  }

  private fire(id: number, callback: () => void): void {
    if (this.isPaused) return void this.overdue.set(id, callback);
    this.overdue.delete(id);
    try {
      callback();
    } catch (error) {
      this.onError(error);
    }
  }
}
