import { buildCharacters } from './steps/characters';
import { buildCharacterWords } from './steps/characterWords';
import { buildDialogues } from './steps/dialogues';
import { buildGlossary } from './steps/glossary';
import { buildIllustrations } from './steps/illustrations';
import { buildKazakhAudio } from './steps/kazakhAudio';
import { buildLetters } from './steps/letters';
import { buildPhraseTable } from './steps/phraseTable';
import { buildPhrasebook } from './steps/phrasebook';
import { buildPinyinLessons } from './steps/pinyinLessons';
import { buildStems } from './steps/stems';
import { buildStrokes } from './steps/strokes';
import { buildSyllableAudio } from './steps/syllableAudio';
import { buildWords } from './steps/words';

/** Each step reads content/ and writes deterministic files into a directory named generated. */
const STEPS: Record<string, () => void | Promise<void>> = {
  stems: buildStems,
  glossary: buildGlossary,
  'phrase-table': buildPhraseTable,
  phrasebook: buildPhrasebook,
  words: buildWords,
  letters: buildLetters,
  dialogues: buildDialogues,
  'kazakh-audio': buildKazakhAudio,
  illustrations: buildIllustrations,
  characters: buildCharacters,
  'character-words': buildCharacterWords,
  strokes: buildStrokes,
  'pinyin-lessons': buildPinyinLessons,
  'syllable-audio': buildSyllableAudio,
};

async function runSteps(requestedNames: string[]): Promise<void> {
  const stepNames = Object.keys(STEPS);
  const unknownName = requestedNames.find((name) => !stepNames.includes(name));
  if (unknownName) {
    throw new Error(`Unknown step "${unknownName}". Expected one of: ${stepNames.join(', ')}`);
  }
  for (const name of requestedNames.length > 0 ? requestedNames : stepNames) {
    await STEPS[name]();
    console.log(`Built ${name}`);
  }
}

runSteps(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
