/**
 * Lets later features take part in an earlier one's action without it knowing them.
 * Listeners run in order inside the action's transaction, so one that throws undoes it;
 * anything that leaves the database belongs in `database.afterCommit`.
 */
export class Hook<Event> {
  private readonly listeners: ((event: Event) => unknown)[] = [];

  add(listener: (event: Event) => unknown): void {
    this.listeners.push(listener);
  }

  async run(event: Event): Promise<void> {
    for (const listener of this.listeners) await listener(event);
  }
}
