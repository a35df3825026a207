import {
  describeError,
  isApiError,
  needsStart,
  outlineOf,
  type PlanDraft,
  refusalOf,
  requestOf,
  toDraft,
  withoutLine,
  withPlace,
  withPoints,
} from '@convoy/client';
import { type NamedPoint, ROUTE_TIMEOUT_MS, type RoutePlan } from '@convoy/contract';
import { boundsOf, formatCoordinates, HOUR_MS, type LatLon, RouteLine } from '@convoy/core';
import { t } from '@convoy/words';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { queries, useUnits } from '@/data';
import { MapView } from '@/features/map/MapView';
import { bendFeatures, coursePins, pinFeature, routeFeatures } from '@/features/map/features';
import { log } from '@/platform/log';
import {
  ActionSheet,
  Button,
  confirm,
  HAIRLINE,
  IconButton,
  layout,
  Notice,
  Segments,
  Sheet,
  SPACE,
  Text,
  toast,
  useColors,
  useDiscardGuard,
} from '@/ui';
import { LoopFinder } from './LoopFinder';
import { OnTheWay } from './OnTheWay';
import { PlaceSearch } from './PlaceSearchField';
import { RouteKeeping } from './RouteKeeping';
import { RouteKey } from './RouteKey';
import { RouteOptions } from './RouteOptions';
import { RouteSources } from './RouteSources';
import { StopList } from './StopList';
import { useHomeBounds } from './near';
import { nameOfPin } from './pin-name';
import { caveatOf, describeRoute } from './route-words';

interface Props {
  plan: RoutePlan | null;
  destination: NamedPoint | null;
  /** When a new route is for, where the form behind knows. */
  departAt?: string;
  onDone: (plan: RoutePlan) => void;
  onClose: () => void;
}

const confirmReplacing = (): Promise<boolean> =>
  confirm({
    title: t('Replace your planned stops?'),
    action: t('Replace'),
    cancel: t('Keep my stops'),
    isDestructive: true,
  });
const CLEAR_OF_BUTTON = { top: 28, right: 72, bottom: 40, left: 56 };

/** A date that has passed says nothing of the roads. A route that came whole was not found for `otherwise`. */
function dated(draft: PlanDraft, otherwise: string | undefined): PlanDraft {
  const dates = [draft.departAt, draft.fixedRoute ? undefined : otherwise];
  return { ...draft, departAt: dates.find((date) => date && Date.parse(date) > Date.now()) };
}

/** Plans the way: a meeting point, stops in order, and a finish or a loop. */
export function RoutePlanner({ plan: given, destination, departAt, onDone, onClose }: Props): ReactNode {
  const [units, colors, homeBounds] = [useUnits(), useColors(), useHomeBounds()];
  const [opened] = useState(() => dated(toDraft(given, destination), departAt));
  // A pin leaves the view where its owner put it.
  const [{ draft, keepsView }, setEdit] = useState({ draft: opened, keepsView: false });
  /** A draft that can be had again, from a file, the saved routes or the form behind. */
  const [replaceable, setReplaceable] = useState(given ? null : opened);
  const [mode, setMode] = useState<'list' | 'map' | 'search'>('list');
  const [isLeaving, setIsLeaving] = useState(false);
  const { points, fixedRoute, isTrack } = draft;
  const outline = useMemo(() => outlineOf(draft), [draft]);
  const computed = useQuery(
    queries.geo.route.queryOptions({
      input: outline && !fixedRoute ? requestOf(outline) : skipToken,
      context: { timeoutMs: ROUTE_TIMEOUT_MS },
      staleTime: HOUR_MS,
      retry: false,
      meta: { isSaved: false },
    }),
  );
  // Two places can lie by one spot of a road.
  const goesNowhere = !outline || computed.data?.distanceM === 0;
  const route = goesNowhere ? undefined : (fixedRoute ?? computed.data);
  const plan = outline && route ? { ...outline, route } : null;
  const drawing = useMemo(() => {
    const line = route && new RouteLine(route);
    return {
      lines: line ? [...routeFeatures(line), ...bendFeatures(line)] : [],
      pins: outline
        ? coursePins({ destination: outline.destination, plan: outline })
        : points.map((point) => pinFeature(point)),
      fit: points.length > 0 ? boundsOf([...points, ...(line?.path ?? [])]) : null,
    };
  }, [route, outline, points]);

  const setDraft = (next: PlanDraft): void => setEdit({ draft: next, keepsView: false });
  const reroute = (changes: Partial<PlanDraft>): void => setDraft({ ...draft, ...changes, fixedRoute: null });
  const replace = async (other: PlanDraft): Promise<void> => {
    const next = dated(other, draft.departAt);
    if (draft !== replaceable && points.length > 0 && !(await confirmReplacing())) return;
    setDraft(next);
    setReplaceable(next);
  };
  const stopSearching = (): void => {
    Keyboard.dismiss();
    setMode('list');
  };
  const add = (place: NamedPoint, source: 'search' | 'pin' | 'route'): void => {
    if (source === 'search') stopSearching();
    const refusal = refusalOf(draft, place);
    if (refusal) return toast(refusal);
    setEdit({
      draft: withPlace(draft, place, source === 'search' ? undefined : route),
      keepsView: source === 'pin',
    });
  };
  const dropPin = async (point: LatLon): Promise<void> => {
    const pin = { ...point, name: t('Pin at {coordinates}', { coordinates: formatCoordinates(point) }) };
    add(pin, 'pin');
    const named = { ...pin, name: (await nameOfPin(pin)) ?? pin.name };
    setEdit((edit) => {
      const renamed = edit.draft.points.map((each) => (each === pin ? named : each));
      return renamed.includes(named) ? { ...edit, draft: { ...edit.draft, points: renamed } } : edit;
    });
  };
  const takeDirections = (stops: NamedPoint[]): void => {
    stopSearching();
    void replace({ ...toDraft(null), points: stops, hasFinish: true });
  };
  const hasUnsavedWork = draft !== opened && points.length > 0;
  useDiscardGuard(hasUnsavedWork);
  const close = (): void => {
    if (mode !== 'list') stopSearching();
    else if (hasUnsavedWork) setIsLeaving(true);
    else onClose();
  };
  const caveat = route && caveatOf(route, units);
  const ground = { backgroundColor: colors.background };

  return (
    <Sheet title={t('Plan the route')} body="list" isOpen onClose={close}>
      <View style={layout.fill}>
        <View aria-hidden={mode === 'search'} style={mode === 'map' ? layout.fill : styles.map}>
          <MapView
            {...drawing}
            fit={keepsView ? null : (drawing.fit ?? homeBounds)}
            padding={CLEAR_OF_BUTTON}
            style={layout.fill}
            onLongPress={(point) => void dropPin(point).catch(log.failure('name a pin'))}
          />
          <IconButton
            icon={mode === 'map' ? 'arrow-collapse' : 'arrow-expand'}
            label={mode === 'map' ? t('Show the stops') : t('Enlarge the map')}
            style={[styles.resize, ground]}
            onPress={() => setMode(mode === 'map' ? 'list' : 'map')}
          />
        </View>
        {mode !== 'map' && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={mode === 'search' && [StyleSheet.absoluteFill, ground]}
            contentContainerStyle={[layout.padded, layout.stack]}
          >
            <PlaceSearch
              label={needsStart(draft) ? t('Add the meeting point') : t('Add a place')}
              near={points.at(-1)}
              compact={{ isOpen: mode === 'search', open: () => setMode('search'), close: stopSearching }}
              onChoose={(place) => add(place, 'search')}
              onChooseDirections={takeDirections}
            />
            {mode === 'list' && (
              <>
                {goesNowhere && (
                  <Text variant="bodySmall" muted>
                    {points.length > 1
                      ? t('No route yet. Add a place somewhere else.')
                      : t('Or press and hold the map to drop a pin.')}
                  </Text>
                )}
                {!goesNowhere && !isTrack && (
                  <Segments
                    label={t('Kind of road')}
                    options={{ fast: t('Fast'), twisty: t('Twisty') }}
                    value={draft.style}
                    onChange={(style) => reroute({ style })}
                  />
                )}
                {route && <RouteKey route={route} />}
                <StopList {...{ draft, route }} onChange={(next) => setDraft(withPoints(draft, next))} />
                {goesNowhere && <LoopFinder draft={draft} onChoose={(loop) => setDraft(toDraft(loop))} />}
                {!goesNowhere && (
                  <OnTheWay polyline={route?.polyline} onChoose={(place) => add(place, 'route')} />
                )}
                {isTrack && (
                  <Notice
                    message={t('Everyone follows this line as it is. Stops can be added along it.')}
                    action={{
                      label: t('Remove line'),
                      onPress: () => setDraft(withoutLine(draft)),
                    }}
                  />
                )}
                {!isTrack && points.length > 0 && <RouteOptions draft={draft} onChange={reroute} />}
                {plan && (
                  <RouteKeeping
                    plan={plan}
                    onSaved={(name) => setEdit({ draft: { ...draft, name }, keepsView: true })}
                  />
                )}
                <RouteSources onDraft={(next) => void replace(next)} />
              </>
            )}
          </ScrollView>
        )}
      </View>
      {mode !== 'search' && !goesNowhere && (
        <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
          {computed.error && !route ? (
            <Notice
              tone="error"
              message={isApiError(computed.error) ? describeError(computed.error) : t('Route unavailable')}
              action={{ label: t('Retry'), onPress: () => void computed.refetch() }}
            />
          ) : (
            <View style={layout.row}>
              <View style={layout.fill}>
                <Text variant="headlineSmall">
                  {route ? describeRoute(route, units) : t('Finding the way')}
                </Text>
                {caveat && (
                  <Text variant="bodySmall" color="tertiary">
                    {caveat}
                  </Text>
                )}
              </View>
              <Button
                label={t('Use this route')}
                isBusy={!plan}
                style={styles.use}
                onPress={() => plan && onDone(plan)}
              />
            </View>
          )}
        </View>
      )}
      <ActionSheet
        title={t('Leave the planner?')}
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
        actions={[
          plan && { label: t('Keep the route'), icon: 'check', onPress: () => onDone(plan) },
          { label: t('Discard the changes'), icon: 'delete-outline', isDestructive: true, onPress: onClose },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { height: '42%' },
  resize: { position: 'absolute', top: SPACE.s, right: SPACE.s },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, borderTopWidth: HAIRLINE },
  use: { maxWidth: '55%' },
});
