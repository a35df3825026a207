import { SECOND_MS } from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { Ports } from './ports';

/** Speech engines have been known never to report that they finished. */
const LONGEST_SPEECH_MS = 15 * SECOND_MS;

/** Says turns, alerts and advice aloud, and knows when it is doing so. */
export class Announcer {
  readonly state = createStore(() => ({ areTurnsMuted: false }));
  private readonly startTimes = new Set<{ at: number }>();

  constructor(private readonly ports: Pick<Ports, 'speak' | 'clock' | 'log'>) {}

  get isSpeaking(): boolean {
    return [...this.startTimes].some(({ at }) => this.ports.clock.now() - at < LONGEST_SPEECH_MS);
  }

  sayTurn(text: string): void {
    if (!this.state.getState().areTurnsMuted) this.say(text, 'turn');
  }

  say(text: string, kind: 'turn' | 'alert' = 'alert'): void {
    const start = { at: this.ports.clock.now() };
    const finish = (): void => void this.startTimes.delete(start);
    this.startTimes.add(start);
    // A handle is read as its words.
    this.ports
      .speak(
        text.replace(/@(\w+)/g, (_, handle: string) => handle.replace(/_/g, ' ')),
        kind,
      )
      .finally(finish)
      .catch(this.ports.log.failure('speak'));
  }
}
