import { checkServer, ServerAddress } from '@convoy/client';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { driver } from '@/driver';
import { CAN_SCAN } from '@/platform/CodeCamera';
import { Button, Field, FormFailure, goBack, Screen, Sheet, Text, useSchemaForm } from '@/ui';
import { QrScanner } from '@/ui/QrScanner';

const ServerChoice = z.object({ address: ServerAddress });

export function ServerView({ isFirstRun }: { isFirstRun?: boolean }): ReactNode {
  const [isScanning, setScanning] = useState(false);
  const form = useSchemaForm(
    ServerChoice,
    { address: driver.session.serverUrl },
    async ({ address }) => {
      await checkServer(address, driver.ports.fetch);
      if (address !== driver.session.serverUrl) await driver.session.switchServer(address);
    },
    { onSaved: isFirstRun ? undefined : goBack },
  );
  const takeScan = (text: string): void => {
    setScanning(false);
    form.setValue('address', text);
  };
  return (
    <Screen title={t('Your club’s server')} onBack={isFirstRun ? null : goBack}>
      <Text muted>
        {t('Your account and your location go to this server and nowhere else. Changing it signs you out.')}
      </Text>
      <Field
        control={form.control}
        name="address"
        label={t('Server address')}
        placeholder="convoy.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label={t('Connect')} isBusy={form.isSaving} onPress={form.submit} />
      {CAN_SCAN && (
        <Button
          kind="secondary"
          icon="qrcode-scan"
          label={t('Scan its QR code')}
          onPress={() => setScanning(true)}
        />
      )}
      <Sheet title={t('Scan the server’s code')} isOpen={isScanning} onClose={() => setScanning(false)}>
        <QrScanner onScan={takeScan} />
      </Sheet>
    </Screen>
  );
}
