import { clamp } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton, layout, MAX_CONTENT_WIDTH, Sheet, SPACE, Text, useColors } from '@/ui';
import { KeptPhoto } from './Photo';
import type { PickedFile } from './uploads';

const NUDGE = 0.25;
const SHARE_OF_SCREEN = 0.5;

export function losesPartTo({ width, height }: PickedFile, aspect: number): boolean {
  return width > 0 && Math.abs(width / height - aspect) > 0.01;
}

interface Props {
  file: PickedFile;
  aspect: number;
  onChoose: (focus: number) => void;
  onClose: () => void;
}

/** The whole photo, with a frame to move over the part to keep. */
export function CropSheet({ file, aspect, onChoose, onClose }: Props): ReactNode {
  const [colors, screen] = [useColors(), useWindowDimensions()];
  const [focus, setFocus] = useState(file.focus ?? 0.5);
  const grabbed = useRef({ atDp: 0, focus });
  const shape = file.width / file.height;
  const width = Math.min(
    Math.min(screen.width, MAX_CONTENT_WIDTH) - 2 * SPACE.l,
    screen.height * SHARE_OF_SCREEN * shape,
  );
  const height = width / shape;
  const isTall = shape < aspect;
  const slackDp = isTall ? height - width / aspect : width - height * aspect;
  const along = ({ nativeEvent }: GestureResponderEvent): number =>
    isTall ? nativeEvent.pageY : nativeEvent.pageX;
  const moveTo = (next: number): void => setFocus(clamp(next, 0, 1));
  const shade = (share: number): ReactNode => (
    <View style={{ flexBasis: share * slackDp, backgroundColor: colors.backdrop }} />
  );
  const [back, forth] = isTall ? (['up', 'down'] as const) : (['left', 'right'] as const);
  return (
    <Sheet title={t('Crop')} isOpen onClose={onClose}>
      <View
        testID="crop"
        style={[styles.stage, { width, height }]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => void (grabbed.current = { atDp: along(event), focus })}
        onResponderMove={(event) =>
          moveTo(grabbed.current.focus + (along(event) - grabbed.current.atDp) / slackDp)
        }
      >
        <View style={[styles.layers, { flexDirection: isTall ? 'column' : 'row' }]}>
          <KeptPhoto file={file} style={[StyleSheet.absoluteFill, { borderRadius: 0 }]} />
          {shade(focus)}
          <View style={[styles.frame, { borderColor: colors.primary }]} />
          {shade(1 - focus)}
        </View>
      </View>
      <View style={layout.row}>
        <IconButton
          isRepeatable
          icon={`arrow-${back}`}
          label={isTall ? t('Move the frame up') : t('Move the frame left')}
          onPress={() => moveTo(focus - NUDGE)}
        />
        <Text muted style={[layout.fill, layout.centredText]}>
          {t('Drag the frame')}
        </Text>
        <IconButton
          isRepeatable
          icon={`arrow-${forth}`}
          label={isTall ? t('Move the frame down') : t('Move the frame right')}
          onPress={() => moveTo(focus + NUDGE)}
        />
      </View>
      <Button label={t('Use this crop')} onPress={() => onChoose(focus)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }) },
  layers: { flex: 1, pointerEvents: 'none' },
  frame: { flex: 1, borderWidth: 2 },
});
