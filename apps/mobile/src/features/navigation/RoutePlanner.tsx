import { describeError, isTemporary } from '@convoy/client';
import { MAX_STOPS, type NamedPoint, ROUTE_TIMEOUT_MS, type RoutePlan } from '@convoy/contract';
import {
  boundsOf,
  decodePolyline,
  distanceM,
  formatCoordinates,
  formatDistance,
  formatDuration,
  MINUTE_MS,
  type Route,
  toGpx,
  type Units,
} from '@convoy/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { queries, refresh, useUnits } from '@/data';
import { MapView } from '@/features/map/MapView';
import { coursePins, lineFeature, pinFeature } from '@/features/map/features';
import { saveDocument } from '@/platform/documents';
import {
  attempt,
  Button,
  CheckRow,
  IconButton,
  layout,
  moved,
  Notice,
  Row,
  Section,
  Sheet,
  SPACE,
  Text,
  toast,
} from '@/ui';
import { AlongRoute } from './AlongRoute';
import { PlaceSearch } from './PlaceSearchField';
import { RouteSources } from './RouteSources';
import { useHomeBounds } from './near';
import { type Draft, maxPointsOf, outlineOf, toDraft, withPoint } from './planner-state';

interface Props {
  plan: RoutePlan | null;
  destination: NamedPoint | null;
  onDone: (plan: RoutePlan) => void;
  onClose: () => void;
}

export function describeRoute({ distanceM: lengthM, durationS, kind }: Route, units: Units): string {
  return `${formatDistance(lengthM, units)} · ${formatDuration(durationS)}${kind === 'direct' ? ' · no road data here' : ''}`;
}

function nameOf({ start, stops, destination }: Omit<RoutePlan, 'route'>): string {
  const isLoop = distanceM(start, destination) < 1;
  return (
    isLoop
      ? `Loop from ${start.name}${stops[0] ? ` by ${stops[0].name}` : ''}`
      : `${start.name} to ${destination.name}`
  ).slice(0, 80);
}

/** Plans the way: a meeting point, stops in order, and a finish or a loop. */
export function RoutePlanner({ plan: initial, destination, onDone, onClose }: Props): ReactNode {
  const units = useUnits();
  const homeBounds = useHomeBounds();
  const [draft, setDraft] = useState(() => toDraft(initial, destination));
  const [along, setAlong] = useState<'fuel' | 'cafe' | null>(null);
  const { points, fixedRoute } = draft;
  const outline = useMemo(() => outlineOf(draft), [draft]);
  const input =
    outline && !fixedRoute ? { ...outline, from: outline.start, to: outline.destination } : skipToken;
  const computed = useQuery(
    queries.geo.route.queryOptions({
      input,
      context: { timeoutMs: ROUTE_TIMEOUT_MS },
      staleTime: MINUTE_MS,
      retry: false,
      meta: { isSaved: false },
    }),
  );
  const route = fixedRoute ?? computed.data;
  const plan = outline && route ? { ...outline, route } : null;
  const drawing = useMemo(() => {
    const path = route ? decodePolyline(route.polyline) : [];
    const pins = outline
      ? coursePins({ destination: outline.destination, plan: outline })
      : points.map((point) => pinFeature(point));
    return {
      lines: route ? [lineFeature(path, 'route')] : [],
      pins,
      fit: points.length > 0 ? boundsOf([...points, ...path]) : null,
    };
  }, [route, outline, points]);
  const save = useMutation(
    queries.savedRoutes.save.mutationOptions({
      onSuccess: () => (toast('Route saved'), refresh(queries.savedRoutes.key())),
    }),
  );

  const change = (changes: Partial<Draft>): void => setDraft({ ...draft, ...changes, fixedRoute: null });
  const needsStart = points.length === 1 && points[0] === destination && !draft.isLoop;
  const add = (place: NamedPoint): void => {
    setAlong(null);
    if (points.length >= maxPointsOf(draft)) toast(`A route can have at most ${MAX_STOPS} stops`);
    else setDraft(withPoint(draft, place, needsStart));
  };
  const roleOf = (index: number): string =>
    needsStart || (index > 0 && index === points.length - 1 && !draft.isLoop)
      ? 'Finish'
      : index === 0
        ? 'Meeting point'
        : `Stop ${index}`;

  return (
    <Sheet title="Plan the route" body="list" isOpen onClose={onClose}>
      <MapView
        {...drawing}
        fit={drawing.fit ?? homeBounds}
        style={styles.map}
        onLongPress={(point) => add({ ...point, name: `Pin at ${formatCoordinates(point)}` })}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.padded, layout.stack]}>
        <PlaceSearch
          label={needsStart || points.length === 0 ? 'Add the meeting point' : 'Add a place'}
          near={points.at(-1)}
          onChoose={add}
        />
        <Text variant="bodySmall" muted>
          Or press and hold the map to drop a pin.
        </Text>
        {points.length > 0 && (
          <Section>
            {points.map((point, index) => (
              <Row
                key={index}
                title={point.name}
                subtitle={roleOf(index)}
                trailing={
                  <View style={styles.order}>
                    <IconButton
                      icon="arrow-up"
                      label={`Move ${point.name} earlier`}
                      isDisabled={index === 0}
                      onPress={() => change({ points: moved(points, index, index - 1) })}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={`Move ${point.name} later`}
                      isDisabled={index === points.length - 1}
                      onPress={() => change({ points: moved(points, index, index + 1) })}
                    />
                    <IconButton
                      icon="close"
                      label={`Remove ${point.name}`}
                      onPress={() => change({ points: points.filter((_, other) => other !== index) })}
                    />
                  </View>
                }
              />
            ))}
          </Section>
        )}
        {route && (
          <View style={layout.wrap}>
            <Button
              kind="secondary"
              icon="gas-station"
              label="Fuel on the way"
              onPress={() => setAlong('fuel')}
            />
            <Button kind="secondary" icon="coffee" label="Coffee" onPress={() => setAlong('cafe')} />
          </View>
        )}
        {route && along && <AlongRoute polyline={route.polyline} kind={along} onChoose={add} />}
        <Section>
          <CheckRow title="Make it a loop" isOn={draft.isLoop} onChange={(isLoop) => change({ isLoop })} />
          <CheckRow
            title="Avoid motorways"
            isOn={draft.avoidMotorways}
            onChange={(avoidMotorways) => change({ avoidMotorways })}
          />
          <CheckRow
            title="Avoid tolls"
            isOn={draft.avoidTolls}
            onChange={(avoidTolls) => change({ avoidTolls })}
          />
        </Section>
        <RouteSources onDraft={setDraft} />
        {plan && (
          <View style={layout.wrap}>
            <Button
              kind="secondary"
              icon="content-save-outline"
              label="Save"
              isBusy={save.isPending}
              onPress={() => save.mutate({ name: nameOf(plan), plan })}
            />
            <Button
              kind="secondary"
              icon="export-variant"
              label="Export GPX"
              onPress={() =>
                attempt(
                  saveDocument(
                    'route.gpx',
                    'application/gpx+xml',
                    toGpx(nameOf(plan), decodePolyline(plan.route.polyline), points),
                  ),
                )
              }
            />
          </View>
        )}
      </ScrollView>
      <View style={[layout.padded, styles.footer]}>
        {computed.error && !fixedRoute && (
          <Notice
            tone="error"
            message={isTemporary(computed.error) ? 'Route unavailable' : describeError(computed.error)}
            action={{ label: 'Retry', onPress: () => void computed.refetch() }}
          />
        )}
        {route && <Text variant="headlineSmall">{describeRoute(route, units)}</Text>}
        <Button
          label="Use this route"
          isDisabled={!plan}
          isBusy={computed.isFetching}
          onPress={() => plan && onDone(plan)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { height: '30%' },
  order: { flexDirection: 'row', marginRight: -SPACE.m },
  footer: { gap: SPACE.s, paddingTop: SPACE.s },
});
