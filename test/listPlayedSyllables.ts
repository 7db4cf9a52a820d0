import voiceA from '@/content/generated/audio/pinyinA.json';
import voiceB from '@/content/generated/audio/pinyinB.json';

import type { FakeAdapters } from './fakeAdapters';

/** The syllables played so far. A clip that is not in the pack of `voice` is null. */
export function listPlayedSyllables({ files }: FakeAdapters, voice: 'A' | 'B' = 'A') {
  const clips = Object.entries((voice === 'A' ? voiceA : voiceB).clips);
  return files.extractClip.mock.calls.map(
    ([{ byteOffset, byteLength }]) =>
      clips.find(([, clip]) => clip[1] === byteOffset && clip[2] === byteLength)?.[0] ?? null,
  );
}
