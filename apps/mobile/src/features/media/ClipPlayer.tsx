import { t } from '@convoy/words';
import { useVideoPlayer, VideoView, type VideoViewProps } from 'expo-video';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lacksPicture } from '@/platform/media/clips';
import { Notice, SPACE } from '@/ui';
import { mediaSource } from './Photo';

const FAILURES = {
  format: () => t('This device can’t show this clip’s video format. Try another browser or phone.'),
  other: () => t('This clip didn’t play. Check your signal, or try another browser or phone.'),
};

interface Props extends Pick<VideoViewProps, 'nativeControls' | 'contentFit' | 'surfaceType'> {
  url: string;
  isMuted: boolean;
  /** Controls laid over it while it can play. */
  children?: ReactNode;
}

/** Plays a clip in a loop over its parent's whole area, or says why it cannot. */
export function ClipPlayer({ url, isMuted, children, ...look }: Props): ReactNode {
  const view = useRef<VideoView>(null);
  const [failure, setFailure] = useState<keyof typeof FAILURES>();
  const player = useVideoPlayer(mediaSource(url), (created) =>
    Object.assign(created, { loop: true, muted: isMuted, audioMixingMode: 'mixWithOthers' }),
  );
  useEffect(() => {
    const listening = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') setFailure((earlier) => earlier ?? 'other');
      if (status !== 'readyToPlay' || !view.current || !lacksPicture(player, view.current)) return;
      setFailure('format');
    });
    player.play();
    return () => listening.remove();
  }, [player]);
  const isSilent = isMuted || failure !== undefined;
  useEffect(() => void Object.assign(player, { muted: isSilent }), [player, isSilent]);
  return (
    <>
      <VideoView
        ref={view}
        player={player}
        playsInline
        style={[styles.video, failure && styles.hidden]}
        {...look}
      />
      {failure ? (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <Notice tone="warning" icon="video-off-outline" message={FAILURES[failure]()} />
        </View>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  hidden: { display: 'none' },
  failure: { justifyContent: 'center', padding: SPACE.l },
});
