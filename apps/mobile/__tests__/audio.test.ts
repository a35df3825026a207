import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { audio } from '@/platform/audio';
import { speak } from '@/platform/speech';
import { sound } from './fakes/audio';

const open = (isHandsFree, onStopped = () => {}) =>
  audio.openMicrophone(() => {}, { isHandsFree, onStopped });

afterEach(() => audio.closeMicrophone());

test('a turn is spoken in an active session that ducks music, and the music is then given back', async () => {
  let whileSpeaking;
  Speech.speak.mockImplementationOnce((_text, { onDone }) => ((whileSpeaking = { ...sound }), onDone()));
  await speak('Turn left', 'turn');
  expect(whileSpeaking).toMatchObject({
    isSessionActive: true,
    isMusicLowered: true,
    options: { iosCategory: 'playback', iosOptions: ['mixWithOthers', 'duckOthers'] },
    observing: Platform.OS === 'android' && 'gainTransientMayDuck',
  });
  expect(sound).toMatchObject({ isSessionActive: false, observing: false });
});

test('a spoken turn leaves the session of an open microphone active', async () => {
  await open(true);
  await speak('Turn left', 'turn');
  expect(sound).toMatchObject({
    isSessionActive: true,
    recorder: 'recording',
    // Without voice processing, `voiceChat` would turn all playback down.
    options: { iosCategory: 'playAndRecord', iosMode: 'default' },
  });
});

test('music is lowered for a turn, and given back, while the convoy’s voices hold the session', async () => {
  audio.outputTimeS();
  await new Promise(setImmediate);
  let whileSpeaking;
  Speech.speak.mockImplementationOnce((_text, { onDone }) => ((whileSpeaking = { ...sound }), onDone()));
  await speak('Turn left', 'turn');
  expect(whileSpeaking).toMatchObject({ isMusicLowered: true, isOutputRunning: true });
  expect(sound).toMatchObject({ isMusicLowered: false, isOutputRunning: true });
  audio.closeOutput();
  await new Promise(setImmediate);
  expect(sound.isSessionActive).toBe(false);
});

test('Talk asks for the microphone once, and never takes the car’s Bluetooth one', async () => {
  await open(false);
  await audio.closeMicrophone();
  await open(false);
  expect(sound).toMatchObject({ promptCount: 1, recorder: 'recording' });
  expect(sound.options.iosOptions).not.toContain('allowBluetoothHFP');
  await audio.closeMicrophone();
  expect(sound).toMatchObject({ recorder: 'idle', isSessionActive: false, listeners: new Map() });
});

if (Platform.OS === 'ios') {
  test('hands-free goes on after a phone call', async () => {
    await open(true);
    sound.recorder = 'paused';
    // The library reports the end of a call only while it was asked to.
    if (sound.observing) sound.listeners.get('interruption')({ type: 'ended', shouldResume: false });
    expect(sound.recorder).toBe('recording');
  });
} else {
  test('the hands-free notification can mute', async () => {
    const onStopped = jest.fn();
    await open(true, onStopped);
    expect(sound.hasNotification).toBe(true);
    sound.listeners.get('recordingNotificationPause')({});
    expect(onStopped).toHaveBeenCalledWith('muted');
  });
}
