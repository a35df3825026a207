import { type CalledStop, type Convoy, type Person, stopName } from '@convoy/contract';
import type { Absence } from '@convoy/core';
import { formatList, t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsAtTheWheel } from '@/data';
import { driver } from '@/driver';
import {
  attempt,
  Avatar,
  Button,
  formatClock,
  Icon,
  layout,
  Panel,
  Row,
  Sheet,
  SPACE,
  Text,
  Touchable,
} from '@/ui';
import { AlertSheet } from './AlertSheet';
import { useOwnMember } from './use-convoy';

const NAMED_AT_A_GLANCE = 3;

interface Entry {
  person: Person;
  words: string;
}

function describeAbsence(absence: Absence): string {
  switch (absence.reason) {
    case 'due':
      return formatClock(absence.dueAt);
    case 'not-sharing':
      return t('Not sharing');
    case 'signal-lost':
      return t('Signal lost');
    case 'elsewhere':
      return t('Not here');
    case 'gone-on':
      return t('Gone on');
  }
}

function describeMissing(missing: Entry[]): string {
  // A line breaks between cars, and never inside a time.
  const named = missing
    .slice(0, NAMED_AT_A_GLANCE)
    .map(({ person, words }) => `@${person.handle} ${words}`.replaceAll(' ', '\u00a0'));
  const values = { cars: formatList(named, { style: 'narrow' }), count: missing.length - named.length };
  return values.count > 0 ? t('Missing: {cars} and {count} more', values) : t('Missing: {cars}', values);
}

function StopControls({
  convoy,
  stop,
  onMove,
  onDone,
}: {
  convoy: Convoy;
  stop: CalledStop;
  onMove: () => void;
  onDone: () => void;
}): ReactNode {
  const cancel = async (): Promise<void> => {
    await driver.convoy.cancelStop(convoy.id, stop.id);
    onDone();
  };
  return (
    <View style={styles.controls}>
      <Button isLarge kind="secondary" label={t('Move stop')} style={layout.fill} onPress={onMove} />
      <Button
        isLarge
        kind="danger"
        label={t('Cancel stop')}
        style={layout.fill}
        onPress={() => attempt(cancel())}
      />
    </View>
  );
}

/**
 * Counts the cars at the stop where this one is, or at the called one, and once it has stopped names the missing.
 * A tap lists them all, and lets the leader move or cancel a called stop for everyone.
 */
export function RollCallCard({ convoy }: { convoy: Convoy }): ReactNode {
  const rollCall = useStore(driver.runDay.state, (state) => state.rollCall);
  const isOwnConvoy = useStore(driver.drive.state, ({ convoyId }) => convoyId === convoy.id);
  const [isAtTheWheel, own] = [useIsAtTheWheel(), useOwnMember(convoy)];
  const [opened, setOpened] = useState<{ sheet: 'roll' | 'move'; stopId: string } | null>(null);
  if (!rollCall || !isOwnConvoy) return null;
  const { checkpoint, hereCount, unheardIds } = rollCall;
  const isInCharge = convoy.role === 'leader' || own?.userId === convoy.sweepId;
  if (own?.visits[checkpoint.id] === 'gone-on' && !isInCharge) return null;

  const sheet = opened?.stopId === checkpoint.id ? opened.sheet : null;
  const close = (): void => setOpened(null);
  const calledStop = convoy.role === 'leader' && checkpoint.kind === 'called' ? convoy.calledStop : null;
  const entryOf = (userId: string, words: string): Entry[] =>
    convoy.members.filter((member) => member.userId === userId).map(({ person }) => ({ person, words }));
  const missing = rollCall.missing.flatMap((absence) => entryOf(absence.userId, describeAbsence(absence)));
  const listed = [...missing, ...unheardIds.flatMap((userId) => entryOf(userId, t('Was here')))];
  const hasMore = listed.length > 0 || calledStop !== null;
  const count = t('{here} of {total} here', { here: hereCount, total: hereCount + missing.length });
  return (
    <Panel testID="roll-call">
      <Touchable
        style={styles.card}
        onPress={() => hasMore && setOpened({ sheet: 'roll', stopId: checkpoint.id })}
      >
        <View style={layout.row}>
          <Text variant="headlineLarge" color={listed.length === 0 ? 'secondary' : undefined}>
            {count}
          </Text>
          <Text variant="titleMedium" muted numberOfLines={1} style={styles.place}>
            {stopName(checkpoint.name)}
          </Text>
          <Icon name={calledStop ? 'pencil' : hasMore ? 'chevron-right' : 'check-all'} />
        </View>
        {missing.length > 0 && hereCount > 0 && !isAtTheWheel && (
          <Text variant="titleMedium">{describeMissing(missing)}</Text>
        )}
        {unheardIds.length > 0 && (
          <Text variant="titleMedium" muted>
            {t('{count} of them not heard from since', { count: unheardIds.length })}
          </Text>
        )}
      </Touchable>
      <Sheet
        title={`${stopName(checkpoint.name)} · ${count}`}
        body="rows"
        isOpen={sheet === 'roll'}
        onClose={close}
      >
        {calledStop && (
          <StopControls
            convoy={convoy}
            stop={calledStop}
            onMove={() => setOpened({ sheet: 'move', stopId: checkpoint.id })}
            onDone={close}
          />
        )}
        {listed.map(({ person, words }) => (
          <Row
            key={person.id}
            leading={<Avatar person={person} />}
            title={`@${person.handle}`}
            trailing={<Text variant="headlineSmall">{words}</Text>}
          />
        ))}
      </Sheet>
      {sheet === 'move' && calledStop && (
        <AlertSheet convoy={convoy} placing={calledStop.kind} onClose={close} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  place: { ...layout.fill, textAlign: 'right' },
  controls: { flexDirection: 'row', gap: SPACE.xl, paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
