import type { Grade } from './scheduling';

/** The cards between a card graded "again" and its next showing. */
const REPEAT_DISTANCE = 4;

/** Orders `words` by level, and at random within a level. */
export function shuffleWithinLevels<Item extends { level: number }>(words: Item[]): Item[] {
  return words
    .map((word) => ({ word, sortKey: word.level + Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ word }) => word);
}

/** Returns the queue that remains after its first card has been graded. */
export function advanceDrill<Item>([card, ...rest]: Item[], grade: Grade): Item[] {
  if (grade === 'known') return rest;
  return [...rest.slice(0, REPEAT_DISTANCE), card, ...rest.slice(REPEAT_DISTANCE)];
}
