import type { KeptFile } from '@convoy/client';
import { type PhotoSize, sizedUrl } from '@convoy/contract';
import { Image } from 'expo-image';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { authorization, serverUrlOf } from '@/data';
import { useKeptFileUri } from '@/platform/media/files';
import { Icon, RADIUS, useColors } from '@/ui';

/** A phone sends its token with each request; a browser has a cookie for media instead. */
export function mediaSource(url: string): { uri: string; headers?: Record<string, string> } {
  return { uri: serverUrlOf(url), ...(Platform.OS !== 'web' && { headers: authorization() }) };
}

type ImageStyle = ComponentProps<typeof Image>['style'];

export function Photo({
  url,
  size = 'feed',
  alt,
  style,
}: {
  url: string;
  size?: PhotoSize;
  alt: string;
  style: ImageStyle;
}): ReactNode {
  return (
    <Image
      // On the web, its `alt` reaches the placeholder only.
      accessibilityLabel={alt}
      source={mediaSource(sizedUrl(url, size))}
      recyclingKey={url}
      style={[{ backgroundColor: useColors().surface }, style]}
    />
  );
}

/** A picked file that has not been sent yet. */
export function KeptPhoto({
  file,
  focus = 0.5,
  style,
}: {
  file: KeptFile;
  focus?: number;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const uri = useKeptFileUri(file.name);
  return (
    <View style={[styles.kept, { backgroundColor: useColors().surfaceVariant }, style]}>
      <Icon name={file.kind === 'clip' ? 'play-circle-outline' : 'image-outline'} size={32} />
      {file.kind === 'photo' && uri && (
        <Image
          accessibilityLabel=""
          source={uri}
          contentPosition={{ left: `${focus * 100}%`, top: `${focus * 100}%` }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  kept: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS },
});
