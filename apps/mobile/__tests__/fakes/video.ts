import type * as Video from 'expo-video';
import { useState } from 'react';
import { Platform } from 'react-native';
import { sound } from './audio';

export const clips = { playCount: 0 };

/** On iOS any player, muted or not, makes the session one that only plays (`VideoManager.swift`). */
function play(): void {
  clips.playCount++;
  if (Platform.OS !== 'ios') return;
  sound.options = { iosCategory: 'playback', iosMode: 'moviePlayback' };
  sound.recorder = 'idle';
}

export const video: Pick<typeof Video, 'useVideoPlayer'> & { VideoView: () => null } = {
  useVideoPlayer: () =>
    useState({ play, addListener: (_event, _listener) => ({ remove() {} }) } as Video.VideoPlayer)[0],
  VideoView: () => null,
};
