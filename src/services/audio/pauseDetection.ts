export const METER_INTERVAL_MS = 100;

const PAUSE_READING_COUNT = 1600 / METER_INTERVAL_MS;
const MIN_SPEECH_READING_COUNT = 300 / METER_INTERVAL_MS;
const MIN_PAUSE_DROP_DB = 18;

function getNthLoudest(levels: number[], rank: number): number {
  return [...levels].sort((first, second) => second - first)[rank - 1];
}

/**
 * Tells whether `levels`, in dB at METER_INTERVAL_MS, end in a pause after speech. It compares the
 * end with the earlier speech, because iOS and Android meter on different scales. Steady noise has
 * no such drop, so it never ends a recording.
 */
export function endsInPause(levels: number[]): boolean {
  if (levels.length < PAUSE_READING_COUNT + MIN_SPEECH_READING_COUNT) return false;
  const earlierLevels = levels.slice(0, -PAUSE_READING_COUNT);
  const speechLevel = getNthLoudest(earlierLevels, MIN_SPEECH_READING_COUNT);
  // The loudest reading is skipped so that one click does not count as speech.
  const trailingLevel = getNthLoudest(levels.slice(-PAUSE_READING_COUNT), 2);
  return speechLevel - trailingLevel >= MIN_PAUSE_DROP_DB;
}
