import { execSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { WaveFile } from 'wavefile';

import { MICROPHONE_FILE } from './environment';
import { test } from './fixtures';

const SAMPLE_RATE = 48_000;
/** Silence before the clip, which covers the time until the app's recorder has started. */
const LEAD_IN_SECONDS = 1;

// The server's development module decides where these directories are.
const [MODEL_DIRECTORY, DATA_DIRECTORY] = execSync('npx tsx dev/printDirectories.ts', {
  cwd: 'server',
  encoding: 'utf8',
}).split('\n');
const CLIP_DIRECTORY = path.join(DATA_DIRECTORY, 'speech');

export function skipWithoutSpeechFiles() {
  const requiredPaths = [
    CLIP_DIRECTORY,
    ...['speech', 'translation'].map((name) => path.join(MODEL_DIRECTORY, name)),
  ];
  const missingPath = requiredPaths.find((requiredPath) => !existsSync(requiredPath));
  if (missingPath) console.log(`Skipping the speech flows: ${missingPath} does not exist.`);
  test.skip(missingPath !== undefined);
}

/** Makes the next recording hear the clip. Resolves to how long to record, in milliseconds. */
export async function loadClipIntoMicrophone(page: Page, clipName: string) {
  const bytes = [...readFileSync(path.join(CLIP_DIRECTORY, clipName))];
  const samples = await page.evaluate(
    async (audio) => {
      const context = new OfflineAudioContext(1, 1, audio.sampleRate);
      return (await context.decodeAudioData(new Uint8Array(audio.bytes).buffer)).getChannelData(0);
    },
    { bytes, sampleRate: SAMPLE_RATE },
  );
  const paddedSamples = new Float32Array(LEAD_IN_SECONDS * SAMPLE_RATE + samples.length);
  paddedSamples.set(samples, LEAD_IN_SECONDS * SAMPLE_RATE);

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '32f', paddedSamples);
  waveFile.toBitDepth('16');
  writeFileSync(MICROPHONE_FILE, waveFile.toBuffer());
  return (1000 * paddedSamples.length) / SAMPLE_RATE + 500;
}
