import { advanceDrill, shuffleWithinLevels } from './drill';

test('a card graded "known" leaves the queue', () => {
  expect(advanceDrill([...'abc'], 'known')).toEqual([...'bc']);
});

test('a card graded "again" returns after four others', () => {
  expect(advanceDrill([...'abcdef'], 'again')).toEqual([...'bcdeaf']);
});

test('shuffling keeps lower levels first', () => {
  const words = [3, 1, 2, 1].map((level) => ({ level }));
  expect(shuffleWithinLevels(words).map(({ level }) => level)).toEqual([1, 1, 2, 3]);
});
