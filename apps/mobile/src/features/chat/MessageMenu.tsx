import { type Message, textOf } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { useUser } from '@/data';
import { reportAction } from '@/features/safety/report';
import { Button, formatMoment, layout, openProfile, Row, Sheet, Text } from '@/ui';

interface Props {
  message: Message;
  canModerate: boolean;
  /** Absent where the reader cannot write. */
  onReply?: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function MessageMenu({ message, canModerate, onReply, onDelete, onClose }: Props): ReactNode {
  const { id, sender, createdAt } = message;
  const body = textOf(message);
  const isOwn = useUser().id === sender.id;
  // Asked in this sheet, because iOS cannot show the app's own question over the chat drawer.
  const [isAsking, setAsking] = useState(false);
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  if (isAsking)
    return (
      <Sheet title={t('Delete this message for everyone?')} isOpen onClose={onClose}>
        <Button kind="danger" label={t('Delete message')} onPress={closing(onDelete)} />
        <Button kind="secondary" label={t('Cancel')} onPress={onClose} />
      </Sheet>
    );
  return (
    <Sheet
      title={`${isOwn ? t('You') : `@${sender.handle}`} · ${formatMoment(createdAt)}`}
      body="rows"
      isOpen
      onClose={onClose}
    >
      {body !== '' && (
        <Text selectable style={layout.padded}>
          {body}
        </Text>
      )}
      {onReply && <Row icon="reply" title={t('Reply')} trailing={null} onPress={closing(onReply)} />}
      {!isOwn && (
        <>
          <Row
            icon="account-outline"
            title={t('View profile')}
            onPress={closing(() => openProfile(sender.id))}
          />
          <Row
            icon="flag-outline"
            title={t('Report')}
            onPress={closing(reportAction('message', id).onPress)}
          />
        </>
      )}
      {(isOwn || canModerate) && (
        <Row
          icon="delete-outline"
          color="error"
          title={t('Delete')}
          trailing={null}
          onPress={() => setAsking(true)}
        />
      )}
    </Sheet>
  );
}
