import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { driver } from '@/driver';
import { attempt, Button, IconButton, layout, Panel, SPACE, Text } from '@/ui';
import { askToRemove } from './actions';

/** Asks the leader about those who joined after Start, one at a time so that a leaked code cannot cover the map. */
export function Admissions({ convoy }: { convoy: Convoy }): ReactNode {
  const [first, ...more] = convoy.members.filter(({ status }) => status === 'waiting');
  if (!first || convoy.role !== 'leader') return null;
  const name = `@${first.person.handle}`;
  return (
    <Panel role="alert" style={styles.request}>
      <Text variant="titleMedium" style={layout.fill}>
        {more.length > 0
          ? t('{name} asks to join, then {count} more', { name, count: more.length })
          : t('{name} asks to join', { name })}
      </Text>
      <IconButton
        icon="close"
        label={t('Turn {name} away', { name })}
        onPress={() => attempt(askToRemove(convoy, first))}
      />
      <Button label={t('Let in')} onPress={() => attempt(driver.convoy.admit(convoy.id, first.userId))} />
    </Panel>
  );
}

const styles = StyleSheet.create({ request: { ...layout.row, padding: SPACE.xs, paddingLeft: SPACE.m } });
