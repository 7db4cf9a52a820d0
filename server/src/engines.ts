import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Engine } from './inference/engine';
import { downloadMissingFiles } from './inference/models/downloadMissingFiles';
import { SPEECH_MODEL, TRANSLATION_MODEL, type ModelSource } from './inference/models/modelSources';
import { createProgressPrinter } from './inference/models/progressPrinter';
import { WorkerPool } from './inference/pool/workerPool';
import type { Hypothesis, TranslationTask } from './inference/translation/translator';
import { ADAPTER_PATH, resolveWorkerFile } from './paths';
import type { ParsedPage } from './photo/parsePage';
import type { PhotoTask } from './photo/photoTask';
import type { TranscriptionTask } from './transcription/transcriptionTask';

interface EngineTypes {
  speech: { task: TranscriptionTask; result: string };
  translation: { task: TranslationTask; result: Hypothesis[][] };
  photo: { task: PhotoTask; result: ParsedPage };
}

export type EngineName = keyof EngineTypes;
type EngineOf<Name extends EngineName> = Engine<
  EngineTypes[Name]['task'],
  EngineTypes[Name]['result']
>;
export type Engines = { [Name in EngineName]: EngineOf<Name> };

interface EngineDefinition {
  model: string;
  workerFile: string;
  /** Absent when the weights come from an npm package. */
  source?: ModelSource;
}

const ENGINE_DEFINITIONS: Record<EngineName, EngineDefinition> = {
  speech: {
    model: 'TinyASR',
    workerFile: resolveWorkerFile('transcription/speechWorker'),
    source: SPEECH_MODEL,
  },
  translation: {
    model: 'tinytranslate',
    workerFile: resolveWorkerFile('translation/translationWorker'),
    source: TRANSLATION_MODEL,
  },
  photo: { model: 'PP-OCRv4', workerFile: resolveWorkerFile('photo/photoWorker') },
};

/** Calls `createEngine` for every engine concurrently. */
export async function createEngines(
  createEngine: <Name extends EngineName>(name: Name) => Promise<EngineOf<Name>>,
): Promise<Engines> {
  const names = Object.keys(ENGINE_DEFINITIONS) as EngineName[];
  const entries = await Promise.all(names.map(async (name) => [name, await createEngine(name)]));
  return Object.fromEntries(entries);
}

export async function downloadEngineFiles(name: EngineName, config: Config): Promise<void> {
  const { source } = ENGINE_DEFINITIONS[name];
  if (!source) return;
  await downloadMissingFiles(source, {
    baseUrl: config.modelBaseUrl,
    directory: join(config.modelDirectory, name),
    onProgress: createProgressPrinter(process.stderr),
  });
}

/** Resolves when the engine's worker processes have loaded their models. */
export async function startEngine<Name extends EngineName>(
  name: Name,
  config: Config,
  logger: Logger,
  adapterPath: string | null = ADAPTER_PATH,
): Promise<EngineOf<Name>> {
  const { model, workerFile } = ENGINE_DEFINITIONS[name];
  const { cacheDirectory, threadCount, weightFormat, workerCount, maxQueueLength } = config;
  const modelDirectory = join(config.modelDirectory, name);
  const pool = new WorkerPool<EngineTypes[Name]['task'], EngineTypes[Name]['result']>({
    workerFile,
    workerOptions: { modelDirectory, cacheDirectory, threadCount, weightFormat, adapterPath },
    workerCount,
    maxQueueLength,
    onWorkerError: (cause) => logger.error({ engine: name, cause }, 'Restarting a worker process.'),
  });
  await pool.start();
  return {
    model,
    isReady: () => pool.isReady,
    run: (task, context) => pool.run(task, context),
    close: () => pool.close(),
  };
}
