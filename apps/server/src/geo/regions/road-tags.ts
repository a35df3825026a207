import type { Tags } from '../osm/elements';

// What is kept of an extract for building roads. Valhalla spends most of its time on what it then throws away.

const NOT_FOR_CARS = new Set(
  `footway path steps cycleway bridleway pedestrian corridor elevator platform via_ferrata proposed construction
  abandoned razed bus_stop`.split(/\s+/),
);
const CARRIERS = new Set(['ferry', 'shuttle_train']);

export function isDrivable(tags: Tags): boolean {
  const { highway } = tags;
  if (!highway) return CARRIERS.has(tags.route ?? '') || tags.auto_train === 'yes';
  return !NOT_FOR_CARS.has(highway) || (tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? 'no') !== 'no';
}

/** Of a node, such as a gate, a toll booth, traffic lights or a numbered exit. */
export function affectsRoutes({
  highway,
  barrier,
  junction,
  access,
  motor_vehicle,
  motorcar,
  ford,
}: Tags): boolean {
  const isRoadside = highway === 'street_lamp' || highway === 'bus_stop' || highway === 'crossing';
  return Boolean(
    barrier ?? junction ?? access ?? motor_vehicle ?? motorcar ?? ford ?? (highway && !isRoadside),
  );
}

/** A banned turn, lanes that lead into each other, or a numbered road. */
export function isRoadRelation({ type = '', route }: Tags): boolean {
  return type.startsWith('restriction') || type.endsWith('connectivity') || route === 'road';
}
