import { getSpokenLanguage, type Language } from '@tildes/domain/languages';
import { convertScript } from '@tildes/domain/script/convertScript';
import type { Engines } from '../engines';
import type { TaskContext } from '../inference/pool/taskContext';

export async function transcribeAudio(
  engine: Engines['speech'],
  { audio, language }: { audio: Uint8Array; language: Language },
  context: TaskContext,
): Promise<string> {
  const task = { audio, language: getSpokenLanguage(language), deadline: context.deadline };
  const text = await engine.run(task, context);
  return language === 'kk-Arab' ? convertScript(text, 'kk-Arab') : text;
}
