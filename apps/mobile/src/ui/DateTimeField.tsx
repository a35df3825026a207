import { DAY_MS, fromWallClock, parseTimeOfDay, toWallClock } from '@convoy/core';
import { formatDate, t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from './Button';
import { FieldError, FieldLabel, Input } from './Field';
import { Eyebrow } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { HAIRLINE, layout, RADIUS, TARGET } from './layout';
import { useColors } from './theme';
import { deviceTimeZone } from './time';

export interface WallClock {
  /** As `2027-04-04`. */
  day: string;
  /** As typed. */
  time: string;
}

const toDay = (ts: number): string => new Date(ts).toISOString().slice(0, 10);
const spell = (day: string, options: Intl.DateTimeFormatOptions): string =>
  formatDate(day, { ...options, timeZone: 'UTC' });
const FULL: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};

export function describeWallClock({ day, time }: WallClock): string {
  return `${spell(day, FULL)}, ${time}`;
}

/** The instant that a day and a typed time stand for in a zone, or what is wrong with them. */
export function readWallClock({ day, time }: WallClock, timeZone: string): number | string {
  const parsed = parseTimeOfDay(time);
  if (!parsed) return t('Enter a time, like 09:30 or 2:30 pm');
  return fromWallClock(day, parsed, timeZone) ?? t('The clocks skip that time when they go forward');
}

function Month({ value, onChoose }: { value: string; onChoose: (day: string) => void }): ReactNode {
  const colors = useColors();
  const [offset, setOffset] = useState(0);
  const [today] = useState(() => toWallClock(Date.now(), deviceTimeZone()).day);
  const firstTs = Date.UTC(Number(value.slice(0, 4)), Number(value.slice(5, 7)) - 1 + offset);
  const mondayTs = firstTs - ((new Date(firstTs).getUTCDay() + 6) % 7) * DAY_MS;
  const days = Array.from({ length: 42 }, (_, index) => toDay(mondayTs + index * DAY_MS));
  return (
    <View>
      <View style={layout.row}>
        <IconButton
          isRepeatable
          icon="chevron-left"
          label={t('Earlier month')}
          onPress={() => setOffset(offset - 1)}
        />
        <Text variant="titleLarge" style={[layout.fill, layout.centredText]}>
          {spell(toDay(firstTs), { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={t('Later month')}
          onPress={() => setOffset(offset + 1)}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <View key={day} style={styles.cell}>
            <Eyebrow>{spell(day, { weekday: 'short' })}</Eyebrow>
          </View>
        ))}
        {days.map((day) => (
          <Touchable
            key={day}
            aria-label={spell(day, FULL)}
            style={[
              styles.cell,
              day === today && { borderWidth: HAIRLINE, borderColor: colors.outline },
              day === value && { backgroundColor: colors.primary },
            ]}
            onPress={() => onChoose(day)}
          >
            <Text
              variant="titleMedium"
              color={
                day === value
                  ? 'onPrimary'
                  : day.slice(0, 7) === toDay(firstTs).slice(0, 7)
                    ? 'onSurface'
                    : 'outline'
              }
            >
              {Number(day.slice(8))}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function DateTimeField({
  label,
  value,
  error,
  onChange,
}: {
  label: string;
  value: WallClock;
  error?: string;
  onChange: (value: WallClock) => void;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  // So that someone who typed 7 and meant the evening sees 07:00.
  const showAsRead = (): void => {
    const time = parseTimeOfDay(value.time);
    if (time && time !== value.time) onChange({ ...value, time });
  };
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View style={layout.row}>
        <Button
          kind="secondary"
          icon="calendar"
          label={spell(value.day, FULL)}
          accessibleName={t('{label} date', { label })}
          style={layout.fill}
          onPress={() => setOpen(true)}
        />
        <View style={styles.time}>
          <Input
            label={t('{label} time', { label })}
            isLabelHidden
            keyboardType="numbers-and-punctuation"
            value={value.time}
            selectTextOnFocus
            onChangeText={(time) => onChange({ ...value, time })}
            onBlur={showAsRead}
          />
        </View>
      </View>
      <FieldError>{error}</FieldError>
      <Sheet title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <Month
          value={value.day}
          onChoose={(day) => {
            setOpen(false);
            onChange({ ...value, day });
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  time: { width: 112 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    minHeight: TARGET.parked,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
