import { JoinConvoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { driver } from '@/driver';
import { CAN_SCAN } from '@/platform/CodeCamera';
import { Button, Field, FormFailure, Screen, useSchemaForm } from '@/ui';
import { QrScanner } from '@/ui/QrScanner';

export function JoinScreen(): ReactNode {
  const form = useSchemaForm(
    JoinConvoy.pick({ code: true }),
    { code: '' },
    ({ code }) => driver.api.convoys.preview({ code }).then(() => code),
    { onSaved: (code) => router.replace(`/join/${code}`) },
  );
  const [isScanning, setScanning] = useState(false);
  const takeScan = (text: string): void => {
    setScanning(false);
    form.setValue('code', text);
    form.submit();
  };
  return (
    <Screen title={t('Join a convoy')}>
      <Field
        control={form.control}
        name="code"
        label={t('Convoy code')}
        hint={t('The 6 characters from its leader, or its link.')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label={t('Find convoy')} isBusy={form.isSaving} onPress={form.submit} />
      {CAN_SCAN && (
        <Button
          kind="secondary"
          icon="qrcode-scan"
          label={t('Scan its QR code')}
          onPress={() => setScanning(!isScanning)}
        />
      )}
      {isScanning && <QrScanner onScan={takeScan} />}
    </Screen>
  );
}
