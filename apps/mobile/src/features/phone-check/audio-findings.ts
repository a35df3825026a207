import { t } from '@convoy/words';
import { useEffect } from 'react';
import { create } from 'zustand';
import { driver } from '@/driver';
import { microphoneAccess, requestMicrophone } from '@/platform/audio';
import { onFocusGained } from '@/platform/focus';
import { log } from '@/platform/log';
import { storage } from '@/platform/storage';
import { unlockForDrive } from '@/platform/unlock';
import { confirm } from '@/ui';
import { action, blocked, type Finding } from './finding';

/** Holds the driver's last answer to the sound test, since no app can tell by itself whether it is heard. */
const HEARD_KEY = 'sound-heard';

const useAudioFacts = create<{ heard: string | null; microphone: PermissionState } | null>(() => null);

async function readAudioFacts(): Promise<void> {
  const [heard, microphone] = await Promise.all([
    storage.getItem(HEARD_KEY),
    // An older browser cannot say, and finds out by asking.
    microphoneAccess().catch(log.failure('read the microphone’s permission')),
  ]);
  useAudioFacts.setState({ heard, microphone: microphone ?? 'prompt' });
}

async function testSound(): Promise<void> {
  unlockForDrive();
  driver.announcer.say(t('This is how turns and alerts will sound.'), 'turn');
  const wasHeard = await confirm({ title: t('Did you hear a voice?'), action: t('Yes'), cancel: t('No') });
  await storage.setItem(HEARD_KEY, String(wasHeard));
  await readAudioFacts();
}

function findSound(heard: string | null, needsTap: boolean): Finding {
  if (needsTap)
    return {
      result: 'failed',
      message: t('It is off until you tap.'),
      action: { label: t('Turn on'), onPress: unlockForDrive },
    };
  const test = action(t('Test|verb'), testSound);
  if (heard === 'true') return { result: 'passed', message: t('You heard the test.'), action: test };
  const message =
    heard === null
      ? t('Make sure that you will hear turns and alerts.')
      : t('Turn the volume up, and check silent mode and Bluetooth.');
  return { result: 'failed', message, action: test };
}

function findMicrophone(access: PermissionState): Finding {
  const ask = (): Promise<void> => requestMicrophone().then(readAudioFacts);
  if (access === 'granted') return { result: 'passed', message: t('Allowed.') };
  return access === 'denied'
    ? blocked(ask)
    : { result: 'failed', message: t('Needed to talk to the convoy.'), action: action(t('Allow'), ask) };
}

/** Null until the phone has answered. */
export function useAudioFindings(needsTap: boolean): { sound: Finding; microphone: Finding } | null {
  useEffect(() => {
    const read = (): void => void readAudioFacts().catch(log.failure('check this phone’s sound'));
    read();
    return onFocusGained(read);
  }, []);
  const facts = useAudioFacts();
  return facts && { sound: findSound(facts.heard, needsTap), microphone: findMicrophone(facts.microphone) };
}
