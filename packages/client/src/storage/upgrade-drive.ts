import { NO_DRIVE, SOLO_LASTS_MS } from '@convoy/core';
import { z } from 'zod';
import type { Ports } from '../ports';
import { StoredValue } from '../stored-value';
import { StoredConvoy } from './api-copies';
import {
  KeyedCourse,
  storedConvoy,
  storedConvoyIds,
  storedCourse,
  storedDrive,
  storedRecordings,
  storedTripCourse,
} from './drive-values';

const ConvoyDrive = z.object({
  convoy: StoredConvoy,
  stopAt: z.number().nullable(),
  readyUntil: z.number(),
  hasBegun: z.boolean(),
});
const SoloDrive = KeyedCourse.extend({ course: KeyedCourse.shape.course.nullable() });

/** Moves a drive from the three keys that 0.1.0 kept it under. They go last, so a kill part-way loses nothing. */
export async function upgradeDrive(
  { storage, log }: Pick<Ports, 'storage' | 'log'>,
  userId: string,
): Promise<void> {
  const old = {
    convoyDrive: new StoredValue(storage, `convoy-drive:${userId}`, ConvoyDrive),
    convoyCourse: new StoredValue(storage, 'convoy-course', KeyedCourse),
    soloDrive: new StoredValue(storage, 'solo-drive', SoloDrive),
  };
  const report = log.failure('read the drive that 0.1.0 stored');
  const [inConvoy, course, solo] = await Promise.all([
    old.convoyDrive.readOrSetAside(report),
    old.convoyCourse.readOrSetAside(report),
    old.soloDrive.readOrSetAside(report),
  ]);
  const drive = { ...NO_DRIVE };
  const isDue = (inConvoy ?? solo) && !(await storedDrive(storage, userId).readOrSetAside(report));
  if (isDue && inConvoy) {
    const { convoy, stopAt, readyUntil, hasBegun } = inConvoy;
    const { id, name, role, state, members } = convoy;
    const own = members.find((member) => member.userId === userId);
    drive.readiedIds = hasBegun || readyUntil > 0 ? [id] : [];
    drive.membership = {
      ...{ convoyId: id, name, stopAt, readyUntil: readyUntil || null, setOffAt: null, mayBeSeen: hasBegun },
      stage: role === 'waiting' ? role : state === 'lobby' ? state : 'active',
      isPassenger: own?.isPassenger ?? false,
      isPaused: own?.isPaused ?? false,
      isHeldElsewhere: convoy.drive === 'other-device',
    };
    await storedConvoy(storage, userId, id).write(convoy);
    if (course?.key.startsWith(id)) await storedCourse(storage, userId, id).write(course);
    await storedConvoyIds(storage, userId).write([id]);
  }
  if (isDue && solo) {
    const [recording] = (await storedRecordings(storage, userId).readOrSetAside(report)) ?? [];
    if (recording?.convoyId === null)
      drive.own = { kind: 'solo', stopAt: recording.startedAt + SOLO_LASTS_MS };
    if (drive.own && solo.course)
      await storedTripCourse(storage).write({ key: solo.key, course: solo.course });
  }
  if (isDue) await storedDrive(storage, userId).write(drive);
  await Promise.all(Object.values(old).map((value) => value.keep(null)));
}
