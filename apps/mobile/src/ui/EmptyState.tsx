import { describeError } from '@convoy/client';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout, SPACE } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next; the first is the main one. */
  actions?: Action[];
}

export function EmptyState({ icon, title, message, actions = [] }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} />
      <Text variant="headlineSmall" style={layout.centredText}>
        {title}
      </Text>
      {message ? (
        <Text muted style={[layout.centredText, styles.message]}>
          {message}
        </Text>
      ) : null}
      <View style={[layout.wrap, styles.actions]}>
        {actions.map((action, index) => (
          <Button key={action.label} kind={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const retry = { label: t('Retry'), onPress: () => void onRetry() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('That didn’t load')}
      message={describeError(error)}
      actions={[retry]}
    />
  );
}

export function Loading(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('Loading')} size="large" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.s, padding: SPACE.xl },
  message: { maxWidth: 320 },
  actions: { justifyContent: 'center', marginTop: SPACE.s },
});
