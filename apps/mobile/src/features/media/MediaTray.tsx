import { describeError, type KeptFile, uploadMedia } from '@convoy/client';
import type { Media } from '@convoy/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { driver } from '@/driver';
import { pickMedia, type PickOptions } from '@/platform/media/pick';
import { Button, FieldError, IconButton, layout, moved, RADIUS } from '@/ui';
import { KeptPhoto, Photo } from './Photo';

/** A photo in an editor: one that the server has, or one that was just picked. */
export type TrayItem = Media | KeptFile;

export function isKeptFile(item: TrayItem): item is KeptFile {
  return 'name' in item;
}

/** Gives each item's id on the server, sending those that it lacks. */
export async function uploadAll(items: TrayItem[]): Promise<string[]> {
  const ids: string[] = [];
  // The id stays on the item, so that a second try does not send it again.
  for (const item of items)
    ids.push(isKeptFile(item) ? (item.mediaId ??= (await uploadMedia(driver, item.name)).id) : item.id);
  return ids;
}

export async function dropKeptFiles(items: TrayItem[]): Promise<void> {
  await Promise.allSettled(items.filter(isKeptFile).map(({ name }) => driver.ports.files.remove(name)));
}

/** Picks one photo and sends it. Null if none is chosen. */
export async function pickAndUpload(aspect: number): Promise<Media | null> {
  const picked = await pickMedia({ limit: 1, aspect });
  return picked[0] ? uploadMedia(driver, picked[0].name).finally(() => dropKeptFiles(picked)) : null;
}

interface Props<Item> extends PickOptions {
  items: (Item | KeptFile)[];
  onChange: (items: (Item | KeptFile)[]) => void;
}

/** Adds, orders and removes photos. */
export function MediaTray<Item extends TrayItem>({
  items,
  onChange,
  limit,
  allowsClip,
  aspect,
}: Props<Item>): ReactNode {
  const pick = useMutation({
    mutationFn: () =>
      pickMedia({ limit: limit - items.length, allowsClip: allowsClip && items.length === 0, aspect }),
    onSuccess: (picked) => onChange([...items, ...picked]),
    onError: () => {},
  });
  const isFull = items.length >= limit || items.some(({ kind }) => kind === 'clip');
  const remove = (item: TrayItem): void => {
    onChange(items.filter((other) => other !== item));
    void dropKeptFiles([item]);
  };
  return (
    <View style={layout.stack}>
      {items.length > 0 && (
        <View style={layout.wrap}>
          {items.map((item: TrayItem, index) => (
            <View key={isKeptFile(item) ? item.name : item.id}>
              {isKeptFile(item) ? (
                <KeptPhoto file={item} style={styles.tile} />
              ) : (
                <Photo url={item.url} size="thumb" alt={`Photo ${index + 1}`} style={styles.tile} />
              )}
              <View style={styles.controls}>
                <IconButton
                  icon="arrow-left"
                  label={`Move ${item.kind} ${index + 1} earlier`}
                  isDisabled={index === 0}
                  onPress={() => onChange(moved(items, index, index - 1))}
                />
                <IconButton
                  icon="close"
                  label={`Remove ${item.kind} ${index + 1}`}
                  onPress={() => remove(item)}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      <FieldError>{pick.error ? describeError(pick.error) : undefined}</FieldError>
      {!isFull && (
        <Button
          kind="secondary"
          icon="image-plus"
          label={allowsClip && items.length === 0 ? 'Add photos or a clip' : 'Add photos'}
          isBusy={pick.isPending}
          onPress={() => pick.mutate()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 104, height: 78, borderRadius: RADIUS },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
