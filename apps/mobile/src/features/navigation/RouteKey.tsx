import { bendsOf, decodePolyline, lengthOfSpans, type Route } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/data';
import { layout, Notice, SPACE, Text, useColors } from '@/ui';
import { describeBends, describeWarning } from './route-words';

/** What the marks on a route's line stand for, with their lengths. */
export function RouteKey({ route }: { route: Route }): ReactNode {
  const [units, colors] = [useUnits(), useColors()];
  const { polyline, warnings = [], isClosed, isUnchecked } = route;
  const bendsM = useMemo(() => lengthOfSpans(bendsOf(decodePolyline(polyline))), [polyline]);
  if (route.kind === 'direct') return null;
  return (
    <View style={styles.key}>
      <View style={layout.row}>
        <View style={[styles.bends, { backgroundColor: colors.primary }]} />
        <Text style={layout.fill}>{describeBends(bendsM, units)}</Text>
      </View>
      {warnings.map((warning) => (
        <View key={warning.kind} style={layout.row}>
          <View
            style={[styles.warning, { backgroundColor: colors.secondary, borderColor: colors.onSurface }]}
          />
          <Text style={layout.fill}>{describeWarning(warning, units)}</Text>
        </View>
      ))}
      {isClosed ? (
        <Notice
          tone="warning"
          message={t('The only way is closed at that time. Change the date or the stops.')}
        />
      ) : (
        warnings.some(({ kind }) => kind === 'seasonal') && (
          <Text variant="bodySmall" muted>
            {t('A seasonal road is closed for part of the year. Check that it is open before you go.')}
          </Text>
        )
      )}
      {isUnchecked && (
        <Text variant="bodySmall" muted>
          {t('Unpaved and seasonal roads may not be marked on this route.')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { gap: SPACE.xs },
  bends: { width: 28, height: 5, borderRadius: 3 },
  warning: { width: 28, height: 11, borderTopWidth: 3, borderBottomWidth: 3 },
});
