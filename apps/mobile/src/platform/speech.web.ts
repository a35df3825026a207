import type { Ports } from '@convoy/client';
import { currentReader, languageOf } from '@convoy/words';
import { createStore } from 'zustand/vanilla';
import { log } from './log';

/** A browser speaks only once the page was tapped, and Safari only once it was asked to within a tap. */
export const speechState = createStore(() => ({ isRefused: false }));

/** False if the browser refused, which Safari does without firing any event. */
function enqueue(utterance: SpeechSynthesisUtterance): boolean {
  speechSynthesis.speak(utterance);
  const isQueued = speechSynthesis.speaking || speechSynthesis.pending;
  speechState.setState({ isRefused: !isQueued });
  return isQueued;
}

/** Within a tap it unlocks speech. Outside one it finds out whether a tap is needed. */
export async function speakSilence(): Promise<void> {
  enqueue(Object.assign(new SpeechSynthesisUtterance(' '), { volume: 0 }));
}

export const speak: Ports['speak'] = (text) =>
  new Promise((resolve) => {
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
      lang: languageOf(currentReader().locale),
    });
    utterance.onend = () => resolve();
    utterance.onerror = ({ error }) => {
      log.note('speak', { code: error.replaceAll('-', '_') });
      resolve();
    };
    if (!enqueue(utterance)) resolve();
  });
