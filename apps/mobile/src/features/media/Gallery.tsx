import type { Media } from '@convoy/contract';
import { clamp } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useMayPlayClips } from '@/platform/audio';
import { Icon, layout, SPACE, Tag, useColors } from '@/ui';
import { ClipPlayer } from './ClipPlayer';
import { openViewer } from './open-viewer';
import { OverPhotoButton, PhotoArrows } from './OverPhotoButton';
import { Photo } from './Photo';

/** A very tall or wide picture is shown within these shapes. */
const ASPECTS = [0.75, 1.9] as const;

function Clip({ clip: { url, posterUrl }, isInView }: { clip: Media; isInView: boolean }): ReactNode {
  const colors = useColors();
  const [isMuted, setMuted] = useState(true);
  const isPlaying = useMayPlayClips() && isInView;
  const opener = (
    <Pressable
      role="button"
      aria-label={t('Open the clip')}
      style={StyleSheet.absoluteFill}
      onPress={() => openViewer([url])}
    />
  );
  return (
    <>
      {posterUrl && <Photo url={posterUrl} alt="" style={StyleSheet.absoluteFill} />}
      <View style={[styles.play, { backgroundColor: colors.surface }]}>
        <Icon name="play-circle-outline" size={48} />
      </View>
      {/* Only while it is in view, so that a long feed holds one player. */}
      {isPlaying ? (
        <ClipPlayer {...{ url, isMuted }} nativeControls={false} contentFit="cover" surfaceType="textureView">
          {opener}
          <OverPhotoButton
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={isMuted ? t('Turn sound on') : t('Turn sound off')}
            style={styles.sound}
            onPress={() => setMuted(!isMuted)}
          />
        </ClipPlayer>
      ) : (
        opener
      )}
    </>
  );
}

function Photos({ urls, alt }: { urls: string[]; alt: string }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  // A mouse cannot swipe.
  const [hasMouse, setHasMouse] = useState(false);
  const pages = urls.map((url, each) => {
    const name =
      urls.length > 1
        ? t('{picture}, {number} of {count}', { picture: alt, number: each + 1, count: urls.length })
        : alt;
    return (
      <Pressable
        key={url}
        role="button"
        aria-label={t('Open: {name}', { name })}
        style={[styles.centred, urls.length > 1 ? { width, flexGrow: 1 } : StyleSheet.absoluteFill]}
        onPress={() => openViewer(urls, each)}
      >
        <Icon name="image-outline" size={32} />
        {each <= index + 1 && <Photo url={url} alt={name} style={[StyleSheet.absoluteFill, styles.clear]} />}
      </Pressable>
    );
  });
  if (urls.length === 1) return pages;
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A covered screen measures nothing in a browser, which would lose the place.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onPointerEnter={({ nativeEvent }) => setHasMouse(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setHasMouse(false)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        style={layout.fill}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => width > 0 && setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {pages}
      </ScrollView>
      <View style={styles.count}>
        <Tag label={`${index + 1} / ${urls.length}`} color="onSurface" />
      </View>
      {hasMouse && (
        <PhotoArrows
          index={index}
          count={urls.length}
          onStep={(by) => scroller.current?.scrollTo({ x: (index + by) * width })}
        />
      )}
    </View>
  );
}

/** Photos to swipe through, or a clip; a tap opens them whole. Its space is reserved from the stored size. */
export function Gallery({
  media,
  alt,
  aspect,
  isInView = false,
}: {
  media: Media[];
  alt: string;
  aspect?: number;
  /** Whether a clip plays. */
  isInView?: boolean;
}): ReactNode {
  const colors = useColors();
  const [first] = media;
  if (!first) return null;
  const frame = {
    aspectRatio: aspect ?? clamp(first.width / first.height, ...ASPECTS),
    backgroundColor: colors.surface,
  };
  return (
    <View key={media.map(({ id }) => id).join()} style={[frame, styles.centred]}>
      {first.kind === 'clip' ? (
        <Clip clip={first} isInView={isInView} />
      ) : (
        <Photos urls={media.map(({ url }) => url)} alt={alt} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  clear: { backgroundColor: 'transparent' },
  play: { borderRadius: 24 },
  sound: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
  count: { position: 'absolute', right: SPACE.m, top: SPACE.m, pointerEvents: 'none' },
});
