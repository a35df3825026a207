import type { Ports } from '@convoy/client';
import { SECOND_MS } from '@convoy/core';
import { currentReader, languageOf } from '@convoy/words';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { changeSession } from './audio/session';
import { log } from './log';

/** Music comes back up after this, even if the speech engine never says that it has finished. */
const LONGEST_DUCK_MS = 30 * SECOND_MS;

let speakingCount = 0;

/** Lowers other apps' music. The system refuses during a call, and the turn is spoken all the same. */
function setDucking(isDucking: boolean): Promise<void> {
  return changeSession({ isDucking }).catch(log.failure('lower the music'));
}

export const speak: Ports['speak'] = async (text, kind) => {
  if (kind === 'alert')
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(log.failure('buzz'));
  speakingCount++;
  await setDucking(true);
  try {
    await new Promise<void>((resolve) => {
      const deadline = setTimeout(resolve, LONGEST_DUCK_MS);
      const finish = (): void => (clearTimeout(deadline), resolve());
      const onError = (error: Error): void => (log.note('speak', error), finish());
      Speech.speak(text, {
        language: languageOf(currentReader().locale),
        onDone: finish,
        onStopped: finish,
        onError,
      });
    });
  } finally {
    if (--speakingCount === 0) await setDucking(false);
  }
};
