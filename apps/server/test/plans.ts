import type { NamedPoint, RoutePlan } from '@convoy/contract';
import type { TestUser } from './accounts';

export async function planOf(
  user: TestUser,
  start: NamedPoint,
  stops: NamedPoint[],
  destination: NamedPoint,
): Promise<RoutePlan> {
  const options = { avoidMotorways: true, avoidTolls: true };
  return {
    start,
    stops,
    destination,
    ...options,
    route: await user.api.geo.route({ from: start, stops, to: destination, ...options }),
  };
}
