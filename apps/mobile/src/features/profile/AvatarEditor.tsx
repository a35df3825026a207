import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { CropSheet, losesPartTo } from '@/features/media/CropSheet';
import { dropKeptFiles, type PickedFile, uploadCropped } from '@/features/media/uploads';
import { pickMedia } from '@/platform/media/pick';
import { Avatar, Button, layout } from '@/ui';

const SQUARE = 1;

export function AvatarEditor({ onChanged }: { onChanged: () => Promise<void> }): ReactNode {
  const user = useUser();
  const [uncropped, setUncropped] = useState<PickedFile | null>(null);
  const save = useMutation({
    async mutationFn(file: PickedFile | null) {
      const photo = file && (await uploadCropped(file, SQUARE).finally(() => dropKeptFiles([file])));
      await driver.api.people.setAvatar({ mediaId: photo?.id ?? null });
    },
    onSuccess: onChanged,
  });
  const pick = useMutation({
    mutationFn: () => pickMedia({ limit: 1 }),
    onSuccess: ([file]) => file && (losesPartTo(file, SQUARE) ? setUncropped(file) : save.mutate(file)),
  });
  return (
    <View style={layout.wrap}>
      <Avatar person={user} size={76} />
      <Button
        kind="secondary"
        label="Change photo"
        isBusy={pick.isPending || save.isPending}
        onPress={() => pick.mutate()}
      />
      {user.avatarUrl && (
        <Button kind="quiet" label="Remove" accessibleName="Remove photo" onPress={() => save.mutate(null)} />
      )}
      {uncropped && (
        <CropSheet
          file={uncropped}
          aspect={SQUARE}
          onChoose={(focus) => {
            setUncropped(null);
            save.mutate({ ...uncropped, focus });
          }}
          onClose={() => {
            setUncropped(null);
            void dropKeptFiles([uncropped]);
          }}
        />
      )}
    </View>
  );
}
