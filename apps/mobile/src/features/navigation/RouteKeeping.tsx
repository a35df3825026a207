import { describeError } from '@convoy/client';
import { MAX_ROUTE_NAME_CHARACTERS, type RoutePlan } from '@convoy/contract';
import { decodePolyline, distanceM, toGpx } from '@convoy/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, refresh } from '@/data';
import { saveDocument } from '@/platform/documents';
import { attempt, Button, Input, layout, Sheet, toast } from '@/ui';

const isLoop = ({ start, destination }: RoutePlan): boolean => distanceM(start, destination) < 1;

export function nameOf(plan: RoutePlan): string {
  const { start, stops, destination } = plan;
  const trackName = plan.isTrack && /^Start of (.+)/.exec(start.name)?.[1];
  if (trackName) return trackName;
  return isLoop(plan)
    ? `Loop from ${start.name}${stops[0] ? ` by ${stops[0].name}` : ''}`
    : `${start.name} to ${destination.name}`;
}

/** Keeps a plan for another day, in the account or as a GPX file. */
export function RouteKeeping({ plan }: { plan: RoutePlan }): ReactNode {
  const [name, setName] = useState<string | null>(null);
  const save = useMutation(
    queries.savedRoutes.save.mutationOptions({
      onSuccess() {
        setName(null);
        toast('Route saved');
        return refresh(queries.savedRoutes.key());
      },
    }),
  );
  const shortName = nameOf(plan).slice(0, MAX_ROUTE_NAME_CHARACTERS);
  const exportGpx = (): void => {
    const places = [plan.start, ...plan.stops, ...(isLoop(plan) ? [] : [plan.destination])];
    const gpx = toGpx(nameOf(plan), decodePolyline(plan.route.polyline), places);
    attempt(saveDocument(`${shortName.replace(/[\s\\/:*?"<>|#%]+/g, '-')}.gpx`, 'application/gpx+xml', gpx));
  };
  return (
    <View style={layout.wrap}>
      <Button
        kind="secondary"
        icon="content-save-outline"
        label="Save"
        style={styles.grow}
        onPress={() => setName(shortName)}
      />
      <Button
        kind="secondary"
        icon="export-variant"
        label="Export GPX"
        style={styles.grow}
        onPress={exportGpx}
      />
      <Sheet title="Save the route" isOpen={name !== null} onClose={() => setName(null)}>
        <Input
          label="Route name"
          autoFocus
          selectTextOnFocus
          value={name ?? ''}
          error={save.error ? describeError(save.error) : undefined}
          onChangeText={setName}
        />
        <Button
          label="Save route"
          isBusy={save.isPending}
          onPress={() => save.mutate({ name: name ?? '', plan })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexBasis: 130 } });
