import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createBeamSearch } from '../../../src/inference/translation/search/beamSearch';
import { createConstrainedSearch } from '../../../src/inference/translation/search/constrainedSearch';
import {
  selectTopIds,
  type SentenceSearch,
} from '../../../src/inference/translation/search/sentenceSearch';
import { createStemConstraint } from '../../../src/inference/translation/search/stemConstraint';

/** One character is one token; ^ is the start id and $ the end id. */
const ALPHABET = '_^$甲乙丙丁戊';
const BIGRAM_PROBABILITIES: Record<string, Record<string, number>> = {
  '^': { 甲: 0.6, 乙: 0.4 },
  甲: { 丙: 0.5, $: 0.3, 丁: 0.01 },
  乙: { $: 0.95 },
  丙: { $: 0.9 },
  丁: { 戊: 0.01, $: 0.9 },
  戊: { $: 0.9 },
};

const encodeText = (text: string) => Array.from(text, (character) => ALPHABET.indexOf(character));
const decodeIds = (ids: number[]) => ids.map((id) => ALPHABET[id]).join('');

function runSearch(search: SentenceSearch) {
  for (let step = 0; step < 10 && search.getActiveSequences().length > 0; step++) {
    const distributions = search.getActiveSequences().map(({ ids }) => {
      const probabilities = BIGRAM_PROBABILITIES[ALPHABET[ids.at(-1) ?? 1]] ?? {};
      return Float32Array.from(ALPHABET, (character) => Math.log(probabilities[character] ?? 1e-9));
    });
    search.advanceStep(distributions);
  }
  return search.getRankedSequences().map(({ ids }) => decodeIds(ids));
}

function runConstrainedSearch(requiredStems: string[][], bannedStrings: string[]) {
  const stems = requiredStems.map((stem) => createStemConstraint(stem, encodeText));
  return runSearch(createConstrainedSearch({ beamWidth: 3, stems, bannedStrings, decodeIds }));
}

describe('selectTopIds', () => {
  it('agrees with sorting', () => {
    const property = fc.property(
      fc.uniqueArray(fc.integer({ min: -999, max: 0 })),
      fc.integer({ min: 1, max: 8 }),
      (values, count) => {
        const sortedIds = [...values.keys()].sort(
          (first, second) => values[second] - values[first],
        );
        expect(selectTopIds(Float32Array.from(values), count)).toEqual(sortedIds.slice(0, count));
      },
    );
    fc.assert(property, { seed: 7 });
  });
});

describe('createBeamSearch', () => {
  it('follows the most probable token at width 1', () => {
    expect(runSearch(createBeamSearch(1))).toEqual(['甲丙']);
  });

  it('finds a more probable sequence at width 2', () => {
    expect(runSearch(createBeamSearch(2))).toEqual(['乙', '甲丙']);
  });
});

describe('createConstrainedSearch', () => {
  it('generates an improbable stem at its most probable position', () => {
    expect(runConstrainedSearch([['丁戊']], [])[0]).toBe('甲丁戊');
  });

  it('satisfies a constraint with its most probable synonym', () => {
    expect(runConstrainedSearch([['丁戊', '丙']], [])[0]).toBe('甲丙');
  });

  it('returns no sequence with a banned string', () => {
    const texts = runConstrainedSearch([], ['乙']);
    expect(texts[0]).toBe('甲丙');
    expect(texts.join()).not.toContain('乙');
  });

  it('returns an empty sequence when every continuation is banned', () => {
    expect(runConstrainedSearch([], [''])).toEqual(['']);
  });
});
