import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AudioIndex } from '../../src/content/audioIndex';
import { REPOSITORY_DIRECTORY } from './files';

export const AUDIO_DIRECTORY = join(REPOSITORY_DIRECTORY, 'src/content/generated/audio');

interface AudioPackOptions<Input> {
  /** The output is `<name>.json` and the packs `<name>-0.mp3`, `<name>-1.mp3` and so on. */
  name: string;
  /** The packs are encoded concurrently. */
  packCount: number;
  /** What each clip is made from, by its key in the index. Must be serializable as JSON. */
  inputs: Record<string, Input>;
  /** Everything else that affects the sound. Must be serializable as JSON. */
  settings: unknown;
  /** Returns one whole MP3 file. */
  encodeClip: (input: Input) => Buffer | Promise<Buffer>;
}

function readInputHash(indexPath: string): string {
  return (JSON.parse(readFileSync(indexPath, 'utf8')) as AudioIndex).inputHash;
}

/**
 * Concatenates clips into packs and writes their index. Encoding is slow and its bytes depend on
 * tool versions, so nothing is written while the hash of `inputs` and `settings` is unchanged.
 */
export async function writeAudioPacks<Input>(options: AudioPackOptions<Input>): Promise<void> {
  const { name, packCount, inputs, settings, encodeClip } = options;
  const inputHash = hash('sha256', JSON.stringify({ packCount, inputs, settings }));
  const indexPath = join(AUDIO_DIRECTORY, `${name}.json`);
  const packPaths = Array.from({ length: packCount }, (_, packIndex) =>
    join(AUDIO_DIRECTORY, `${name}-${packIndex}.mp3`),
  );
  if ([indexPath, ...packPaths].every(existsSync) && readInputHash(indexPath) === inputHash) return;

  const keys = Object.keys(inputs);
  const clipsPerPack = Math.ceil(keys.length / packCount);

  async function encodePack(packIndex: number): Promise<{ clips: Buffer[]; indexLines: string[] }> {
    const clips: Buffer[] = [];
    const indexLines: string[] = [];
    let byteOffset = 0;
    for (const key of keys.slice(packIndex * clipsPerPack, (packIndex + 1) * clipsPerPack)) {
      const clip = await encodeClip(inputs[key]);
      clips.push(clip);
      indexLines.push(`${JSON.stringify(key)}:[${packIndex},${byteOffset},${clip.length}]`);
      byteOffset += clip.length;
    }
    return { clips, indexLines };
  }

  const packs = await Promise.all(packPaths.map((_, packIndex) => encodePack(packIndex)));
  mkdirSync(AUDIO_DIRECTORY, { recursive: true });
  packs.forEach(({ clips }, packIndex) =>
    writeFileSync(packPaths[packIndex], Buffer.concat(clips)),
  );
  const indexLines = packs.flatMap((pack) => pack.indexLines).join(',\n');
  writeFileSync(indexPath, `{"inputHash":"${inputHash}","clips":{\n${indexLines}\n}}\n`);
}
