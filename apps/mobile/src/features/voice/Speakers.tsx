import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { Icon, layout, listHandles, Panel, SPACE, Text, useColors } from '@/ui';

/** Long enough to read after a single word, and to hold still between sentences. */
const LINGER_MS = 1500;
const NAMED_AT_A_GLANCE = 2;

/** Names whoever else is speaking. */
export function Speakers({ convoy }: { convoy: Convoy }): ReactNode {
  const colors = useColors();
  const speaking = useStore(driver.voice.state, ({ speakingUserIds }) => {
    const people = speakingUserIds
      .filter((id) => id !== driver.session.user?.id)
      .flatMap((id) => convoy.members.find(({ userId }) => userId === id)?.person ?? []);
    return listHandles(people, NAMED_AT_A_GLANCE);
  });
  const [names, setNames] = useState('');
  if (speaking && speaking !== names) setNames(speaking);
  useEffect(() => {
    const timer = speaking ? undefined : setTimeout(() => setNames(''), LINGER_MS);
    return () => clearTimeout(timer);
  }, [speaking]);
  if (!names) return null;
  return (
    <Panel accessible role="img" aria-label={t('Speaking: {names}', { names })} style={styles.plate}>
      <Icon name="volume-high" color={colors.primary} />
      <Text variant="headlineSmall" color="primary" numberOfLines={1} style={layout.shrink}>
        {names}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plate: { ...layout.row, flexShrink: 1, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
});
