import { expect, it } from 'vitest';

import { searchTokens } from '../../../src/inference/speech/beamSearch';
import { addHotwordBias, HotwordMatcher } from '../../../src/inference/speech/hotwords';
import { decodeTokens } from '../../../src/inference/speech/textAssembly';
import { createFakeTransducer, ONE_FRAME } from './createFakeTransducer';

/** Each frame maps its candidate pieces to their probabilities. */
async function recognizeFrames(frames: Record<string, number>[], phrase: string, separator = '') {
  const pieces = ['<blk>', ...frames.flatMap(Object.keys)];
  const transducer = createFakeTransducer(frames.length, (frameIndex) => ({
    tokens: pieces.map((piece) => frames[frameIndex][piece] ?? 0),
    durations: ONE_FRAME,
  }));
  const matcher = new HotwordMatcher(
    { phrases: [phrase], bonusPerCharacter: 1 },
    pieces,
    separator,
  );
  return decodeTokens(await searchTokens(addHotwordBias(transducer, matcher), Infinity), pieces);
}

it('prefers a hotword to a more probable homophone', async () => {
  expect(await recognizeFrames([{ 打: 1 }, { 清: 0.8, 青: 0.2 }, { 霉素: 1 }], '青霉素')).toBe(
    '打青霉素',
  );
});

it('does not override a confident prediction', async () => {
  expect(await recognizeFrames([{ 红: 0.99, 青: 0.01 }, { 霉素: 1 }], '青霉素')).toBe('红霉素');
});

it('withdraws the bonus of an interrupted phrase', async () => {
  expect(await recognizeFrames([{ 清: 0.6, 青: 0.4 }, { 楚: 1 }], '青霉素')).toBe('清楚');
});

it('withdraws the bonus of a phrase that is incomplete at the end', async () => {
  expect(await recognizeFrames([{ 轻: 0.6, 青: 0.4 }], '青霉素')).toBe('轻');
});

it('matches regardless of case', async () => {
  expect(await recognizeFrames([{ 必: 0.7, B: 0.3 }, { 超: 1 }], 'b超')).toBe('B超');
});

it('matches only from the start of a word when there is a word separator', async () => {
  expect(await recognizeFrames([{ '▁h': 1 }, { ere: 0.6, ear: 0.4 }], 'ear', ' ')).toBe('here');
});
