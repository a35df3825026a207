import { MAX_ROUTE_NAME_CHARACTERS, RouteName, type RoutePlan } from '@convoy/contract';
import { decodePolyline, distanceM, toGpx } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { saveDocument } from '@/platform/documents';
import { attempt, Button, Field, FormSheet, layout, toast, useSchemaForm } from '@/ui';

const isLoop = ({ start, destination }: RoutePlan): boolean => distanceM(start, destination) < 1;

export function nameOf(plan: RoutePlan): string {
  const { name, start, stops, destination } = plan;
  if (name) return name;
  // Lines imported before plans had names carry theirs in the start's.
  const trackName = plan.isTrack && /^Start of (.+)/.exec(start.name)?.[1];
  if (trackName) return trackName;
  if (!isLoop(plan)) return t('{start} to {finish}', { start: start.name, finish: destination.name });
  return stops[0]
    ? t('Loop from {start} by {stop}', { start: start.name, stop: stops[0].name })
    : t('Loop from {start}', { start: start.name });
}

const Naming = z.object({ name: RouteName });

interface Props {
  plan: RoutePlan;
  onSaved: (name: string) => void;
}

function SaveSheet({
  plan,
  name,
  onSaved,
  onClose,
}: Props & { name: string; onClose: () => void }): ReactNode {
  const form = useSchemaForm(
    Naming,
    { name },
    async (naming, { id }) => {
      await driver.api.savedRoutes.save({ id, ...naming, plan });
      toast(t('Route saved'));
      await refresh(queries.savedRoutes.key());
      return naming.name;
    },
    { onSaved: (saved) => (onClose(), onSaved(saved)), notSaved: t('Your route was not saved') },
  );
  return (
    <FormSheet title={t('Save the route')} form={form} action={t('Save route')} onClose={onClose}>
      <Field
        control={form.control}
        name="name"
        label={t('Route name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

/** Keeps a plan for another day, in the account or as a GPX file. */
export function RouteKeeping({ plan, onSaved }: Props): ReactNode {
  const [isNaming, setNaming] = useState(false);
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
        label={t('Save')}
        style={styles.grow}
        onPress={() => setNaming(true)}
      />
      <Button
        kind="secondary"
        icon="export-variant"
        label={t('Export GPX')}
        style={styles.grow}
        onPress={exportGpx}
      />
      {isNaming && <SaveSheet {...{ plan, onSaved }} name={shortName} onClose={() => setNaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexBasis: 130 } });
