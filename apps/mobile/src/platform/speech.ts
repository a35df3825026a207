import type { Ports } from '@convoy/client';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { setDucking } from './audio';

let speakingCount = 0;

export const speak: Ports['speak'] = async (text, kind) => {
  if (kind === 'alert' && Platform.OS !== 'web')
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});
  if (speakingCount++ === 0) setDucking(true);
  await new Promise<unknown>((resolve) =>
    Speech.speak(text, {
      language: 'en',
      onDone: () => resolve(null),
      onStopped: () => resolve(null),
      onError: resolve,
    }),
  );
  if (--speakingCount === 0) setDucking(false);
};
