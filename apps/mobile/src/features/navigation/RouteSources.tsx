import { draftOfTrack, type PlanDraft, readUploadReply, toDraft } from '@convoy/client';
import { API_PREFIX, MAX_STOPS, RouteFile, RouteName } from '@convoy/contract';
import { decodePolyline, encodePolyline, pathLengthM, thinPath } from '@convoy/core';
import { formatDistance, t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { authorization, serverUrlOf, useUnits } from '@/data';
import { driver } from '@/driver';
import { uploadDocument } from '@/platform/documents';
import { Button, layout, Row, Sheet } from '@/ui';
import { SavedRouteList } from './SavedRouteList';

async function chooseRouteFile(): Promise<RouteFile | null> {
  const reply = await uploadDocument(serverUrlOf(`${API_PREFIX}/routes/import`), authorization());
  return reply && readUploadReply(reply, RouteFile);
}

async function draftFromLine(
  { name, polyline, stops, isOutline }: RouteFile['lines'][number],
  places: RouteFile['places'],
): Promise<PlanDraft> {
  if (stops && isOutline)
    return { ...toDraft(null), name: RouteName.safeParse(name).data, points: stops, hasFinish: true };
  const path = decodePolyline(polyline);
  // A dense recording is thinned to fit one request.
  const route = await driver.api.geo.match({
    polyline: encodePolyline(thinPath(path, Math.max(10, pathLengthM(path) / 50_000))),
  });
  return draftOfTrack(name, route, places);
}

/** Fills the planner from a GPX, KML or KMZ file, or from a saved route. */
export function RouteSources({ onDraft }: { onDraft: (draft: PlanDraft) => void }): ReactNode {
  const units = useUnits();
  const [file, setFile] = useState<RouteFile | null>(null);
  const [isListing, setListing] = useState(false);
  const load = useMutation({
    mutationFn: (make: () => Promise<PlanDraft | null>) => make(),
    onMutate: () => (setFile(null), setListing(false)),
    onSuccess: (draft) => draft && onDraft(draft),
  });
  const importFile = async (): Promise<PlanDraft | null> => {
    const chosen = await chooseRouteFile();
    const [line, another] = chosen?.lines ?? [];
    if (chosen && !line && chosen.places.length === 0)
      throw new Error(t('That file holds no route, track or place.'));
    if (line && !another) return draftFromLine(line, chosen?.places ?? []);
    setFile(chosen);
    return null;
  };
  const places = file?.places.slice(0, MAX_STOPS + 2) ?? [];
  return (
    <View style={layout.wrap}>
      <Button
        kind="secondary"
        icon="file-upload-outline"
        label={t('Import a file')}
        style={styles.grow}
        isBusy={load.isPending}
        onPress={() => load.mutate(importFile)}
      />
      <Button
        kind="secondary"
        icon="bookmark-outline"
        label={t('Saved routes')}
        style={styles.grow}
        onPress={() => setListing(true)}
      />
      <Sheet
        title={file?.lines.length ? t('Which line?') : t('This file has places, and no route')}
        body="rows"
        isOpen={file !== null}
        onClose={() => setFile(null)}
      >
        {file?.lines.map((line, index) => (
          <Row
            key={index}
            icon="vector-polyline"
            title={line.name}
            subtitle={formatDistance(line.distanceM, units)}
            onPress={() => load.mutate(() => draftFromLine(line, file.places))}
          />
        ))}
        {places.length > 0 && (
          <Row
            icon="map-marker-multiple-outline"
            title={
              places.length < (file?.places.length ?? 0)
                ? t('Use its first {count} places as stops', { count: places.length })
                : t('Use its {count, plural, one {# place as a stop} other {# places as stops}}', {
                    count: places.length,
                  })
            }
            subtitle={places.map(({ name }) => name).join(', ')}
            onPress={() => load.mutate(async () => ({ ...toDraft(null), points: places }))}
          />
        )}
      </Sheet>
      <Sheet title={t('Saved routes')} body="list" isOpen={isListing} onClose={() => setListing(false)}>
        <SavedRouteList
          onChoose={(id) => load.mutate(async () => toDraft(await driver.api.savedRoutes.get({ id })))}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexBasis: 130 } });
