import type { Urgency } from '@convoy/client';
import { alertName, type Convoy, isAboard } from '@convoy/contract';
import { MINUTE_MS, OLD_AFTER_MS, SECOND_MS } from '@convoy/core';
import { formatDuration, t } from '@convoy/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { type ColorRole, Notice, RADIUS, SPACE, TARGET, Text, Touchable, useColors, useNow } from '@/ui';

const RECEIPT_SHOWN_MS = MINUTE_MS;
const GROUNDS: Record<Urgency, ColorRole> = { danger: 'error', warning: 'tertiary', info: 'secondary' };

/** The most urgent alert or advice. A tap brings the next. */
export function Bulletin(): ReactNode {
  const [colors, now] = [useColors(), useNow(2 * SECOND_MS)];
  // A request to join has a card of its own.
  const bulletin = useStore(driver.runDay.state, ({ notices }) =>
    notices.find(({ news }) => news.kind !== 'request'),
  );
  if (!bulletin) return null;
  const ageMs = now - bulletin.at;
  return (
    <View role="alert">
      <Touchable
        accessibilityHint={t('Dismisses it')}
        style={[styles.bulletin, { backgroundColor: colors[GROUNDS[bulletin.urgency]] }]}
        onPress={() => driver.runDay.dismiss(bulletin.id)}
      >
        <Text variant="headlineSmall" color="onPrimary" numberOfLines={3}>
          {bulletin.text}
        </Text>
        {ageMs > OLD_AFTER_MS && (
          <Text variant="labelMedium" color="onPrimary">
            {t('{time} ago', { time: formatDuration(ageMs / SECOND_MS) })}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

export function UnsentAlertNotice(): ReactNode {
  const isWaiting = useStore(driver.convoy.unsent, ({ actions }) =>
    actions.some(({ type }) => type === 'alert'),
  );
  return isWaiting && <Notice tone="warning" icon="bullhorn" title={t('Alert not sent yet')} />;
}

/** How many have heard this driver's own alert. */
export function AlertReceipt({ convoy }: { convoy: Convoy }): ReactNode {
  const serverNow = useNow(2 * SECOND_MS) + driver.live.clockOffsetMs;
  const receipt = useStore(driver.runDay.state, (state) => state.receipt);
  if (!receipt || serverNow - Date.parse(receipt.alert.sentAt) >= RECEIPT_SHOWN_MS) return null;
  const title = t('{alert}: heard by {heard} of {count}', {
    alert: alertName(receipt.alert.kind),
    heard: receipt.heardByIds.length,
    count: convoy.members.filter(({ status }) => isAboard(status)).length - 1,
  });
  return <Notice icon="check-all" title={title} />;
}

const styles = StyleSheet.create({
  bulletin: {
    minHeight: TARGET.parked,
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
});
