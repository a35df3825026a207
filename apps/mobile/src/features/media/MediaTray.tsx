import { describeError } from '@convoy/client';
import { t } from '@convoy/words';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { pickMedia, type PickOptions } from '@/platform/media/pick';
import { Button, FieldError, moved, RADIUS, SPACE } from '@/ui';
import { CropSheet, losesPartTo } from './CropSheet';
import { OverPhotoButton } from './OverPhotoButton';
import { KeptPhoto, Photo } from './Photo';
import { dropKeptFiles, isKeptFile, type PickedFile, type TrayItem } from './uploads';

export const PICKING = { mutationKey: ['pick-media'] };
const TILE_HEIGHT = 150;

/** Compressing a clip takes a while, and whatever is saved meanwhile would go without it. */
export function useIsPicking(): boolean {
  return useIsMutating(PICKING) > 0;
}

interface Props<Item> extends PickOptions {
  items: (Item | PickedFile)[];
  /** The shape, width over height, that photos will be cropped to. */
  aspect?: number;
  onChange: (items: (Item | PickedFile)[]) => void;
}

/** Adds, crops, orders and removes photos. */
export function MediaTray<Item extends TrayItem>({
  items,
  onChange,
  limit,
  allowsClip,
  aspect,
}: Props<Item>): ReactNode {
  const [cropped, setCropped] = useState<PickedFile | null>(null);
  const pick = useMutation({
    ...PICKING,
    mutationFn: () =>
      pickMedia({ limit: limit - items.length, allowsClip: allowsClip && items.length === 0 }),
    onSuccess: (picked) => onChange([...items, ...picked]),
    onError: () => {},
  });
  const isFull = items.length >= limit || items.some(({ kind }) => kind === 'clip');
  const remove = (item: TrayItem): void => {
    onChange(items.filter((other) => other !== item));
    void dropKeptFiles([item]);
  };
  const tile = { width: TILE_HEIGHT * (aspect ?? 1), height: TILE_HEIGHT, borderRadius: RADIUS };
  return (
    <View style={styles.tray}>
      {items.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tray}>
          {items.map((item: TrayItem, index) => {
            const number = index + 1;
            return (
              <View key={isKeptFile(item) ? item.name : item.id}>
                {isKeptFile(item) ? (
                  <KeptPhoto file={item} focus={item.focus} style={tile} />
                ) : (
                  <Photo url={item.url} size="thumb" alt={t('Photo {number}', { number })} style={tile} />
                )}
                <OverPhotoButton
                  icon="close"
                  label={
                    item.kind === 'clip'
                      ? t('Remove clip {number}', { number })
                      : t('Remove photo {number}', { number })
                  }
                  style={styles.remove}
                  onPress={() => remove(item)}
                />
                {index > 0 && (
                  <OverPhotoButton
                    icon="arrow-left"
                    label={t('Move photo {number} earlier', { number })}
                    style={styles.earlier}
                    onPress={() => onChange(moved(items, index, index - 1))}
                  />
                )}
                {aspect !== undefined && isKeptFile(item) && losesPartTo(item, aspect) && (
                  <OverPhotoButton
                    icon="crop"
                    label={t('Crop photo {number}', { number })}
                    style={styles.crop}
                    onPress={() => setCropped(item)}
                  />
                )}
              </View>
            );
          })}
        </ScrollView>
      )}
      {!isFull && (
        <Button
          kind="secondary"
          icon="image-plus"
          label={allowsClip && items.length === 0 ? t('Add photos or a clip') : t('Add photos')}
          isBusy={pick.isPending}
          onPress={() => pick.mutate()}
        />
      )}
      <FieldError>{pick.error ? describeError(pick.error) : undefined}</FieldError>
      {cropped && aspect !== undefined && (
        <CropSheet
          file={cropped}
          aspect={aspect}
          onClose={() => setCropped(null)}
          onChoose={(focus) => {
            onChange(items.map((item) => (item === cropped ? { ...cropped, focus } : item)));
            setCropped(null);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: SPACE.s },
  remove: { position: 'absolute', top: 0, right: 0 },
  earlier: { position: 'absolute', bottom: 0, left: 0 },
  crop: { position: 'absolute', bottom: 0, right: 0 },
});
