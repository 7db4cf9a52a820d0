// All indices and lengths count voice activity windows of 32 ms.

export const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_CONTINUE_PROBABILITY = 0.35;
/** 3 s. */
const MIN_DIVIDING_GAP = 94;
/** 20 s. The Kazakh model omits whole sentences from longer input. */
const MAX_SPEECH_LENGTH = 625;
/** 0.5 s. */
const MARGIN = 16;

/** `end` is exclusive. */
interface WindowRange {
  start: number;
  end: number;
}

function findSpeechRuns(probabilities: Float32Array): WindowRange[] {
  const runs: WindowRange[] = [];
  for (const [index, probability] of probabilities.entries()) {
    const lastRun = runs.at(-1);
    if (lastRun?.end === index && probability > SPEECH_CONTINUE_PROBABILITY) lastRun.end++;
    else if (probability > SPEECH_START_PROBABILITY) runs.push({ start: index, end: index + 1 });
  }
  return runs;
}

/** Divides `run` at the least probable window of its middle half. */
function divideRun({ start, end }: WindowRange, probabilities: Float32Array): WindowRange[] {
  const quarter = Math.floor((end - start) / 4);
  const middle = probabilities.subarray(start + quarter, end - quarter);
  const boundary = start + quarter + middle.indexOf(Math.min(...middle));
  return [
    { start, end: boundary },
    { start: boundary, end },
  ];
}

/** Merges `runs` into ranges that are short enough and contain no long gap. */
function groupRuns(runs: WindowRange[], probabilities: Float32Array): WindowRange[] {
  const range = { start: runs[0].start, end: runs[runs.length - 1].end };
  const gaps = runs.slice(1).map((run, index) => run.start - runs[index].end);
  const longestGap = Math.max(0, ...gaps);
  if (longestGap < MIN_DIVIDING_GAP && range.end - range.start <= MAX_SPEECH_LENGTH) return [range];

  const boundary = gaps.indexOf(longestGap) + 1;
  const groups =
    runs.length > 1
      ? [runs.slice(0, boundary), runs.slice(boundary)]
      : divideRun(range, probabilities).map((run) => [run]);
  return groups.flatMap((group) => groupRuns(group, probabilities));
}

function findMidpoint(earlier: WindowRange, later: WindowRange): number {
  return Math.floor((earlier.end + later.start) / 2);
}

/** Returns the disjoint ranges to recognise, given each window's speech probability. */
export function findSegments(probabilities: Float32Array): WindowRange[] {
  const runs = findSpeechRuns(probabilities);
  if (runs.length === 0) return [];
  return groupRuns(runs, probabilities).map((group, index, groups) => {
    const isLast = index === groups.length - 1;
    const minStart = index === 0 ? 0 : findMidpoint(groups[index - 1], group);
    const maxEnd = isLast ? probabilities.length : findMidpoint(group, groups[index + 1]);
    return {
      start: Math.max(group.start - MARGIN, minStart),
      end: Math.min(group.end + MARGIN, maxEnd),
    };
  });
}
