import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { installing, promptToInstall } from '@/platform/install';
import { attempt, Row, Sheet } from '@/ui';

/** `install` is null where there is nothing to install. `steps` is an iPhone's sheet, to render beside its button. */
export function useInstall(): { install: (() => void) | null; steps: ReactNode } {
  const { way } = useStore(installing);
  const [isOpen, setOpen] = useState(false);
  const install = (): void => (way === 'prompt' ? attempt(promptToInstall()) : setOpen(true));
  const steps = (
    <Sheet title={t('Add to your Home Screen')} body="rows" isOpen={isOpen} onClose={() => setOpen(false)}>
      <Row
        icon="export-variant"
        title={t('1. Tap Share')}
        subtitle={t('It is beside the address, or under the ••• button.')}
      />
      <Row
        icon="plus-box-outline"
        title={t('2. Choose Add to Home Screen')}
        subtitle={t('Scroll down for it. If it is missing, open this page in Safari.')}
      />
      <Row
        icon="login"
        title={t('3. Open the new icon and sign in')}
        subtitle={t('Then turn on notifications in the app’s Settings.')}
      />
    </Sheet>
  );
  return { install: way && install, steps };
}
