import type { Convoy } from '@convoy/contract';
import type { Absence } from '@convoy/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { Avatar, formatClock, Icon, layout, Panel, Row, Sheet, SPACE, Text, Touchable } from '@/ui';
import { MARKER_LOOK } from './marker-look';
import { useIsAtTheWheel } from './use-convoy';

const NAMED_AT_A_GLANCE = 3;
const REASON_WORDS = {
  'not-sharing': MARKER_LOOK['not-sharing'].word,
  'signal-lost': MARKER_LOOK['signal-lost'].word,
  'no-route': 'On the way',
  'gone-on': 'Gone on',
};

const describeAbsence = (absence: Absence): string =>
  absence.reason === 'due' ? formatClock(absence.dueAt) : REASON_WORDS[absence.reason];

/** Counts the cars at the stop or finish where this one is, and once it has stopped names the missing. A tap lists them all. */
export function RollCallCard({ convoy }: { convoy: Convoy }): ReactNode {
  const rollCall = useStore(driver.runDay.state, (state) => state.rollCall);
  const isOwnConvoy = useStore(driver.drive.state, ({ convoyId }) => convoyId === convoy.id);
  const isAtTheWheel = useIsAtTheWheel();
  const [isOpen, setOpen] = useState(false);
  if (!rollCall || !isOwnConvoy) return null;
  const { checkpoint, hereCount } = rollCall;
  const missing = rollCall.missing.flatMap((absence) => {
    const member = convoy.members.find(({ userId }) => userId === absence.userId);
    return member ? [{ person: member.person, words: describeAbsence(absence) }] : [];
  });
  const count = `${hereCount} of ${hereCount + missing.length} here`;
  // A line breaks between cars, and never inside a time.
  const named = missing
    .slice(0, NAMED_AT_A_GLANCE)
    .map(({ person, words }) => `@${person.handle} ${words}`.replaceAll(' ', '\u00a0'));
  const more = missing.length > named.length ? ` and ${missing.length - named.length} more` : '';
  return (
    <Panel testID="roll-call">
      <Touchable style={styles.card} onPress={() => setOpen(true)}>
        <View style={layout.row}>
          <Text variant="headlineLarge" color={missing.length === 0 ? 'secondary' : undefined}>
            {count}
          </Text>
          <Text variant="titleMedium" muted numberOfLines={1} style={styles.place}>
            {checkpoint.name}
          </Text>
          <Icon name={missing.length > 0 ? 'chevron-right' : 'check-all'} />
        </View>
        {missing.length > 0 && !isAtTheWheel && (
          <Text variant="titleMedium">{`Missing: ${named.join(', ')}${more}`}</Text>
        )}
      </Touchable>
      <Sheet
        title={`Missing at ${checkpoint.name}`}
        body="rows"
        isOpen={isOpen && missing.length > 0}
        onClose={() => setOpen(false)}
      >
        {missing.map(({ person, words }) => (
          <Row
            key={person.id}
            leading={<Avatar person={person} />}
            title={`@${person.handle}`}
            trailing={<Text variant="headlineSmall">{words}</Text>}
          />
        ))}
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  place: { ...layout.fill, textAlign: 'right' },
});
