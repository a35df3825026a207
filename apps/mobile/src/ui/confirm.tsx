import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The verb on the confirming button. */
  action: string;
  cancel?: string;
  isDestructive?: boolean;
  /** Car-size buttons. */
  isLarge?: boolean;
}

const useQuestion = create<(Question & { resolve: (isConfirmed: boolean) => void }) | null>(() => null);

/** Asks a yes-or-no question. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState()?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ ...question, resolve }, true));
}

export function ConfirmHost(): ReactNode {
  const question = useQuestion();
  if (!question) return null;
  const { title, message, action, cancel = t('Cancel'), isDestructive, isLarge } = question;
  const answer = (isConfirmed: boolean): void => {
    useQuestion.setState(null, true);
    question.resolve(isConfirmed);
  };
  return (
    <Sheet title={title} isOpen onClose={() => answer(false)}>
      {message ? <Text>{message}</Text> : null}
      <Button
        label={action}
        kind={isDestructive ? 'danger' : 'primary'}
        isLarge={isLarge}
        onPress={() => answer(true)}
      />
      <Button label={cancel} kind="secondary" isLarge={isLarge} onPress={() => answer(false)} />
    </Sheet>
  );
}
