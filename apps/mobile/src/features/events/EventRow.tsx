import type { EventCard, EventType } from '@convoy/contract';
import { toWallClock } from '@convoy/core';
import { formatDate, nameTimeZone, t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { deviceTimeZone, Eyebrow, Row, Text, type WallClock } from '@/ui';

export const eventWords = (): Record<EventType, string> => ({
  meet: t('Meet|kind of event'),
  coffee: t('Coffee'),
  cruise: t('Cruise'),
});

/** In the venue's time, and naming its zone wherever that differs from the reader's. */
export function describeEventTime({ startsAt, endsAt, timeZone }: EventCard): string {
  const spell = (at: string, withDay: boolean): string =>
    formatDate(at, {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      ...(withDay && { weekday: 'short', day: 'numeric', month: 'short' }),
      ...(withDay && new Date(at).getFullYear() !== new Date().getFullYear() && { year: 'numeric' }),
    });
  const clockIn = (zone: string, at: string): WallClock => toWallClock(Date.parse(at), zone);
  const isOneDay = clockIn(timeZone, startsAt).day === clockIn(timeZone, endsAt).day;
  const isElsewhere = !shallow(clockIn(timeZone, startsAt), clockIn(deviceTimeZone(), startsAt));
  return `${spell(startsAt, true)} – ${spell(endsAt, !isOneDay)}${isElsewhere ? ` ${nameTimeZone(timeZone)}` : ''}`;
}

export function EventRow({ event, onOpen }: { event: EventCard; onOpen?: () => void }): ReactNode {
  const { id, title, type, startsAt, timeZone, placeName, goingCount, isGoing, cancelledAt } = event;
  const part = (options: Intl.DateTimeFormatOptions): string =>
    formatDate(startsAt, { timeZone, ...options });
  const date = (
    <View style={styles.date}>
      <Eyebrow>{part({ month: 'short' })}</Eyebrow>
      <Text
        variant="headlineMedium"
        color={cancelledAt ? 'error' : isGoing ? 'primary' : undefined}
        style={cancelledAt !== null && styles.cancelled}
      >
        {part({ day: 'numeric' })}
      </Text>
    </View>
  );
  const going = isGoing
    ? t('{goingCount} going, with you', { goingCount })
    : t('{goingCount} going', { goingCount });
  const subtitle = `${describeEventTime(event)}\n${[cancelledAt ? t('Cancelled') : eventWords()[type], going, placeName].join(' · ')}`;
  return (
    <Row leading={date} {...{ title, subtitle }} onPress={() => (onOpen?.(), router.push(`/events/${id}`))} />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 40, alignItems: 'center' },
  cancelled: { textDecorationLine: 'line-through' },
});
