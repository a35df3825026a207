import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { pickMedia } from '@/platform/media/pick';
import { Button, IconButton } from '@/ui';
import { CropSheet, losesPartTo } from './CropSheet';
import { PICKING } from './MediaTray';
import { dropKeptFiles, isKeptFile, type SinglePhoto } from './uploads';

interface Props {
  value: SinglePhoto;
  /** The shape, width over height, that it will be cropped to. */
  aspect: number;
  words: { pick: string; remove: string };
  /** Asks for the crop as soon as a photo is picked. */
  cropsAtOnce?: boolean;
  onChange: (photo: SinglePhoto) => void;
}

/** Picks, crops and removes a form's one photo. Nothing is sent until the form is saved. */
export function PhotoButtons({ value, aspect, words, cropsAtOnce = false, onChange }: Props): ReactNode {
  const [isCropping, setCropping] = useState(false);
  const replace = (photo: SinglePhoto): void => {
    onChange(photo);
    setCropping(cropsAtOnce);
    void dropKeptFiles([value]);
  };
  const pick = useMutation({
    ...PICKING,
    mutationFn: () => pickMedia({ limit: 1 }),
    onSuccess: ([file]) => file && replace(file),
  });
  const croppable = isKeptFile(value) && losesPartTo(value, aspect) ? value : null;
  return (
    <>
      <Button
        kind="secondary"
        icon="image-plus"
        label={words.pick}
        isBusy={pick.isPending}
        onPress={() => pick.mutate()}
      />
      {croppable && <IconButton icon="crop" label={t('Crop')} onPress={() => setCropping(true)} />}
      {value && (
        <Button
          kind="quiet"
          label={t('Remove')}
          accessibleName={words.remove}
          onPress={() => replace(null)}
        />
      )}
      {croppable && isCropping && (
        <CropSheet
          file={croppable}
          aspect={aspect}
          onClose={() => setCropping(false)}
          onChoose={(focus) => {
            setCropping(false);
            onChange({ ...croppable, focus });
          }}
        />
      )}
    </>
  );
}
