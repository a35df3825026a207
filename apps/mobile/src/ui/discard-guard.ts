import { t } from '@convoy/words';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { holdPage } from '@/platform/leaving';
import { confirm } from './confirm';
import { goBack } from './Screen';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('Discard your changes?'),
    action: t('Discard'),
    cancel: t('Keep editing'),
    isDestructive: true,
  });
}

/** Asks before any way out of a screen throws away what was typed. */
export function useDiscardGuard(isGuarded: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => (isGuarded ? holdPage(isFocused ? goBack : undefined) : undefined), [isGuarded, isFocused]);
  usePreventRemove(isGuarded, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
