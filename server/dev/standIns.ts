import type { SpokenLanguage } from '@tildes/domain/languages';
import type { Engines } from '../src/engines';
import type { Engine } from '../src/inference/engine';
import { decodeImage } from '../src/inference/ocr/decodeImage';
import type { OcrEngine } from '../src/inference/ocr/ocrPage';
import type { SpeechRecognizer } from '../src/inference/speech/speechRecognizer';
import type { Hypothesis, TranslationTask } from '../src/inference/translation/translator';
import { runPhotoTask } from '../src/photo/photoTask';
import { runTranscriptionTask } from '../src/transcription/transcriptionTask';
import { createOcrPage } from './createOcrPage';

export const STAND_IN_TRANSCRIPTS: Record<SpokenLanguage, string> = {
  kk: 'Менің басым ауырып тұр.',
  zh: '请坐。',
  en: 'Please sit down.',
  ru: 'Садитесь, пожалуйста.',
};

const SAMPLE_PAGE = createOcrPage(`
钾        7.2     mmol/L    3.5-5.5

项目                                    金额
门诊挂号                                10.00
门诊换药                                25.50`);

const recognizePage: OcrEngine = async ({ image }) => {
  await decodeImage(image);
  return SAMPLE_PAGE;
};

const recognizer: SpeechRecognizer = {
  recognizeSpeech: async ({ language }) => STAND_IN_TRANSCRIPTS[language],
};

async function reverseSentences({ sentences }: TranslationTask): Promise<Hypothesis[][]> {
  return sentences.map(({ text }) => {
    if (text === 'FAIL') throw new Error('The stand-in translator fails on the text "FAIL".');
    return [{ text: Array.from(text).reverse().join(''), isFinished: true }];
  });
}

export function createStandInEngine<Task, Result>(
  run: Engine<Task, Result>['run'],
): Engine<Task, Result> {
  return { model: 'stand-in', isReady: () => true, run, close: async () => {} };
}

/** Engines that need no model files and run in the calling process. Uploads are really decoded. */
export const STAND_IN_ENGINES: Engines = {
  speech: createStandInEngine((task) => runTranscriptionTask(recognizer, task)),
  translation: createStandInEngine(reverseSentences),
  photo: createStandInEngine((task) => runPhotoTask(recognizePage, task)),
};
