import { sizedUrl } from '@convoy/contract';
import { clamp } from '@convoy/core';
import { t } from '@convoy/words';
import { Image } from 'expo-image';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMayPlayClips } from '@/platform/audio';
import { useKeys } from '@/platform/keys';
import { EmptyState, goBack, layout, SPACE, Tag, useColors } from '@/ui';
import { ClipPlayer } from './ClipPlayer';
import { viewableUrls } from './open-viewer';
import { OverPhotoButton, PhotoArrows } from './OverPhotoButton';
import { mediaSource } from './Photo';
import { PhotoGestures, type Scene } from './photo-gestures';

function ZoomablePhoto({
  url,
  alt,
  onStep,
}: {
  url: string;
  alt: string;
  onStep: Scene['onStep'];
}): ReactNode {
  const screen = useWindowDimensions();
  const [gestures] = useState(() => new PhotoGestures());
  const [aspect, setAspect] = useState(1);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.surface]}
      {...gestures.handlers({ screen, aspect, onStep, onDismiss: goBack })}
    >
      <Animated.View
        role="img"
        accessible
        aria-label={alt}
        style={[styles.picture, { transform: gestures.transform }]}
      >
        {/* The feed's size is already on the device, so it shows at once and with no signal. */}
        {(['feed', 'full'] as const).map((size) => (
          <Image
            key={size}
            accessibilityLabel=""
            source={mediaSource(sizedUrl(url, size))}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setAspect(source.width / source.height)}
          />
        ))}
      </Animated.View>
    </View>
  );
}

function WholeClip({ url }: { url: string }): ReactNode {
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <View style={layout.fill}>
        <ClipPlayer url={url} isMuted={false} />
      </View>
    </SafeAreaView>
  );
}

export function ViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ urls?: string; at?: string }>();
  const urls = viewableUrls(String(params.urls));
  const [index, setIndex] = useState(Number(params.at) || 0);
  const url = urls[index];
  const mayPlayClips = useMayPlayClips();
  const step = (by: number): void => setIndex((now) => clamp(now + by, 0, urls.length - 1));
  useKeys({ ArrowLeft: () => step(-1), ArrowRight: () => step(1), Escape: goBack });
  return (
    <View style={[layout.fill, { backgroundColor: useColors().background }]}>
      <Stack.Screen options={{ animation: 'fade', animationDuration: 150, gestureEnabled: false }} />
      {!url ? (
        <EmptyState icon="image-off-outline" title={t('There is no photo here')} />
      ) : url.endsWith('.mp4') ? (
        mayPlayClips ? (
          <WholeClip url={url} />
        ) : (
          <EmptyState icon="microphone" title={t('Mute your microphone to play this clip')} />
        )
      ) : (
        <ZoomablePhoto
          key={url}
          url={url}
          alt={t('Photo {number} of {count}', { number: index + 1, count: urls.length })}
          onStep={step}
        />
      )}
      <SafeAreaView style={[StyleSheet.absoluteFill, styles.passesTouches]}>
        <View style={[layout.fill, styles.passesTouches]}>
          <PhotoArrows index={index} count={urls.length} onStep={step} />
          <View style={[styles.bar, styles.passesTouches]}>
            <OverPhotoButton icon="close" label={t('Close')} onPress={goBack} />
            {urls.length > 1 && <Tag label={`${index + 1} / ${urls.length}`} color="onSurface" />}
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }) },
  picture: { flex: 1, pointerEvents: 'none' },
  passesTouches: { pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.xs,
    paddingRight: SPACE.m,
  },
});
