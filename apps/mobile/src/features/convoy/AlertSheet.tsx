import {
  ALERT_KINDS,
  type AlertKind,
  alertName,
  type Convoy,
  type NamedPoint,
  type StopKind,
  UNNAMED_PIN,
} from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAtTheWheel } from '@/data';
import { driver } from '@/driver';
import { AlongRoute, routeAhead } from '@/features/navigation/AlongRoute';
import { PlaceSearch } from '@/features/navigation/PlaceSearchField';
import {
  attempt,
  Button,
  Icon,
  type IconName,
  layout,
  RADIUS,
  Sheet,
  SPACE,
  Text,
  Touchable,
  useColors,
} from '@/ui';

const ICONS: Record<AlertKind, IconName> = {
  fuel: 'gas-station',
  police: 'police-badge-outline',
  'pull-over': 'arrow-collapse-right',
  regroup: 'account-group',
  hazard: 'alert-outline',
  breakdown: 'car-wrench',
};

/** Any alert in one tap. Parked, or as a passenger, a fuel stop or a regrouping can also be given a place. */
export function AlertSheet({
  convoy,
  pin,
  placing: firstPlacing,
  onClose,
}: {
  convoy: Convoy;
  pin?: LatLon;
  /** Opens on the choice of a place for this kind of stop. */
  placing?: StopKind;
  onClose: () => void;
}): ReactNode {
  const colors = useColors();
  const isAtTheWheel = useIsAtTheWheel();
  const [placing, setPlacing] = useState(firstPlacing);
  const [ahead] = useState(routeAhead);
  const send = (kind: AlertKind, stop?: NamedPoint): void => {
    onClose();
    attempt(driver.convoy.sendAlert(convoy.id, kind, stop));
  };
  const note =
    convoy.role === 'leader'
      ? t('It becomes everyone’s next stop.')
      : t('Everyone hears where. Only the leader’s changes the route.');
  if (pin) {
    return (
      <Sheet title={t('Stop at this pin')} isOpen onClose={onClose}>
        <Text muted>{note}</Text>
        {(['regroup', 'fuel'] as const).map((kind) => (
          <Button
            key={kind}
            isLarge
            kind="secondary"
            icon={ICONS[kind]}
            label={alertName(kind)}
            onPress={() => send(kind, { ...pin, name: UNNAMED_PIN })}
          />
        ))}
      </Sheet>
    );
  }
  if (placing) {
    return (
      <Sheet title={placing === 'fuel' ? t('Fuel stop at…') : t('Regroup at…')} isOpen onClose={onClose}>
        <Text muted>{note}</Text>
        {ahead && (
          <AlongRoute
            polyline={ahead}
            kind={placing === 'fuel' ? 'fuel' : 'cafe'}
            onChoose={(stop) => send(placing, stop)}
          />
        )}
        {!isAtTheWheel && (
          <PlaceSearch label={t('Somewhere else')} onChoose={(stop) => send(placing, stop)} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={t('Alert the convoy')} isOpen onClose={onClose}>
      <View style={styles.grid}>
        {ALERT_KINDS.map((kind) => (
          <Touchable
            key={kind}
            aria-label={alertName(kind)}
            style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
            onPress={() => send(kind)}
          >
            <Icon name={ICONS[kind]} size={36} color={colors.tertiary} />
            <Text variant="headlineMedium" style={layout.centredText}>
              {alertName(kind)}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={layout.row}>
        <Button
          kind="secondary"
          icon="map-marker"
          label={t('Fuel at…')}
          style={layout.fill}
          onPress={() => setPlacing('fuel')}
        />
        <Button
          kind="secondary"
          icon="map-marker"
          label={t('Regroup at…')}
          style={layout.fill}
          onPress={() => setPlacing('regroup')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.l },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    padding: SPACE.s,
  },
});
