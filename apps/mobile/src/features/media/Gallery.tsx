import type { Media } from '@convoy/contract';
import { clamp } from '@convoy/core';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, IconButton, layout, SPACE, Tag, Touchable, useColors } from '@/ui';
import { mediaSource, Photo } from './Photo';

/** A very tall or wide picture is shown within these shapes. */
const ASPECTS = [0.75, 1.9] as const;

/** It exists only while it is in view, so that a long feed holds one player. */
function Clip({ url }: { url: string }): ReactNode {
  const [isMuted, setMuted] = useState(true);
  const player = useVideoPlayer(mediaSource(url), (created) =>
    Object.assign(created, { loop: true, muted: true, audioMixingMode: 'mixWithOthers' }),
  );
  useEffect(() => player.play(), [player]);
  useEffect(() => void Object.assign(player, { muted: isMuted }), [player, isMuted]);
  return (
    <>
      <VideoView player={player} nativeControls={false} playsInline contentFit="cover" style={styles.video} />
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={isMuted ? 'Turn sound on' : 'Turn sound off'}
        style={[styles.sound, { backgroundColor: useColors().surface }]}
        onPress={() => setMuted(!isMuted)}
      />
    </>
  );
}

/** Photos to swipe through, or a clip. Its space is reserved from the stored size. */
export function Gallery({
  media,
  alt,
  aspect,
  isInView = true,
}: {
  media: Media[];
  alt: string;
  aspect?: number;
  isInView?: boolean;
}): ReactNode {
  const colors = useColors();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const [first] = media;
  if (!first) return null;
  const frame = {
    aspectRatio: aspect ?? clamp(first.width / first.height, ...ASPECTS),
    backgroundColor: colors.surface,
  };
  if (first.kind === 'clip')
    return (
      <View style={[frame, styles.centred]}>
        {isInView ? <Clip url={first.url} /> : <Icon name="play-circle-outline" size={48} />}
      </View>
    );
  if (media.length === 1) return <Photo url={first.url} alt={alt} style={frame} />;
  return (
    <View style={frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        aria-label={alt}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {media.map(({ id, url }, each) => (
          <View key={id} style={{ width, height: width / frame.aspectRatio }}>
            {each <= index + 1 && (
              <Photo url={url} alt={`${alt}, ${each + 1} of ${media.length}`} style={layout.fill} />
            )}
          </View>
        ))}
      </ScrollView>
      <Touchable
        aria-label="Next photo"
        style={styles.count}
        onPress={() => scroller.current?.scrollTo({ x: ((index + 1) % media.length) * width })}
      >
        <Tag label={`${index + 1} / ${media.length}`} color="onSurface" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  sound: { position: 'absolute', right: SPACE.s, bottom: SPACE.s },
  count: { position: 'absolute', right: 0, top: 0, padding: SPACE.m },
});
