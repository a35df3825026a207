import { expect, test } from 'vitest';
import { readSavedAnswer } from './saved-answers';

const id = '7b0f4f0e-5a54-4a8e-9d1c-2f6f0c1d3e4a';
const thread = {
  ...{ id, kind: 'club', refId: id, title: 'Alpine Drivers', peer: null, preview: '', lastMessage: null },
  ...{ readSeq: 0, unreadCount: 0, isMuted: false, canWrite: true, canModerate: false },
  lastMessageAt: '2026-06-07T09:00:00.000Z',
};
const inboxOf = (item) => ({ pages: [{ items: [item], nextCursor: null }], pageParams: [null] });

test('an answer that fits the contract is read back whole', () => {
  expect(readSavedAnswer(['chat', 'get'], thread, false)).toEqual(thread);
  expect(readSavedAnswer(['chat', 'inbox'], inboxOf(thread), true)).toEqual(inboxOf(thread));
});

test('a field that a later server added does not cost the answer', () => {
  expect(readSavedAnswer(['chat', 'get'], { ...thread, colour: 'red' }, false)).toEqual(thread);
});

test.each([
  ['lacks a field', ['chat', 'inbox'], inboxOf({ ...thread, lastMessage: undefined }), true],
  ['has a field of another type', ['chat', 'get'], { ...thread, title: { en: 'Club' } }, false],
  ['has no time', ['chat', 'get'], { ...thread, lastMessageAt: undefined }, false],
  ['was not paged', ['chat', 'inbox'], inboxOf(thread).pages[0], true],
  ['is of an endpoint that has gone', ['chat', 'archive'], thread, false],
])('an answer that %s is dropped', (_, path, saved, isPaged) => {
  expect(readSavedAnswer(path, saved, isPaged)).toBeUndefined();
});
