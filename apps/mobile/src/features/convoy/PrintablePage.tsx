import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { saveDocument } from '@/platform/documents';
import { attempt, EmptyState } from '@/ui';

export function PrintablePage({ title, html }: { title: string; html: string }): ReactNode {
  const share = {
    label: t('Print or send'),
    onPress: () => attempt(saveDocument(`${title}.html`, 'text/html', html)),
  };
  return (
    <EmptyState
      icon="printer-outline"
      title={title}
      message={t('One page with the map, stops, turns, roster and the code to join.')}
      actions={[share]}
    />
  );
}
