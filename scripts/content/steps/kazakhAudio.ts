import { applyRegionalTerms } from '@tildes/domain/script/regionalTerms';
import { writeAudioPacks } from '../audioPacks';
import { respellForSynthesis } from '../respellForSynthesis';
import { runProgram } from '../runProgram';
import { readPhrasebook, readWordRows } from '../sourceTables';
import { readDialogueRows } from './dialogues';
import { readLetterRows } from './letters';

interface Utterance {
  text: string;
  wordsPerMinute: number;
}

const WORDS_PER_MINUTE = 175;
/** At the normal speed a letter's sound is too short to imitate. */
const LETTER_WORDS_PER_MINUTE = 90;

const SETTINGS = {
  // -z omits the pause at the end.
  espeak: '-v kk+f3 -z --stdout',
  // Mono at 24 kbit/s and 16 kHz. -t omits the information frame.
  lame: '--quiet -t -m m -b 24 --resample 16 - -',
};

async function synthesizeClip({ text, wordsPerMinute }: Utterance): Promise<Buffer> {
  const parameters = `${SETTINGS.espeak} -s ${wordsPerMinute}`.split(' ');
  const wave = await runProgram('espeak-ng', parameters, text);
  return runProgram('lame', SETTINGS.lame.split(' '), wave);
}

/** The key of each utterance is its Cyrillic text. */
function createUtterances(texts: string[], wordsPerMinute: number): Record<string, Utterance> {
  return Object.fromEntries(
    texts.map((text) => [text, { text: respellForSynthesis(text), wordsPerMinute }]),
  );
}

/** Words and sentences are separate sets, so that editing a sentence leaves the larger one as it is. */
export async function buildKazakhAudio(): Promise<void> {
  const letterSounds = readLetterRows().map((row) => row.spoken);
  const words = readWordRows().map((row) => row.kk);
  const sentences = [...readDialogueRows(), ...readPhrasebook()].map((row) => row.kk);
  const encoder = { settings: SETTINGS, encodeClip: synthesizeClip };
  await writeAudioPacks({
    ...encoder,
    name: 'kazakhWords',
    packCount: 3,
    inputs: {
      ...createUtterances(words, WORDS_PER_MINUTE),
      ...createUtterances(letterSounds, LETTER_WORDS_PER_MINUTE),
    },
  });
  await writeAudioPacks({
    ...encoder,
    name: 'kazakhSentences',
    packCount: 1,
    // Sentences in the Arabic script use regional terms, and must sound as they are written.
    inputs: createUtterances(
      [...sentences, ...sentences.map(applyRegionalTerms)],
      WORDS_PER_MINUTE,
    ),
  });
}
