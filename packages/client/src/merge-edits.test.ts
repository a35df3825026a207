import { expect, test } from 'vitest';
import { listRule, mergeEdits } from './merge-edits';

const base = { name: 'Alpine', isPrivate: false, photos: ['a', 'b', 'c'] };
const rules = { name: {}, isPrivate: {}, photos: listRule(String) };
const merge = (mine, theirs) =>
  mergeEdits({ base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } }, rules);

test('what only they changed is kept, and is not sent again', () => {
  expect(merge({ name: 'Mine' }, { isPrivate: true })).toEqual({
    values: { ...base, name: 'Mine', isPrivate: true },
    changed: ['name'],
    clashes: [],
  });
});

test('a field that both changed clashes', () => {
  expect(merge({ name: 'Mine' }, { name: 'Theirs' }).clashes).toEqual(['name']);
});

test('my own save, whose reply was lost, leaves nothing to do', () => {
  const photos = ['b', 'a', 'new'];
  expect(merge({ name: 'Mine ', photos }, { name: 'Mine', photos })).toMatchObject({
    changed: [],
    clashes: [],
  });
});

test('two edits of a list keep both sides’ additions and removals', () => {
  expect(merge({ photos: ['mine', 'c', 'a'] }, { photos: ['b', 'c', 'theirs'] })).toMatchObject({
    values: { photos: ['mine', 'c', 'theirs'] },
    clashes: [],
  });
});
