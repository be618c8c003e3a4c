import { memoizeByIdentity } from '../memoizeByIdentity';

const createLabel = memoizeByIdentity(({ name }, suffix) => ({ text: name + suffix }));

test('the same key and arguments return the cached result', () => {
  const key = { name: 'Mira' };
  expect(createLabel(key, '!')).toBe(createLabel(key, '!'));
});

test('a changed argument recomputes the result', () => {
  const key = { name: 'Mira' };
  createLabel(key, '!');
  expect(createLabel(key, '?')).toEqual({ text: 'Mira?' });
});

test('a different key recomputes the result', () => {
  createLabel({ name: 'Mira' }, '!');
  expect(createLabel({ name: 'Tom' }, '!')).toEqual({ text: 'Tom!' });
});
