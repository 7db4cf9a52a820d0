import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { MPEGDecoder } from 'mpg123-decoder';

import type { AudioIndex } from '../../src/content/audioIndex';
import { AUDIO_DIRECTORY } from './audioPacks';

const MIN_PEAK_AMPLITUDE = 0.02;
const FRAME_SYNC_BITS = 0xffe0;

const fileNames = readdirSync(AUDIO_DIRECTORY).sort();
const setNames = fileNames
  .filter((name) => name.endsWith('.json'))
  .map((name) => basename(name, '.json'));

const readAudioFile = (fileName: string) => readFileSync(join(AUDIO_DIRECTORY, fileName));
const readPacks = (setName: string) =>
  fileNames.filter((name) => name.replace(/-\d+\.mp3$/, '') === setName).map(readAudioFile);

it.each(setNames)('decodes every slice of the %s packs to audible sound', async (setName) => {
  const { clips }: AudioIndex = JSON.parse(readAudioFile(`${setName}.json`).toString());
  const packs = readPacks(setName);
  const decoder = new MPEGDecoder();
  await decoder.ready;
  // Each slice is whole frames, so one decoder reads them all. A reset costs more than a clip.
  const faultyKeys = Object.keys(clips).filter((key) => {
    const [packIndex, byteOffset, byteLength] = clips[key];
    const slice = packs[packIndex].subarray(byteOffset, byteOffset + byteLength);
    const { errors, channelData } = decoder.decode(slice);
    const isAudible = channelData[0].some((sample) => sample > MIN_PEAK_AMPLITUDE);
    return slice.readUInt16BE() < FRAME_SYNC_BITS || errors.length > 0 || !isAudible;
  });
  decoder.free();
  expect(faultyKeys).toEqual([]);
});

it('keeps the Kazakh audio under 19 MB', () => {
  expect(Buffer.concat(['kazakhWords', 'kazakhSentences'].flatMap(readPacks)).length).toBeLessThan(
    19_000_000,
  );
});
