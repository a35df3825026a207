import type { Course } from '@convoy/client';
import { t } from '@convoy/words';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, Row } from '@/ui';
import { type OfflineReadiness, useOfflineReadiness } from './offline-readiness';

export function OfflineStatus({ status, message, action }: OfflineReadiness): ReactNode {
  const looks = {
    ready: { icon: 'cloud-check-outline', color: 'secondary', title: t('Ready offline') },
    downloading: { icon: 'cloud-download-outline', title: t('Downloading the route') },
    missing: { icon: 'cloud-alert', title: t('Not ready offline') },
  } as const;
  return (
    <Row
      isWhole
      {...looks[status]}
      subtitle={message}
      trailing={action && <Button kind="secondary" {...action} />}
    />
  );
}

export function OfflineRow({
  owner,
  course,
  spare,
}: {
  owner: string;
  course: Course | null;
  spare: UseQueryResult<unknown>;
}): ReactNode {
  return <OfflineStatus {...useOfflineReadiness(owner, course, spare)} />;
}
