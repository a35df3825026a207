import { t } from '@convoy/words';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { saveDocument } from '@/platform/documents';
import { log } from '@/platform/log';
import { attempt, Row } from '@/ui';

async function shareLog(): Promise<void> {
  const heading = [Constants.expoConfig?.name, Constants.expoConfig?.version, Platform.OS].join(' ');
  await saveDocument('car-convoy-social-log.txt', 'text/plain', `${heading}\n${await log.toText()}`);
}

export function ErrorLogRow(): ReactNode {
  return (
    <Row
      icon="share-outline"
      title={t('Share the error log')}
      subtitle={t('What went wrong on this phone. It holds no places or messages.')}
      onPress={() => attempt(shareLog())}
    />
  );
}
