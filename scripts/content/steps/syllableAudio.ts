import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { applyTone, getTone, type Tone } from '@tildes/domain/pinyin/tones';

import { writeAudioPacks } from '../audioPacks';
import { convertZhuyinToPinyin } from '../chinese/zhuyin';
import { readTable } from '../files';
import { runProgram } from '../runProgram';

interface ClipInput {
  /** The sox inputs to concatenate: paths, or commands that start with "|". */
  sources: string[];
  /** A space-separated chain of sox effects. */
  effects: string;
}

type CutRow = Record<'voice' | 'syllable' | 'source' | 'start_seconds' | 'end_seconds', string>;

const RECORDING_DIRECTORY = '/usr/share/gcin-voice/ogg';
const FILE_NAMES_BY_VOICE = { A: '3.ogg', B: '5.ogg' };

/** Many recordings end abruptly, so they fade out: in reverse, as a pipe has no known length. */
const COMMON_EFFECTS = 'channels 1 rate 24000 fade t 0.005 reverse fade t 0.03 reverse norm -3';

/** Shorter, lower and softer. The padding keeps `tempo` and `pitch` from dropping the vowel's end. */
const NEUTRAL_TONE_EFFECTS = 'pad 0 0.04 tempo -s 1.35 pitch -300 norm -8';

const ENCODER_OPTIONS = '--quiet -t -r -s 24 -b 40 -m m - -';
const MIN_CUT_SECONDS = 0.31;

/** The tones that a missing neutral tone is made from, the most suitable first. */
const NEUTRAL_SOURCE_TONES: Tone[] = [1, 4, 2, 3];

function findRecordings(fileName: string): Record<string, string> {
  const paths: Record<string, string> = {};
  for (const name of readdirSync(RECORDING_DIRECTORY).sort()) {
    const path = join(RECORDING_DIRECTORY, name, fileName);
    // ㄝ alone is ê, which would replace e. A full syllable (ㄅㄛ) replaces its bare initial (ㄅ).
    if (existsSync(path) && !name.startsWith('ㄝ')) paths[convertZhuyinToPinyin(name)] = path;
  }
  return paths;
}

/** Joins the excerpts of `cuts`, and stretches the result if it is too short for a syllable. */
function createCutInput(cuts: CutRow[], paths: Record<string, string>): ClipInput {
  const duration = cuts.reduce(
    (sum, cut) => sum + Number(cut.end_seconds) - Number(cut.start_seconds),
    0,
  );
  const tempo = Math.min(1, duration / MIN_CUT_SECONDS);
  return {
    sources: cuts.map(
      (cut) => `|sox ${paths[cut.source]} -p trim ${cut.start_seconds} =${cut.end_seconds}`,
    ),
    effects: `tempo -s ${tempo.toFixed(2)} ${COMMON_EFFECTS}`,
  };
}

function createClipInputs(voice: string, paths: Record<string, string>): Record<string, ClipInput> {
  const inputs: Record<string, ClipInput> = {};
  for (const [syllable, path] of Object.entries(paths)) {
    inputs[syllable] = { sources: [path], effects: COMMON_EFFECTS };
  }

  const cuts = readTable<CutRow>('pinyin/clip-cuts.tsv').filter((row) => row.voice === voice);
  for (const { syllable } of cuts) {
    inputs[syllable] = createCutInput(
      cuts.filter((cut) => cut.syllable === syllable),
      paths,
    );
  }

  for (const tone of NEUTRAL_SOURCE_TONES) {
    for (const syllable of Object.keys(inputs).filter((key) => getTone(key) === tone)) {
      const { sources, effects } = inputs[syllable];
      inputs[applyTone(syllable, 5)] ??= { sources, effects: `${effects} ${NEUTRAL_TONE_EFFECTS}` };
    }
  }
  return inputs;
}

async function encodeClip({ sources, effects }: ClipInput): Promise<Buffer> {
  const samples = await runProgram('sox', [
    '--no-dither',
    ...sources,
    '-t',
    's16',
    '-',
    ...effects.split(' '),
  ]);
  return runProgram('lame', ENCODER_OPTIONS.split(' '), samples);
}

/** Packs every syllable of both voices, keyed by its pinyin with the tone mark. */
export async function buildSyllableAudio(): Promise<void> {
  await Promise.all(
    Object.entries(FILE_NAMES_BY_VOICE).map(([voice, fileName]) =>
      writeAudioPacks({
        name: `pinyin${voice}`,
        packCount: 1,
        inputs: createClipInputs(voice, findRecordings(fileName)),
        settings: ENCODER_OPTIONS,
        encodeClip,
      }),
    ),
  );
}
