import { AdjustableClock } from '@convoy/sim';
import { expect, onTestFinished } from 'vitest';

/** The real client on a simulated phone, with a convoy's screen open. */
export async function carOf(server, user, id, { clockOffsetMs = 0, granted = 'background' } = {}) {
  const clock = new AdjustableClock(clockOffsetMs);
  const { phone, driver } = await server.phoneOf(user, clock);
  onTestFinished(() => phone.kill());
  phone.location.granted = granted;
  await driver.drive.recheckLocation();
  driver.convoy.open(id);
  const car = {
    user,
    phone,
    driver,
    clock,
    get channel() {
      return car.driver.convoy.channel(id);
    },
    relaunch: async () => void (car.driver = await phone.launch()),
    drive: () => car.driver.drive.state.getState(),
    guidance: () => car.driver.guidance.state.getState(),
    status: () => car.drive().status,
    fix: (lat, more?) =>
      phone.location.deliver({
        lat,
        lon: 8,
        ts: clock.now(),
        accuracyM: 5,
        speedMps: 20,
        heading: 1,
        ...more,
      }),
    moveTo: (lat, more?) => (clock.advance(3000), car.fix(lat, more)),
    /** At 20 m/s. */
    async driveAlong(line, fromM, toM) {
      for (let alongM = fromM; alongM <= toM; alongM += 60) await car.moveTo(0, line.at(alongM));
    },
    marker: (other) => car.channel.markers.getState()[other.id],
  };
  await expect.poll(() => car.channel.state.getState().isLive).toBe(true);
  await expect.poll(() => driver.convoy.courseOf(car.channel.convoy)).not.toBeNull();
  return car;
}
