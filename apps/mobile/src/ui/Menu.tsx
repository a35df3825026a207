import { t } from '@convoy/words';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { IconButton } from './Button';
import { ActionSheet } from './Sheet';

/** The "more" button of a header or a card, with its menu. */
export function Menu({
  title,
  actions,
}: Pick<ComponentProps<typeof ActionSheet>, 'title' | 'actions'>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('More: {title}', { title })}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...{ title, actions, isOpen }} onClose={() => setOpen(false)} />
    </>
  );
}
