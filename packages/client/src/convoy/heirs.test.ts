import { expect, test } from 'vitest';
import { heirsOf } from './heirs';

test('the lead is offered to the foremost connected driver, and last to a passenger whose app is closed', () => {
  const member = (userId, more?) => ({ userId, status: 'sharing', isPassenger: false, ...more });
  const members = [
    member('leader'),
    member('asleep', { isPassenger: true }),
    member('gone', { status: 'left' }),
    member('stranger', { status: 'waiting' }),
    member('navigator', { isPassenger: true }),
    ...['offline', 'unplaced', 'rear', 'front'].map((userId) => member(userId)),
  ];
  const online = ['leader', 'stranger', 'navigator', 'unplaced', 'rear', 'front'];
  const order = ['leader', 'offline', 'front', 'rear'].map((userId) => ({ userId }));
  expect(heirsOf({ members, leaderId: 'leader' }, online, order).map(({ userId }) => userId)).toEqual([
    'front',
    'rear',
    'unplaced',
    'navigator',
    'offline',
    'asleep',
  ]);
});
