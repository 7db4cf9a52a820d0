import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** Each tone* fixture is one second of a 440 Hz sine wave with amplitude 0.125. */
export function readAudioFixture(name: string) {
  const bytes = readFileSync(new URL(`../fixtures/audio/${name}`, import.meta.url));
  return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}
