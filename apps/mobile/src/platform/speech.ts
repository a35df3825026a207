import type { Ports } from '@convoy/client';
import { SECOND_MS } from '@convoy/core';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { setDucking } from './audio';

/** Music comes back up after this, even if the speech engine never says that it has finished. */
const LONGEST_DUCK_MS = 30 * SECOND_MS;

let speakingCount = 0;

export const speak: Ports['speak'] = async (text, kind) => {
  if (kind === 'alert' && Platform.OS !== 'web')
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});
  speakingCount++;
  await setDucking(true);
  try {
    await new Promise<void>((resolve) => {
      const deadline = setTimeout(resolve, LONGEST_DUCK_MS);
      const finish = (): void => (clearTimeout(deadline), resolve());
      Speech.speak(text, { language: 'en', onDone: finish, onStopped: finish, onError: finish });
    });
  } finally {
    if (--speakingCount === 0) await setDucking(false);
  }
};
