import type { AudioClip } from '@/services/fileStore';

/** The index that the content build writes beside a set of audio packs. */
export interface AudioIndex {
  inputHash: string;
  clips: Record<string, [packIndex: number, byteOffset: number, byteLength: number]>;
}

/** `packs` are the required pack files, in order. Returns null if `index` lacks `key`. */
export function findAudioClip(index: AudioIndex, packs: number[], key: string): AudioClip | null {
  if (!Object.hasOwn(index.clips, key)) return null;
  const [packIndex, byteOffset, byteLength] = index.clips[key];
  return { pack: packs[packIndex], byteOffset, byteLength };
}
