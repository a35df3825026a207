import { EXPORT_FILE_NAME } from '@convoy/contract';
import { t } from '@convoy/words';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { serverUrlOf } from '@/data';
import { driver } from '@/driver';
import { saveDocumentAt } from '@/platform/documents';
import { Row } from '@/ui';

const mutationKey = ['export'];

async function exportData(): Promise<void> {
  const { url } = await driver.api.account.exportLink();
  await saveDocumentAt(serverUrlOf(url), EXPORT_FILE_NAME, 'application/zip');
}

export function ExportRow(): ReactNode {
  const { mutate } = useMutation({ mutationKey, mutationFn: exportData });
  // A phone's download goes on after Settings has closed.
  const isUnderWay = useIsMutating({ mutationKey }) > 0;
  return (
    <Row
      icon="download-outline"
      title={t('Export my data')}
      subtitle={
        isUnderWay
          ? t('Downloading. Keep the app open.')
          : t('A zip with your photos, clips, drives and posts.')
      }
      onPress={isUnderWay ? undefined : mutate}
    />
  );
}
