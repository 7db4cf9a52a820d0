import type { SpokenLanguage } from '@tildes/domain/languages';
import { decodeAudio } from '../inference/audio/decodeAudio';
import type { SpeechRecognizer } from '../inference/speech/speechRecognizer';

export interface TranscriptionTask {
  /** The uploaded file. */
  audio: Uint8Array;
  language: SpokenLanguage;
  /** Milliseconds since the epoch. */
  deadline: number;
}

export async function runTranscriptionTask(
  recognizer: SpeechRecognizer,
  { audio, language, deadline }: TranscriptionTask,
): Promise<string> {
  return recognizer.recognizeSpeech({ samples: await decodeAudio(audio), language, deadline });
}
