import { draftOfTrack, type PlanDraft, toApiError, toDraft } from '@convoy/client';
import { API_PREFIX, MAX_STOPS, RouteFile } from '@convoy/contract';
import { decodePolyline, encodePolyline, formatDistance, pathLengthM, thinPath } from '@convoy/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { authorization, queries, refresh, serverUrlOf, useUnits } from '@/data';
import { driver } from '@/driver';
import { uploadDocument } from '@/platform/documents';
import { Button, EmptyState, IconButton, layout, plural, QueryView, Row, Sheet } from '@/ui';

async function chooseRouteFile(): Promise<RouteFile | null> {
  const reply = await uploadDocument(serverUrlOf(`${API_PREFIX}/routes/import`), authorization());
  if (reply && reply.status !== 200) throw toApiError(reply.status, JSON.parse(reply.body));
  return reply && RouteFile.parse(JSON.parse(reply.body));
}

async function draftFromLine(
  { name, polyline }: RouteFile['lines'][number],
  places: RouteFile['places'],
): Promise<PlanDraft> {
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
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const saved = useQuery(
    queries.savedRoutes.list.queryOptions({ input: { limit: 100 }, enabled: isListing }),
  );
  const load = useMutation({
    mutationFn: (make: () => Promise<PlanDraft | null>) => make(),
    onMutate: () => (setFile(null), setListing(false)),
    onSuccess: (draft) => draft && onDraft(draft),
  });
  const forget = useMutation(
    queries.savedRoutes.delete.mutationOptions({ onSuccess: () => refresh(queries.savedRoutes.key()) }),
  );
  const importFile = async (): Promise<PlanDraft | null> => {
    const chosen = await chooseRouteFile();
    const [line, another] = chosen?.lines ?? [];
    if (chosen && !line && chosen.places.length === 0)
      throw new Error('That file holds no route, track or place.');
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
        label="Import a file"
        style={styles.grow}
        isBusy={load.isPending}
        onPress={() => load.mutate(importFile)}
      />
      <Button
        kind="secondary"
        icon="bookmark-outline"
        label="Saved routes"
        style={styles.grow}
        onPress={() => setListing(true)}
      />
      <Sheet
        title={file?.lines.length ? 'Which line?' : 'This file has places, and no route'}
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
            title={`Use ${places.length < (file?.places.length ?? 0) ? 'its first' : 'its'} ${plural(places.length, 'place')} as stops`}
            subtitle={places.map(({ name }) => name).join(', ')}
            onPress={() => load.mutate(async () => ({ ...toDraft(null), points: places }))}
          />
        )}
      </Sheet>
      <Sheet title="Saved routes" body="rows" isOpen={isListing} onClose={() => setListing(false)}>
        <QueryView query={saved}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="bookmark-outline"
                title="None yet"
                message="Plan a route and tap Save to keep it for another day."
              />
            ) : (
              items.map(({ id, name, distanceM: lengthM }) => (
                <Row
                  key={id}
                  title={name}
                  subtitle={formatDistance(lengthM, units)}
                  trailing={
                    id === deletingId ? (
                      <Button
                        kind="danger"
                        label="Delete"
                        isBusy={forget.isPending}
                        onPress={() => forget.mutate({ id })}
                      />
                    ) : (
                      <IconButton
                        icon="delete-outline"
                        label={`Delete ${name}`}
                        onPress={() => setDeletingId(id)}
                      />
                    )
                  }
                  onPress={() => load.mutate(async () => toDraft(await driver.api.savedRoutes.get({ id })))}
                />
              ))
            )
          }
        </QueryView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexBasis: 130 } });
