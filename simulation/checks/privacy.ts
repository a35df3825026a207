import type { Car } from '../car';
import { type Truth, WINDOW_S } from './truth';

/** Nobody holds a position that they should not have. */
export class PrivacyCheck {
  private readonly frameCounts = new Map<Car, number>();

  constructor(private readonly truth: Truth) {}

  /** Call each second. */
  check(): void {
    const { truth } = this;
    const { cars, second } = truth.world;
    const hidden = cars.filter((car) => !truth.isSharing(car, second));
    for (const viewer of cars) {
      this.checkFrames(viewer);
      for (const car of hidden) if (car !== viewer) this.checkHidden(car, viewer);
    }
  }

  /** Whatever its screen would do with them, a phone that is not aboard is sent no positions. */
  private checkFrames(viewer: Car): void {
    const { truth } = this;
    const { world } = truth;
    const { second } = world;
    const hasNew = viewer.phone.positionFrameCount > (this.frameCounts.get(viewer) ?? 0);
    this.frameCounts.set(viewer, viewer.phone.positionFrameCount);
    const isShutOut =
      second < world.startS ||
      second > world.endS + 1 ||
      viewer.membership === 'waiting' ||
      (viewer.membership === 'left' && this.isKnownHidden(viewer, second));
    if (isShutOut) world.check(!hasNew, () => `${viewer.name} was sent positions while shut out`);
  }

  private checkHidden(car: Car, viewer: Car): void {
    const { truth } = this;
    const { world } = truth;
    const { second } = world;
    const position = viewer.driver?.convoy.channel(world.convoyId).markers.getState()[
      car.account.id
    ]?.position;
    // Its last shared position may be held until word that it has stopped sharing can have arrived.
    const isAllowed = (takenS: number): boolean =>
      truth.lately(takenS, (then) => truth.isSharing(car, then)) &&
      !(
        this.isKnownHidden(car, second) &&
        truth.always(second - WINDOW_S, second, (then) => truth.at(viewer, then).isLinked)
      );
    world.check(
      !position || isAllowed(truth.secondOf(position.ts)),
      () => `${viewer.name} holds a position of ${truth.describe(car, second)}`,
    );
  }

  private isKnownHidden(car: Car, second: number): boolean {
    const { truth } = this;
    return truth.always(
      second - WINDOW_S,
      second,
      (then) => !truth.isSharing(car, then) && truth.at(car, then).isLinked,
    );
  }
}
