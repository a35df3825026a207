import type { Course } from '@convoy/client';
import { NamedPoint, type RoutePlan } from '@convoy/contract';
import type { Units } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useUnits } from '@/data';
import { CourseMap } from '@/features/map/CourseMap';
import { IconButton, layout, Row, Section } from '@/ui';
import { PlaceSearchField } from './PlaceSearchField';
import { nameOf } from './RouteKeeping';
import { RoutePlanner } from './RoutePlanner';
import { caveatOf, describeRoute } from './route-words';

export interface CourseDraft {
  destination: NamedPoint | null;
  plan: RoutePlan | null;
}

/** The part of a form that says where a drive goes. */
export const CourseSchema = z
  .object({ destination: NamedPoint.nullable(), plan: z.custom<RoutePlan | null>() })
  .refine((course): course is Course => course.destination !== null, {
    error: () => t('Pick a destination from the results'),
  });

/** A destination, and if wanted a planned route to it. */
export function CourseField({
  value,
  error,
  onType,
  onChange,
}: {
  value: CourseDraft;
  error?: string;
  onType?: (text: string) => void;
  onChange: (course: CourseDraft) => void;
}): ReactNode {
  const { destination, plan } = value;
  return (
    <View style={layout.stack}>
      {!plan && (
        <PlaceSearchField
          label={t('Destination')}
          changeLabel={t('Change destination')}
          value={destination}
          error={error}
          onType={onType}
          onChange={(place) => onChange({ destination: place, plan: null })}
        />
      )}
      <PlanField
        {...value}
        onChange={(next) => onChange({ destination: next?.destination ?? destination, plan: next })}
      />
    </View>
  );
}

export function describePlan(plan: RoutePlan, units: Units): string {
  return [
    plan.name && t('To {name}', { name: plan.destination.name }),
    describeRoute(plan.route, units),
    t('{count, plural, one {# stop} other {# stops}}', { count: plan.stops.length }),
    caveatOf(plan.route, units),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PlanField({
  destination,
  plan,
  departAt,
  onChange,
}: CourseDraft & { departAt?: string; onChange: (plan: RoutePlan | null) => void }): ReactNode {
  const units = useUnits();
  const [isPlanning, setPlanning] = useState(false);
  const finish = (next: RoutePlan): void => {
    setPlanning(false);
    onChange(next);
  };
  return (
    <>
      {plan && !isPlanning && <CourseMap destination={plan.destination} plan={plan} />}
      <Section>
        <Row
          icon="map-marker-path"
          title={plan ? nameOf(plan) : t('Plan the route')}
          subtitle={plan ? describePlan(plan, units) : t('Stops, a loop, a GPX file or a saved route')}
          trailing={
            plan ? (
              <IconButton icon="close" label={t('Remove the planned route')} onPress={() => onChange(null)} />
            ) : undefined
          }
          onPress={() => setPlanning(true)}
        />
      </Section>
      {isPlanning && (
        <RoutePlanner
          {...{ plan, destination, departAt }}
          onDone={finish}
          onClose={() => setPlanning(false)}
        />
      )}
    </>
  );
}
